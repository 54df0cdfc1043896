import type { PasskeyAuthenticator, PasskeyFailure, PasskeyResult } from '../../src/device/types';

const FAILURES_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyExists',
};

/** The browser's own WebAuthn, which needs localhost or HTTPS. */
export const browserPasskeys: PasskeyAuthenticator = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: (options) =>
    toResult(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getAssertion: (options) =>
    toResult(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};

function toResult<Json>(request: Promise<Credential | null>): Promise<PasskeyResult<Json>> {
  return request.then(
    (credential) => ({ credential: (credential as PublicKeyCredential).toJSON() as Json }),
    ({ name }: Error) => ({ failure: FAILURES_BY_ERROR_NAME[name] ?? 'unknown' }),
  );
}
