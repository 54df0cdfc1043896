import * as fc from 'fast-check';

import { buildAmortizationSchedule, calculateEmi, getScheduledBalance } from './loans';
import { MAX_BALANCE_MINOR, sumAmounts } from './money';

const startDate = '2026-12-31';
const carLoan = { principalMinor: 12_000_00, annualRatePct: '12', termMonths: 12, startDate };

test.each([
  [12_000_00, '12', 12, 1_066_19],
  [6_000_00, '9', 6, 1_026_41],
  [500_00, '0', 7, 71_43],
  [1_000_00, '12', 1, 1_010_00],
])(
  'the EMI of %d at %s%% over %d months is %d',
  (principalMinor, annualRatePct, termMonths, expected) => {
    expect(calculateEmi({ principalMinor, annualRatePct, termMonths })).toBe(expected);
  },
);

test('the last installment settles the balance exactly', () => {
  const schedule = buildAmortizationSchedule(carLoan);

  expect(schedule.at(-1)).toMatchObject({ paymentMinor: 1_066_14, remainingMinor: 0 });
  expect(sumAmounts(schedule, (row) => row.interestMinor)).toBe(794_23);
});

test('an installment is split into interest and principal', () => {
  const [first] = buildAmortizationSchedule({
    principalMinor: 6_000_00,
    annualRatePct: '9',
    termMonths: 6,
    startDate,
  });

  expect(first).toEqual({
    dueDate: '2027-01-31',
    paymentMinor: 1_026_41,
    interestMinor: 45_00,
    principalMinor: 981_41,
    remainingMinor: 5_018_59,
  });
});

test('the last installment of a loan without interest absorbs the rounding', () => {
  const schedule = buildAmortizationSchedule({
    principalMinor: 500_00,
    annualRatePct: '0',
    termMonths: 7,
    startDate,
  });

  expect(schedule.at(-1)?.paymentMinor).toBe(71_42);
});

test('due dates return to the start day after a short month', () => {
  const dueDates = buildAmortizationSchedule(carLoan).map(({ dueDate }) => dueDate);

  expect(dueDates.slice(0, 3)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test.each([
  [0, 12_000_00],
  [1, 11_053_81],
  [12, 0],
  [13, 0],
])('the scheduled balance after %d installments is %d', (paidCount, expected) => {
  expect(getScheduledBalance(carLoan, paidCount)).toBe(expected);
});

test('any schedule repays exactly the principal within the term', () => {
  const loans = fc.record({
    principalMinor: fc.oneof(
      fc.integer({ min: 1, max: 1000 }),
      fc.bigInt(1n, BigInt(MAX_BALANCE_MINOR)).map(Number),
    ),
    annualRatePct: fc.integer({ min: 0, max: 100_0000 }).map((rate) => (rate / 1_0000).toFixed(4)),
    termMonths: fc.integer({ min: 1, max: 600 }),
  });

  fc.assert(
    fc.property(loans, (loan) => {
      const schedule = buildAmortizationSchedule({ ...loan, startDate });

      expect(sumAmounts(schedule, (row) => row.principalMinor)).toBe(loan.principalMinor);
      expect(schedule.findIndex((row) => row.remainingMinor === 0)).toBe(schedule.length - 1);
      expect(schedule.length).toBeLessThanOrEqual(loan.termMonths);
      expect(
        schedule.every((row) => Number.isSafeInteger(row.paymentMinor) && row.principalMinor >= 0),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});
