import { findLostWrites } from './lostWrites';
import { fetchSyncPage, listSupersededIds, toLedgerChanges, type SyncPage } from './requests';
import type { Outbox } from '../../database/outbox';
import type { Checkpoint, RecordCache } from '../../database/recordCache';
import { applyChanges, EMPTY_LEDGER } from '../../domain/ledger';
import { COLLECTIONS } from '../../domain/records';
import { ApiError, type ApiClient } from '../api/client';

export interface DownloadProgress {
  rowCount: number;
  totalCount: number;
}

export interface DownloaderOptions {
  api: ApiClient;
  cache: RecordCache;
  outbox: Outbox;
  generateId: () => string;
  onRejected: (error: ApiError) => void;
  /** Clears whatever else belongs to the deleted data. It runs again if the app is killed meanwhile. */
  onReset: () => Promise<void>;
}

/** Downloads changes into the cache. The cursor moves last, so an interrupted step is repeated. */
export class Downloader {
  progress: DownloadProgress | null = null;

  constructor(
    private readonly options: DownloaderOptions,
    private readonly listeners: { onProgress: () => void; onRestoreDetected: () => void },
  ) {}

  async downloadChanges(): Promise<void> {
    const { api, cache } = this.options;
    await cache.repair();
    let page: SyncPage;
    do {
      page = await fetchSyncPage(api, cache.checkpoint?.cursor);
      if (page.isCursorUnknown && cache.checkpoint) {
        this.listeners.onRestoreDetected();
        return this.recoverFromRestore(page, cache.checkpoint);
      }
      await this.storePage(page);
    } while (page.hasMore);
  }

  private async storePage(page: SyncPage): Promise<void> {
    const { cache, outbox, onReset } = this.options;
    await this.applyResetCount(page.resetCount);
    if (page.isReset) {
      await outbox.removeUnreadableEntries();
      await onReset();
      await cache.clear();
    }
    if (page.nextCursor === cache.checkpoint?.cursor && cache.checkpoint.isComplete) return;

    const isComplete = !page.hasMore || (cache.checkpoint?.isComplete ?? false);
    await cache.store(toLedgerChanges(page), {
      cursor: page.nextCursor,
      resetCount: page.resetCount,
      isComplete,
    });
    this.trackProgress(page);
  }

  /** Drops the entries from before a reset, and makes the others subject to the next one. */
  private async applyResetCount(resetCount: number): Promise<void> {
    const { outbox } = this.options;
    await outbox.remove(
      outbox.entries.filter((entry) => (entry.resetCount ?? resetCount) < resetCount),
    );
    await outbox.update(
      outbox.entries.filter((entry) => entry.resetCount === null || entry.resetCount > resetCount),
      (entry) => ({ ...entry, resetCount }),
    );
  }

  /** The cache may be the only copy of some records, so it stays until those are in the outbox. */
  private async recoverFromRestore(firstPage: SyncPage, checkpoint: Checkpoint): Promise<void> {
    const { api, cache } = this.options;
    let page = firstPage;
    let pages = [page];
    while (page.hasMore) {
      page = await fetchSyncPage(api, page.nextCursor);
      pages = page.isReset || page.isCursorUnknown ? [page] : [...pages, page];
    }
    if (!pages[0]?.isReset) await this.keepLostWrites(pages, checkpoint, page.resetCount);
    await cache.clear();
    for (const downloadedPage of pages) await this.storePage(downloadedPage);
  }

  private async keepLostWrites(
    pages: SyncPage[],
    { cursor, isComplete }: Checkpoint,
    resetCount: number,
  ): Promise<void> {
    const { cache, outbox, generateId, onRejected } = this.options;
    const lostWrites = findLostWrites({
      cache: cache.ledger,
      server: pages.map(toLedgerChanges).reduce(applyChanges, EMPTY_LEDGER),
      supersededIds: new Set(pages.flatMap((page) => listSupersededIds(page, cursor))),
      queuedWrites: outbox.listQueuedEntries(),
      isCacheComplete: isComplete,
    });
    if (lostWrites.length === 0) return;

    // An interrupted attempt has stored some of the same writes.
    await outbox.remove(outbox.entries.filter(({ rejection }) => rejection?.cursor === cursor));
    const error = new ApiError(null, 'server_restored', `${lostWrites.length} writes were lost`);
    const rejection = { code: error.code, cursor };
    await outbox.prepend(
      lostWrites.map((lost) => ({ ...lost, clientRequestId: generateId(), resetCount, rejection })),
    );
    onRejected(error);
  }

  private trackProgress(page: SyncPage): void {
    const progress = page.totalCount ? { rowCount: 0, totalCount: page.totalCount } : this.progress;
    const pageRowCount = COLLECTIONS.reduce(
      (count, name) => count + page[name].length,
      page.tombstones.length,
    );
    this.progress =
      progress && page.hasMore ? { ...progress, rowCount: progress.rowCount + pageRowCount } : null;
    if (page.hasMore) this.listeners.onProgress();
  }
}
