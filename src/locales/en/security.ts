export const security = {
  devices: {
    title: 'Devices',
    intro: 'These are signed in to your account. Sign out any that you do not recognise.',
    loadFailed: 'Could not get your devices',
    current: 'This device',
    activeNow: 'Active now',
    lastActive: 'Last active %{time}',
    signOutNamed: 'Sign out %{name}',
    signOutTitle: 'Sign out %{name}?',
    signOutMessage:
      'It loses access at once, and removes its copy of your data when it next connects.',
  },
  passkeys: {
    title: 'Passkeys',
    loadFailed: 'Could not get your passkeys',
    emptyTitle: 'Sign in without a code',
    emptyMessage: 'A passkey lets you sign in with your face, fingerprint or screen lock.',
    unsupported:
      'This device cannot create passkeys. You can always sign in with an e-mailed code.',
    footer: 'You can always sign in with an e-mailed code too.',
    add: 'Add a passkey',
    added: 'Passkey added.',
    notNow: 'Not now',
    addedOn: 'Added %{date}',
    lastUsedOn: 'last used %{date}',
    remove: 'Remove',
    removeNamed: 'Remove the passkey of %{name}',
    removeTitle: 'Remove this passkey?',
    removeMessage:
      'It can no longer sign you in. You can also delete it from your password manager.',
    failures: {
      noPasskey: 'This device has no passkey for Two Shores. Sign in with a code.',
      alreadyExists: 'This device already has a passkey for your account.',
      noProvider: 'Set up a screen lock and a password manager on this device first.',
      unknown: 'The passkey did not work. Please try again.',
    },
  },
};
