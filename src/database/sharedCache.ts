import { z } from 'zod';

import { eraseRecordCache, RecordCache, type Checkpoint } from './recordCache';
import type { StorageScope } from './storage';
import { TaskQueue } from './taskQueue';
import type { Ledger, LedgerChanges } from '../domain/ledger';

const LINKS_KEY = 'links';

// Shared records are always downloaded whole, so the checkpoint only marks a finished write.
const COMPLETE_CHECKPOINT: Checkpoint = { cursor: '', resetCount: 0, isComplete: true };

const linkSchema = z.object({
  id: z.string(),
  ownerUid: z.string(),
  ownerEmail: z.string(),
  inviteEmail: z.string(),
  status: z.enum(['pending', 'active', 'revoked']),
  createdAt: z.string(),
});

export const familyLinksSchema = z.object({
  members: z.array(linkSchema),
  invitations: z.array(linkSchema),
  owners: z.array(linkSchema),
});

export type FamilyLink = z.infer<typeof linkSchema>;
export type FamilyLinks = z.infer<typeof familyLinksSchema>;

/** The key is the owner's uid. */
export type SharedLedgers = ReadonlyMap<string, Ledger>;

/** The device's copy of the family links and of other owners' records. Writes apply in call order. */
export class SharedCache {
  private readonly writes = new TaskQueue();
  private readonly ledgerScope: StorageScope;

  constructor(private readonly scope: StorageScope) {
    this.ledgerScope = scope.createChild('ledgers');
  }

  async readLinks(): Promise<FamilyLinks | null> {
    return (await this.scope.read(LINKS_KEY, familyLinksSchema)) ?? null;
  }

  /** Omits an owner whose records are missing, unreadable or stored in part. */
  async readLedgers(owners: readonly FamilyLink[]): Promise<SharedLedgers> {
    const ledgers = new Map<string, Ledger>();
    for (const { ownerUid } of owners) {
      const cache = await RecordCache.open(this.ledgerScope.createChild(ownerUid));
      if (cache.checkpoint) ledgers.set(ownerUid, cache.ledger);
    }
    return ledgers;
  }

  /** Also erases the records of every owner that `links` does not list. */
  writeLinks(links: FamilyLinks): Promise<void> {
    return this.writes.run(async () => {
      await this.ledgerScope.clear((key) =>
        links.owners.some(({ ownerUid }) => key.startsWith(`${ownerUid}/`)),
      );
      if (JSON.stringify(links) !== JSON.stringify(await this.readLinks())) {
        await this.scope.write(LINKS_KEY, links);
      }
    });
  }

  /** Replaces the owner's records. Null only erases them. */
  writeLedger(ownerUid: string, records: LedgerChanges | null): Promise<void> {
    const ownerScope = this.ledgerScope.createChild(ownerUid);
    return this.writes.run(async () => {
      await eraseRecordCache(ownerScope);
      if (records) await (await RecordCache.open(ownerScope)).store(records, COMPLETE_CHECKPOINT);
    });
  }
}
