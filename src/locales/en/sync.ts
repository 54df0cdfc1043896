export const sync = {
  offline: 'Offline. You can keep adding entries.',
  notSaved: 'Not saved. %{reason}',
  downloading: 'Getting your data',
  downloadFailedTitle: 'Could not get your data',
  signOut: 'Sign out',
};
