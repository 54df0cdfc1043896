import { compareNames } from './collation';
import { getMonthTransactions, listAllTransactions, listMonths, type Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import type { Payee, Transaction, TransactionType } from './records';
import { foldText } from './search';

/** Marks the id of a payee that only a queued write names. The server assigns the real id. */
export const PENDING_PAYEE_PREFIX = 'pending:';

/** Payee names match ignoring case and surrounding spaces. */
export function normalizePayeeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export interface PayeeSuggestion {
  payee: Payee;
  useCount: number;
  /** The category of the payee's newest transaction that has one. */
  lastCategoryId: string | null;
}

type PayeeUsage = Omit<PayeeSuggestion, 'payee'>;

/**
 * Returns the payees of visible transactions of `type` whose name contains `text`. Names that start
 * with it come first, then the most used, then the most recently used.
 */
export function suggestPayees(ledger: Ledger, type: TransactionType, text = ''): PayeeSuggestion[] {
  const term = foldText(text).trim();
  const matches = rankPayees(ledger, type).filter(({ payee }) =>
    foldText(payee.name).includes(term),
  );
  const isPrefixMatch = ({ payee }: PayeeSuggestion): boolean =>
    foldText(payee.name).startsWith(term);
  return [...matches.filter(isPrefixMatch), ...matches.filter((match) => !isPrefixMatch(match))];
}

export function findPayeeByName(ledger: Ledger, name: string): Payee | undefined {
  return ledger.payees.get(indexPayeeIdsByName(ledger.payees).get(normalizePayeeName(name)) ?? '');
}

/** The key is a normalized name. */
export const indexPayeeIdsByName = memoizeByReference(
  (payees: Ledger['payees']): ReadonlyMap<string, string> =>
    new Map(Array.from(payees.values(), ({ id, name }) => [normalizePayeeName(name), id])),
);

/** Returns the category to pre-fill for the payee called `name`. */
export function findLastCategoryId(
  ledger: Ledger,
  type: TransactionType,
  name: string,
): string | null {
  const payee = findPayeeByName(ledger, name);
  return rankPayees(ledger, type).find((entry) => entry.payee === payee)?.lastCategoryId ?? null;
}

/** Returns the payees that the server has stored, by name, with their transaction counts. */
export const listStoredPayees = memoizeByReference(
  (ledger: Ledger): Omit<PayeeSuggestion, 'lastCategoryId'>[] => {
    const useCounts = new Map<string | null, number>();
    for (const { payeeId } of listAllTransactions(ledger)) {
      useCounts.set(payeeId, (useCounts.get(payeeId) ?? 0) + 1);
    }
    return [...ledger.payees.values()]
      .filter(({ id }) => !id.startsWith(PENDING_PAYEE_PREFIX))
      .sort((left, right) => compareNames(left.name, right.name))
      .map((payee) => ({ payee, useCount: useCounts.get(payee.id) ?? 0 }));
  },
);

const rankPayees = memoizeByReference(
  (ledger: Ledger, type: TransactionType): PayeeSuggestion[] => {
    const usages = new Map<string, PayeeUsage>();
    for (const month of listMonths(ledger.transactionsByMonth)) {
      for (const row of listRowsWithPayee(getMonthTransactions(ledger, month), type)) {
        const usage = usages.get(row.payeeId) ?? { useCount: 0, lastCategoryId: null };
        if (usage.useCount++ === 0) usages.set(row.payeeId, usage);
        if (!usage.lastCategoryId && row.categoryId && ledger.categories.has(row.categoryId)) {
          usage.lastCategoryId = row.categoryId;
        }
      }
    }
    // The map is ordered by most recent use, which the stable sort keeps among equal counts.
    return [...usages]
      .flatMap(([payeeId, usage]) => {
        const payee = ledger.payees.get(payeeId);
        return payee ? { payee, ...usage } : [];
      })
      .sort((left, right) => right.useCount - left.useCount);
  },
);

const listRowsWithPayee = memoizeByReference(
  (transactions: readonly Transaction[], type: TransactionType) =>
    transactions.filter(
      (row): row is Transaction & { payeeId: string } => row.type === type && row.payeeId !== null,
    ),
);
