import { sendWrite } from './requests';
import type { Outbox, OutboxEntry } from '../../database/outbox';
import type { RecordWrite } from '../../domain/writes';
import { ApiError, type ApiClient } from '../api/client';

const MAX_FAILURE_COUNT = 10;
const MAX_FAILURE_DURATION_MS = 60 * 60 * 1000;

export interface SenderOptions {
  api: ApiClient;
  outbox: Outbox;
  onRejected: (error: ApiError) => void;
}

/** A write that the server answered without either accepting or refusing it. */
export interface FailedWrite {
  entry: OutboxEntry;
  error: ApiError;
}

/** Sends outbox entries, and records the server's answer to each. */
export class OutboxSender {
  /** It is not stored: after a restart these entries are sent again, which changes nothing. */
  acceptedRequestIds: ReadonlySet<string> = new Set();

  constructor(private readonly options: SenderOptions) {}

  listUnsentEntries(): OutboxEntry[] {
    return this.options.outbox.entries.filter((entry) => isUnsent(entry, this.acceptedRequestIds));
  }

  listAcceptedEntries(): OutboxEntry[] {
    return this.options.outbox
      .listQueuedEntries()
      .filter(({ clientRequestId }) => this.acceptedRequestIds.has(clientRequestId));
  }

  clearAcceptedRequestIds(): void {
    if (this.acceptedRequestIds.size > 0) this.acceptedRequestIds = new Set();
  }

  /** Returns null if the write was accepted or refused. Throws if no request can succeed now. */
  async sendEntry(entry: OutboxEntry): Promise<FailedWrite | null> {
    try {
      await sendWrite(this.options.api, entry);
      this.acceptedRequestIds = new Set([...this.acceptedRequestIds, entry.clientRequestId]);
    } catch (error) {
      if (!(error instanceof ApiError) || error.affectsAllRequests) throw error;
      if (!error.isRefusal) return { entry, error };
      await this.handleRefusal(entry, error);
    }
    return null;
  }

  /**
   * Counts a failure that occurred while downloads worked. A write that keeps failing is rejected in
   * the end, because it would otherwise block every later write.
   */
  async recordFailure({ entry, error }: FailedWrite): Promise<void> {
    const { count, firstFailedAt } = entry.failures ?? { count: 0, firstFailedAt: Date.now() };
    const isPermanent =
      count + 1 >= MAX_FAILURE_COUNT && Date.now() - firstFailedAt >= MAX_FAILURE_DURATION_MS;
    if (isPermanent) return this.rejectEntry(entry, error);
    const failures = { count: count + 1, firstFailedAt };
    await this.options.outbox.update([entry], (current) => ({ ...current, failures }));
  }

  private async handleRefusal(entry: OutboxEntry, error: ApiError): Promise<void> {
    const { outbox, onRejected } = this.options;
    if (error.code === 'data_reset') {
      await outbox.remove(
        outbox.entries.filter(({ resetCount }) => resetCount === entry.resetCount),
      );
      onRejected(error);
    } else if (!(await this.mergeIntoNextWrite(entry))) {
      await this.rejectEntry(entry, error);
    }
  }

  /**
   * Moves a refused creation into the record's next write, which may correct or delete it. Returns
   * false if `entry` is not a creation, or has no such write.
   */
  private async mergeIntoNextWrite(entry: OutboxEntry): Promise<boolean> {
    const { write: creation, queuedAt } = entry;
    if (creation.action !== 'create') return false;
    const next = this.listUnsentEntries().find(
      ({ sequence, write }) =>
        sequence > entry.sequence && write.action !== 'saveProfile' && write.id === creation.id,
    );
    if (next?.write.action === 'update') {
      const write = {
        ...creation,
        fields: { ...creation.fields, ...next.write.fields },
      } as RecordWrite;
      await this.options.outbox.update([next], (current) => ({ ...current, queuedAt, write }));
    }
    if (next) await this.options.outbox.remove([entry]);
    return next !== undefined;
  }

  private async rejectEntry(entry: OutboxEntry, error: ApiError): Promise<void> {
    await this.options.outbox.update([entry], ({ failures, ...current }) => ({
      ...current,
      rejection: { code: error.code },
    }));
    this.options.onRejected(error);
  }
}

/** Whether the server has neither accepted nor refused `entry`. */
export function isUnsent(entry: OutboxEntry, acceptedRequestIds: ReadonlySet<string>): boolean {
  return !entry.rejection && !acceptedRequestIds.has(entry.clientRequestId);
}
