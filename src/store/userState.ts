import type { StoreApi } from 'zustand/vanilla';

import type { FamilyState } from '../services/family/familyService';
import type { RateState } from '../services/rates';
import type { SyncState } from '../services/sync/syncEngine';

/** Screens read this only through selectors. `cache` and `outbox` hold private records too. */
export interface UserState extends SyncState, RateState, FamilyState {
  today: string;
  isNetworkAvailable: boolean;
  /** The private space is unlocked. */
  isUnlocked: boolean;
}

export type UserStore = StoreApi<UserState>;
