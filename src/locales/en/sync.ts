export const sync = {
  failures: {
    network: 'Offline.',
    server: 'The server is having trouble.',
    storage: 'This phone could not store the latest changes. Free some space.',
  },
  advice: {
    network: 'You can keep adding entries.',
    server: 'You can keep adding entries.',
    storage: 'Your figures may be out of date.',
  },
  waiting: {
    one: '1 entry is waiting to be sent.',
    other: '%{count} entries are waiting to be sent.',
  },
  notSavedCount: '%{count} not saved',
  notSaved: 'Not saved. %{reason}',
  downloading: 'Getting your data',
  downloadFailedTitle: 'Could not get your data',
  signOut: 'Sign out',
};
