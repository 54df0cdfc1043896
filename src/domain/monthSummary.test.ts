import { getMonthSummary } from './monthSummary';
import type { RateHistory } from './rates';
import type { Transaction } from './records';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildRateHistory,
  buildTransaction,
  buildTransfer,
} from '../testing/factories';

const bank = buildAccount();
const household = buildAccount({ currency: 'INR' });
const food = buildCategory();
const bakery = buildCategory({ parentId: food.id });
const history = buildRateHistory({ '2027-01-05': '90', '2027-01-20': '100' });

function summarizeJanuary(transactions: Transaction[], rates: RateHistory | null = history) {
  return getMonthSummary(
    buildLedger({ accounts: [bank, household], categories: [food, bakery], transactions }),
    rates,
    '2027-01',
  );
}

test("an expense keeps its date's rate when the rate moves", () => {
  const { expense } = summarizeJanuary([buildTransaction(household, { amountMinor: 9_000_00 })]);

  expect(expense.hostMinor).toBe(100_00);
});

test('home equivalents come from the original amounts', () => {
  const { expense } = summarizeJanuary([buildTransaction(household, { amountMinor: 50_000_00 })]);

  expect(expense).toMatchObject({ hostMinor: 555_56, homeMinor: 50_000_00 });
});

test('each transaction is rounded before it is summed', () => {
  const transactions = [1, 2, 3].map(() => buildTransaction(household, { amountMinor: 100_00 }));

  expect(summarizeJanuary(transactions).expense.hostMinor).toBe(3_33);
});

test('transfers and adjustments are neither income nor expense', () => {
  const summary = summarizeJanuary([
    buildTransaction(bank, { type: 'income', amountMinor: 100_00 }),
    buildTransaction(bank, { amountMinor: 30_00 }),
    buildTransaction(bank, { type: 'income', isAdjustment: true }),
    buildTransfer(bank, household, { toAmountMinor: 1_000_00 }),
  ]);

  expect(summary).toMatchObject({
    income: { hostMinor: 100_00 },
    expense: { hostMinor: 30_00 },
    net: { hostMinor: 70_00, homeMinor: 6_300_00 },
  });
});

test('spending includes children in their parent, and deleted categories in Uncategorized', () => {
  const transactions = [null, 'deleted', food.id, bakery.id, bakery.id].map((categoryId) =>
    buildTransaction(bank, { categoryId }),
  );

  expect(summarizeJanuary(transactions).spending).toMatchObject([
    { category: food, hostMinor: 37_50 },
    { category: null, hostMinor: 25_00 },
  ]);
});

test("without a rate, each currency's own total is still known", () => {
  const { expense } = summarizeJanuary(
    [buildTransaction(bank), buildTransaction(household, { amountMinor: 900_00 })],
    null,
  );

  expect(expense).toEqual({
    hostMinor: null,
    homeMinor: null,
    totals: [
      { currency: 'EUR', amountMinor: 12_50 },
      { currency: 'INR', amountMinor: 900_00 },
    ],
  });
});

test.each([
  ['2027-01-04', true],
  ['2027-01-05', false],
])('with rates from 5 January, an expense on %s has isEstimate %j', (date, expected) => {
  expect(summarizeJanuary([buildTransaction(household, { date })]).isEstimate).toBe(expected);
});
