// What a new transaction or recurring rule starts with.
import { listAccounts } from './accounts';
import type { Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import type { Account, Transaction } from './records';
import { EMPTY_TRANSACTION_FIELDS, type EntryFields, type TransactionFields } from './writes';

type Accounts = Ledger['accounts'];
type Side = 'accountId' | 'toAccountId';

/** Returns an expense without an amount, on the active account that was last used by hand. */
export function buildDefaultEntry(ledger: Ledger, hostCurrency: string): EntryFields {
  const account = findLastUsedAccount(ledger, 'accountId') ?? listActiveAccounts(ledger)[0];
  return {
    type: 'expense',
    accountId: account?.id ?? '',
    toAccountId: null,
    amountMinor: 0,
    toAmountMinor: null,
    currency: account?.currency ?? hostCurrency,
    categoryId: null,
    payeeName: null,
    note: '',
    isRemittance: false,
  };
}

/** Returns the destination of the last transfer, or else the only possible one. */
export function suggestDestination(ledger: Ledger, sourceId: string): Account | undefined {
  const candidates = listActiveAccounts(ledger).filter(({ id }) => id !== sourceId);
  if (candidates.length === 1) return candidates[0];
  const lastUsed = findLastUsedAccount(ledger, 'toAccountId');
  return candidates.find((account) => account === lastUsed);
}

/** The copy has no link to a loan or rule, and its received amount is suggested anew. */
export function buildDuplicate(original: TransactionFields, today: string): TransactionFields {
  const { type, accountId, toAccountId, amountMinor, currency } = original;
  const { categoryId, payeeName, note, isRemittance } = original;
  return {
    ...EMPTY_TRANSACTION_FIELDS,
    type,
    accountId,
    toAccountId,
    amountMinor,
    currency,
    categoryId,
    payeeName,
    note,
    isRemittance,
    date: today,
  };
}

function listActiveAccounts(ledger: Ledger): Account[] {
  return listAccounts(ledger)
    .map(({ account }) => account)
    .filter(({ archived }) => !archived);
}

function findLastUsedAccount(ledger: Ledger, side: Side): Account | undefined {
  const candidates = [...ledger.transactionsByMonth.values()].flatMap(
    (transactions) => findLastManualEntry(transactions, ledger.accounts, side) ?? [],
  );
  return ledger.accounts.get(findLastCreated(candidates)?.[side] ?? '');
}

const findLastManualEntry = memoizeByReference(
  (transactions: readonly Transaction[], accounts: Accounts, side: Side) =>
    findLastCreated(
      transactions.filter(
        (row) =>
          !row.isAdjustment &&
          row.loanId === null &&
          row.recurringId === null &&
          accounts.get(row[side] ?? '')?.archived === false,
      ),
    ),
);

function findLastCreated(transactions: readonly Transaction[]): Transaction | undefined {
  return transactions.reduce<Transaction | undefined>(
    (last, row) => (last && last.createdAt >= row.createdAt ? last : row),
    undefined,
  );
}
