import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSession } from '../context/AppContext';
import type { ReceiptQueueEntry } from '../database/receiptQueue';
import type { ReceiptSize } from '../services/receipts/requests';

export interface ReceiptReference {
  transactionId: string;
  receiptId: string;
}

/** Returns the change to a transaction's receipt that is unsent or was refused. */
export function useReceiptQueueEntry(transactionId: string): ReceiptQueueEntry | undefined {
  return useStore(useSession().receipts.queue.store, ({ entries }) => entries.get(transactionId));
}

export function useReceiptUri(
  { transactionId, receiptId }: ReceiptReference,
  size: ReceiptSize,
): UseQueryResult<string | null> {
  const { api, receipts } = useSession();
  return useQuery({
    queryKey: ['receipt', transactionId, receiptId, size],
    queryFn: () => receipts.files.loadUri(api, transactionId, receiptId, size),
    // The URI of an original stops working once it is uploaded.
    gcTime: 0,
  });
}
