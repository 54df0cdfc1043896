/** Marks the id of a payee that only a queued write names. The server assigns the real id. */
export const PENDING_PAYEE_PREFIX = 'pending:';

/** Payee names match ignoring case and surrounding spaces. */
export function normalizePayeeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
