import { Backoff } from './backoff';
import { CoalescingTask } from './coalescingTask';
import { Downloader, type DownloaderOptions, type DownloadProgress } from './downloader';
import { OutboxSender, type FailedWrite } from './outboxSender';
import type { OutboxEntry } from '../../database/outbox';
import type { Ledger } from '../../domain/ledger';
import { buildRepostWrites } from '../../domain/recurrence';
import type { Write } from '../../domain/writes';
import { ApiError, REQUEST_TIMEOUT_MS } from '../api/client';

export type SyncFailure = 'network' | 'server' | 'storage';

export interface SyncState {
  cache: Ledger;
  outbox: readonly OutboxEntry[];
  /** Entries that the server has accepted and the cache does not reflect yet. */
  acceptedRequestIds: ReadonlySet<string>;
  unreadableEntries: ReadonlyMap<string, string>;
  /** The first download is complete. */
  hasSynced: boolean;
  downloadProgress: DownloadProgress | null;
  /** Why the last attempt failed, or null if it succeeded. */
  syncFailure: SyncFailure | null;
}

export interface SyncEngineOptions extends DownloaderOptions {
  onChange: (state: SyncState) => void;
  /** Runs before the entries with these request ids leave the outbox. */
  onConfirmed: (clientRequestIds: ReadonlySet<string>) => Promise<void>;
}

/** Sends the outbox in order, then downloads changes into the cache. One run is active at a time. */
export class SyncEngine {
  private readonly sender: OutboxSender;
  private readonly downloader: Downloader;
  private readonly syncTask = new CoalescingTask(() => this.syncOnce());
  private readonly backoff = new Backoff();
  private readonly replyListeners = new Set<() => void>();
  private syncFailure: SyncFailure | null = null;
  private isClosed = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.sender = new OutboxSender(options);
    this.downloader = new Downloader(options, {
      onProgress: () => this.publishState(),
      // The backup may lack the accepted writes too, so they are sent again.
      onRestoreDetected: () => this.sender.clearAcceptedRequestIds(),
    });
  }

  getState(): SyncState {
    const { cache, outbox } = this.options;
    return {
      cache: cache.ledger,
      outbox: outbox.entries,
      acceptedRequestIds: this.sender.acceptedRequestIds,
      unreadableEntries: outbox.unreadableEntries,
      hasSynced: cache.checkpoint?.isComplete ?? false,
      downloadProgress: this.downloader.progress,
      syncFailure: this.syncFailure,
    };
  }

  /** Stores `write` for sending. Rejects if storing fails, in which case nothing is queued. */
  async enqueue(write: Write, clientRequestId: string): Promise<void> {
    const { cache, outbox } = this.options;
    const resetCount = cache.checkpoint?.resetCount ?? null;
    await outbox.append({ write, clientRequestId, resetCount, queuedAt: Date.now() });
    this.publishState();
    void this.sync();
  }

  /** Resolves when the server has answered the write, the attempt has failed, or time is up. */
  waitForReply(clientRequestId: string): Promise<void> {
    const isUnsent = (): boolean =>
      this.sender.listUnsentEntries().some((entry) => entry.clientRequestId === clientRequestId);
    return new Promise((resolve) => {
      if (!isUnsent()) return resolve();
      const finish = (): void => {
        clearTimeout(timer);
        this.replyListeners.delete(handleReply);
        resolve();
      };
      const handleReply = (): void => {
        if (!isUnsent()) finish();
      };
      const timer = setTimeout(finish, REQUEST_TIMEOUT_MS);
      this.replyListeners.add(handleReply);
      void this.sync().then(finish);
    });
  }

  /** Resolves after a run that starts after this call. A failure is published, never thrown. */
  sync(): Promise<void> {
    return this.syncTask
      .run()
      .catch((error: unknown) => console.error('A listener of the sync state failed', error));
  }

  /** Queues rejected entries again, in their original order and with new request ids. */
  async retryRejectedWrites(sequences: readonly number[]): Promise<void> {
    const { outbox, generateId } = this.options;
    await outbox.update(this.findRejectedEntries(sequences), ({ rejection, ...entry }) => ({
      ...entry,
      clientRequestId: rejection ? generateId() : entry.clientRequestId,
    }));
    this.publishState();
    void this.sync();
  }

  async discardRejectedWrite(sequence: number): Promise<void> {
    await this.options.outbox.remove(this.findRejectedEntries([sequence]));
    this.publishState();
  }

  async discardUnreadableEntries(): Promise<void> {
    await this.options.outbox.removeUnreadableEntries();
    this.publishState();
  }

  close(): void {
    this.isClosed = true;
    this.backoff.reset();
  }

  private async syncOnce(): Promise<void> {
    if (this.isClosed || this.backoff.isThrottled) return;
    let retryAfterMs: number | undefined;
    try {
      const failedWrite = await this.sendOutbox();
      if (this.isClosed) return;
      await this.downloadChanges();
      if (failedWrite) await this.sender.recordFailure(failedWrite);
      this.syncFailure = failedWrite ? 'server' : null;
    } catch (error) {
      this.syncFailure = classifyFailure(error);
      if (error instanceof ApiError) retryAfterMs = error.retryAfterMs;
    }
    if (this.isClosed) return;
    const hasWork = this.syncFailure !== null || this.sender.listUnsentEntries().length > 0;
    if (hasWork) this.backoff.schedule(() => void this.sync(), retryAfterMs);
    else this.backoff.reset();
    this.publishState();
  }

  /** Stops at a write that the server fails on. Downloading may still work then. */
  private async sendOutbox(): Promise<FailedWrite | null> {
    let [entry] = this.sender.listUnsentEntries();
    while (entry && !this.isClosed) {
      const failedWrite = await this.sender.sendEntry(entry);
      if (failedWrite) return failedWrite;
      this.publishState();
      this.replyListeners.forEach((listener) => listener());
      [entry] = this.sender.listUnsentEntries();
    }
    return null;
  }

  private async downloadChanges(): Promise<void> {
    const { cache, outbox, onConfirmed, generateId } = this.options;
    await this.downloader.downloadChanges();
    // Nothing was sent during the download, so the cache now reflects every accepted write.
    const acceptedEntries = this.sender.listAcceptedEntries();
    if (acceptedEntries.length > 0) {
      const writes = acceptedEntries.map(({ write }) => write);
      for (const write of buildRepostWrites(cache.ledger, writes, generateId)) {
        await this.enqueue(write, generateId());
      }
      await onConfirmed(this.sender.acceptedRequestIds);
      await outbox.remove(acceptedEntries);
    }
    this.sender.clearAcceptedRequestIds();
  }

  private findRejectedEntries(sequences: readonly number[]): OutboxEntry[] {
    const sequenceSet = new Set(sequences);
    return this.options.outbox.entries.filter(
      (entry) => entry.rejection && sequenceSet.has(entry.sequence),
    );
  }

  private publishState(): void {
    this.options.onChange(this.getState());
  }
}

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return error.code === 'network' ? 'network' : 'server';
}
