import { listCurrencies } from './accounts';
import { isIncomeOrSpending } from './balances';
import { findTopLevelCategory } from './categories';
import { getMonthTransactions, type Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import { negateAmount, sumAmounts } from './money';
import { findRateOn, type RateHistory } from './rates';
import type { Category, Transaction } from './records';
import {
  getCurrencies,
  subtractKnownAmounts,
  sumDualAmounts,
  toDualAmount,
  type Currencies,
  type CurrencyAmount,
  type DualAmount,
} from './valuation';

export interface ReportAmount extends DualAmount {
  /** Each profile currency's own total, host first. It needs no rate. */
  totals: CurrencyAmount[];
}

export interface CategorySpending extends ReportAmount {
  /** A top-level category, which includes its children. Null is "Uncategorized". */
  category: Category | null;
}

export interface MonthSummary {
  income: ReportAmount;
  /** Positive. */
  expense: ReportAmount;
  net: ReportAmount;
  /** Largest first. */
  spending: CategorySpending[];
  /** A transaction is older than the earliest known rate. */
  isEstimate: boolean;
}

interface ValuedTransaction extends DualAmount {
  transaction: Transaction;
}

/** Each transaction is converted at its date's rate and rounded, so the parts add up to the totals. */
export function getMonthSummary(
  ledger: Ledger,
  history: RateHistory | null,
  month: string,
): MonthSummary {
  const transactions = getMonthTransactions(ledger, month);
  return summarizeMonth(transactions, getCurrencies(ledger), ledger.categories, history);
}

/** Sums expenses, or incomes, exactly as a month's summary does. */
export function sumTransactions(
  transactions: readonly Transaction[],
  currencies: Currencies,
  history: RateHistory | null,
): ReportAmount {
  return sumRows(valueTransactions(transactions, currencies, history), currencies);
}

const summarizeMonth = memoizeByReference(
  (
    transactions: readonly Transaction[],
    currencies: Currencies,
    categories: Ledger['categories'],
    history: RateHistory | null,
  ): MonthSummary => {
    const rows = valueTransactions(transactions, currencies, history);
    const incomeRows = rows.filter(({ transaction }) => transaction.type === 'income');
    const expenseRows = rows.filter(({ transaction }) => transaction.type === 'expense');
    const income = sumRows(incomeRows, currencies);
    const expense = sumRows(expenseRows, currencies);
    const oldestDate = rows.at(-1)?.transaction.date;
    return {
      income,
      expense,
      net: subtractAmounts(income, expense),
      spending: sumByCategory(expenseRows, currencies, categories),
      isEstimate: Boolean(oldestDate && findRateOn(history, oldestDate)?.isEstimate),
    };
  },
);

function valueTransactions(
  transactions: readonly Transaction[],
  currencies: Currencies,
  history: RateHistory | null,
): ValuedTransaction[] {
  return transactions.filter(isIncomeOrSpending).map((transaction) => {
    const rate = findRateOn(history, transaction.date);
    const { hostMinor, homeMinor } = toDualAmount(transaction, currencies, rate);
    return { transaction, hostMinor, homeMinor };
  });
}

function sumByCategory(
  rows: ValuedTransaction[],
  currencies: Currencies,
  categories: Ledger['categories'],
): CategorySpending[] {
  const groups = new Map<Category | null, ValuedTransaction[]>();
  for (const row of rows) {
    const category = findTopLevelCategory(categories, row.transaction.categoryId);
    const group = groups.get(category);
    if (group) group.push(row);
    else groups.set(category, [row]);
  }
  return [...groups]
    .map(([category, group]) => ({ category, ...sumRows(group, currencies) }))
    .sort((left, right) => (right.hostMinor ?? 0) - (left.hostMinor ?? 0));
}

function sumRows(rows: ValuedTransaction[], currencies: Currencies): ReportAmount {
  const totals = listCurrencies(currencies).map((currency) => ({
    currency,
    amountMinor: sumAmounts(rows, ({ transaction }) =>
      transaction.currency === currency ? transaction.amountMinor : 0,
    ),
  }));
  return { ...sumDualAmounts(rows, currencies), totals };
}

function subtractAmounts(left: ReportAmount, right: ReportAmount): ReportAmount {
  return {
    hostMinor: subtractKnownAmounts(left.hostMinor, right.hostMinor),
    homeMinor: subtractKnownAmounts(left.homeMinor, right.homeMinor),
    totals: subtractTotals(left.totals, right.totals),
  };
}

export function negateReportAmount({ hostMinor, homeMinor, totals }: ReportAmount): ReportAmount {
  return {
    hostMinor: subtractKnownAmounts(0, hostMinor),
    homeMinor: subtractKnownAmounts(0, homeMinor),
    totals: totals.map((total) => ({ ...total, amountMinor: negateAmount(total.amountMinor) })),
  };
}

/** Both arguments list the same currencies in the same order. */
export function subtractTotals(left: CurrencyAmount[], right: CurrencyAmount[]): CurrencyAmount[] {
  return left.map(({ currency, amountMinor }, index) => ({
    currency,
    amountMinor: amountMinor - right[index]!.amountMinor,
  }));
}
