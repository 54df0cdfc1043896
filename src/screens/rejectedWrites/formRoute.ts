import type { OutboxEntry } from '../../database/outbox';
import { findRecord, type Ledger } from '../../domain/ledger';
import type { Collection } from '../../domain/records';
import { getWrittenFields } from '../../domain/writes';
import type { RecordFormParams, StackParams } from '../../navigation/types';

const FORM_NAMES = {
  accounts: 'AccountForm',
  categories: 'CategoryForm',
  payees: 'PayeeForm',
  budgets: 'BudgetForm',
  loans: 'LoanForm',
  recurringRules: 'RecurringRuleForm',
  transactions: 'TransactionForm',
} satisfies Record<Collection, keyof StackParams>;

export interface FormRoute {
  name: keyof StackParams;
  params: RecordFormParams<Collection>;
}

export function isLostInRestore({ rejection }: OutboxEntry): boolean {
  return rejection?.code === 'server_restored';
}

/** Returns the form in which a refused write can be corrected, or null if it can only be repeated. */
export function buildFormRoute(entry: OutboxEntry, ledger: Ledger): FormRoute | null {
  const { write, sequence: rejectedSequence, clientRequestId } = entry;
  if (write.action === 'saveProfile' || write.action === 'delete' || isLostInRestore(entry)) {
    return null;
  }

  const { collection, id } = write;
  const name = FORM_NAMES[collection];
  if (findRecord(ledger, collection, id)) {
    return { name, params: { id, preset: write.fields, rejectedSequence } };
  }

  const params = { preset: getWrittenFields<Collection>(write), rejectedSequence };
  // Other refused writes may refer to a new record's id. The id of a deleted one is never reused.
  const keepsId = write.action === 'create' && entry.rejection?.code !== 'record_deleted';
  return {
    name,
    params: keepsId ? { ...params, identity: { recordId: id, clientRequestId } } : params,
  };
}
