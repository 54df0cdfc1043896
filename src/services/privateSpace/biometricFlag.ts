// The stored value is the salt of the PIN that enabled biometrics, so the flag also lapses when the
// PIN changes while the app is not running.
import type { SecureStorage } from '../../device/types';

function buildKey(uid: string): string {
  return `biometrics.${uid}`;
}

export async function readBiometricFlag(
  secureStorage: SecureStorage,
  uid: string,
  pinSalt: string,
): Promise<boolean> {
  return (await secureStorage.getItem(buildKey(uid))) === pinSalt;
}

export function writeBiometricFlag(
  secureStorage: SecureStorage,
  uid: string,
  pinSalt: string,
): Promise<void> {
  return secureStorage.setItem(buildKey(uid), pinSalt);
}

export function removeBiometricFlag(secureStorage: SecureStorage, uid: string): Promise<void> {
  return secureStorage.removeItem(buildKey(uid));
}
