import { toOriginalName, type ReceiptFiles } from './receiptFiles';
import { deleteReceipt, uploadReceipt } from './requests';
import type { ReceiptChange, ReceiptQueue, ReceiptQueueEntry } from '../../database/receiptQueue';
import { findRecord } from '../../domain/ledger';
import { ApiError, type ApiClient } from '../api/client';
import { Backoff } from '../sync/backoff';
import { CoalescingTask } from '../sync/coalescingTask';
import type { SyncEngine } from '../sync/syncEngine';

export interface ReceiptSenderOptions {
  api: ApiClient;
  queue: ReceiptQueue;
  files: ReceiptFiles;
  sync: Pick<SyncEngine, 'getState' | 'sync'>;
  onRejected: (error: ApiError) => void;
}

/** Sends the receipt queue. It runs beside the outbox, so a slow upload holds up no other write. */
export class ReceiptSender {
  private readonly sendTask = new CoalescingTask(() => this.sendQueue());
  private readonly backoff = new Backoff();
  private isClosed = false;

  constructor(private readonly options: ReceiptSenderOptions) {}

  /** Rejects if storing fails. The transaction must be in the cache or the outbox already. */
  async enqueue(transactionId: string, { receiptId }: ReceiptChange): Promise<void> {
    const { queue } = this.options;
    const replaced = queue.entries.get(transactionId);
    await queue.put(transactionId, { receiptId });
    void this.send();
    if (replaced && replaced.receiptId !== receiptId) await this.removeOriginal(replaced);
  }

  /** Drops an unsent or refused change, so that the server's receipt applies again. */
  async discard(transactionId: string, entry: ReceiptQueueEntry): Promise<void> {
    await this.options.queue.replace(transactionId, entry, null);
    await this.removeOriginal(entry);
  }

  /** Resolves after a run that starts after this call. A failure is retried, never thrown. */
  send(): Promise<void> {
    return this.sendTask.run();
  }

  close(): void {
    this.isClosed = true;
    this.backoff.reset();
  }

  private async sendQueue(): Promise<void> {
    if (this.backoff.isThrottled) return;
    let failure: { retryAfterMs?: number } | null = null;
    for (const [transactionId, entry] of this.options.queue.entries) {
      if (this.isClosed) return;
      try {
        await this.processEntry(transactionId, entry);
      } catch (error) {
        failure = error instanceof ApiError ? error : {};
        if (error instanceof ApiError && error.affectsAllRequests) break;
      }
    }
    if (failure && !this.isClosed) {
      this.backoff.schedule(() => void this.send(), failure.retryAfterMs);
    } else this.backoff.reset();
  }

  private async processEntry(transactionId: string, entry: ReceiptQueueEntry): Promise<void> {
    const { queue, sync } = this.options;
    if (queue.entries.get(transactionId) !== entry) return;
    const { cache, outbox, hasSynced } = sync.getState();
    if (findRecord(cache, 'transactions', transactionId)) {
      if (!entry.rejectionCode) await this.sendEntry(transactionId, entry);
      return;
    }
    // A refused transaction stays in the outbox, and keeps its photo in case it is saved again.
    const isInOutbox = outbox.some(({ write }) => 'id' in write && write.id === transactionId);
    if (hasSynced && !isInOutbox) await this.discard(transactionId, entry);
  }

  private async sendEntry(transactionId: string, entry: ReceiptQueueEntry): Promise<void> {
    const { queue, sync, onRejected } = this.options;
    try {
      await this.sendRequest(transactionId, entry);
    } catch (error) {
      if (!(error instanceof ApiError) || !error.isRefusal) throw error;
      if (queue.entries.get(transactionId) !== entry) return;
      await queue.replace(transactionId, entry, { ...entry, rejectionCode: error.code });
      return onRejected(error);
    }
    // The entry stands in for the change until the cache has it.
    await sync.sync();
    await this.discard(transactionId, entry);
  }

  private async sendRequest(transactionId: string, { receiptId }: ReceiptChange): Promise<void> {
    const { api, files } = this.options;
    if (receiptId === null) return deleteReceipt(api, transactionId);
    const file = await files.originals.findFormPart(toOriginalName(receiptId));
    if (!file) throw new ApiError(404, 'not_found', `The file of receipt ${receiptId} is missing`);
    await uploadReceipt(api, transactionId, receiptId, file);
  }

  private async removeOriginal({ receiptId }: ReceiptChange): Promise<void> {
    if (receiptId) await this.options.files.originals.remove(toOriginalName(receiptId));
  }
}
