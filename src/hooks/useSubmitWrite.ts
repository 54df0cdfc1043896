import { useDevice, useSession } from '../context/AppContext';
import type { Write } from '../domain/writes';
import { t } from '../locales';
import { selectIsOffline } from '../store/selectors';
import { playHaptic, UserFacingError } from '../utils/feedback';

interface SubmitOptions {
  clientRequestId?: string;
  /** Runs once the write is safely stored, before the wait for the server. */
  onQueued?: () => Promise<void>;
}

/**
 * Returns the one way in which screens change records. The function stores the write and, when
 * online, also waits for the server's reply or the timeout. Call it inside useAsyncAction.
 */
export function useSubmitWrite(): (write: Write, options?: SubmitOptions) => Promise<void> {
  const { sync, store } = useSession();
  const device = useDevice();

  return async (write, { clientRequestId = device.generateId(), onQueued } = {}) => {
    try {
      await sync.enqueue(write, clientRequestId);
    } catch (cause) {
      throw new UserFacingError(t('errors.storage'), { cause });
    }
    playHaptic('success');
    // The write is stored, so a failure of the clean-up must not read as a failed save.
    await onQueued?.().catch(() => undefined);
    if (!selectIsOffline(store.getState())) await sync.waitForReply(clientRequestId);
  };
}
