import { z } from 'zod';

import { parseStoredValue, type StorageScope } from './storage';
import { TaskQueue } from './taskQueue';
import { COLLECTIONS } from '../domain/records';
import type { Write } from '../domain/writes';

export const OUTBOX_SCOPE_NAME = 'outbox';

const fieldsSchema = z.looseObject({});
const targetShape = { collection: z.enum(COLLECTIONS), id: z.string() };

// The server validates the fields themselves.
const writeShapeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('saveProfile'), fields: fieldsSchema }),
  z.object({ action: z.literal('create'), ...targetShape, fields: fieldsSchema }),
  z.object({
    action: z.literal('update'),
    ...targetShape,
    fields: fieldsSchema,
    previous: fieldsSchema,
  }),
  z.object({ action: z.literal('delete'), ...targetShape, previous: fieldsSchema }),
]);

const entrySchema = z.object({
  sequence: z.int(),
  clientRequestId: z.string(),
  /** The `resetCount` that the device had seen when the write was queued, or null if none. */
  resetCount: z.int().nullable(),
  queuedAt: z.number(),
  write: z.custom<Write>((value) => writeShapeSchema.safeParse(value).success),
  /** The attempts on which the server failed although it answered other requests. */
  failures: z.object({ count: z.int(), firstFailedAt: z.number() }).optional(),
  /** Set once the server has refused the write. It is then kept, but no longer sent or applied. */
  rejection: z
    .object({
      code: z.string(),
      /** For a write that a restore lost: the cursor that the restored server did not know. */
      cursor: z.string().optional(),
    })
    .optional(),
});

export type OutboxEntry = z.infer<typeof entrySchema>;

type NewEntry = Omit<OutboxEntry, 'sequence'>;

/** The writes that the server has not confirmed. Each has its own key, so each change is atomic. */
export class Outbox {
  /** In the order of sending. */
  entries: readonly OutboxEntry[] = [];
  /** The stored text of entries that cannot be read, by key. They stay until the user discards them. */
  unreadableEntries: ReadonlyMap<string, string> = new Map();
  private firstSequence = 1;
  private lastSequence = 0;
  /** The keys of a failed insertion, which may have been stored in part. */
  private orphanedKeys: string[] = [];
  // A later entry must not be stored, and then sent, before an earlier one.
  private readonly changes = new TaskQueue();

  private constructor(private readonly scope: StorageScope) {}

  static async open(scope: StorageScope): Promise<Outbox> {
    const outbox = new Outbox(scope);
    const entries: OutboxEntry[] = [];
    const unreadableEntries = new Map<string, string>();
    for (const [key, text] of await scope.readAll()) {
      const entry = parseStoredValue(text, entrySchema);
      if (entry) entries.push(entry);
      else unreadableEntries.set(key, text);
      outbox.firstSequence = Math.min(outbox.firstSequence, Number(key) || 0);
      outbox.lastSequence = Math.max(outbox.lastSequence, Number(key) || 0);
    }
    outbox.entries = entries.sort(compareBySequence);
    outbox.unreadableEntries = unreadableEntries;
    return outbox;
  }

  /** Returns the entries that are not rejected. */
  listQueuedEntries(): OutboxEntry[] {
    return this.entries.filter((entry) => !entry.rejection);
  }

  /** Adds an entry at the end, unless one with its `clientRequestId` is queued already. */
  append(entry: NewEntry): Promise<void> {
    return this.changes.run(async () => {
      const requestIds = this.listQueuedEntries().map((queued) => queued.clientRequestId);
      if (requestIds.includes(entry.clientRequestId)) return;
      await this.insert([{ ...entry, sequence: ++this.lastSequence }]);
    });
  }

  /** Adds entries before all others. */
  prepend(entries: readonly NewEntry[]): Promise<void> {
    return this.changes.run(() => {
      this.firstSequence -= entries.length;
      return this.insert(
        entries.map((entry, index) => ({ ...entry, sequence: this.firstSequence + index })),
      );
    });
  }

  /** Applies `change` to the current version of each entry. A removed entry stays removed. */
  update(
    entries: readonly OutboxEntry[],
    change: (entry: OutboxEntry) => OutboxEntry,
  ): Promise<void> {
    return this.changes.run(() => {
      const sequences = collectSequences(entries);
      return this.store(this.entries.filter(({ sequence }) => sequences.has(sequence)).map(change));
    });
  }

  remove(entries: readonly OutboxEntry[]): Promise<void> {
    return this.changes.run(async () => {
      if (entries.length === 0) return;
      await this.scope.remove(...entries.map(({ sequence }) => String(sequence)));
      this.entries = this.listEntriesExcept(entries);
    });
  }

  async removeUnreadableEntries(): Promise<void> {
    await this.scope.remove(...this.unreadableEntries.keys());
    this.unreadableEntries = new Map();
  }

  private async insert(entries: readonly OutboxEntry[]): Promise<void> {
    await this.scope.remove(...this.orphanedKeys);
    this.orphanedKeys = entries.map(({ sequence }) => String(sequence));
    await this.store(entries);
    this.orphanedKeys = [];
  }

  private async store(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.scope.writeMany(entries.map((entry) => [String(entry.sequence), entry]));
    this.entries = [...this.listEntriesExcept(entries), ...entries].sort(compareBySequence);
  }

  private listEntriesExcept(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const sequences = collectSequences(entries);
    return this.entries.filter(({ sequence }) => !sequences.has(sequence));
  }
}

function collectSequences(entries: readonly OutboxEntry[]): Set<number> {
  return new Set(entries.map(({ sequence }) => sequence));
}

function compareBySequence(left: OutboxEntry, right: OutboxEntry): number {
  return left.sequence - right.sequence;
}
