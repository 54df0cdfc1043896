import { listAccounts, listCurrencies } from './accounts';
import { addAmount, sumBalanceChanges } from './balances';
import { getRangeStart, listSampleDates, type ChartRange } from './chartRanges';
import {
  addDaysToDate,
  addMonthsToDate,
  addMonthsToMonth,
  countMonthsBetween,
  getLastDayOfMonth,
  getMonth,
} from './dates';
import { findEarliestDate, getMonthTransactions, listMonths, type Ledger } from './ledger';
import { getLoanBalanceOn, listLoanStatuses } from './loanStatus';
import { memoizeByReference } from './memoize';
import { sumAmounts } from './money';
import { findLatestRate, findRateOn, type ExchangeRate, type RateHistory } from './rates';
import type { Transaction } from './records';
import {
  getCurrencies,
  sumDualAmounts,
  toCurrencyAmounts,
  toDualAmount,
  type CurrencyAmount,
  type DualAmount,
} from './valuation';

const MIN_MONTHLY_SAMPLING_MONTH_COUNT = 12;
/** A longer history is drawn from month-end values. */
const MAX_SAMPLED_MONTH_COUNT = 24;

export interface CurrencyColumn {
  currency: string;
  /** The balances of the accounts that are not liabilities. */
  accountsMinor: number;
  /** The balances of liabilities less the remaining loans, so a debt is negative. */
  owedMinor: number;
  totalMinor: number;
}

export interface NetWorth extends DualAmount {
  /** The host currency, followed by the home currency if there is one. */
  columns: CurrencyColumn[];
  rate: ExchangeRate | null;
}

export interface NetWorthPoint extends DualAmount {
  date: string;
  /** Each currency's own total, which needs no rate. */
  totals: CurrencyAmount[];
  /** A total was converted at a rate that is later than `date`. */
  isEstimate: boolean;
}

/** Returns the headline figure: all records, future ones included, at the latest rate. */
export const getNetWorth = memoizeByReference(
  (ledger: Ledger, history: RateHistory | null): NetWorth => {
    const columns = listCurrencies(getCurrencies(ledger)).map((currency) =>
      buildColumn(ledger, currency),
    );
    const rate = findLatestRate(history);
    return { ...valueTotals(ledger, toTotals(columns), rate), columns, rate };
  },
);

/** Returns at least two points, oldest first. The last one is the headline figure. */
export const getNetWorthSeries = memoizeByReference(
  (
    ledger: Ledger,
    history: RateHistory | null,
    range: ChartRange,
    today: string,
  ): NetWorthPoint[] => {
    const startDate = getRangeStart(range, today, findHistoryStart(ledger, today));
    const monthCount = countMonthsBetween(startDate, today);
    const pastPoints =
      monthCount > MAX_SAMPLED_MONTH_COUNT
        ? getMonthEndSeries(ledger, history, addMonthsToMonth(getMonth(today), -1), monthCount)
        : listPoints(ledger, history, listSeriesDates(startDate, today, monthCount));
    const { hostMinor, homeMinor, columns } = getNetWorth(ledger, history);
    const totals = toTotals(columns);
    return [...pastPoints, { date: today, hostMinor, homeMinor, totals, isEstimate: false }];
  },
);

/** Returns the values at the end of the `monthCount` months up to `lastMonth`, oldest first. */
export function getMonthEndSeries(
  ledger: Ledger,
  history: RateHistory | null,
  lastMonth: string,
  monthCount: number,
): NetWorthPoint[] {
  const dates = Array.from({ length: monthCount }, (_, index) =>
    getLastDayOfMonth(addMonthsToMonth(lastMonth, index + 1 - monthCount)),
  );
  return listPoints(ledger, history, dates);
}

/** A long range takes the same day of each month, so that paydays do not hide the trend. */
function listSeriesDates(startDate: string, today: string, monthCount: number): string[] {
  if (monthCount < MIN_MONTHLY_SAMPLING_MONTH_COUNT) return listSampleDates(startDate, today);
  return Array.from({ length: monthCount }, (_, index) =>
    index === 0 ? startDate : addMonthsToDate(today, index - monthCount),
  );
}

function buildColumn(ledger: Ledger, currency: string): CurrencyColumn {
  const accounts = listAccounts(ledger).filter(({ account }) => account.currency === currency);
  const sumBalances = (isLiability: boolean): number =>
    sumAmounts(
      accounts.filter(({ account }) => account.isLiability === isLiability),
      ({ balanceMinor }) => balanceMinor,
    );
  const loans = listLoanStatuses(ledger).filter(({ loan }) => loan.currency === currency);
  const accountsMinor = sumBalances(false);
  const owedMinor = sumBalances(true) - sumAmounts(loans, ({ remainingMinor }) => remainingMinor);
  return { currency, accountsMinor, owedMinor, totalMinor: accountsMinor + owedMinor };
}

/** Returns the value at the end of each of `dates`, which ascend, in one pass over the months. */
function listPoints(ledger: Ledger, history: RateHistory | null, dates: string[]): NetWorthPoint[] {
  const sumChanges = (month: string, date: string): ReadonlyMap<string, number> =>
    getChangeCalculator(getMonthTransactions(ledger, month), ledger.accounts)(date);
  const remainingMonths = [...listMonths(ledger.transactionsByMonth)];
  const closedTotals = new Map(listCurrencies(getCurrencies(ledger)).map((code) => [code, 0]));
  for (const account of ledger.accounts.values()) {
    addAmount(closedTotals, account.currency, account.openingBalanceMinor);
  }

  return dates.map((date) => {
    const month = getMonth(date);
    while ((remainingMonths.at(-1) ?? month) < month) {
      addTotals(closedTotals, sumChanges(remainingMonths.pop()!, date));
    }
    const totalsByCurrency = new Map(closedTotals);
    addTotals(totalsByCurrency, sumChanges(month, date));
    for (const status of listLoanStatuses(ledger)) {
      addAmount(totalsByCurrency, status.loan.currency, -getLoanBalanceOn(status, date));
    }

    const totals = toCurrencyAmounts(totalsByCurrency);
    const rate = findRateOn(history, date);
    const isEstimate = Boolean(rate?.isEstimate && totals.some((total) => total.amountMinor !== 0));
    return { date, ...valueTotals(ledger, totals, rate), totals, isEstimate };
  });
}

function addTotals(totals: Map<string, number>, changes: ReadonlyMap<string, number>): void {
  changes.forEach((changeMinor, currency) => addAmount(totals, currency, changeMinor));
}

/**
 * Returns a function that sums, by currency, the changes of one month up to a date. It keeps its
 * results, so after a save the chart recomputes only the points in the changed month.
 */
const getChangeCalculator = memoizeByReference(
  (transactions: readonly Transaction[], accounts: Ledger['accounts']) => {
    const results = new Map<number, ReadonlyMap<string, number>>();
    return (date: string): ReadonlyMap<string, number> => {
      const index = transactions.findIndex((transaction) => transaction.date <= date);
      if (index < 0) return new Map();
      // The whole month keeps its identity, because its sums are memoized for the balances.
      const changes =
        results.get(index) ??
        sumCurrencyChanges(index === 0 ? transactions : transactions.slice(index), accounts);
      results.set(index, changes);
      return changes;
    };
  },
);

function sumCurrencyChanges(
  transactions: readonly Transaction[],
  accounts: Ledger['accounts'],
): ReadonlyMap<string, number> {
  const changes = new Map<string, number>();
  sumBalanceChanges(transactions).forEach((changeMinor, accountId) => {
    const account = accounts.get(accountId);
    if (account) addAmount(changes, account.currency, changeMinor);
  });
  return changes;
}

function valueTotals(
  ledger: Ledger,
  totals: CurrencyAmount[],
  rate: ExchangeRate | null,
): DualAmount {
  const currencies = getCurrencies(ledger);
  return sumDualAmounts(
    totals.map((total) => toDualAmount(total, currencies, rate)),
    currencies,
  );
}

function toTotals(columns: CurrencyColumn[]): CurrencyAmount[] {
  return columns.map(({ currency, totalMinor }) => ({ currency, amountMinor: totalMinor }));
}

/** Returns the day before the first transaction, and at least a month before `today`. */
function findHistoryStart(ledger: Ledger, today: string): string {
  const monthAgo = addMonthsToDate(today, -1);
  const earliestDate = findEarliestDate(ledger);
  return earliestDate && earliestDate <= monthAgo ? addDaysToDate(earliestDate, -1) : monthAgo;
}
