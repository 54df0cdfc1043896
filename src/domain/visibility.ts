import type { Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import type { Account, Category, Entry, Transaction } from './records';

/** Replaces the id of the account on the hidden side of a transfer. No account has this id. */
export const HIDDEN_ACCOUNT_ID = 'hidden';

type Accounts = ReadonlyMap<string, Account>;

export interface AccountReferences {
  accountId?: string;
  toAccountId?: string | null;
}

interface VisibleMonth {
  transactions: readonly Transaction[];
  /** The loans that were paid from a hidden account. */
  hiddenLoanIds: readonly string[];
}

/**
 * Returns what screens may show. Unless `isUnlocked`, everything of private accounts is removed.
 * Records that a pending deletion will take with it are removed too. A transaction's `categoryId`,
 * `payeeId`, `loanId` and `recurringId` may still name a missing record, which means "none".
 */
export const getVisibleLedger = memoizeByReference(
  (ledger: Ledger, isUnlocked: boolean): Ledger => {
    const accounts = filterAccounts(ledger.accounts, isUnlocked);
    const transactionsByMonth = new Map<string, readonly Transaction[]>();
    const hiddenLoanIds = new Set<string>();
    for (const [month, transactions] of ledger.transactionsByMonth) {
      const visibleMonth = filterMonth(transactions, ledger.accounts, accounts);
      if (visibleMonth.transactions.length > 0) {
        transactionsByMonth.set(month, visibleMonth.transactions);
      }
      for (const id of visibleMonth.hiddenLoanIds) hiddenLoanIds.add(id);
    }

    const recurringRules = filterRecords(ledger.recurringRules, ({ template }) =>
      usesOnly(accounts, template),
    );
    const templates = [...recurringRules.values()].map((rule) => rule.template);
    const hidesPayees = !isUnlocked && Boolean(ledger.profile?.pinHash);

    return {
      profile: ledger.profile,
      accounts,
      categories: promoteOrphanedCategories(ledger.categories),
      payees: hidesPayees
        ? filterUsedPayees(ledger.payees, [templates, ...transactionsByMonth.values()])
        : ledger.payees,
      budgets: filterRecords(ledger.budgets, ({ categoryId }) => ledger.categories.has(categoryId)),
      loans: filterRecords(
        ledger.loans,
        ({ id, accountId }) => accounts.has(accountId) && !hiddenLoanIds.has(id),
      ),
      recurringRules,
      transactionsByMonth,
    };
  },
);

/** Such a transfer is read-only until the private space is unlocked. */
export function hasHiddenSide({ accountId, toAccountId }: Entry): boolean {
  return accountId === HIDDEN_ACCOUNT_ID || toAccountId === HIDDEN_ACCOUNT_ID;
}

/** `ledger` must include private records. The hidden side of a transfer counts as private. */
export function usesPrivateAccount(ledger: Ledger, record: AccountReferences | undefined): boolean {
  return [record?.accountId, record?.toAccountId].some(
    (id) => id === HIDDEN_ACCOUNT_ID || ledger.accounts.get(id ?? '')?.private,
  );
}

const filterAccounts = memoizeByReference((accounts: Accounts, isUnlocked: boolean) =>
  filterRecords(accounts, (account) => isUnlocked || !account.private),
);

const filterMonth = memoizeByReference(
  (
    transactions: readonly Transaction[],
    allAccounts: Accounts,
    accounts: Accounts,
  ): VisibleMonth => {
    if (transactions.every((transaction) => usesOnly(accounts, transaction))) {
      return { transactions, hiddenLoanIds: [] };
    }
    const visibleTransactions: Transaction[] = [];
    const hiddenLoanIds: string[] = [];
    transactions.forEach((transaction) => {
      if (usesOnly(accounts, transaction)) {
        visibleTransactions.push(transaction);
      } else if (usesOnly(allAccounts, transaction)) {
        const visibleSide = getVisibleSide(transaction, accounts);
        if (visibleSide) visibleTransactions.push(visibleSide);
        if (transaction.loanId) hiddenLoanIds.push(transaction.loanId);
      }
    });
    return { transactions: visibleTransactions, hiddenLoanIds };
  },
);

/** Returns the part of a transfer that touches one of `accounts`, or null if no part does. */
const getVisibleSide = memoizeByReference(
  (transfer: Transaction, accounts: Accounts): Transaction | null => {
    const masked = {
      ...transfer,
      toAmountMinor: null,
      payeeId: null,
      note: '',
      recurringId: null,
      receiptId: null,
    };
    if (accounts.has(transfer.accountId)) return { ...masked, toAccountId: HIDDEN_ACCOUNT_ID };

    const destination = transfer.toAccountId && accounts.get(transfer.toAccountId);
    if (!destination) return null;
    return {
      ...masked,
      accountId: HIDDEN_ACCOUNT_ID,
      amountMinor: transfer.toAmountMinor ?? transfer.amountMinor,
      currency: destination.currency,
    };
  },
);

const promoteOrphanedCategories = memoizeByReference(
  (categories: ReadonlyMap<string, Category>): ReadonlyMap<string, Category> => {
    const result = new Map(categories);
    for (const category of categories.values()) {
      if (category.parentId && !categories.has(category.parentId)) {
        result.set(category.id, { ...category, parentId: null });
      }
    }
    return result;
  },
);

const collectPayeeIds = memoizeByReference(
  (entries: readonly Entry[]) => new Set(entries.map((entry) => entry.payeeId)),
);

/** Returns the payees that any of `entryLists` uses. It stops reading once all are found. */
function filterUsedPayees(
  payees: Ledger['payees'],
  entryLists: (readonly Entry[])[],
): Ledger['payees'] {
  const unusedIds = new Set<string | null>(payees.keys());
  for (const entries of entryLists) {
    if (unusedIds.size === 0) return payees;
    const usedIds = collectPayeeIds(entries);
    const smallerSet = usedIds.size < unusedIds.size ? usedIds : unusedIds;
    for (const id of smallerSet) {
      if (usedIds.has(id)) unusedIds.delete(id);
    }
  }
  return filterRecords(payees, ({ id }) => !unusedIds.has(id));
}

function usesOnly(accounts: Accounts, { accountId, toAccountId }: Entry): boolean {
  return accounts.has(accountId) && (toAccountId === null || accounts.has(toAccountId));
}

/** Returns `records` itself if all match, which keeps values memoized on it valid. */
function filterRecords<Item>(
  records: ReadonlyMap<string, Item>,
  isVisible: (record: Item) => boolean,
): ReadonlyMap<string, Item> {
  const entries = [...records].filter(([, record]) => isVisible(record));
  return entries.length === records.size ? records : new Map(entries);
}
