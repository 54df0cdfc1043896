export const accountDetail = {
  balance: 'Balance · %{type}',
  archivedBadge: 'Archived',
  add: 'Add',
  addLabel: 'Add a transaction to this account',
  adjust: 'Adjust',
  archive: 'Archive',
  unarchive: 'Unarchive',
  archived: 'Archived. It still counts in your net worth.',
  unarchived: 'Back in your accounts.',
  emptyMessage: 'This account is still at its opening balance.',
  deletion: {
    title: 'Delete “%{name}”?',
    transactions: {
      one: 'Its 1 transaction will also be deleted.',
      other: 'Its %{count} transactions will also be deleted.',
    },
    rules: {
      one: 'Its 1 recurring item will also be deleted.',
      other: 'Its %{count} recurring items will also be deleted.',
    },
    affectedAccounts: {
      one: 'Its transfers go too, so the balance of %{names} will change.',
      other: 'Its transfers go too, so the balances of %{names} will change.',
    },
    irreversible: 'This cannot be undone.',
    archiveHint: 'Archive it instead to put it away and keep its history.',
    blockedTitle: '“%{name}” cannot be deleted',
    blockedMessage: {
      one: 'The loan %{names} uses this account.',
      other: 'The loans %{names} use this account.',
    },
    quotedName: '“%{name}”',
    done: 'Account deleted.',
  },
  adjustment: {
    title: 'Adjust balance',
    realBalance: 'Real balance',
    realAmountOwed: 'Amount you really owe',
    recordedBalance: 'Balance in the app',
    newBalance: 'New balance',
    difference: 'Difference',
    explanation:
      'The difference is saved as one adjustment, dated today. It does not count as income or spending.',
    unchanged: 'That is already the balance.',
    tooLarge:
      'One adjustment can be at most %{limit}. Adjust in steps, or edit the opening balance.',
  },
};
