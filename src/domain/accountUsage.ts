import { getBalances } from './balances';
import type { Ledger } from './ledger';
import type { Account, Entry, Loan } from './records';
import { filterTransactions } from './transactionList';
import { usesPrivateAccount } from './visibility';
import { EMPTY_TRANSACTION_FIELDS, type TransactionFields } from './writes';

export interface DeletionImpact {
  transactionCount: number;
  ruleCount: number;
  /** The other accounts whose balances change, because their transfers are deleted too. */
  affectedAccounts: Account[];
  /** While such a loan exists, the account can only be archived. */
  blockingLoans: Loan[];
}

/** An account in use keeps its currency. Pass the complete ledger, since private records count. */
export function isAccountInUse(ledger: Ledger, accountId: string): boolean {
  return (
    listEntries(ledger, accountId).length > 0 ||
    [...ledger.loans.values()].some((loan) => loan.accountId === accountId)
  );
}

/** A currency in use stays in the profile. Pass the complete ledger, since private records count. */
export function isCurrencyInUse(ledger: Ledger, currency: string): boolean {
  const records = [
    ...ledger.accounts.values(),
    ...ledger.budgets.values(),
    ...ledger.loans.values(),
  ];
  // A remittance uses both currencies: it is sent in one, and arrives in the other.
  return (
    records.some((record) => record.currency === currency) ||
    listEntries(ledger, null).some((entry) => entry.isRemittance)
  );
}

export function getDeletionImpact(ledger: Ledger, accountId: string): DeletionImpact {
  const transactions = filterTransactions(ledger, { accountId });
  const accountIds = new Set(transactions.flatMap((row) => [row.accountId, row.toAccountId]));
  const loanIds = new Set(transactions.map(({ loanId }) => loanId));
  return {
    transactionCount: transactions.length,
    ruleCount: listTemplates(ledger, accountId).length,
    affectedAccounts: [...ledger.accounts.values()].filter(
      ({ id }) => id !== accountId && accountIds.has(id),
    ),
    blockingLoans: [...ledger.loans.values()].filter(
      (loan) => loan.accountId === accountId || loanIds.has(loan.id),
    ),
  };
}

/** Deleting such an account needs an unlock. */
export function isLinkedToPrivateRecords(completeLedger: Ledger, accountId: string): boolean {
  const { blockingLoans } = getDeletionImpact(completeLedger, accountId);
  const loanIds = new Set<string | null>(blockingLoans.map(({ id }) => id));
  const loanPayments = filterTransactions(completeLedger, {}).filter(({ loanId }) =>
    loanIds.has(loanId),
  );
  return [
    { accountId },
    ...listEntries(completeLedger, accountId),
    ...blockingLoans,
    ...loanPayments,
  ].some((record) => usesPrivateAccount(completeLedger, record));
}

/** Returns the transaction that brings `account` to `balanceMinor`, or null if it is there already. */
export function buildAdjustmentFields(
  ledger: Ledger,
  account: Account,
  balanceMinor: number,
  date: string,
): TransactionFields | null {
  const differenceMinor = balanceMinor - (getBalances(ledger).get(account.id) ?? 0);
  if (differenceMinor === 0) return null;
  return {
    ...EMPTY_TRANSACTION_FIELDS,
    type: differenceMinor > 0 ? 'income' : 'expense',
    accountId: account.id,
    amountMinor: Math.abs(differenceMinor),
    currency: account.currency,
    date,
    isAdjustment: true,
  };
}

/** Returns the transactions and templates that use `accountId`, or all of them if it is null. */
function listEntries(ledger: Ledger, accountId: string | null): Entry[] {
  return [...filterTransactions(ledger, { accountId }), ...listTemplates(ledger, accountId)];
}

function listTemplates(ledger: Ledger, accountId: string | null): Entry[] {
  return [...ledger.recurringRules.values()]
    .map(({ template }) => template)
    .filter((entry) => !accountId || [entry.accountId, entry.toAccountId].includes(accountId));
}
