import type { Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import type { Entry, Transaction } from './records';

/** The key is an account id, and the value is in minor units of that account's currency. */
export type AmountsByAccount = ReadonlyMap<string, number>;

/** Returns each account's opening balance plus all its transactions, future ones included. */
export const getBalances = memoizeByReference((ledger: Ledger): AmountsByAccount => {
  const balances = new Map<string, number>();
  for (const account of ledger.accounts.values()) {
    balances.set(account.id, account.openingBalanceMinor);
  }
  for (const transactions of ledger.transactionsByMonth.values()) {
    sumBalanceChanges(transactions).forEach((changeMinor, accountId) => {
      if (balances.has(accountId)) addAmount(balances, accountId, changeMinor);
    });
  }
  return balances;
});

/** Memoized for each month, so a save recomputes only the month that it changed. */
export const sumBalanceChanges = memoizeByReference(
  (transactions: readonly Transaction[]): AmountsByAccount => {
    const changes = new Map<string, number>();
    // At start-up this runs interpreted over every row, where forEach is faster than for-of.
    transactions.forEach((transaction) => {
      addAmount(changes, transaction.accountId, getSignedAmount(transaction));
      if (transaction.toAccountId) {
        addAmount(changes, transaction.toAccountId, getReceivedAmount(transaction));
      }
    });
    return changes;
  },
);

/** Returns the effect of `entry` on its `accountId`. */
export function getSignedAmount({
  type,
  amountMinor,
}: Pick<Entry, 'type' | 'amountMinor'>): number {
  return type === 'income' ? amountMinor : -amountMinor;
}

/** Returns the effect of a transfer on its `toAccountId`. */
export function getReceivedAmount({
  amountMinor,
  toAmountMinor,
}: Pick<Entry, 'amountMinor' | 'toAmountMinor'>): number {
  return toAmountMinor ?? amountMinor;
}

/** Returns the effect of `entry` on `accountId`, which is on either side of it. */
export function getAccountEffect(entry: Entry, accountId: string): number {
  return entry.toAccountId === accountId ? getReceivedAmount(entry) : getSignedAmount(entry);
}

/** Transfers and balance adjustments are neither income nor spending. */
export function isIncomeOrSpending({ type, isAdjustment }: Transaction): boolean {
  return type !== 'transfer' && !isAdjustment;
}

export function addAmount<Key>(totals: Map<Key, number>, key: Key, amountMinor: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amountMinor);
}
