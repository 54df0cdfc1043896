import { selectCompleteLedger, selectCurrencyPair } from './selectors';
import { combineSubscriptions, hasSyncRecovered, runOnResume } from './subscriptions';
import type { UserSession } from './userSession';
import type { UserState } from './userState';
import type { Device, Unsubscribe } from '../device/types';
import { addMonthsToDate, getMonth, MIN_DATE } from '../domain/dates';
import { findEarliestDate } from '../domain/ledger';
import type { RateRequirement } from '../services/rates';

const MIN_RATE_HISTORY_MONTHS = 12;

export function keepRatesCurrent(session: UserSession, device: Device): Unsubscribe {
  const serializeRequirement = (state: UserState): string =>
    JSON.stringify(selectRateRequirement(state));
  return combineSubscriptions([
    runOnResume(device, () => void refreshRates(session)),
    session.store.subscribe((state, previous) => {
      const hasRecovered = hasSyncRecovered(state, previous);
      if (hasRecovered || serializeRequirement(previous) !== serializeRequirement(state)) {
        void refreshRates(session);
      }
    }),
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
