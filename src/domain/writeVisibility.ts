import { findTransactions, type Ledger } from './ledger';
import { getVisibleLedger, type AccountReferences } from './visibility';
import { getWrittenFields, type RecordWrite, type Write } from './writes';

/**
 * Returns a predicate for those of `writes` that may be shown while the private space is locked.
 * `ledger` is `cache` with the queued writes applied. A record that was deleted elsewhere may have
 * been private, so a write is shown only if everything that it refers to is known to be public.
 */
export function createPublicWriteFilter(
  cache: Ledger,
  ledger: Ledger,
  writes: readonly Write[],
): (write: Write) => boolean {
  const recordWrites = writes.filter((write) => write.action !== 'saveProfile');
  const publicAccountIds = collectPublicAccountIds(cache, recordWrites);
  const transactions = findTransactions(
    ledger.transactionsByMonth,
    new Set(
      recordWrites.flatMap(({ collection, id }) => (collection === 'transactions' ? id : [])),
    ),
  );

  const usesPublicAccounts = (...versions: (AccountReferences | undefined)[]): boolean =>
    versions
      .flatMap((version) => [version?.accountId, version?.toAccountId])
      .every((id) => !id || publicAccountIds.has(id));
  const hasPrivatePayment = (loanId: string): boolean =>
    recordWrites.some(
      (write) =>
        write.collection === 'transactions' &&
        getWrittenFields<'transactions'>(write).loanId === loanId &&
        !usesPublicAccounts(...listVersions(write)),
    );

  return (write) => {
    if (write.action === 'saveProfile') return true;
    switch (write.collection) {
      case 'categories':
      case 'budgets':
        return true;
      case 'accounts':
        return publicAccountIds.has(write.id);
      case 'payees':
        return getVisibleLedger(ledger, false).payees.has(write.id);
      case 'transactions':
        return usesPublicAccounts(transactions.get(write.id), ...listVersions(write));
      case 'recurringRules':
        return usesPublicAccounts(
          ledger.recurringRules.get(write.id)?.template,
          ...listVersions(write).map(({ template }) => template),
        );
      case 'loans':
        return (
          (getVisibleLedger(ledger, false).loans.has(write.id) ||
            (write.action === 'create' && !ledger.loans.has(write.id))) &&
          usesPublicAccounts(...listVersions(write)) &&
          !hasPrivatePayment(write.id)
        );
    }
  };
}

function collectPublicAccountIds(cache: Ledger, writes: readonly RecordWrite[]): Set<string> {
  const accountWrites = writes.filter((write) => write.collection === 'accounts');
  const ids = new Set([
    ...cache.accounts.keys(),
    ...accountWrites.filter(({ action }) => action === 'create').map(({ id }) => id),
  ]);
  for (const account of cache.accounts.values()) if (account.private) ids.delete(account.id);
  for (const write of accountWrites) {
    if (listVersions(write).some((fields) => fields.private)) ids.delete(write.id);
  }
  return ids;
}

/** Returns the fields that `write` sets, and those that it replaces. */
function listVersions<Fields>(write: {
  fields?: Partial<Fields>;
  previous?: Fields;
}): Partial<Fields>[] {
  return [write.fields ?? {}, write.previous ?? {}];
}
