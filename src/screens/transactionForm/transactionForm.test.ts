import { createTransactionSchema, isPresetPrivate, toTransactionValues } from './transactionForm';
import { findLoanStatus } from '../../domain/loanStatus';
import { toFields } from '../../domain/writes';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildLoan,
  buildProfile,
  buildRateHistory,
  buildTransaction,
} from '../../testing/factories';

const bank = buildAccount({ id: 'bank' });
const ledger = buildLedger({
  accounts: [
    bank,
    buildAccount({ id: 'wallet' }),
    buildAccount({ id: 'household', currency: 'INR' }),
  ],
  categories: [buildCategory({ id: 'groceries' })],
  loans: [buildLoan(bank, { id: 'loan' })],
});
const rateHistory = buildRateHistory({ '2027-01-01': '90', '2027-02-01': '100' });
const TRANSFER_HOME = { type: 'transfer', toAccountId: 'household' };

function parseForm({ stored = {}, changes = {}, context = {}, isInstallment = false }) {
  const transaction = buildTransaction(bank, { amountMinor: 10_00, date: '2027-01-15', ...stored });
  const schema = createTransactionSchema(
    { ledger, profile: buildProfile(), rateHistory, ...context },
    isInstallment ? findLoanStatus(ledger, 'loan') : undefined,
  );
  const values = toTransactionValues(toFields<'transactions'>(ledger, transaction));
  return schema.safeParse({ ...values, ...changes });
}

test.each([
  [
    'the rate of the date gives the suggestion',
    { changes: TRANSFER_HOME },
    { toAmountMinor: 900_00 },
  ],
  [
    'a stored received amount survives a new amount and date',
    {
      stored: { ...TRANSFER_HOME, toAmountMinor: 880_00 },
      changes: { amount: '11', date: '2027-02-15' },
    },
    { amountMinor: 11_00, toAmountMinor: 880_00 },
  ],
  [
    'a transfer within one currency has no received amount',
    { changes: { type: 'transfer', toAccountId: 'wallet', receivedAmount: '880' } },
    { toAmountMinor: null },
  ],
  [
    'a transfer that becomes an expense loses its destination',
    { stored: { ...TRANSFER_HOME, toAmountMinor: 880_00 }, changes: { type: 'expense' } },
    { toAccountId: null, toAmountMinor: null },
  ],
  ['a deleted category is unset', { stored: { categoryId: 'deleted' } }, { categoryId: null }],
  [
    'income takes no expense category',
    { stored: { categoryId: 'groceries' }, changes: { type: 'income' } },
    { categoryId: null },
  ],
  [
    'an expense in the home currency is no remittance',
    { changes: { isRemittance: true, accountId: 'household' } },
    { isRemittance: false, toAmountMinor: null, currency: 'INR' },
  ],
  [
    'a remittance stays one after host and home are swapped',
    {
      stored: { isRemittance: true, toAmountMinor: 880_00 },
      context: { profile: buildProfile({ hostCurrency: 'INR', homeCurrency: 'EUR' }) },
    },
    { isRemittance: true, toAmountMinor: 880_00 },
  ],
  [
    'an installment stores the typed interest',
    { changes: { interest: '1,5' }, isInstallment: true },
    { interestMinor: 1_50 },
  ],
])('%s', (_name, form, expectedFields) => {
  expect(parseForm(form).data).toMatchObject(expectedFields);
});

test.each([
  ['a deleted account', { changes: { accountId: 'deleted' } }, 'accountId'],
  ['an account outside the fixed currency', { context: { fixedCurrency: 'INR' } }, 'accountId'],
  [
    'a transfer to its source',
    { changes: { type: 'transfer', toAccountId: 'bank' } },
    'toAccountId',
  ],
  [
    'a missing received amount without a rate',
    { changes: TRANSFER_HOME, context: { rateHistory: null } },
    'receivedAmount',
  ],
  ['interest above the payment', { changes: { interest: '11' }, isInstallment: true }, 'interest'],
  ['an amount above the limit', { changes: { amount: '1000000000.01' } }, 'amount'],
])('refuses %s', (_name, form, fieldName) => {
  expect(parseForm(form).error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});

test.each([
  [undefined, false],
  [{ accountId: 'bank', loanId: 'loan' }, false],
  [{ accountId: 'bank', loanId: 'deleted' }, false],
  [{ accountId: 'secret' }, true],
  [{ accountId: 'bank', loanId: 'paid-in-private' }, true],
])('isPresetPrivate of %j is %s', (preset, expected) => {
  const privateAccount = buildAccount({ id: 'secret', private: true });
  const completeLedger = buildLedger({
    accounts: [bank, privateAccount],
    loans: [buildLoan(bank, { id: 'loan' }), buildLoan(bank, { id: 'paid-in-private' })],
    transactions: [buildTransaction(privateAccount, { loanId: 'paid-in-private' })],
  });

  expect(isPresetPrivate(completeLedger, preset)).toBe(expected);
});
