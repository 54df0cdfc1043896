import { differenceInMilliseconds, startOfTomorrow } from 'date-fns';

import { lockOnBackground, lockOnPinChange } from './privateSpaceTasks';
import { keepRatesCurrent } from './rateTasks';
import { sendReceipts } from './receiptTasks';
import { combineSubscriptions, runOnResume } from './subscriptions';
import type { UserSession } from './userSession';
import type { Device, Unsubscribe } from '../device/types';
import { toDateString } from '../domain/dates';
import { Backoff } from '../services/sync/backoff';

/** Runs from sign-in until the returned function is called at sign-out. */
type BackgroundTask = (session: UserSession, device: Device) => Unsubscribe;

const BACKGROUND_TASKS: BackgroundTask[] = [
  lockOnBackground,
  lockOnPinChange,
  trackNetwork,
  trackToday,
  keepRecordsCurrent,
  receiveLiveUpdates,
  keepRatesCurrent,
  removeExportedFiles,
  sendReceipts,
  keepFamilyCurrent,
];

export function startBackgroundTasks(session: UserSession, device: Device): Unsubscribe {
  return combineSubscriptions(BACKGROUND_TASKS.map((startTask) => startTask(session, device)));
}

function trackNetwork({ store }: UserSession, device: Device): Unsubscribe {
  return device.network.subscribe((isNetworkAvailable) => store.setState({ isNetworkAvailable }));
}

/** An export must not outlive the session, nor the run of the app that made it. */
function removeExportedFiles(_session: UserSession, { fileSharing }: Device): Unsubscribe {
  fileSharing.removeSharedFiles();
  return () => fileSharing.removeSharedFiles();
}

function trackToday({ store }: UserSession, device: Device): Unsubscribe {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  const updateToday = (): void => {
    store.setState({ today: toDateString(new Date()) });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      updateToday,
      differenceInMilliseconds(startOfTomorrow(), new Date()),
    );
  };
  return combineSubscriptions([
    runOnResume(device, updateToday),
    () => clearTimeout(midnightTimer),
  ]);
}

function keepRecordsCurrent({ sync }: UserSession, device: Device): Unsubscribe {
  return runOnResume(device, () => void sync.sync());
}

/** Stays connected while the app is in the foreground, and downloads on every signal. */
function receiveLiveUpdates({ live, sync }: UserSession, device: Device): Unsubscribe {
  const backoff = new Backoff();
  let isInForeground = true;
  const updateConnection = (): void => (isInForeground ? live.connect() : live.disconnect());
  const download = (): void => void sync.sync();
  const unsubscribe = combineSubscriptions([
    device.foreground.subscribe((isOn) => {
      isInForeground = isOn;
      updateConnection();
    }),
    device.network.subscribe((isOn) => isOn && updateConnection()),
    live.subscribe('changed', download),
    live.subscribe('connect', () => {
      backoff.reset();
      download();
    }),
    live.subscribe('refused', () => {
      // If the session has ended, the download receives the 401 and stops this task.
      download();
      backoff.schedule(updateConnection);
    }),
    () => backoff.reset(),
    () => live.disconnect(),
  ]);
  updateConnection();
  return unsubscribe;
}

function keepFamilyCurrent({ family, live }: UserSession, device: Device): Unsubscribe {
  const refresh = (): void => void family.refresh();
  return combineSubscriptions([
    runOnResume(device, refresh),
    live.subscribe('connect', refresh),
    live.subscribe('sharedChanged', refresh),
  ]);
}
