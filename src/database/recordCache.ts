import { z } from 'zod';

import { parseJson, type StorageScope } from './storage';
import { decodeTransactions, encodeTransactions } from './transactionCodec';
import { getMonth } from '../domain/dates';
import {
  applyChanges,
  createEmptyChanges,
  EMPTY_LEDGER,
  findTransactions,
  indexById,
  INDEXED_COLLECTIONS,
  type Ledger,
  type LedgerChanges,
} from '../domain/ledger';
import { profileSchema, RECORD_SCHEMAS, type Transaction } from '../domain/records';

export const CACHE_SCOPE_NAME = 'cache';

const CHECKPOINT_KEY = 'checkpoint';
const PROFILE_KEY = 'profile';
const MOVED_TRANSACTIONS_KEY = 'movedTransactions';
const MONTH_KEY_PREFIX = 'transactions/';

const checkpointSchema = z.object({
  cursor: z.string(),
  resetCount: z.int(),
  /** The first download has reached its last page. */
  isComplete: z.boolean(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/**
 * The device's copy of the server's records. The app can be killed between two keys, so the checkpoint is
 * written last: a page that was stored in part is downloaded again.
 */
export class RecordCache {
  ledger: Ledger = EMPTY_LEDGER;
  checkpoint: Checkpoint | null = null;
  /** False after a failed write, when the stored keys may differ from `ledger`. */
  private matchesStorage = false;

  private constructor(private readonly scope: StorageScope) {}

  /** An unreadable cache opens empty, and is downloaded again. */
  static async open(scope: StorageScope): Promise<RecordCache> {
    const cache = new RecordCache(scope);
    await cache.repair();
    return cache;
  }

  /** Reloads the cache after a failed write, as a restart would. Call it before using `checkpoint`. */
  async repair(): Promise<void> {
    if (this.matchesStorage) return;
    const stored = await this.scope
      .readAll()
      .then(decodeCache)
      .catch(() => null);
    if (!stored) return this.clear();

    const ledger = applyChanges(stored.ledger, stored.unfinishedMoves);
    if (stored.unfinishedMoves.transactions.size > 0) {
      await this.writeDifferences(stored.ledger, ledger);
      await this.scope.remove(MOVED_TRANSACTIONS_KEY);
    }
    this.setContent(ledger, stored.checkpoint);
  }

  async store(changes: LedgerChanges, checkpoint: Checkpoint): Promise<void> {
    this.matchesStorage = false;
    // A row that changes month is written to two keys. The journal lets repair() finish the move.
    const moved = this.findMovedTransactions(changes);
    if (moved.length > 0) await this.scope.write(MOVED_TRANSACTIONS_KEY, encodeTransactions(moved));
    const ledger = applyChanges(this.ledger, changes);
    await this.writeDifferences(this.ledger, ledger);
    if (moved.length > 0) await this.scope.remove(MOVED_TRANSACTIONS_KEY);
    await this.scope.write(CHECKPOINT_KEY, checkpoint);
    this.setContent(ledger, checkpoint);
  }

  async clear(): Promise<void> {
    this.matchesStorage = false;
    await eraseRecordCache(this.scope);
    this.setContent(EMPTY_LEDGER, null);
  }

  private setContent(ledger: Ledger, checkpoint: Checkpoint | null): void {
    this.ledger = ledger;
    this.checkpoint = checkpoint;
    this.matchesStorage = true;
  }

  private findMovedTransactions({ transactions }: LedgerChanges): Transaction[] {
    const stored = findTransactions(this.ledger.transactionsByMonth, transactions);
    return [...stored.values()].flatMap(({ id, date }) => {
      const changed = transactions.get(id);
      return changed && getMonth(changed.date) !== getMonth(date) ? [changed] : [];
    });
  }

  private async writeDifferences(stored: Ledger, ledger: Ledger): Promise<void> {
    const entries: [string, unknown][] = [];
    if (ledger.profile !== stored.profile) entries.push([PROFILE_KEY, ledger.profile]);
    for (const name of INDEXED_COLLECTIONS) {
      if (ledger[name] !== stored[name]) entries.push([name, [...ledger[name].values()]]);
    }
    const storedMonths = stored.transactionsByMonth;
    for (const [month, transactions] of ledger.transactionsByMonth) {
      if (transactions !== storedMonths.get(month)) {
        entries.push([MONTH_KEY_PREFIX + month, encodeTransactions(transactions)]);
      }
    }
    await this.scope.writeMany(entries);

    const emptiedMonths = [...storedMonths.keys()].filter(
      (month) => !ledger.transactionsByMonth.has(month),
    );
    await this.scope.remove(...emptiedMonths.map((month) => MONTH_KEY_PREFIX + month));
  }
}

/** Removes the checkpoint first, because a cache without one is discarded when it is opened. */
export async function eraseRecordCache(scope: StorageScope): Promise<void> {
  await scope.remove(CHECKPOINT_KEY);
  await scope.clear();
}

interface StoredCache {
  ledger: Ledger;
  checkpoint: Checkpoint;
  unfinishedMoves: LedgerChanges;
}

/** Throws if a value is unreadable or the checkpoint is missing. */
function decodeCache(texts: ReadonlyMap<string, string>): StoredCache {
  const journal = texts.get(MOVED_TRANSACTIONS_KEY);
  const transactions = indexById(journal ? decodeTransactions(JSON.parse(journal)) : []);
  return {
    checkpoint: parseJson(texts.get(CHECKPOINT_KEY) ?? 'null', checkpointSchema),
    ledger: decodeLedger(texts),
    unfinishedMoves: { ...createEmptyChanges(), transactions },
  };
}

function decodeLedger(texts: ReadonlyMap<string, string>): Ledger {
  const decodeRecords = <Item extends { id: string }>(
    key: string,
    schema: z.ZodType<Item>,
  ): Map<string, Item> => indexById(parseJson(texts.get(key) ?? '[]', z.array(schema)));

  const transactionsByMonth = new Map<string, Transaction[]>();
  for (const [key, text] of texts) {
    if (key.startsWith(MONTH_KEY_PREFIX)) {
      transactionsByMonth.set(
        key.slice(MONTH_KEY_PREFIX.length),
        decodeTransactions(JSON.parse(text)),
      );
    }
  }
  return {
    profile: parseJson(texts.get(PROFILE_KEY) ?? 'null', profileSchema.nullable()),
    accounts: decodeRecords('accounts', RECORD_SCHEMAS.accounts),
    categories: decodeRecords('categories', RECORD_SCHEMAS.categories),
    payees: decodeRecords('payees', RECORD_SCHEMAS.payees),
    budgets: decodeRecords('budgets', RECORD_SCHEMAS.budgets),
    loans: decodeRecords('loans', RECORD_SCHEMAS.loans),
    recurringRules: decodeRecords('recurringRules', RECORD_SCHEMAS.recurringRules),
    transactionsByMonth,
  };
}
