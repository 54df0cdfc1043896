import { Drafts } from './drafts';
import { StorageScope } from './storage';
import { FaultyStorage } from '../testing/faultyStorage';
import { buildDraft } from '../testing/writeFactories';

function openDrafts(storage, queuedRequestIds = []) {
  return Drafts.open(new StorageScope(storage, 'drafts/'), new Set(queuedRequestIds));
}

async function storeDraft(fields = {}) {
  const storage = new FaultyStorage();
  const drafts = await openDrafts(storage);
  await drafts.put('transaction', buildDraft(fields));
  return { storage, drafts };
}

test('a draft and its open route survive a restart', async () => {
  const { storage } = await storeDraft({ openRoute: { name: 'TransactionEdit' } });

  const drafts = await openDrafts(storage);

  expect(drafts.get('transaction').values).toEqual({ amount: '45.3' });
  expect(drafts.listOpenRoutes()).toEqual([{ name: 'TransactionEdit' }]);
});

test('a draft whose write is queued is discarded', async () => {
  const { storage } = await storeDraft({ clientRequestId: 'queued' });

  const drafts = await openDrafts(storage, ['queued']);

  expect(drafts.get('transaction')).toBeUndefined();
  expect(storage.values.size).toBe(0);
});

test('an unreadable draft is discarded without the others', async () => {
  const { storage } = await storeDraft();
  storage.values.set('drafts/account', '{"values"');

  await openDrafts(storage);

  expect([...storage.values.keys()]).toEqual(['drafts/transaction']);
});

test('removeSaved repeats a removal that failed', async () => {
  const { storage, drafts } = await storeDraft({ clientRequestId: 'saved' });
  storage.failAfter(0);
  await expect(drafts.remove('transaction')).rejects.toThrow('failed');
  storage.recover();

  await drafts.removeSaved(new Set(['saved']));

  expect(storage.values.size).toBe(0);
});

test('removeSaved keeps the next draft of the same form', async () => {
  const { storage, drafts } = await storeDraft({ clientRequestId: 'next' });

  await drafts.removeSaved(new Set(['saved']));

  expect(storage.values.size).toBe(1);
});

test('two open forms reopen in the order of the stack', async () => {
  const { storage, drafts } = await storeDraft({ openRoute: { name: 'Upper' }, stackIndex: 2 });
  await drafts.put('other', buildDraft({ openRoute: { name: 'Lower' }, stackIndex: 1 }));

  const routes = (await openDrafts(storage)).listOpenRoutes();

  expect(routes).toEqual([{ name: 'Lower' }, { name: 'Upper' }]);
});

test.each([
  ['2027-01-31T00:00:00Z', 1],
  ['2027-01-31T00:00:01Z', 0],
])('a draft stored on 1 January leaves, at %s, %i stored', async (time, expectedCount) => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-01T00:00:00Z'));
  const { storage } = await storeDraft();
  clock.mockReturnValue(Date.parse(time));

  await openDrafts(storage);
  clock.mockRestore();

  expect(storage.values.size).toBe(expectedCount);
});

test('a crash keeps a rendered draft, but does not reopen its form', async () => {
  const { storage, drafts } = await storeDraft({ openRoute: { name: 'TransactionEdit' } });
  await drafts.put('transaction', drafts.restore('transaction'));

  await drafts.recoverFromCrash();

  expect((await openDrafts(storage)).get('transaction').openRoute).toBeNull();
});

test('a crash removes the draft that was being restored', async () => {
  const { storage, drafts } = await storeDraft();
  drafts.restore('transaction');

  await drafts.recoverFromCrash();

  expect(storage.values.size).toBe(0);
});
