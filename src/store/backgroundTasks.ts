import { differenceInMilliseconds, startOfTomorrow } from 'date-fns';

import { lockOnBackground, lockOnPinChange } from './privateSpaceTasks';
import { removeUnusedReceiptFiles } from './receiptCleanup';
import { selectCompleteLedger, selectCurrencyPair } from './selectors';
import type { UserSession } from './userSession';
import type { UserState } from './userState';
import type { Device, Unsubscribe } from '../device/types';
import { addMonthsToDate, getMonth, MIN_DATE, toDateString } from '../domain/dates';
import { findEarliestDate } from '../domain/ledger';
import type { RateRequirement } from '../services/rates';
import { Backoff } from '../services/sync/backoff';

const MIN_RATE_HISTORY_MONTHS = 12;

/** Runs from sign-in until the returned function is called at sign-out. */
export type BackgroundTask = (session: UserSession, device: Device) => Unsubscribe;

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

function sendReceipts(session: UserSession, device: Device): Unsubscribe {
  const send = (): void => void session.receipts.sender.send();
  // A file that cannot be removed now is removed at the next start.
  removeUnusedReceiptFiles(session).catch(() => undefined);
  return combineSubscriptions([
    runOnResume(device, send),
    session.store.subscribe((state, previous) => {
      const hasChanged = state.cache !== previous.cache || state.outbox !== previous.outbox;
      if (hasChanged || hasSyncRecovered(state, previous)) send();
    }),
  ]);
}

function hasSyncRecovered(state: UserState, previous: UserState): boolean {
  return previous.syncFailure !== null && state.syncFailure === null;
}

function keepRatesCurrent(session: UserSession, device: Device): Unsubscribe {
  const serializeRequirement = (state: UserState): string =>
    JSON.stringify(selectRateRequirement(state));
  return combineSubscriptions([
    runOnResume(device, () => void refreshRates(session)),
    session.store.subscribe((state, previous) => {
      const hasRecovered = hasSyncRecovered(state, previous);
      if (hasRecovered || serializeRequirement(previous) !== serializeRequirement(state))
        void refreshRates(session);
    }),
  ]);
}

function keepFamilyCurrent({ family, live }: UserSession, device: Device): Unsubscribe {
  const refresh = (): void => void family.refresh();
  return combineSubscriptions([
    runOnResume(device, refresh),
    live.subscribe('connect', refresh),
    live.subscribe('sharedChanged', refresh),
  ]);
}

export async function refreshRates({ store, rates }: UserSession): Promise<void> {
  const requirement = selectRateRequirement(store.getState());
  if (requirement) await rates.refresh(requirement);
}

/** History starts a month before the earliest transaction, whose report needs the previous month-end. */
function selectRateRequirement(state: UserState): RateRequirement | null {
  const pair = selectCurrencyPair(state);
  if (!pair || !state.hasSynced) return null;
  const defaultDate = addMonthsToDate(state.today, -MIN_RATE_HISTORY_MONTHS);
  const earliestDate = findEarliestDate(selectCompleteLedger(state)) ?? defaultDate;
  const firstMonth = getMonth(earliestDate < defaultDate ? earliestDate : defaultDate);
  const startDate = addMonthsToDate(firstMonth, -1);
  return { ...pair, startDate: startDate < MIN_DATE ? MIN_DATE : startDate };
}
