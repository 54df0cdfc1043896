import { useMemo } from 'react';

import { useSession } from '../../context/AppContext';
import type { ReceiptChange } from '../../database/receiptQueue';
import { findRecord } from '../../domain/ledger';
import { useReceiptQueueEntry, type ReceiptReference } from '../../hooks/useReceipt';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ApiErrorCode } from '../../services/api/client';
import { describeErrorCode, showToast } from '../../utils/feedback';

/** Connects the field to the form's values, which its draft stores. */
export interface ReceiptControl {
  onChange: (change: ReceiptChange) => void;
  /** A form that opens with this set was killed during a pick, and owns the pending photo. */
  isPicking: boolean;
  onPickingChange: (isPicking: boolean) => void;
}

export interface ReceiptFieldState extends ReceiptControl {
  /** The photo that the transaction will have after Save, or null for none. */
  receipt: ReceiptReference | null;
  isPending: boolean;
  /** Why the server refused the photo. */
  error: string | undefined;
}

/** `value` is the form's own change, which its draft stores. It is null while untouched. */
export function useReceiptField(
  transactionId: string,
  { value, ...control }: ReceiptControl & { value: ReceiptChange | null },
): ReceiptFieldState {
  const ledger = useLedger();
  const stored = useMemo(
    () => findRecord(ledger, 'transactions', transactionId),
    [ledger, transactionId],
  );
  const queueEntry = useReceiptQueueEntry(transactionId);
  const receiptId = (value ?? queueEntry ?? stored)?.receiptId;
  const rejectionCode = value ? undefined : (queueEntry?.rejectionCode as ApiErrorCode | undefined);
  return {
    receipt: receiptId ? { transactionId, receiptId } : null,
    isPending: !value && queueEntry !== undefined && !rejectionCode,
    error: rejectionCode && t('receipts.rejected', { reason: describeErrorCode(rejectionCode) }),
    ...control,
  };
}

/** Returns a function that queues a form's change, once the transaction itself is queued. */
export function useSaveReceipt(): (
  transactionId: string,
  change: ReceiptChange | null,
) => Promise<void> {
  const { queue, sender } = useSession().receipts;
  return async (transactionId, change) => {
    if (!change) return;
    const entry = queue.entries.get(transactionId);
    try {
      // Removing a refused photo must not delete the receipt that it failed to replace.
      if (change.receiptId === null && entry?.rejectionCode) {
        await sender.discard(transactionId, entry);
      } else await sender.enqueue(transactionId, change);
    } catch {
      showToast('error', t('receipts.rejected', { reason: t('errors.storage') }));
    }
  };
}
