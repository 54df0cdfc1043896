import { downloadReceipt, type ReceiptSize } from './requests';
import type { Device, FileStore } from '../../device/types';
import type { ApiClient } from '../api/client';

const NO_IDS: ReadonlySet<string> = new Set();

/** One user's receipt photos on the device. Each file's name starts with its receipt id. */
export class ReceiptFiles {
  /** Photos that exist nowhere else yet. */
  readonly originals: FileStore;
  /** Copies of the server's photos, which the system may evict. */
  private readonly downloads: FileStore;
  private isClosed = false;

  constructor(device: Pick<Device, 'openFileStore'>, uid: string) {
    this.originals = device.openFileStore('documents', `receipts/${uid}`);
    this.downloads = device.openFileStore('cache', `receipts/${uid}`);
  }

  /** Returns the URI of a local file, after downloading it if the device has none. */
  async loadUri(
    api: ApiClient,
    transactionId: string,
    receiptId: string,
    size: ReceiptSize,
  ): Promise<string | null> {
    const downloadName = `${receiptId}.${size}.jpg`;
    const uri =
      (await this.originals.findUri(toOriginalName(receiptId))) ??
      (await this.downloads.findUri(downloadName));
    if (uri) return uri;
    const bytes = await downloadReceipt(api, transactionId, size);
    if (!this.isClosed) await this.downloads.writeBytes(downloadName, bytes);
    return this.downloads.findUri(downloadName);
  }

  removeOriginals(keptIds = NO_IDS): Promise<void> {
    return removeFiles(this.originals, keptIds);
  }

  removeDownloads(keptIds = NO_IDS): Promise<void> {
    return removeFiles(this.downloads, keptIds);
  }

  /** Keeps a download that is still in flight from storing a photo after sign-out. */
  close(): void {
    this.isClosed = true;
  }
}

/** iOS loads a local image only if its name has an extension. The content decides the format. */
export function toOriginalName(receiptId: string): string {
  return `${receiptId}.jpg`;
}

async function removeFiles(files: FileStore, keptIds: ReadonlySet<string>): Promise<void> {
  for (const name of await files.listNames()) {
    if (!keptIds.has(name.split('.')[0]!)) await files.remove(name);
  }
}
