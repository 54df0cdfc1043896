export const payees = {
  title: 'Payees',
  search: 'Search payees',
  emptyTitle: 'No payees yet',
  emptyMessage: 'Name a payee on a transaction, and it is remembered for next time.',
  useCount: { one: '1 transaction', other: '%{count} transactions' },
  editTitle: 'Edit payee',
  name: 'Name',
  renameHint: 'The new name appears on all of its transactions.',
  forget: 'Forget payee',
  // The name may be private, and a system alert stays on screen after locking.
  forgetTitle: 'Forget this payee?',
  forgetMessage:
    'Its transactions and recurring items are kept, without a payee. It is no longer suggested.',
  forgetConfirm: 'Forget',
};
