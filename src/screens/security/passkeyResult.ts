import type { PasskeyResult } from '../../device/types';
import { t } from '../../locales';
import { UserFacingError } from '../../utils/feedback';

/** Returns null if the user cancelled, and throws for any other failure. */
export function unwrapPasskeyResult<Credential>(
  result: PasskeyResult<Credential>,
): Credential | null {
  if ('credential' in result) return result.credential;
  if (result.failure === 'cancelled') return null;
  throw new UserFacingError(t(`security.passkeys.failures.${result.failure}`));
}
