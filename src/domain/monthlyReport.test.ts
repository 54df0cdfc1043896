import * as fc from 'fast-check';

import { getMonthTransactions } from './ledger';
import { getMonthlyReport, listBreakdownLines } from './monthlyReport';
import { sumKnownAmounts } from './valuation';
import { getVisibleLedger } from './visibility';
import {
  buildAccount,
  buildLedger,
  buildLoan,
  buildRateHistory,
  buildTransaction,
  buildTransfer,
} from '../testing/factories';
import { generateLedgers, rateHistories, rates } from '../testing/ledgerArbitraries';

const MONTH = '2027-01';
const PARAMETERS = { seed: 1, numRuns: 150 };

const bank = buildAccount();
const household = buildAccount({ currency: 'INR', openingBalanceMinor: 90_000_00 });
const ledgers = fc.oneof(generateLedgers('EUR', 'INR'), generateLedgers('INR', 'EUR'));

test('an untouched home balance changes only through the exchange rate', () => {
  const history = buildRateHistory({ '2026-12-31': '90', '2027-01-31': '100' });

  const report = getMonthlyReport(buildLedger({ accounts: [household] }), history, MONTH);

  expect(report.netWorthChange).toMatchObject({ hostMinor: -100_00, homeMinor: -10_000_00 });
  expect(listBreakdownLines(report.breakdown)).toEqual([
    { line: 'fxGainLossMinor', amountMinor: -100_00 },
  ]);
});

test('each kind of change has its own line', () => {
  const privateAccount = buildAccount({ private: true });
  const loan = buildLoan(bank, { startDate: '2027-01-02' });
  const ledger = buildLedger({
    accounts: [bank, household, privateAccount],
    loans: [loan],
    transactions: [
      buildTransaction(bank, { type: 'income', amountMinor: 4_000_00 }),
      buildTransaction(bank, { amountMinor: 500_00, loanId: loan.id, interestMinor: 120_00 }),
      buildTransaction(bank, { type: 'income', amountMinor: 7_00, isAdjustment: true }),
      buildTransfer(bank, household, { amountMinor: 100_00, toAmountMinor: 8_910_00 }),
      buildTransfer(bank, privateAccount, { amountMinor: 55_00 }),
    ],
  });

  const report = getMonthlyReport(
    getVisibleLedger(ledger, false),
    buildRateHistory({ '2026-12-01': '90' }),
    MONTH,
  );

  expect(report.netWorthChange.hostMinor).toBe(-8_169_00);
  expect(report.breakdown).toEqual({
    netIncomeMinor: 3_500_00,
    loanPrincipalRepaidMinor: 380_00,
    newLoansMinor: -12_000_00,
    transferCostMinor: -1_00,
    adjustmentsMinor: 7_00,
    privateTransfersMinor: -55_00,
    fxGainLossMinor: 0,
  });
});

test("without a rate, each currency's own change is still known", () => {
  const ledger = buildLedger({
    accounts: [bank, household],
    transactions: [buildTransaction(bank)],
  });

  const { netWorthChange, breakdown } = getMonthlyReport(ledger, null, MONTH);

  expect(netWorthChange).toEqual({
    hostMinor: null,
    homeMinor: null,
    totals: [
      { currency: 'EUR', amountMinor: -12_50 },
      { currency: 'INR', amountMinor: 0 },
    ],
  });
  expect(breakdown).toMatchObject({ netIncomeMinor: -12_50, fxGainLossMinor: null });
});

test('the breakdown sums to the change, and agrees with the totals', () => {
  fc.assert(
    fc.property(ledgers, rateHistories, (ledger, history) => {
      const { breakdown, netWorthChange, net, expense, spending } = getMonthlyReport(
        ledger,
        history,
        MONTH,
      );

      expect(netWorthChange.hostMinor).not.toBeNull();
      expect(sumKnownAmounts(Object.values(breakdown))).toBe(netWorthChange.hostMinor);
      expect(breakdown.netIncomeMinor).toBe(net.hostMinor);
      expect(sumKnownAmounts(spending.map(({ hostMinor }) => hostMinor))).toBe(expense.hostMinor);
    }),
    PARAMETERS,
  );
});

test('with one currency the exchange-rate line is zero, and the others sum to the change', () => {
  fc.assert(
    fc.property(generateLedgers('EUR', null), (ledger) => {
      const { breakdown, netWorthChange } = getMonthlyReport(ledger, null, MONTH);

      expect(breakdown.fxGainLossMinor).toBe(0);
      expect(sumKnownAmounts(Object.values(breakdown))).toBe(netWorthChange.hostMinor);
    }),
    PARAMETERS,
  );
});

test('with a constant rate the exchange-rate line is within rounding of zero', () => {
  fc.assert(
    fc.property(ledgers, rates, (ledger, rate) => {
      const { breakdown } = getMonthlyReport(
        ledger,
        buildRateHistory({ '2026-11-01': rate }),
        MONTH,
      );

      // Each conversion is off by at most half a unit, and a loan payment has two.
      const toleranceMinor = getMonthTransactions(ledger, MONTH).length + ledger.loans.size + 1;
      expect(Math.abs(breakdown.fxGainLossMinor ?? Infinity)).toBeLessThanOrEqual(toleranceMinor);
    }),
    PARAMETERS,
  );
});

test('a rate dated after a month changes nothing in it', () => {
  fc.assert(
    fc.property(ledgers, rateHistories, rates, (ledger, history, rate) => {
      const earlierRates = history.rates.filter(({ rateDate }) => rateDate < '2027-02-01');
      const laterRates = [...earlierRates, { rateDate: '2027-02-01', rate }];

      expect(getMonthlyReport(ledger, { ...history, rates: laterRates }, MONTH)).toEqual(
        getMonthlyReport(ledger, { ...history, rates: earlierRates }, MONTH),
      );
    }),
    PARAMETERS,
  );
});
