import type { UserState } from './userState';
import type { Device, Unsubscribe } from '../device/types';

/** Calls `listener` now, and whenever the app returns to the foreground or gets a connection. */
export function runOnResume(device: Device, listener: () => void): Unsubscribe {
  listener();
  return combineSubscriptions(
    [device.foreground, device.network].map((source) =>
      source.subscribe((isOn) => isOn && listener()),
    ),
  );
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function hasSyncRecovered(state: UserState, previous: UserState): boolean {
  return previous.syncFailure !== null && state.syncFailure === null;
}
