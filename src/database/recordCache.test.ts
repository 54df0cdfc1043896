import { RecordCache } from './recordCache';
import { StorageScope } from './storage';
import { createEmptyChanges, EMPTY_LEDGER, indexById } from '../domain/ledger';
import { buildAccount, buildTransaction } from '../testing/factories';
import { FaultyStorage, runWithEachFailure } from '../testing/faultyStorage';

const account = buildAccount();
const moved = buildTransaction(account, { id: 'moved', date: '2027-01-10' });
const unchanged = buildTransaction(account, { id: 'unchanged', date: '2027-01-05' });

function openCache(storage) {
  return RecordCache.open(new StorageScope(storage, 'cache/'));
}

function storeTransactions(cache, cursor, transactions) {
  const changes = { ...createEmptyChanges(), accounts: indexById([account]), transactions };
  return cache.store(changes, { cursor, resetCount: 0, isComplete: true });
}

async function createCache(transactions = [moved, unchanged]) {
  const storage = new FaultyStorage();
  const cache = await openCache(storage);
  await storeTransactions(cache, 'first', indexById(transactions));
  return { storage, cache };
}

/** Returns whether the write failed. */
async function moveWithFailure(cache, storage, writeCount, date) {
  storage.failAfter(writeCount);
  await Promise.allSettled([storeTransactions(cache, 'second', indexById([{ ...moved, date }]))]);
  const { hasFailed } = storage;
  storage.recover();
  return hasFailed;
}

function listTransactionIds({ ledger }) {
  return [...ledger.transactionsByMonth.values()]
    .flat()
    .map(({ id }) => id)
    .sort();
}

test('stored records and their checkpoint are read back', async () => {
  const { storage, cache } = await createCache();

  const reopened = await openCache(storage);

  expect(reopened.ledger).toEqual(cache.ledger);
  expect(reopened.checkpoint).toEqual({ cursor: 'first', resetCount: 0, isComplete: true });
});

test('a change writes only its own month', async () => {
  const { storage, cache } = await createCache([moved, { ...unchanged, date: '2026-05-05' }]);
  const multiSet = jest.spyOn(storage, 'multiSet');
  const changes = {
    ...createEmptyChanges(),
    transactions: indexById([{ ...moved, note: 'Edited' }]),
  };

  await cache.store(changes, cache.checkpoint);

  const keys = multiSet.mock.calls.flat(2).map(([key]) => key);
  expect(keys).toEqual(['cache/transactions/2027-01', 'cache/checkpoint']);
});

test.each([
  ['checkpoint', ''],
  ['accounts', '[{"id":1}]'],
  ['transactions/2027-01', '{"strings":[],"rows":[["id"'],
  ['transactions/2027-01', '{"strings":[],"rows":[["id"]]}'],
  ['movedTransactions', 'null'],
])('a cache whose %s is %j opens empty', async (key, text) => {
  const { storage } = await createCache();
  storage.values.set(`cache/${key}`, text);

  const cache = await openCache(storage);

  expect(cache).toMatchObject({ ledger: EMPTY_LEDGER, checkpoint: null });
  expect(storage.values.size).toBe(0);
});

describe.each([
  ['an empty month', '2027-02-01', [moved, unchanged]],
  ['an occupied month', '2026-12-01', [{ ...unchanged, date: '2026-12-31' }, moved]],
])('a row that moves to %s', (_name, date, transactions) => {
  test('counts once wherever the app is killed, and the cursor moves only at the end', () =>
    runWithEachFailure(async (writeCount) => {
      const { storage, cache } = await createCache(transactions);
      const hasFailed = await moveWithFailure(cache, storage, writeCount, date);

      const reopened = await openCache(storage);

      expect(listTransactionIds(reopened)).toEqual(['moved', 'unchanged']);
      expect(reopened.checkpoint.cursor).toBe(hasFailed ? 'first' : 'second');
      return hasFailed;
    }));

  test('counts once if the app is killed again while finishing the move', () =>
    runWithEachFailure(async (writeCount) => {
      const { storage, cache } = await createCache(transactions);
      await moveWithFailure(cache, storage, 3, date);
      storage.failAfter(writeCount);
      await Promise.allSettled([openCache(storage)]);
      const { hasFailed } = storage;
      storage.recover();

      expect(listTransactionIds(await openCache(storage))).toEqual(['moved', 'unchanged']);
      return hasFailed;
    }));

  test('stays deleted if it is deleted after a failed write', () =>
    runWithEachFailure(async (writeCount) => {
      const { storage, cache } = await createCache(transactions);
      const hasFailed = await moveWithFailure(cache, storage, writeCount, date);

      await cache.repair();
      await storeTransactions(cache, 'third', new Map([['moved', null]]));

      expect(listTransactionIds(await openCache(storage))).toEqual(['unchanged']);
      return hasFailed;
    }));
});
