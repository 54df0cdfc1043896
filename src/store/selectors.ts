import type { UserState } from './userState';
import type { OutboxEntry } from '../database/outbox';
import { applyWritesIncrementally } from '../domain/applyWrites';
import type { Ledger } from '../domain/ledger';
import { memoizeByReference } from '../domain/memoize';
import {
  findLatestRate,
  toCurrencyPair,
  type CurrencyPair,
  type ExchangeRate,
  type RateHistory,
} from '../domain/rates';
import type { Profile } from '../domain/records';
import { getVisibleLedger } from '../domain/visibility';
import { isUnsent } from '../services/sync/outboxSender';

const applyOutbox = memoizeByReference((cache: Ledger, outbox: readonly OutboxEntry[]) =>
  applyWritesIncrementally(
    cache,
    outbox.filter((entry) => !entry.rejection),
  ),
);

const collectPendingIds = memoizeByReference(
  (outbox: readonly OutboxEntry[], acceptedRequestIds: ReadonlySet<string>): ReadonlySet<string> =>
    new Set(
      outbox
        .filter((entry) => isUnsent(entry, acceptedRequestIds))
        .map(({ write }) => (write.action === 'saveProfile' ? 'profile' : write.id)),
    ),
);

const getLatestRate = memoizeByReference((history: RateHistory) => findLatestRate(history));

/**
 * The cache with the outbox applied, private records included. Use it only to decide whether an
 * action needs an unlock, never to show anything.
 */
export function selectCompleteLedger(state: UserState): Ledger {
  return applyOutbox(state.cache, state.outbox);
}

/** The one source of records for every screen, total, picker, search and export. */
export function selectVisibleLedger(state: UserState): Ledger {
  return getVisibleLedger(selectCompleteLedger(state), state.isUnlocked);
}

export function selectProfile(state: UserState): Profile | null {
  return selectCompleteLedger(state).profile;
}

/** Whether the user has an invitation, or views another owner's accounts. */
export function selectIsViewer({ familyLinks }: UserState): boolean {
  return familyLinks !== null && familyLinks.invitations.length + familyLinks.owners.length > 0;
}

/** Null if no PIN is set. */
export function selectPinHash(state: UserState): string | null {
  return state.cache.profile?.pinHash ?? null;
}

/** The ids of records with a write that the server has not accepted yet. */
export function selectPendingIds(state: UserState): ReadonlySet<string> {
  return collectPendingIds(state.outbox, state.acceptedRequestIds);
}

export function selectIsOffline(state: UserState): boolean {
  return !state.isNetworkAvailable || state.syncFailure === 'network';
}

/** Null with a single currency. */
export function selectCurrencyPair(state: UserState): CurrencyPair | null {
  const profile = selectProfile(state);
  return profile?.homeCurrency ? toCurrencyPair(profile.hostCurrency, profile.homeCurrency) : null;
}

/** Null with a single currency, or if no rates of the profile's pair are cached. */
export function selectRateHistory(state: UserState): RateHistory | null {
  const pair = selectCurrencyPair(state);
  const { rateCache } = state;
  return pair && rateCache?.base === pair.base && rateCache.quote === pair.quote ? rateCache : null;
}

export function selectLatestRate(state: UserState): ExchangeRate | null {
  const history = selectRateHistory(state);
  return history && getLatestRate(history);
}
