import { combineSubscriptions, hasSyncRecovered, runOnResume } from './subscriptions';
import type { UserSession } from './userSession';
import { receiptChangeSchema } from '../database/receiptQueue';
import type { Device, Unsubscribe } from '../device/types';
import { filterTransactions } from '../domain/transactionList';

export function sendReceipts(session: UserSession, device: Device): Unsubscribe {
  const send = (): void => void session.receipts.sender.send();
  // A file that cannot be removed now is removed at the next start.
  removeUnusedReceiptFiles(session).catch(() => undefined);
  return combineSubscriptions([
    runOnResume(device, send),
    session.store.subscribe((state, previous) => {
      const hasChanged = state.cache !== previous.cache || state.outbox !== previous.outbox;
      if (hasChanged || hasSyncRecovered(state, previous)) send();
    }),
  ]);
}

/** Removes the photos that no queue entry, draft or transaction refers to. */
async function removeUnusedReceiptFiles({ receipts, drafts, store }: UserSession): Promise<void> {
  const draftChanges = drafts
    .listValues()
    .flatMap(({ receipt }) => receiptChangeSchema.safeParse(receipt).data ?? []);
  const transactions = filterTransactions(store.getState().cache, {});
  await receipts.files.removeOriginals(
    collectReceiptIds([...receipts.queue.entries.values(), ...draftChanges]),
  );
  await receipts.files.removeDownloads(collectReceiptIds(transactions));
}

function collectReceiptIds(records: { receiptId: string | null }[]): Set<string> {
  const ids = new Set<string>();
  for (const { receiptId } of records) if (receiptId) ids.add(receiptId);
  return ids;
}
