import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseStoredValue, type StorageScope } from './storage';
import { TaskQueue } from './taskQueue';

export const RECEIPT_QUEUE_SCOPE_NAME = 'receiptQueue';

/** `receiptId` names a photo on the device. Null removes the transaction's receipt. */
export const receiptChangeSchema = z.object({ receiptId: z.string().nullable() });

const entrySchema = receiptChangeSchema.extend({
  /** Set once the server has refused the change. It is then kept, but no longer sent. */
  rejectionCode: z.string().optional(),
});

export type ReceiptChange = z.infer<typeof receiptChangeSchema>;
export type ReceiptQueueEntry = z.infer<typeof entrySchema>;

/** The key is a transaction id. */
type Entries = ReadonlyMap<string, ReceiptQueueEntry>;

/** The receipt changes that the server has not accepted: the latest one of each transaction. */
export class ReceiptQueue {
  readonly store: StoreApi<{ entries: Entries }>;
  private readonly changes = new TaskQueue();

  private constructor(
    private readonly scope: StorageScope,
    entries: Entries,
  ) {
    this.store = createStore(() => ({ entries }));
  }

  static async open(scope: StorageScope): Promise<ReceiptQueue> {
    const entries = new Map<string, ReceiptQueueEntry>();
    for (const [transactionId, text] of await scope.readAll()) {
      const entry = parseStoredValue(text, entrySchema);
      if (entry) entries.set(transactionId, entry);
    }
    return new ReceiptQueue(scope, entries);
  }

  get entries(): Entries {
    return this.store.getState().entries;
  }

  put(transactionId: string, entry: ReceiptQueueEntry): Promise<void> {
    return this.changes.run(() => this.writeEntry(transactionId, entry));
  }

  /** Does nothing unless `expected` is still the transaction's entry. A null `entry` removes it. */
  replace(
    transactionId: string,
    expected: ReceiptQueueEntry,
    entry: ReceiptQueueEntry | null,
  ): Promise<void> {
    return this.changes.run(async () => {
      if (this.entries.get(transactionId) === expected) await this.writeEntry(transactionId, entry);
    });
  }

  clear(): Promise<void> {
    return this.changes.run(async () => {
      await this.scope.clear();
      this.store.setState({ entries: new Map() });
    });
  }

  private async writeEntry(transactionId: string, entry: ReceiptQueueEntry | null): Promise<void> {
    await (entry ? this.scope.write(transactionId, entry) : this.scope.remove(transactionId));
    const entries = new Map(this.entries);
    if (entry) entries.set(transactionId, entry);
    else entries.delete(transactionId);
    this.store.setState({ entries });
  }
}
