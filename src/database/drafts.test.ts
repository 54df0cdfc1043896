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
  expect(drafts.findOpenRoute()).toEqual({ name: 'TransactionEdit' });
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
