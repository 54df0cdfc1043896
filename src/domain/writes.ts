import { findRecord, type Ledger } from './ledger';
import type {
  Account,
  Budget,
  Category,
  Collection,
  Entry,
  Loan,
  Payee,
  Profile,
  Records,
  RecurringRule,
  Transaction,
} from './records';

type Editable<Item> = Omit<Item, 'id' | 'createdAt'>;

/** A write names its payee, and the server finds or creates the record. */
export type EntryFields = Omit<Entry, 'payeeId'> & { payeeName: string | null };

export type TransactionFields = Omit<Editable<Transaction>, 'payeeId' | 'receiptId'> &
  EntryFields & {
    /** Advances the rule `recurringId` together with the creation of the transaction. */
    recurringNextDue?: string;
  };

/** What a form can set on a record of each collection. */
export interface Fields {
  accounts: Editable<Account>;
  categories: Editable<Category>;
  payees: Editable<Payee>;
  budgets: Editable<Budget>;
  loans: Editable<Loan>;
  recurringRules: Omit<Editable<RecurringRule>, 'template'> & { template: EntryFields };
  transactions: TransactionFields;
}

/** `previous` holds the fields before the write, so that a refused write can be shown and reopened. */
export type RecordWrite<C extends Collection = Collection> = {
  [Name in C]: { collection: Name; id: string } & (
    | { action: 'create'; fields: Fields[Name] }
    | { action: 'update'; fields: Partial<Fields[Name]>; previous: Fields[Name] }
    | { action: 'delete'; previous: Fields[Name] }
  );
}[C];

export interface ProfileWrite {
  action: 'saveProfile';
  fields: Pick<Profile, 'hostCurrency' | 'homeCurrency'> & {
    starterCategories?: Omit<Category, 'createdAt'>[];
  };
}

/** One user action, sent as one request. */
export type Write = RecordWrite | ProfileWrite;

export interface QueuedWrite {
  write: Write;
  /** Milliseconds since the epoch. It becomes the `createdAt` of a new record. */
  queuedAt: number;
}

/** The optional fields of a transaction, none of them set. */
export const EMPTY_TRANSACTION_FIELDS = {
  toAccountId: null,
  toAmountMinor: null,
  categoryId: null,
  payeeName: null,
  note: '',
  isRemittance: false,
  isAdjustment: false,
  loanId: null,
  interestMinor: null,
  isPrepayment: false,
  recurringId: null,
} satisfies Partial<TransactionFields>;

/** Fields that are valid only in combination, so an edit of one sends all. */
const LINKED_FIELDS: { [C in Collection]?: (keyof Fields[C])[] } = {
  transactions: [
    'type',
    'accountId',
    'toAccountId',
    'amountMinor',
    'toAmountMinor',
    'currency',
    'isRemittance',
  ],
};

/** Returns the editable fields of a record, or undefined if `ledger` does not hold it. */
export function findFields<C extends Collection>(
  ledger: Ledger,
  collection: C,
  id: string,
): Fields[C] | undefined {
  const record = findRecord<Collection>(ledger, collection, id);
  return record && toFields<C>(ledger, record);
}

/** Returns the editable fields of `record`. `ledger` supplies the name of its payee. */
export function toFields<C extends Collection = Collection>(
  ledger: Ledger,
  record: Records[Collection],
): Fields[C] {
  if ('receiptId' in record) {
    const { id: _id, createdAt, receiptId, ...transaction } = record;
    return toEntryFields(ledger, transaction) as Fields[C];
  }
  const { id: _id, createdAt, ...fields } = record;
  return (
    'template' in fields ? { ...fields, template: toEntryFields(ledger, fields.template) } : fields
  ) as Fields[C];
}

/** Returns the fields that differ from `previous`, so that edits of other fields elsewhere survive. */
export function pickChangedFields<C extends Collection>(
  collection: C,
  previous: Fields[C],
  fields: Fields[C],
): Partial<Fields[C]> {
  const changedNames = (Object.keys(fields) as (keyof Fields[C])[]).filter(
    (name) => !isEqual(fields[name], previous[name]),
  );
  const linkedNames: (keyof Fields[C])[] = LINKED_FIELDS[collection] ?? [];
  const names = changedNames.some((name) => linkedNames.includes(name))
    ? [...changedNames, ...linkedNames]
    : changedNames;
  return Object.fromEntries(names.map((name) => [name, fields[name]])) as Partial<Fields[C]>;
}

/** Returns the record's fields as they are after `write`, or were before a deletion. */
export function getWrittenFields<C extends Collection>(write: RecordWrite<C>): Fields[C] {
  if (write.action === 'create') return write.fields;
  return write.action === 'update' ? { ...write.previous, ...write.fields } : write.previous;
}

function toEntryFields<Item extends Entry>(
  ledger: Ledger,
  { payeeId, ...entry }: Item,
): Omit<Item, 'payeeId'> & { payeeName: string | null } {
  return { ...entry, payeeName: (payeeId && ledger.payees.get(payeeId)?.name) ?? null };
}

function isEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) {
    return left === right;
  }
  return Object.entries(left).every(([name, value]) => isEqual(value, Reflect.get(right, name)));
}
