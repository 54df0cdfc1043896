import { getBalances } from './balances';
import { getMonthTransactions } from './ledger';
import { getVisibleLedger, HIDDEN_ACCOUNT_ID, usesPrivateAccount } from './visibility';
import {
  buildAccount,
  buildBudget,
  buildCategory,
  buildEntry,
  buildLedger,
  buildLoan,
  buildPayee,
  buildProfile,
  buildRecurringRule,
  buildTransaction,
  buildTransfer,
  type LedgerRecords,
} from '../testing/factories';

const bank = buildAccount();
const privateAccount = buildAccount({ private: true, currency: 'INR' });
const privatePayee = buildPayee({ name: 'Jeweller' });

function buildVisibleLedger(records: LedgerRecords, isUnlocked = false) {
  const profile = buildProfile({ pinHash: 'hash' });
  return getVisibleLedger(
    buildLedger({ profile, accounts: [bank, privateAccount], ...records }),
    isUnlocked,
  );
}

describe('the records of a private account', () => {
  const records = {
    payees: [privatePayee],
    transactions: [buildTransaction(privateAccount, { payeeId: privatePayee.id })],
    recurringRules: [buildRecurringRule(privateAccount)],
    loans: [buildLoan(privateAccount)],
  };

  test.each([
    ['are removed while locked', false, [1, 0, 0, 0, 0]],
    ['are shown once unlocked', true, [2, 1, 1, 1, 1]],
  ])('%s', (_, isUnlocked, expectedSizes) => {
    const { accounts, payees, transactionsByMonth, recurringRules, loans } = buildVisibleLedger(
      records,
      isUnlocked,
    );

    expect(
      [accounts, payees, transactionsByMonth, recurringRules, loans].map(({ size }) => size),
    ).toEqual(expectedSizes);
  });
});

test('a payee stays visible if a visible transaction or rule uses it', () => {
  const [shop, landlord] = [buildPayee(), buildPayee({ name: 'Landlord' })];

  const visible = buildVisibleLedger({
    payees: [shop, privatePayee, landlord],
    transactions: [
      buildTransaction(bank, { payeeId: shop.id, date: '2020-01-01' }),
      buildTransaction(privateAccount, { payeeId: shop.id }),
    ],
    recurringRules: [
      buildRecurringRule(bank, { template: buildEntry(bank, { payeeId: landlord.id }) }),
    ],
  });

  expect([...visible.payees.values()]).toEqual([shop, landlord]);
});

test('a loan that was paid from a private account is removed', () => {
  const loan = buildLoan(bank);

  const visible = buildVisibleLedger({
    loans: [loan],
    transactions: [buildTransaction(privateAccount, { loanId: loan.id })],
  });

  expect(visible.loans.size).toBe(0);
});

test('a transfer to a private account keeps only its visible side', () => {
  const transfer = buildTransfer(bank, privateAccount, {
    toAmountMinor: 1_100_00,
    note: 'Ring',
    payeeId: privatePayee.id,
  });

  const visible = buildVisibleLedger({ transactions: [transfer] });

  expect(getMonthTransactions(visible, '2027-01')).toMatchObject([
    {
      amountMinor: 12_50,
      toAccountId: HIDDEN_ACCOUNT_ID,
      toAmountMinor: null,
      note: '',
      payeeId: null,
    },
  ]);
});

test('a transfer from a private account shows the amount that arrived', () => {
  const transfer = buildTransfer(privateAccount, bank, {
    amountMinor: 900_00,
    toAmountMinor: 10_00,
  });

  const visible = buildVisibleLedger({ transactions: [transfer] });

  expect(getMonthTransactions(visible, '2027-01')).toMatchObject([
    { accountId: HIDDEN_ACCOUNT_ID, amountMinor: 10_00, currency: 'EUR' },
  ]);
  expect([...getBalances(visible)]).toEqual([[bank.id, 10_00]]);
});

test('a transfer with a deleted account is not shown', () => {
  const visible = buildVisibleLedger({ transactions: [buildTransfer(bank, buildAccount())] });

  expect(visible.transactionsByMonth.size).toBe(0);
});

test('a deleted category takes its budgets with it, and its children move to the top level', () => {
  const deleted = buildCategory();
  const child = buildCategory({ parentId: deleted.id });

  const visible = buildVisibleLedger({ categories: [child], budgets: [buildBudget(deleted)] });

  expect(visible.budgets.size).toBe(0);
  expect(visible.categories.get(child.id)?.parentId).toBeNull();
});

test.each([
  ['a public account', bank.id, false],
  ['a private account', privateAccount.id, true],
  ['a hidden account', HIDDEN_ACCOUNT_ID, true],
])('a transfer is private unless both sides are public: to %s', (_name, toAccountId, expected) => {
  const ledger = buildLedger({ accounts: [bank, privateAccount] });

  expect(usesPrivateAccount(ledger, { accountId: bank.id, toAccountId })).toBe(expected);
});
