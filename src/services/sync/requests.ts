// Translates between the app's records and the HTTP API.
import { parseISO } from 'date-fns';

import type { OutboxEntry } from '../../database/outbox';
import { createEmptyChanges, indexById, type LedgerChanges } from '../../domain/ledger';
import { COLLECTIONS, type Collection } from '../../domain/records';
import { ApiError, type ApiClient, type Schemas } from '../api/client';

export type SyncPage = Schemas['SyncPage'];

const PATHS: Record<Collection, string> = {
  accounts: '/accounts',
  categories: '/categories',
  payees: '/payees',
  budgets: '/budgets',
  loans: '/loans',
  recurringRules: '/recurring-rules',
  transactions: '/transactions',
};

const TOMBSTONE_COLLECTIONS: Record<Schemas['SyncPage.Tombstone']['type'], Collection> = {
  account: 'accounts',
  category: 'categories',
  payee: 'payees',
  budget: 'budgets',
  loan: 'loans',
  recurringRule: 'recurringRules',
  transaction: 'transactions',
};

export async function fetchSyncPage(api: ApiClient, since: string | undefined): Promise<SyncPage> {
  const { data } = await api.get<SyncPage>('/sync', { params: { since } });
  // Axios returns a body that is not JSON, such as a truncated one, as a string.
  if (!data?.nextCursor) throw new ApiError(null, 'network', 'The reply has no nextCursor');
  return data;
}

export async function sendWrite(
  api: ApiClient,
  { write, clientRequestId, resetCount, queuedAt }: OutboxEntry,
): Promise<unknown> {
  if (write.action === 'saveProfile') {
    return api.put('/profile', { ...write.fields, clientRequestId, resetCount });
  }

  const recordPath = `${PATHS[write.collection]}/${write.id}`;
  if (write.action === 'delete') return api.delete(recordPath);

  // A payeeName replaces the stored payee, and a null one removes it.
  const payeeReset = 'payeeName' in write.fields && { payeeId: null };
  const body = { ...write.fields, ...payeeReset, clientRequestId, resetCount };
  if (write.action === 'update') return api.patch(recordPath, body);

  const createdAt = new Date(queuedAt).toISOString();
  return write.collection === 'transactions'
    ? api.post(PATHS.transactions, { ...body, createdAt, id: write.id })
    : api.put(recordPath, { ...body, createdAt });
}

export function toLedgerChanges(page: SyncPage): LedgerChanges {
  const changes: LedgerChanges = {
    ...createEmptyChanges(),
    accounts: indexById(page.accounts.map(toRecord)),
    categories: indexById(page.categories.map(toRecord)),
    payees: indexById(page.payees.map(({ lastCategoryId, useCount, ...payee }) => toRecord(payee))),
    budgets: indexById(page.budgets.map(toRecord)),
    loans: indexById(page.loans.map(toRecord)),
    recurringRules: indexById(page.recurringRules.map(toRecord)),
    transactions: indexById(page.transactions.map(({ clientRequestId, ...row }) => toRecord(row))),
  };
  if (page.profile) {
    const { uid, createdAt, ...profile } = page.profile;
    changes.profile = profile;
  }
  for (const { type, id } of page.tombstones) changes[TOMBSTONE_COLLECTIONS[type]].set(id, null);
  return changes;
}

/** Returns the ids of the page's deleted records, and of those that changed after `cursor`. */
export function listSupersededIds(page: SyncPage, cursor: string): string[] {
  // A cursor is the `updatedAt` of the last change that it covers.
  const cursorTime = parseISO(cursor);
  const newerRows = COLLECTIONS.flatMap<{ id: string; updatedAt: string }>(
    (name) => page[name],
  ).filter(({ updatedAt }) => parseISO(updatedAt) > cursorTime);
  return [...newerRows, ...page.tombstones].map(({ id }) => id);
}

type ServerFields = Record<'ownerUid' | 'createdAt' | 'updatedAt', string>;

function toRecord<Row extends ServerFields>({
  ownerUid,
  updatedAt,
  createdAt,
  ...fields
}: Row): Omit<Row, keyof ServerFields> & { createdAt: number } {
  return { ...fields, createdAt: parseISO(createdAt).getTime() };
}
