import { ReceiptFiles } from './receiptFiles';
import { ReceiptSender, type ReceiptSenderOptions } from './receiptSender';
import { RECEIPT_QUEUE_SCOPE_NAME, ReceiptQueue } from '../../database/receiptQueue';
import type { StorageScope } from '../../database/storage';
import type { Device } from '../../device/types';

export interface Receipts {
  queue: ReceiptQueue;
  files: ReceiptFiles;
  sender: ReceiptSender;
  /** Removes every photo and unsent change from the device. */
  clear(): Promise<void>;
  close(): void;
}

interface ReceiptsOptions extends Omit<ReceiptSenderOptions, 'queue' | 'files'> {
  uid: string;
  /** The user's scope. */
  scope: StorageScope;
  device: Pick<Device, 'openFileStore'>;
}

export async function openReceipts({
  uid,
  scope,
  device,
  ...senderOptions
}: ReceiptsOptions): Promise<Receipts> {
  const queue = await ReceiptQueue.open(scope.createChild(RECEIPT_QUEUE_SCOPE_NAME));
  const files = new ReceiptFiles(device, uid);
  const sender = new ReceiptSender({ ...senderOptions, queue, files });
  return {
    queue,
    files,
    sender,
    async clear() {
      await queue.clear();
      await files.removeOriginals();
      await files.removeDownloads();
    },
    close() {
      sender.close();
      files.close();
    },
  };
}
