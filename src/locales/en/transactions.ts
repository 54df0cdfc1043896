export const transactions = {
  expense: 'Expense',
  income: 'Income',
  transfer: 'Transfer',
  sentHome: 'Sent home',
  adjustment: 'Balance adjustment',
  adjustmentDetail: 'Adjustment',
  route: '%{source} → %{destination}',
  fromAccount: 'From %{name}',
  toAccount: 'To %{name}',
  privateAccount: 'Private account',
  upcoming: 'Upcoming',
  hasReceipt: 'Has a receipt',
};
