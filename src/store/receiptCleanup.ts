import type { UserSession } from './userSession';
import { receiptChangeSchema } from '../database/receiptQueue';
import { filterTransactions } from '../domain/transactionList';

/** Removes the photos that no queue entry, draft or transaction refers to. */
export async function removeUnusedReceiptFiles({
  receipts,
  drafts,
  store,
}: UserSession): Promise<void> {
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
