import { applyChanges, createEmptyChanges, indexById } from './ledger';
import {
  filterTransactions,
  getTransactionTotals,
  isDateHeader,
  listTransactionItems,
  UNCATEGORIZED_ID,
} from './transactionList';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildTransaction,
  buildTransfer,
} from '../testing/factories';

const bank = buildAccount();
const household = buildAccount({ currency: 'INR' });
const food = buildCategory();
const bakery = buildCategory({ parentId: food.id });
const ledger = buildLedger({
  accounts: [bank, household],
  categories: [food, bakery],
  transactions: [
    buildTransaction(bank, {
      id: 'bread',
      date: '2026-12-30',
      categoryId: bakery.id,
      note: 'Bread',
    }),
    buildTransaction(bank, {
      id: 'salary',
      type: 'income',
      amountMinor: 100_00,
      categoryId: 'deleted',
    }),
    buildTransaction(bank, { id: 'kiosk' }),
    buildTransfer(bank, household, { id: 'transfer', toAmountMinor: 1_000_00 }),
    buildTransaction(household, {
      id: 'rice',
      amountMinor: 340_00,
      categoryId: food.id,
      note: 'Rice and bread',
    }),
  ],
});

test.each([
  [{}, ['rice', 'transfer', 'kiosk', 'salary', 'bread']],
  [{ accountId: household.id }, ['rice', 'transfer']],
  [{ categoryId: food.id }, ['rice', 'bread']],
  [{ categoryId: bakery.id }, ['bread']],
  [{ categoryId: UNCATEGORIZED_ID }, ['kiosk', 'salary']],
  [{ categoryId: food.id, currency: 'INR' }, ['rice']],
  [{ month: '2026-12', query: ' ' }, ['bread']],
  [{ month: '2020-01' }, []],
  [{ query: 'bread', accountId: bank.id }, ['bread']],
])('the filter %j selects %j', (filter, expectedIds) => {
  expect(filterTransactions(ledger, filter).map(({ id }) => id)).toEqual(expectedIds);
});

test('a limit keeps the newest matches', () => {
  expect(filterTransactions(ledger, {}, 2).map(({ id }) => id)).toEqual(['rice', 'transfer']);
});

test('each day starts with its header', () => {
  expect(listTransactionItems(ledger, { categoryId: food.id }).map(({ id }) => id)).toEqual([
    '2027-01-10',
    'rice',
    '2026-12-30',
    'bread',
  ]);
});

test('a header totals each currency separately, without transfers', () => {
  expect(listTransactionItems(ledger, {}).find(isDateHeader)?.totals).toEqual([
    { currency: 'EUR', amountMinor: 87_50 },
    { currency: 'INR', amountMinor: -340_00 },
  ]);
});

test.each([{}, { accountId: bank.id }])(
  'a save keeps the headers of other months with the filter %j',
  (filter) => {
    const header = listTransactionItems(ledger, filter).findLast(isDateHeader);

    const saved = applyChanges(ledger, {
      ...createEmptyChanges(),
      transactions: indexById([buildTransaction(bank)]),
    });

    expect(listTransactionItems(saved, { ...filter }).findLast(isDateHeader)).toBe(header);
  },
);

test('matches have a count and a total for each currency', () => {
  expect(getTransactionTotals(ledger, { query: 'bread' })).toEqual({
    transactionCount: 2,
    totals: [
      { currency: 'EUR', amountMinor: -12_50 },
      { currency: 'INR', amountMinor: -340_00 },
    ],
  });
});
