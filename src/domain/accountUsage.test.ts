import {
  buildAdjustmentFields,
  getDeletionImpact,
  isAccountInUse,
  isCurrencyInUse,
  isLinkedToPrivateRecords,
} from './accountUsage';
import {
  buildAccount,
  buildBudget,
  buildCategory,
  buildEntry,
  buildLedger,
  buildLoan,
  buildRecurringRule,
  buildTransaction,
  buildTransfer,
  type LedgerRecords,
} from '../testing/factories';

const closed = buildAccount({ archived: true });
const bank = buildAccount({ openingBalanceMinor: 100_00 });
const wallet = buildAccount();
const privateAccount = buildAccount({ private: true });
const walletLoan = buildLoan(wallet);

function buildAccountLedger(records: LedgerRecords = {}) {
  return buildLedger({ accounts: [closed, bank, wallet, privateAccount], ...records });
}

test.each([
  ['nothing', { transactions: [buildTransaction(bank)] }, false],
  ['an incoming transfer', { transactions: [buildTransfer(bank, wallet)] }, true],
  ['a rule', { recurringRules: [buildRecurringRule(wallet)] }, true],
  ['a loan', { loans: [walletLoan] }, true],
])('an account is in use only if a record refers to it: %s', (_, records, expected) => {
  expect(isAccountInUse(buildAccountLedger(records), wallet.id)).toBe(expected);
});

test.each([
  ['nothing', { transactions: [buildTransaction(bank)] }, false],
  ['an account', { accounts: [buildAccount({ currency: 'INR' })] }, true],
  ['a budget', { budgets: [buildBudget(buildCategory(), { currency: 'INR' })] }, true],
  [
    'a remittance',
    { transactions: [buildTransaction(bank, { isRemittance: true, toAmountMinor: 1 })] },
    true,
  ],
])('a currency is in use only if a record has it: %s', (_, records, expected) => {
  expect(isCurrencyInUse(buildAccountLedger(records), 'INR')).toBe(expected);
});

test('a deletion counts its transactions and rules, and names the other accounts', () => {
  const ledger = buildAccountLedger({
    transactions: [buildTransaction(bank), buildTransfer(wallet, bank), buildTransaction(closed)],
    recurringRules: [buildRecurringRule(bank), buildRecurringRule(wallet)],
  });

  expect(getDeletionImpact(ledger, bank.id)).toEqual({
    transactionCount: 2,
    ruleCount: 1,
    affectedAccounts: [wallet],
    blockingLoans: [],
  });
});

test.each([wallet, bank])(
  'a loan blocks the deletion of its account and of those that paid it',
  ({ id }) => {
    const ledger = buildAccountLedger({
      loans: [walletLoan],
      transactions: [buildTransaction(bank, { loanId: walletLoan.id })],
    });

    expect(getDeletionImpact(ledger, id).blockingLoans).toEqual([walletLoan]);
  },
);

test.each([
  ['an unrelated expense', { transactions: [buildTransaction(privateAccount)] }, false],
  ['a transfer', { transactions: [buildTransfer(privateAccount, wallet)] }, true],
  [
    'a rule',
    {
      recurringRules: [
        buildRecurringRule(wallet, {
          template: buildEntry(wallet, { type: 'transfer', toAccountId: privateAccount.id }),
        }),
      ],
    },
    true,
  ],
  [
    'a loan payment',
    {
      loans: [walletLoan],
      transactions: [buildTransaction(privateAccount, { loanId: walletLoan.id })],
    },
    true,
  ],
])(
  'a private record links an account only if it involves that account: %s',
  (_, records, expected) => {
    expect(isLinkedToPrivateRecords(buildAccountLedger(records), wallet.id)).toBe(expected);
  },
);

test.each([
  [130_00, 'income', 30_00],
  [-20_00, 'expense', 120_00],
])('adjusting 100.00 to %d records an %s of %d', (balanceMinor, type, amountMinor) => {
  expect(
    buildAdjustmentFields(buildAccountLedger(), bank, balanceMinor, '2027-01-10'),
  ).toMatchObject({ type, amountMinor, accountId: bank.id, isAdjustment: true });
});

test('adjusting to the current balance records nothing', () => {
  expect(buildAdjustmentFields(buildAccountLedger(), bank, 100_00, '2027-01-10')).toBeNull();
});
