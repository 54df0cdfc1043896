export const settings = {
  title: 'Settings',
  signedIn: 'Signed in',
  money: 'Your money',
  security: 'Security',
  data: 'Your data',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  rateCredit:
    'Exchange rates come from Banca d’Italia. They are indicative: your bank or transfer service will use its own.',
  version: 'Two Shores %{version}',
  currencies: {
    title: 'Currencies',
    addHome: 'Add a home currency',
    inUse: 'Your records use %{currency}, so it cannot be changed or removed.',
    addHint: 'Where your family is. Adding it changes none of your records.',
    swap: 'Swap host and home',
    swapHint: 'Net worth and reports are shown in the host currency. Swapping changes no record.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your data is removed from this device. It comes back when you sign in again.',
    unsavedTitle: 'Some entries are not saved yet',
    unsavedMessage:
      'They exist only on this device, and signing out deletes them. To keep them, go online and check “Not saved” first.',
    anyway: 'Sign out anyway',
  },
  deletion: {
    offline: 'Deleting needs a connection.',
    data: 'Delete all data',
    dataTitle: 'Delete all data?',
    dataMessage:
      'Every account, transaction, receipt, category, payee, budget, loan and recurring item is deleted from the server and all your devices, private ones included. Your sign-in, currencies, PIN and family stay. This cannot be undone.',
    dataDone: 'All data was deleted.',
    account: 'Delete account',
    accountTitle: 'Delete your account?',
    accountMessage:
      'All your data is deleted, along with the sign-in for %{email}, your passkeys and your family links. Every device is signed out. This cannot be undone.',
    accountDone: 'Your account was deleted.',
  },
};
