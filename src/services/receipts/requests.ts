import type { ApiClient } from '../api/client';

export type ReceiptSize = 'thumbnail' | 'full';

/** The server's limit for one file. */
export const MAX_RECEIPT_BYTES = 15 * 1024 ** 2;

// A photo on a slow mobile connection takes far longer than other requests.
const TRANSFER_TIMEOUT_MS = 5 * 60_000;

export async function uploadReceipt(
  api: ApiClient,
  transactionId: string,
  receiptId: string,
  file: Blob,
): Promise<void> {
  const body = new FormData();
  body.append('receiptId', receiptId);
  body.append('file', file);
  await api.put(toReceiptPath(transactionId), body, {
    // Axios's default type for a PUT makes Android refuse a multipart body.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export async function downloadReceipt(
  api: ApiClient,
  transactionId: string,
  size: ReceiptSize,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await api.get<ArrayBuffer>(toReceiptPath(transactionId), {
    params: { size },
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}

export async function deleteReceipt(api: ApiClient, transactionId: string): Promise<void> {
  await api.delete(toReceiptPath(transactionId));
}

function toReceiptPath(transactionId: string): string {
  return `/transactions/${transactionId}/receipt`;
}
