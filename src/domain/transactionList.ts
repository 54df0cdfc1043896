import { getSignedAmount, isIncomeOrSpending } from './balances';
import { findCategory, listCategoryIdsWithChildren } from './categories';
import { getMonthTransactions, listMonths, type Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import type { Transaction, TransactionType } from './records';
import { combinePredicates, createSearchPredicate, type TransactionPredicate } from './search';
import type { CurrencyAmount } from './valuation';

/** As a filter's `categoryId`, it selects the transactions without a category. */
export const UNCATEGORIZED_ID = 'uncategorized';

/** A criterion that is missing or null matches everything. */
export interface TransactionFilter {
  /** Matches either side of a transfer. */
  accountId?: string | null;
  /** Matches any of these accounts. The set must keep its identity between calls. */
  accountIds?: ReadonlySet<string | null>;
  /** Includes the category's children. */
  categoryId?: string | null;
  currency?: string | null;
  month?: string | null;
  query?: string | null;
  type?: TransactionType | null;
}

export interface DateHeader {
  /** The date again, so that every list item has a unique `id`. */
  id: string;
  date: string;
  /** The day's income less its spending, for each currency that has any. */
  totals: CurrencyAmount[];
}

export type TransactionListItem = DateHeader | Transaction;

export interface TransactionTotals {
  transactionCount: number;
  /** Income less spending, for each currency that has any. */
  totals: CurrencyAmount[];
}

export function isDateHeader(item: TransactionListItem): item is DateHeader {
  return 'totals' in item;
}

/** Returns up to `limit` matches, newest first. It reads no more months than that takes. */
export function filterTransactions(
  ledger: Ledger,
  filter: TransactionFilter,
  limit = Infinity,
): Transaction[] {
  return concatenate(listMatchesByMonth(ledger, filter, limit)).slice(0, limit);
}

/**
 * Returns the matches under their date headers, newest first, in whole months until there are
 * `minTransactionCount`. A transaction is its own item, and a header is kept until its month changes.
 */
export function listTransactionItems(
  ledger: Ledger,
  filter: TransactionFilter,
  minTransactionCount = Infinity,
): TransactionListItem[] {
  const months = listMatchesByMonth(ledger, filter, minTransactionCount);
  return concatenate(months.map((transactions) => insertDateHeaders(transactions)));
}

export function getTransactionTotals(ledger: Ledger, filter: TransactionFilter): TransactionTotals {
  const transactions = filterTransactions(ledger, filter);
  const totals: CurrencyAmount[] = [];
  for (const transaction of transactions) addToTotals(totals, transaction);
  return { transactionCount: transactions.length, totals };
}

function listMatchesByMonth(
  ledger: Ledger,
  filter: TransactionFilter,
  minCount: number,
): (readonly Transaction[])[] {
  const query = filter.query?.trim();
  const isMatch = getPredicate(
    ledger.categories,
    query ? ledger.payees : null,
    query ? ledger.loans : null,
    filter.accountId,
    filter.accountIds,
    filter.categoryId,
    filter.currency,
    filter.type,
    query,
  );
  const matches: (readonly Transaction[])[] = [];
  let matchCount = 0;
  for (const month of filter.month ? [filter.month] : listMonths(ledger.transactionsByMonth)) {
    if (matchCount >= minCount) break;
    const transactions = getMonthTransactions(ledger, month);
    const monthMatches = isMatch ? filterMonth(transactions, isMatch) : transactions;
    matches.push(monthMatches);
    matchCount += monthMatches.length;
  }
  return matches;
}

/** The same criteria give the same function, so a save filters only the month that it changed. */
const getPredicate = memoizeByReference(
  (
    categories: Ledger['categories'],
    payees: Ledger['payees'] | null,
    loans: Ledger['loans'] | null,
    accountId: TransactionFilter['accountId'],
    accountIds: TransactionFilter['accountIds'],
    categoryId: TransactionFilter['categoryId'],
    currency: TransactionFilter['currency'],
    type: TransactionFilter['type'],
    query: TransactionFilter['query'],
  ): TransactionPredicate | null => {
    const predicates: TransactionPredicate[] = [];
    if (accountId) {
      predicates.push((row) => row.accountId === accountId || row.toAccountId === accountId);
    }
    if (accountIds) {
      predicates.push((row) => accountIds.has(row.accountId) || accountIds.has(row.toAccountId));
    }
    if (categoryId) predicates.push(createCategoryPredicate(categories, categoryId));
    if (currency) predicates.push((row) => row.currency === currency);
    if (type) predicates.push((row) => row.type === type);
    if (payees && loans && query) {
      predicates.push(createSearchPredicate({ categories, payees, loans }, query));
    }
    return predicates.length > 0 ? combinePredicates(predicates) : null;
  },
);

const filterMonth = memoizeByReference(
  (transactions: readonly Transaction[], isMatch: TransactionPredicate) =>
    transactions.filter(isMatch),
);

const insertDateHeaders = memoizeByReference((transactions: readonly Transaction[]) => {
  const items: TransactionListItem[] = [];
  let header: DateHeader | undefined;
  for (const transaction of transactions) {
    const { date } = transaction;
    if (header?.date !== date) {
      header = { id: date, date, totals: [] };
      items.push(header);
    }
    addToTotals(header.totals, transaction);
    items.push(transaction);
  }
  return items;
});

function createCategoryPredicate(
  categories: Ledger['categories'],
  categoryId: string,
): TransactionPredicate {
  if (categoryId === UNCATEGORIZED_ID) {
    return (row) => isIncomeOrSpending(row) && !findCategory(categories, row.categoryId);
  }
  const ids = new Set<string | null>(listCategoryIdsWithChildren(categories, categoryId));
  return (row) => ids.has(row.categoryId);
}

/** Keeps `totals` in the alphabetical order of their currencies. */
function addToTotals(totals: CurrencyAmount[], transaction: Transaction): void {
  if (!isIncomeOrSpending(transaction)) return;
  const { currency } = transaction;
  const amountMinor = getSignedAmount(transaction);
  let index = 0;
  while (index < totals.length && totals[index]!.currency < currency) index += 1;
  const total = totals[index];
  if (total?.currency === currency) total.amountMinor += amountMinor;
  else totals.splice(index, 0, { currency, amountMinor });
}

/** Several times faster than `flat` for long arrays. */
function concatenate<Item>(arrays: (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
