import { getMonth } from './dates';
import { memoizeByReference } from './memoize';
import {
  COLLECTIONS,
  type Collection,
  type Profile,
  type Records,
  type Transaction,
} from './records';

/** The collections that are small enough to hold in one map. */
export type IndexedCollection = Exclude<Collection, 'transactions'>;

export const INDEXED_COLLECTIONS = COLLECTIONS.filter((name) => name !== 'transactions');

export type RecordMaps = { readonly [C in IndexedCollection]: ReadonlyMap<string, Records[C]> };

/** The key is a `YYYY-MM` month. Each month is sorted newest first, and none is empty. */
export type TransactionsByMonth = ReadonlyMap<string, readonly Transaction[]>;

/**
 * All records of one user. A change replaces only the maps and months that it touches, so anything
 * memoized on the others stays valid.
 */
export interface Ledger extends RecordMaps {
  readonly profile: Profile | null;
  readonly transactionsByMonth: TransactionsByMonth;
}

/** New versions of records by id. Null is a deletion. */
export type RecordChanges = { [C in Collection]: Map<string, Records[C] | null> };

export interface LedgerChanges extends RecordChanges {
  profile: Profile | null;
}

/** A set of ids, or a map whose keys are ids. */
type IdSet = Pick<ReadonlySet<string>, 'has' | 'size'> & { keys(): Iterable<string> };

export const EMPTY_LEDGER: Ledger = {
  profile: null,
  accounts: new Map(),
  categories: new Map(),
  payees: new Map(),
  budgets: new Map(),
  loans: new Map(),
  recurringRules: new Map(),
  transactionsByMonth: new Map(),
};

export function createEmptyChanges(): LedgerChanges {
  return {
    profile: null,
    accounts: new Map(),
    categories: new Map(),
    payees: new Map(),
    budgets: new Map(),
    loans: new Map(),
    recurringRules: new Map(),
    transactions: new Map(),
  };
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function applyChanges(ledger: Ledger, changes: LedgerChanges): Ledger {
  return {
    profile: changes.profile ?? ledger.profile,
    accounts: applyRecordChanges(ledger.accounts, changes.accounts),
    categories: applyRecordChanges(ledger.categories, changes.categories),
    payees: applyRecordChanges(ledger.payees, changes.payees),
    budgets: applyRecordChanges(ledger.budgets, changes.budgets),
    loans: applyRecordChanges(ledger.loans, changes.loans),
    recurringRules: applyRecordChanges(ledger.recurringRules, changes.recurringRules),
    transactionsByMonth: applyTransactionChanges(ledger.transactionsByMonth, changes.transactions),
  };
}

/** Returns the months that have transactions, newest first. */
export const listMonths = memoizeByReference((months: TransactionsByMonth): readonly string[] =>
  [...months.keys()].sort().reverse(),
);

/** Returns every transaction, in no particular order. */
export function listAllTransactions({ transactionsByMonth }: Ledger): Transaction[] {
  return [...transactionsByMonth.values()].flat();
}

export function getMonthTransactions(ledger: Ledger, month: string): readonly Transaction[] {
  return ledger.transactionsByMonth.get(month) ?? NO_TRANSACTIONS;
}

export function findEarliestDate({ transactionsByMonth }: Ledger): string | undefined {
  const oldestMonth = listMonths(transactionsByMonth).at(-1);
  return oldestMonth && transactionsByMonth.get(oldestMonth)?.at(-1)?.date;
}

/** Returns the transactions whose ids are in `ids`. */
export function findTransactions(
  months: TransactionsByMonth,
  ids: IdSet,
): Map<string, Transaction> {
  const found = new Map<string, Transaction>();
  for (const transactions of months.values()) {
    if (found.size === ids.size) break;
    if (!containsAnyId(transactions, ids)) continue;
    for (const transaction of transactions) {
      if (ids.has(transaction.id)) found.set(transaction.id, transaction);
    }
  }
  return found;
}

export function findRecord<C extends Collection>(
  ledger: Ledger,
  collection: C,
  id: string,
): Records[C] | undefined {
  const name: Collection = collection;
  const records =
    name === 'transactions'
      ? findTransactions(ledger.transactionsByMonth, new Set([id]))
      : ledger[name];
  return records.get(id) as Records[C] | undefined;
}

/** Orders by date and then by time of entry, both descending, so an edit keeps a row's position. */
export function compareTransactions(left: Transaction, right: Transaction): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return right.createdAt - left.createdAt || (left.id < right.id ? 1 : -1);
}

const NO_TRANSACTIONS: readonly Transaction[] = [];

const collectIds = memoizeByReference(
  (transactions: readonly Transaction[]) => new Set(transactions.map(({ id }) => id)),
);

/** Iterates over the smaller side, so the cost of a save does not grow with a month's length. */
function containsAnyId(transactions: readonly Transaction[], ids: IdSet): boolean {
  if (ids.size >= transactions.length) return transactions.some(({ id }) => ids.has(id));
  const storedIds = collectIds(transactions);
  for (const id of ids.keys()) {
    if (storedIds.has(id)) return true;
  }
  return false;
}

export function applyRecordChanges<Item>(
  records: ReadonlyMap<string, Item>,
  changes: ReadonlyMap<string, Item | null>,
): ReadonlyMap<string, Item> {
  if (changes.size === 0) return records;
  const result = new Map(records);
  for (const [id, record] of changes) {
    if (record) result.set(id, record);
    else result.delete(id);
  }
  return result;
}

function applyTransactionChanges(
  months: TransactionsByMonth,
  changes: ReadonlyMap<string, Transaction | null>,
): TransactionsByMonth {
  if (changes.size === 0) return months;

  const changedMonths = new Map<string, Transaction[]>();
  for (const [month, transactions] of months) {
    if (containsAnyId(transactions, changes)) {
      changedMonths.set(
        month,
        transactions.filter(({ id }) => !changes.has(id)),
      );
    }
  }
  for (const transaction of changes.values()) {
    if (!transaction) continue;
    const month = getMonth(transaction.date);
    const transactions = changedMonths.get(month) ?? [...(months.get(month) ?? [])];
    transactions.push(transaction);
    changedMonths.set(month, transactions);
  }

  const result = new Map(months);
  for (const [month, transactions] of changedMonths) {
    if (transactions.length === 0) result.delete(month);
    else result.set(month, transactions.sort(compareTransactions));
  }
  return result;
}
