import {
  applyChanges,
  applyRecordChanges,
  createEmptyChanges,
  findTransactions,
  type Ledger,
  type RecordChanges,
} from './ledger';
import { indexPayeeIdsByName, normalizePayeeName, PENDING_PAYEE_PREFIX } from './payees';
import type { Collection, Records, RecurringRule, Transaction } from './records';
import type { Fields, ProfileWrite, QueuedWrite, RecordWrite, TransactionFields } from './writes';

const NO_PIN = { pinHash: null, pinSalt: null, pinLength: null };

/** Returns `ledger` as it will be once the server has accepted `writes`. */
export function applyWrites(ledger: Ledger, writes: readonly QueuedWrite[]): Ledger {
  if (writes.length === 0) return ledger;
  const preview = new WritePreview(ledger, writes);
  for (const { write, queuedAt } of writes) {
    if (write.action === 'saveProfile') preview.saveProfile(write, queuedAt);
    else preview.writeRecord(write, queuedAt);
  }
  return applyChanges(ledger, preview.changes);
}

const lastPreviews = new WeakMap<Ledger, { writes: readonly QueuedWrite[]; result: Ledger }>();

/**
 * Like applyWrites. If `writes` extends those of the last call for `ledger`, it applies only the
 * additional ones, so the records of the earlier ones keep their identity.
 */
export function applyWritesIncrementally(ledger: Ledger, writes: readonly QueuedWrite[]): Ledger {
  const last = lastPreviews.get(ledger);
  const result = last?.writes.every((write, index) => write === writes[index])
    ? applyWrites(last.result, writes.slice(last.writes.length))
    : applyWrites(ledger, writes);
  lastPreviews.set(ledger, { writes, result });
  return result;
}

/** Collects the effects of a sequence of writes, each of which sees the earlier ones. */
class WritePreview {
  readonly changes = createEmptyChanges();
  private readonly stored: { [C in Collection]: ReadonlyMap<string, Records[C]> };
  private payeeIdsByName: Map<string, string> | undefined;

  constructor(
    private readonly ledger: Ledger,
    writes: readonly QueuedWrite[],
  ) {
    const transactionIds = writes.flatMap(({ write }) =>
      write.action !== 'saveProfile' && write.collection === 'transactions' ? [write.id] : [],
    );
    const transactions = findTransactions(ledger.transactionsByMonth, new Set(transactionIds));
    this.stored = { ...ledger, transactions };
  }

  saveProfile({ fields }: ProfileWrite, queuedAt: number): void {
    const { starterCategories = [], ...currencies } = fields;
    const profile = this.changes.profile ?? this.ledger.profile;
    this.changes.profile = { ...NO_PIN, ...profile, ...currencies };
    if (profile) return;
    for (const category of starterCategories) {
      this.changes.categories.set(category.id, { ...category, createdAt: queuedAt });
    }
  }

  writeRecord(write: RecordWrite, queuedAt: number): void {
    const { collection, id } = write;
    if (collection === 'payees') this.payeeIdsByName = undefined;
    if (write.action === 'delete') return this.set(collection, id, null);

    // A creation that the cache already holds was accepted. An edit never revives a record.
    const current = this.get(collection, id);
    if (write.action === 'create' ? current : !current) return;

    const base = current ?? { id, createdAt: queuedAt };
    if (write.collection === 'transactions') {
      this.set('transactions', id, this.mergeTransaction(base as Transaction, write.fields));
    } else if (write.collection === 'recurringRules') {
      this.set('recurringRules', id, this.mergeRule(base as RecurringRule, write.fields));
    } else {
      this.set(collection, id, { ...base, ...write.fields } as Records[Collection]);
    }
  }

  private mergeTransaction(
    transaction: Transaction,
    { payeeName, recurringNextDue, ...fields }: Partial<TransactionFields>,
  ): Transaction {
    const rule = fields.recurringId && this.get('recurringRules', fields.recurringId);
    if (rule && recurringNextDue) {
      this.set('recurringRules', rule.id, this.mergeRule(rule, { nextDue: recurringNextDue }));
    }
    return {
      ...transaction,
      ...fields,
      payeeId: payeeName === undefined ? transaction.payeeId : this.resolvePayee(payeeName),
      receiptId: transaction.receiptId ?? null,
    };
  }

  private mergeRule(
    rule: RecurringRule,
    { template, ...fields }: Partial<Fields['recurringRules']>,
  ): RecurringRule {
    const merged = { ...rule, ...fields };
    const isRescheduled =
      merged.startDate !== rule.startDate || merged.frequency !== rule.frequency;
    if (!isRescheduled && merged.nextDue < rule.nextDue) merged.nextDue = rule.nextDue;
    if (template) {
      const { payeeName, ...entry } = template;
      merged.template = { ...entry, payeeId: this.resolvePayee(payeeName) };
    }
    return merged;
  }

  /** Returns the id of the payee called `name`, adding a provisional payee if there is none. */
  private resolvePayee(name: string | null): string | null {
    if (name === null) return null;
    const normalizedName = normalizePayeeName(name);
    this.payeeIdsByName ??= new Map(
      indexPayeeIdsByName(applyRecordChanges(this.ledger.payees, this.changes.payees)),
    );
    const existingId = this.payeeIdsByName.get(normalizedName);
    if (existingId) return existingId;

    const id = PENDING_PAYEE_PREFIX + normalizedName;
    this.set('payees', id, { id, name: name.trim(), createdAt: 0 });
    this.payeeIdsByName.set(normalizedName, id);
    return id;
  }

  private get<C extends Collection>(collection: C, id: string): Records[C] | null | undefined {
    const changes: RecordChanges = this.changes;
    return changes[collection].has(id)
      ? changes[collection].get(id)
      : this.stored[collection].get(id);
  }

  private set<C extends Collection>(collection: C, id: string, record: Records[C] | null): void {
    const changes: RecordChanges = this.changes;
    changes[collection].set(id, record);
  }
}
