import { NativeModules } from 'react-native';
import { Passkey } from 'react-native-passkey';

import type { PasskeyAuthenticator, PasskeyFailure, PasskeyResult } from './types';

const FAILURES_BY_NATIVE_ERROR: Record<string, PasskeyFailure> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'noPasskey',
  CredentialAlreadyExists: 'alreadyExists',
  NoCreateOption: 'noProvider',
};

export const nativePasskeys: PasskeyAuthenticator = {
  // The library checks only the OS version, so it also claims support in Expo Go, which lacks it.
  isSupported: () => Boolean(NativeModules.Passkey) && Passkey.isSupported(),
  createCredential: (options) => toResult(Passkey.create(options)),
  getAssertion: (options) =>
    toResult(
      Passkey.get(options).then(({ id, response }) => ({
        id,
        response: { ...response, userHandle: response.userHandle ?? null },
      })),
    ),
};

/** The library rejects with plain `{error, message}` objects. */
function toResult<Credential>(request: Promise<Credential>): Promise<PasskeyResult<Credential>> {
  return request.then(
    (credential) => ({ credential }),
    ({ error }: { error: string }) => ({ failure: FAILURES_BY_NATIVE_ERROR[error] ?? 'unknown' }),
  );
}
