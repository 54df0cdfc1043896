import type { EntryContext } from './entryValues';
import { useLedger, useProfile, useUserState } from '../../hooks/useUserState';
import { selectRateHistory } from '../../store/selectors';

export function useEntryContext(): EntryContext {
  return {
    ledger: useLedger(),
    profile: useProfile(),
    rateHistory: useUserState(selectRateHistory),
  };
}
