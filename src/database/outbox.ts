import { z } from 'zod';

import { parseStoredValue, type StorageScope } from './storage';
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
  /** The `resetCount` that the device had seen when the write was queued. */
  resetCount: z.int(),
  queuedAt: z.number(),
  write: z.custom<Write>((value) => writeShapeSchema.safeParse(value).success),
  /** Set once the server has refused the write. It is then kept, but no longer sent or applied. */
  rejection: z.object({ code: z.string() }).optional(),
});

export type OutboxEntry = z.infer<typeof entrySchema>;

/** The writes that the server has not confirmed. Each has its own key, so each change is atomic. */
export class Outbox {
  /** In the order of sending. */
  entries: readonly OutboxEntry[] = [];
  /** The stored text of entries that cannot be read, by key. They stay until the user discards them. */
  unreadableEntries: ReadonlyMap<string, string> = new Map();
  private lastSequence = 0;

  private constructor(private readonly scope: StorageScope) {}

  static async open(scope: StorageScope): Promise<Outbox> {
    const outbox = new Outbox(scope);
    const entries: OutboxEntry[] = [];
    const unreadableEntries = new Map<string, string>();
    for (const [key, text] of await scope.readAll()) {
      const entry = parseStoredValue(text, entrySchema);
      if (entry) entries.push(entry);
      else unreadableEntries.set(key, text);
      outbox.lastSequence = Math.max(outbox.lastSequence, Number(key) || 0);
    }
    outbox.entries = entries.sort(compareBySequence);
    outbox.unreadableEntries = unreadableEntries;
    return outbox;
  }

  async append(fields: Omit<OutboxEntry, 'sequence'>): Promise<void> {
    await this.put({ ...fields, sequence: ++this.lastSequence });
  }

  /** Stores `entry`, replacing the entry that has its sequence number. */
  async put(entry: OutboxEntry): Promise<void> {
    await this.scope.write(String(entry.sequence), entry);
    const others = this.entries.filter(({ sequence }) => sequence !== entry.sequence);
    this.entries = [...others, entry].sort(compareBySequence);
  }

  async remove(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const sequences = new Set(entries.map(({ sequence }) => sequence));
    await this.scope.remove(...[...sequences].map(String));
    this.entries = this.entries.filter(({ sequence }) => !sequences.has(sequence));
  }

  async removeUnreadableEntries(): Promise<void> {
    await this.scope.remove(...this.unreadableEntries.keys());
    this.unreadableEntries = new Map();
  }
}

function compareBySequence(left: OutboxEntry, right: OutboxEntry): number {
  return left.sequence - right.sequence;
}
