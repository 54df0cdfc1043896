import {
  findMatchingBudget,
  getMonthProgress,
  groupBudgetUsages,
  listBudgetUsages,
} from './budgets';
import type { Budget, Transaction } from './records';
import { getVisibleLedger } from './visibility';
import {
  buildAccount,
  buildBudget,
  buildCategory,
  buildLedger,
  buildTransaction,
} from '../testing/factories';

const bank = buildAccount();
const privateAccount = buildAccount({ private: true });
const food = buildCategory();
const bakery = buildCategory({ parentId: food.id });

function listUsages(
  expenses: Partial<Transaction>[],
  budgets: Budget[] = [buildBudget(food)],
  month = '2027-01',
) {
  const transactions = expenses.map((fields) =>
    buildTransaction(bank, { categoryId: food.id, ...fields }),
  );
  const ledger = buildLedger({
    accounts: [bank, privateAccount],
    categories: [food, bakery],
    budgets,
    transactions,
  });
  return listBudgetUsages(getVisibleLedger(ledger, false), month, '2027-01-22');
}

test.each([
  [79_99, 79, 'normal'],
  [80_00, 80, 'warning'],
  [99_99, 99, 'warning'],
  [100_00, 100, 'exceeded'],
  [137_67, 137, 'exceeded'],
])('spending %d of 100.00 is %d%% and %s', (amountMinor, percentUsed, level) => {
  expect(listUsages([{ amountMinor }])).toMatchObject([{ percentUsed, level }]);
});

test.each([
  ['a child category', { categoryId: bakery.id }, 75_00],
  ['another month', { date: '2026-12-31' }, 20_00],
  ['another currency', { currency: 'INR' }, 20_00],
  ['an adjustment', { isAdjustment: true }, 20_00],
  ['an income', { type: 'income' }, 20_00],
  ['a locked private account', { accountId: privateAccount.id }, 20_00],
] as const)('only expenses in the scope of a budget count: %s', (_, fields, spentMinor) => {
  expect(listUsages([{ amountMinor: 20_00 }, { amountMinor: 55_00, ...fields }])).toMatchObject([
    { spentMinor },
  ]);
});

test.each([
  ['2027-01', 250_00],
  ['2027-02', 100_00],
])('with an override for January, the limit in %s is %d', (month, limitMinor) => {
  const budgets = [buildBudget(food, { month: '2027-01', limitMinor: 250_00 }), buildBudget(food)];

  expect(listUsages([], budgets, month)).toMatchObject([{ budget: { limitMinor } }]);
});

test.each([
  [36_35, '2027-01', 6_36],
  [100_00, '2027-01', null],
  [36_35, '2027-02', null],
])(
  'after spending %d, the daily allowance for %s is %j',
  (amountMinor, month, dailyAllowanceMinor) => {
    expect(listUsages([{ amountMinor }], undefined, month)).toMatchObject([
      { dailyAllowanceMinor },
    ]);
  },
);

test("a group's remainder does not add a child's budget to its parent's", () => {
  const budgets = [buildBudget(food), buildBudget(bakery, { limitMinor: 30_00 })];

  const groups = groupBudgetUsages(listUsages([{ categoryId: bakery.id }], budgets), [
    'EUR',
    'INR',
  ]);

  expect(groups).toMatchObject([
    { currency: 'EUR', remainingMinor: 87_50, usages: [{ category: bakery }, { category: food }] },
  ]);
});

test("today's marker appears only in the current month", () => {
  expect(getMonthProgress('2027-02', '2027-02-14')).toBe(0.5);
  expect(getMonthProgress('2027-01', '2027-02-14')).toBeNull();
});

test('a budget matches only on category, currency and month together', () => {
  const budget = buildBudget(food);
  const ledger = buildLedger({ budgets: [budget] });

  expect(findMatchingBudget(ledger, { ...budget })).toBe(budget);
  expect(findMatchingBudget(ledger, { ...budget, month: '2027-01' })).toBeUndefined();
});
