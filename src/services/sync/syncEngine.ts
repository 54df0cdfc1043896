import { Backoff } from './backoff';
import { fetchSyncPage, sendWrite, toLedgerChanges, type SyncPage } from './requests';
import type { Outbox, OutboxEntry } from '../../database/outbox';
import type { RecordCache } from '../../database/recordCache';
import type { Ledger } from '../../domain/ledger';
import { COLLECTIONS } from '../../domain/records';
import type { Write } from '../../domain/writes';
import { ApiError, REQUEST_TIMEOUT_MS, type ApiClient } from '../api/client';

export type SyncFailure = 'network' | 'server' | 'storage';

export interface SyncState {
  cache: Ledger;
  outbox: readonly OutboxEntry[];
  /** Entries that the server has accepted and the cache does not reflect yet. */
  acceptedRequestIds: ReadonlySet<string>;
  unreadableEntries: ReadonlyMap<string, string>;
  /** The first download is complete. */
  hasSynced: boolean;
  downloadProgress: { rowCount: number; totalCount: number } | null;
  /** Why the last attempt failed, or null if it succeeded. */
  syncFailure: SyncFailure | null;
}

export interface SyncEngineOptions {
  api: ApiClient;
  cache: RecordCache;
  outbox: Outbox;
  onChange: (state: SyncState) => void;
  onRejected: (error: ApiError) => void;
  /** Clears whatever else belongs to the deleted data. It runs again if the app dies meanwhile. */
  onReset: () => Promise<void>;
}

/** Sends the outbox in order, then downloads changes into the cache. One run is active at a time. */
export class SyncEngine {
  private acceptedRequestIds: ReadonlySet<string> = new Set();
  private downloadProgress: SyncState['downloadProgress'] = null;
  private syncFailure: SyncFailure | null = null;
  private activeRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | null = null;
  private isClosed = false;
  private readonly backoff = new Backoff();
  private readonly replyListeners = new Map<string, () => void>();

  constructor(private readonly options: SyncEngineOptions) {}

  getState(): SyncState {
    const { cache, outbox } = this.options;
    return {
      cache: cache.ledger,
      outbox: outbox.entries,
      acceptedRequestIds: this.acceptedRequestIds,
      unreadableEntries: outbox.unreadableEntries,
      hasSynced: cache.checkpoint?.isComplete ?? false,
      downloadProgress: this.downloadProgress,
      syncFailure: this.syncFailure,
    };
  }

  /** Stores `write` for sending. Rejects if storing fails, in which case nothing is queued. */
  async enqueue(write: Write, clientRequestId: string): Promise<void> {
    const { cache, outbox } = this.options;
    if (this.listUnsentEntries().some((entry) => entry.clientRequestId === clientRequestId)) return;
    const resetCount = cache.checkpoint?.resetCount ?? 0;
    await outbox.append({ write, clientRequestId, resetCount, queuedAt: Date.now() });
    this.publishState();
    void this.sync();
  }

  /** Resolves when the server has answered the write, the attempt has failed, or time is up. */
  async waitForReply(clientRequestId: string): Promise<void> {
    if (!this.listUnsentEntries().some((entry) => entry.clientRequestId === clientRequestId))
      return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((resolve) => {
      timer = setTimeout(resolve, REQUEST_TIMEOUT_MS);
      this.replyListeners.set(clientRequestId, resolve);
      void this.sync().then(resolve);
    });
    clearTimeout(timer);
    this.replyListeners.delete(clientRequestId);
  }

  /** Resolves after a run that starts after this call. A failure is published, never thrown. */
  sync(): Promise<void> {
    this.nextRun ??= this.activeRun.then(() => {
      this.nextRun = null;
      this.activeRun = this.run();
      return this.activeRun;
    });
    return this.nextRun;
  }

  async discardRejectedWrite(sequence: number): Promise<void> {
    const { outbox } = this.options;
    await outbox.remove(
      outbox.entries.filter((entry) => entry.rejection && entry.sequence === sequence),
    );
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

  private async run(): Promise<void> {
    if (this.isClosed) return;
    try {
      const isOutboxSent = await this.sendOutbox();
      await this.downloadChanges();
      this.syncFailure = isOutboxSent ? null : 'server';
    } catch (error) {
      this.syncFailure = classifyFailure(error);
    }
    if (this.syncFailure && !this.isClosed) this.backoff.schedule(() => void this.sync());
    else this.backoff.reset();
    this.publishState();
  }

  /** Returns false if the server failed on a write. Downloading may still work then. */
  private async sendOutbox(): Promise<boolean> {
    for (
      let [entry] = this.listUnsentEntries();
      entry && !this.isClosed;
      [entry] = this.listUnsentEntries()
    ) {
      try {
        await sendWrite(this.options.api, entry);
        this.acceptedRequestIds = new Set([...this.acceptedRequestIds, entry.clientRequestId]);
      } catch (error) {
        if (!(error instanceof ApiError) || error.code === 'network') throw error;
        if (!error.isRefusal) return false;
        await this.rejectEntry(entry, error);
      }
      this.publishState();
      this.replyListeners.get(entry.clientRequestId)?.();
    }
    return true;
  }

  private async rejectEntry(entry: OutboxEntry, error: ApiError): Promise<void> {
    if (error.code === 'data_reset') return this.options.outbox.remove([entry]);
    await this.options.outbox.put({ ...entry, rejection: { code: error.code } });
    this.options.onRejected(error);
  }

  private async downloadChanges(): Promise<void> {
    const { api, cache, outbox } = this.options;
    let page: SyncPage;
    do {
      page = await fetchSyncPage(api, cache.checkpoint?.cursor);
      await this.storePage(page);
      if (page.hasMore) this.publishState();
    } while (page.hasMore);

    // Nothing was sent during the download, so the cache now reflects every accepted write.
    await outbox.remove(
      outbox.entries.filter((entry) => !entry.rejection && this.isAccepted(entry)),
    );
    if (this.acceptedRequestIds.size > 0) this.acceptedRequestIds = new Set();
  }

  private async storePage(page: SyncPage): Promise<void> {
    const { cache, outbox, onReset } = this.options;
    await outbox.remove(outbox.entries.filter((entry) => entry.resetCount < page.resetCount));
    if (page.isReset) {
      await outbox.removeUnreadableEntries();
      await onReset();
    }
    if (page.isReset || page.isCursorUnknown) await cache.clear();
    if (page.nextCursor === cache.checkpoint?.cursor && cache.checkpoint.isComplete) return;

    const isComplete = !page.hasMore || (cache.checkpoint?.isComplete ?? false);
    await cache.store(toLedgerChanges(page), {
      cursor: page.nextCursor,
      resetCount: page.resetCount,
      isComplete,
    });
    this.trackDownloadProgress(page);
  }

  private trackDownloadProgress(page: SyncPage): void {
    const progress = page.totalCount
      ? { rowCount: 0, totalCount: page.totalCount }
      : this.downloadProgress;
    const pageRowCount = COLLECTIONS.reduce(
      (count, name) => count + page[name].length,
      page.tombstones.length,
    );
    this.downloadProgress =
      progress && page.hasMore ? { ...progress, rowCount: progress.rowCount + pageRowCount } : null;
  }

  private listUnsentEntries(): OutboxEntry[] {
    return this.options.outbox.entries.filter(
      (entry) => !entry.rejection && !this.isAccepted(entry),
    );
  }

  private isAccepted(entry: OutboxEntry): boolean {
    return this.acceptedRequestIds.has(entry.clientRequestId);
  }

  private publishState(): void {
    this.options.onChange(this.getState());
  }
}

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return error.code === 'network' ? 'network' : 'server';
}
