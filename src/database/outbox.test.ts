import { Outbox } from './outbox';
import { StorageScope } from './storage';
import { buildAccount } from '../testing/factories';
import { MemoryStorage } from '../testing/memoryStorage';
import { buildCreation } from '../testing/writeFactories';

function openOutbox(storage) {
  return Outbox.open(new StorageScope(storage, 'outbox/'));
}

function buildEntry(clientRequestId: string) {
  const write = buildCreation('accounts', buildAccount());
  return { write, clientRequestId, resetCount: 0, queuedAt: 1 };
}

function listRequestIds(outbox: Outbox) {
  return outbox.entries.map((entry) => entry.clientRequestId);
}

test('entries keep their order across restarts, beyond nine and before the first', async () => {
  const storage = new MemoryStorage();
  for (const requestId of 'defghijklmn') {
    await (await openOutbox(storage)).append(buildEntry(requestId));
  }
  await (await openOutbox(storage)).prepend([buildEntry('b'), buildEntry('c')]);
  await (await openOutbox(storage)).prepend([buildEntry('a')]);

  expect(listRequestIds(await openOutbox(storage)).join('')).toBe('abcdefghijklmn');
});

test('an entry cannot be sent while an earlier one is still being stored', async () => {
  const storage = new MemoryStorage();
  const outbox = await openOutbox(storage);
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(() => new Promise(setImmediate));

  void outbox.append(buildEntry('slow'));
  await outbox.append(buildEntry('fast'));

  expect(listRequestIds(outbox)).toEqual(['slow', 'fast']);
});

test('updating a removed entry does not bring it back', async () => {
  const outbox = await openOutbox(new MemoryStorage());
  await outbox.append(buildEntry('removed'));

  await Promise.all([
    outbox.remove(outbox.entries),
    outbox.update(outbox.entries, (entry) => entry),
  ]);

  expect(outbox.entries).toEqual([]);
});

test.each(['{"sequence":1,"write', '{"sequence":1}', ''])(
  'the unreadable entry %j is kept, and later entries still work',
  async (text) => {
    const storage = new MemoryStorage();
    storage.values.set('outbox/1', text);
    await (await openOutbox(storage)).append(buildEntry('readable'));

    const outbox = await openOutbox(storage);

    expect(outbox.unreadableEntries).toEqual(new Map([['1', text]]));
    expect(listRequestIds(outbox)).toEqual(['readable']);
  },
);

test('removing the unreadable entries keeps the others', async () => {
  const storage = new MemoryStorage();
  storage.values.set('outbox/1', 'unreadable');
  const outbox = await openOutbox(storage);
  await outbox.append(buildEntry('readable'));

  await outbox.removeUnreadableEntries();

  expect([...storage.values.keys()]).toEqual(['outbox/2']);
});
