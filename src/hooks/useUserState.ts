import { useStore } from 'zustand';

import { useSession } from '../context/AppContext';
import type { Ledger } from '../domain/ledger';
import type { Profile } from '../domain/records';
import { selectProfile, selectVisibleLedger } from '../store/selectors';
import type { UserState } from '../store/userState';
import type { ColorName } from '../theme/colors';

/** `selector` must return the same value for the same state; derive new objects with useMemo. */
export function useUserState<Value>(selector: (state: UserState) => Value): Value {
  return useStore(useSession().store, selector);
}

export function useLedger(): Ledger {
  return useUserState(selectVisibleLedger);
}

export function useToday(): string {
  return useUserState((state) => state.today);
}

/** For screens that are reachable only after Setup. */
export function useProfile(): Profile {
  const profile = useUserState(selectProfile);
  if (!profile) throw new Error('useProfile requires a completed Setup');
  return profile;
}

/** The host currency is always the accent color, and the home currency always teal. */
export function useCurrencyColor(currency: string): ColorName {
  return useUserState((state) =>
    selectProfile(state)?.homeCurrency === currency ? 'homeCurrency' : 'accent',
  );
}
