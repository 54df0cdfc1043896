export const privacy = {
  title: 'Privacy',
  tracking: {
    title: 'No banks, ads or tracking',
    body: 'Two Shores knows only what you enter. It connects to no bank, shows no ads and has no analytics. The app talks to its own server and nothing else.',
  },
  server: {
    title: 'On the server',
    body: 'Your e-mail address, your records and receipts, the addresses of family you invite, your devices’ names and the public half of each passkey. Receipts are stored without their location. Sign-in attempts are counted against a hash of your IP address.\n\nData is encrypted on its way there, but not end to end: whoever runs the server can read it.',
  },
  device: {
    title: 'On this device',
    body: 'A copy of your records, unfinished forms and entries waiting to be sent, so that the app works offline. Your phone’s own lock protects them, and its backups may include them. Signing out removes them.',
  },
  pin: {
    title: 'The PIN is a screen lock',
    body: 'It hides private accounts from someone who is using your phone. It does not encrypt them. Only a salted hash of the PIN is stored. Anyone who can sign in as you can reset it, and you get an e-mail when that happens.',
  },
  family: {
    title: 'What family can see',
    body: 'Only the accounts you mark as shared, with their transactions. They cannot change anything, and never see private accounts or receipts.',
  },
  deletion: {
    title: 'Deleting',
    body: '“Delete all data” and “Delete account” remove your records from the server at once, and from each device when it next connects. Backups of the server hold them until those backups expire.',
  },
};
