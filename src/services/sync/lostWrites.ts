// Finds what a server lost when it was restored from a backup, by comparing it with the cache.
import { applyWrites } from '../../domain/applyWrites';
import { indexById, listAllTransactions, type Ledger } from '../../domain/ledger';
import { findPayeeByName, PENDING_PAYEE_PREFIX } from '../../domain/payees';
import type { Collection, Records } from '../../domain/records';
import {
  pickChangedFields,
  toFields,
  type QueuedWrite,
  type RecordWrite,
} from '../../domain/writes';

/** A record refers only to records of its own or an earlier collection. */
const DEPENDENCY_ORDER: readonly Collection[] = [
  'accounts',
  'categories',
  'payees',
  'budgets',
  'loans',
  'recurringRules',
  'transactions',
];

export interface RestoreComparison {
  cache: Ledger;
  server: Ledger;
  /** Records that the server deleted, or changed after the cache was downloaded. */
  supersededIds: ReadonlySet<string>;
  /** The outbox, whose writes reach the server in any case. */
  queuedWrites: readonly QueuedWrite[];
  /** False if a record can be missing from `cache` without having been deleted. */
  isCacheComplete: boolean;
}

/** Returns the writes that make the server hold what the cache holds, in an order that it accepts. */
export function findLostWrites(comparison: RestoreComparison): QueuedWrite[] {
  const { cache, server, queuedWrites, isCacheComplete } = comparison;
  const edits = queuedWrites.filter(({ write }) => write.action !== 'create');
  const expected = applyWrites(cache, edits);
  const actual = applyWrites(server, edits);

  // The device's own edit makes a record newer without bringing back its other fields.
  const supersededIds = new Set(comparison.supersededIds);
  for (const { write } of edits) {
    const isStored =
      write.action === 'update' && indexRecords(server, write.collection).has(write.id);
    if (isStored) supersededIds.delete(write.id);
  }
  const isLost = ({ write }: LostWrite): boolean => !supersededIds.has(write.id);

  const saves = DEPENDENCY_ORDER.flatMap((name) => findLostSaves(expected, actual, name));
  const deletions = [...DEPENDENCY_ORDER]
    .reverse()
    .flatMap((name) => (isCacheComplete ? findLostDeletions(expected, actual, name) : []));
  // A budget is deleted before its replacement is saved. Other deletions cascade, so they go last.
  const writes = [
    ...deletions.filter(({ write }) => write.collection === 'budgets'),
    ...saves,
    ...deletions.filter(({ write }) => write.collection !== 'budgets'),
  ];
  return [...findLostProfile(expected, actual), ...writes.filter(isLost)];
}

interface LostWrite extends QueuedWrite {
  write: RecordWrite;
}

function findLostProfile({ profile }: Ledger, actual: Ledger): QueuedWrite[] {
  if (!profile) return [];
  const { hostCurrency, homeCurrency } = profile;
  const isStored =
    actual.profile?.hostCurrency === hostCurrency && actual.profile.homeCurrency === homeCurrency;
  const fields = { hostCurrency, homeCurrency };
  return isStored ? [] : [{ write: { action: 'saveProfile', fields }, queuedAt: Date.now() }];
}

function findLostSaves(expected: Ledger, actual: Ledger, collection: Collection): LostWrite[] {
  const actualRecords = indexRecords(actual, collection);
  // With the same payee names on both sides, a lost rename is one write and not one for each use.
  const actualNames = { ...actual, payees: new Map([...actual.payees, ...expected.payees]) };
  const records = [...indexRecords(expected, collection).values()];
  records.sort((left, right) => Number(hasParent(left)) - Number(hasParent(right)));

  return records.flatMap((record) => {
    const { id, createdAt: queuedAt } = record;
    const fields = toFields(expected, record);
    const actualRecord = actualRecords.get(id);
    if (!actualRecord) {
      const write = { action: 'create', collection, id, fields } as RecordWrite;
      return hasPayeeNamedLike(actual, collection, record) ? [] : [{ write, queuedAt }];
    }
    const previous = toFields(actualNames, actualRecord);
    const changedFields = pickChangedFields(collection, previous, fields);
    const write = { action: 'update', collection, id, fields: changedFields, previous };
    return Object.keys(changedFields).length > 0 ? [{ write: write as RecordWrite, queuedAt }] : [];
  });
}

function findLostDeletions(expected: Ledger, actual: Ledger, collection: Collection): LostWrite[] {
  const expectedRecords = indexRecords(expected, collection);
  return [...indexRecords(actual, collection).values()]
    .filter(({ id }) => !expectedRecords.has(id))
    .filter((record) => !hasPayeeNamedLike(expected, collection, record))
    .map((record) => {
      const write = {
        action: 'delete',
        collection,
        id: record.id,
        previous: toFields(actual, record),
      };
      return { write: write as RecordWrite, queuedAt: record.createdAt };
    });
}

/** Leaves out provisional payees, which exist only in the preview of a queued write. */
function indexRecords(
  ledger: Ledger,
  collection: Collection,
): ReadonlyMap<string, Records[Collection]> {
  if (collection === 'transactions') return indexById(listAllTransactions(ledger));
  if (collection !== 'payees') return ledger[collection];
  return indexById(
    [...ledger.payees.values()].filter(({ id }) => !id.startsWith(PENDING_PAYEE_PREFIX)),
  );
}

/** The server assigns payee ids, so one payee can have a different id on each side. */
function hasPayeeNamedLike(
  ledger: Ledger,
  collection: Collection,
  record: Records[Collection],
): boolean {
  if (collection !== 'payees' || !('name' in record)) return false;
  return findPayeeByName(ledger, record.name) !== undefined;
}

function hasParent(record: Records[Collection]): boolean {
  return 'parentId' in record && record.parentId !== null;
}
