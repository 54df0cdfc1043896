export const exporting = {
  title: 'Export',
  intro: 'Your entries are yours. Export works offline, and the file goes only where you send it.',
  csvTitle: 'Transactions',
  csvMessage: 'A CSV file for Excel, Numbers or Google Sheets. A transfer has a row for each side.',
  csvAction: 'Export CSV',
  jsonTitle: 'All records',
  jsonMessage:
    'A JSON file with accounts, transactions, categories, payees, budgets, loans and recurring items. Receipt photos are not in it.',
  jsonAction: 'Export JSON',
  privateIncluded: 'Private accounts are included',
  privateIncludedHint: 'Your private space is unlocked. Anyone with the file can read them.',
  privateExcluded: 'Private accounts are left out',
  privateExcludedHint: 'Unlock your private space to include them.',
};

export const plan = {
  title: 'Plan',
  free: 'Free plan',
  freeMessage: 'Every feature is yours, with no ads. Supporting Two Shores is optional.',
  supporter: 'Supporter',
  supporterMessage: 'Thank you. You help keep Two Shores private and free of ads.',
  purchase: 'Become a supporter',
  restore: 'Restore purchases',
  purchased: 'Thank you for your support.',
  restored: 'Your purchase was restored.',
  nothingToRestore: 'We found no earlier purchase.',
  loadFailed: 'Could not check your plan',
  errors: {
    unavailable: 'The store could not be reached. Try again in a moment.',
    refused: 'The store declined this. You were not charged.',
  },
};
