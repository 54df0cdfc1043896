import { selectPinHash } from './selectors';
import type { UserSession } from './userSession';
import type { Device, Unsubscribe } from '../device/types';

export function lockOnBackground({ privateSpace }: UserSession, device: Device): Unsubscribe {
  return device.foreground.subscribe((isOn) => privateSpace.handleForegroundChange(isOn));
}

export function lockOnPinChange({ privateSpace, store }: UserSession): Unsubscribe {
  return store.subscribe((state, previous) => {
    if (selectPinHash(state) === selectPinHash(previous)) return;
    privateSpace.lock();
    // The cache has no profile while it is downloaded again, which is not a change of the PIN.
    if (!state.cache.profile || !previous.cache.profile) return;
    privateSpace
      .setBiometricsEnabled(false)
      .catch((error: unknown) => console.error('Removing the biometric flag failed', error));
  });
}
