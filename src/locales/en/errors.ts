export const errors = {
  unexpected: 'Something went wrong. Please try again.',
  storage: 'Could not save on this phone. Free some space and try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your entries are safe. Go back to Home to carry on.',
  crashAction: 'Back to Home',
  startTitle: 'Could not open your data',
  startMessage: 'Nothing was deleted. Try again, and update the app if this keeps happening.',
  // The keys are the API's error codes.
  api: {
    network: 'No connection. Check it and try again.',
    unavailable: 'The server is having trouble. Try again in a moment.',
    invalid_input: 'The server could not accept these details.',
    unauthorized: 'You were signed out. Sign in again to carry on.',
    forbidden: 'You do not have access to this.',
    not_found: 'This no longer exists.',
    conflict: 'This clashed with another change. Please try again.',
    too_large: 'This is too large.',
    rate_limited: 'Too many attempts. Wait a while and try again.',

    account_deleted: 'This account has been deleted.',
    invalid_code: 'That code is wrong or has expired.',
    invalid_passkey: 'That passkey was not accepted.',
    passkey_exists: 'This passkey has already been added.',
    mail_unavailable: 'We could not send the e-mail. Try again in a moment.',

    wrong_pin: 'Your PIN was changed on another device.',
    fresh_sign_in_required: 'That took too long. Ask for a new code.',

    record_deleted: 'It was deleted on another device.',
    reference_not_found: 'Its account or category no longer exists.',
    data_reset: 'All data was deleted on another device.',
    server_restored: 'The server was restored from a backup made before this entry.',
    profile_required: 'Choose your currencies first.',
    pin_required: 'A private account needs a PIN.',
    currency_in_use: 'That currency is already in use, so it cannot change.',
    currency_mismatch: 'Its currency was changed on another device.',
    account_used_by_loan: 'A loan uses this account. Archive it instead.',
    budget_exists: 'That category already has this budget.',
    payee_exists: 'Another payee already has that name.',

    invite_to_self: 'That is your own address.',
    invite_not_pending: 'This invitation is no longer open.',
    viewer_limit_reached: 'You can share with up to 20 people.',

    image_unsupported: 'That file is not a photo. Use a JPEG, PNG, WebP or HEIC.',
    image_corrupt: 'That photo is damaged and cannot be read.',
    image_too_many_pixels: 'That photo is over 60 megapixels.',
    receipt_storage_full: 'Your receipts have reached the 1 GB limit.',

    currency_unsupported: 'That currency is not supported.',
    rate_unavailable: 'No exchange rate is available yet.',
  },
};
