// Builders of writes and drafts, from the records of factories.ts.
import type { Draft } from '../database/drafts';
import { EMPTY_LEDGER } from '../domain/ledger';
import type { Collection, Records } from '../domain/records';
import { toFields, type RecordWrite } from '../domain/writes';

export function buildCreation(
  collection: Collection,
  record: Records[Collection],
  fields = {},
): RecordWrite {
  const allFields = { ...toFields(EMPTY_LEDGER, record), ...fields };
  return { action: 'create', collection, id: record.id, fields: allFields };
}

export function buildUpdate(
  collection: Collection,
  record: Records[Collection],
  fields: object,
): RecordWrite {
  const previous = toFields(EMPTY_LEDGER, record);
  return { action: 'update', collection, id: record.id, fields, previous };
}

export function buildDeletion(collection: Collection, record: Records[Collection]): RecordWrite {
  return { action: 'delete', collection, id: record.id, previous: toFields(EMPTY_LEDGER, record) };
}

export function buildDraft(fields: Partial<Draft> = {}): Draft {
  return {
    recordId: 'record-1',
    clientRequestId: 'draft-request',
    previous: null,
    values: { amount: '45.3' },
    openRoute: null,
    ...fields,
  };
}
