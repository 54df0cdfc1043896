import { CHART_RANGES } from './chartRanges';
import { getMonthEndSeries, getNetWorth, getNetWorthSeries } from './netWorth';
import {
  buildAccount,
  buildLedger,
  buildLoan,
  buildProfile,
  buildRateHistory,
  buildTransaction,
} from '../testing/factories';

const today = '2027-01-22';
const bank = buildAccount({ openingBalanceMinor: 200_00 });
const household = buildAccount({ currency: 'INR', openingBalanceMinor: 9_000_00 });
const accounts = [bank, household];
const history = buildRateHistory({ '2026-01-01': '90' });

test('net worth adds the home balances at the latest rate', () => {
  const ledger = buildLedger({
    accounts: [
      { ...bank, openingBalanceMinor: 1_000_00 },
      { ...household, openingBalanceMinor: 90_000_00 },
    ],
  });
  const rates = [
    { rateDate: '2027-01-01', rate: '0.02' },
    { rateDate: '2027-01-21', rate: '0.011' },
  ];

  expect(getNetWorth(ledger, { base: 'INR', quote: 'EUR', rates }).hostMinor).toBe(1_990_00);
});

test.each([
  ['EUR', 'INR', 300_00, 27_000_00],
  ['INR', 'EUR', 27_000_00, 300_00],
])(
  'with the host %s and the home %s, net worth is %d',
  (hostCurrency, homeCurrency, hostMinor, homeMinor) => {
    const ledger = buildLedger({ profile: buildProfile({ hostCurrency, homeCurrency }), accounts });

    expect(getNetWorth(ledger, history)).toMatchObject({ hostMinor, homeMinor });
  },
);

test("without a rate, only each currency's own total is known", () => {
  expect(getNetWorth(buildLedger({ accounts }), null)).toMatchObject({
    hostMinor: null,
    homeMinor: null,
    columns: [{ totalMinor: 200_00 }, { totalMinor: 9_000_00 }],
  });
});

test('a single currency needs no rate and has one column', () => {
  const ledger = buildLedger({ profile: buildProfile({ homeCurrency: null }), accounts: [bank] });

  expect(getNetWorth(ledger, null)).toMatchObject({
    hostMinor: 200_00,
    homeMinor: null,
    columns: [{ currency: 'EUR' }],
  });
});

test('liabilities and loans are owed, and archived accounts still count', () => {
  const card = buildAccount({ isLiability: true, openingBalanceMinor: -500_00 });
  const ledger = buildLedger({
    accounts: [{ ...bank, archived: true }, card],
    loans: [buildLoan(bank)],
    transactions: [buildTransaction(card, { amountMinor: 100_00 })],
  });

  expect(getNetWorth(ledger, null).columns[0]).toEqual({
    currency: 'EUR',
    accountsMinor: 200_00,
    owedMinor: -12_600_00,
    totalMinor: -12_400_00,
  });
});

describe('with a past and a future expense', () => {
  const ledger = buildLedger({
    accounts,
    transactions: ['2020-03-15', '2027-01-10', '2027-05-01'].map((date) =>
      buildTransaction(bank, { date, amountMinor: 10_00 }),
    ),
  });

  test.each(CHART_RANGES)('the %s series ends at the headline figure', (range) => {
    expect(getNetWorthSeries(ledger, history, range, today).at(-1)).toMatchObject({
      date: today,
      hostMinor: 270_00,
    });
  });

  test.each([
    ['1M', '2026-12-22'],
    ['3M', '2026-10-22'],
    ['6M', '2026-07-22'],
    ['1Y', '2026-01-22'],
    ['All', '2020-03-31'],
  ] as const)('the %s series starts on %s', (range, date) => {
    expect(getNetWorthSeries(ledger, history, range, today)[0]).toMatchObject({
      date,
      hostMinor: 290_00,
    });
  });

  test('the 1Y series has one point a month, on the day of the month of today', () => {
    const dates = getNetWorthSeries(ledger, history, '1Y', today).map(({ date }) => date);

    expect(dates).toHaveLength(13);
    expect(dates.slice(-3)).toEqual(['2026-11-22', '2026-12-22', '2027-01-22']);
  });

  test('a transaction changes the series on its own date', () => {
    const points = getNetWorthSeries(ledger, history, '1M', today);

    expect(points.find(({ hostMinor }) => hostMinor === 280_00)?.date).toBe('2027-01-10');
  });
});

test("each month-end value uses its own day's rate, and a loan counts from its start", () => {
  const ledger = buildLedger({
    accounts,
    loans: [buildLoan(bank, { principalMinor: 50_00, startDate: '2027-01-31' })],
  });

  const points = getMonthEndSeries(
    ledger,
    buildRateHistory({ '2026-12-15': '90', '2027-01-15': '100' }),
    '2027-01',
    3,
  );

  expect(points).toMatchObject([
    { date: '2026-11-30', hostMinor: 300_00, isEstimate: true },
    { date: '2026-12-31', hostMinor: 300_00, isEstimate: false },
    { date: '2027-01-31', hostMinor: 240_00, isEstimate: false },
  ]);
});
