import type { Cryptography } from '../../device/types';
import { createApiClient, type ApiClient, type Schemas } from '../api/client';
import { revokeCurrentSession } from '../auth';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const SALT_BYTE_COUNT = 16;

export type HashedPin = Schemas['NewPin'];

/** Every device of the user must compute the same hash, so this format cannot change. */
export function computePinHash(
  cryptography: Cryptography,
  pinSalt: string,
  pin: string,
): Promise<string> {
  return cryptography.computeSha256(`${pinSalt}:${pin}`);
}

export async function hashNewPin(cryptography: Cryptography, pin: string): Promise<HashedPin> {
  const pinSalt = Array.from(cryptography.generateRandomBytes(SALT_BYTE_COUNT), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const pinHash = await computePinHash(cryptography, pinSalt, pin);
  return { pinHash, pinSalt, pinLength: pin.length };
}

/** `currentPinHash` is null for the first PIN. */
export async function savePin(
  api: ApiClient,
  hashedPin: HashedPin,
  currentPinHash: string | null,
): Promise<void> {
  await api.put('/profile/pin', { ...hashedPin, currentPinHash } satisfies Schemas['PinInput']);
}

export async function removePin(api: ApiClient, currentPinHash: string): Promise<void> {
  await api.post('/profile/pin/remove', { currentPinHash } satisfies Schemas['PinRemoval']);
}

/** `freshToken` belongs to a session opened only for this reset, which is revoked afterwards. */
export async function resetPin(
  api: ApiClient,
  freshToken: string,
  hashedPin: HashedPin,
): Promise<void> {
  const freshApi = createApiClient({ baseUrl: api.getUri(), token: freshToken });
  try {
    await freshApi.post('/profile/pin/reset', hashedPin);
  } finally {
    // A failed revocation must not read as a failed reset.
    await revokeCurrentSession(freshApi).catch(() => undefined);
  }
}
