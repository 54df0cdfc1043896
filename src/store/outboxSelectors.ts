import { selectCompleteLedger, selectPinHash } from './selectors';
import type { UserState } from './userState';
import type { OutboxEntry } from '../database/outbox';
import type { Ledger } from '../domain/ledger';
import { memoizeByReference } from '../domain/memoize';
import { createPublicWriteFilter } from '../domain/writeVisibility';
import { isUnsent } from '../services/sync/outboxSender';

const filterPublicEntries = memoizeByReference(
  (outbox: readonly OutboxEntry[], cache: Ledger, ledger: Ledger) => {
    const isPublic = createPublicWriteFilter(
      cache,
      ledger,
      outbox.map(({ write }) => write),
    );
    return outbox.filter(({ write }) => isPublic(write));
  },
);

const filterRejectedEntries = memoizeByReference((entries: readonly OutboxEntry[]) =>
  entries.filter((entry) => entry.rejection),
);

/** Without a PIN nothing is private, and nothing could be unlocked. */
export function selectHidesPrivateEntries(state: UserState): boolean {
  return !state.isUnlocked && selectPinHash(state) !== null;
}

/** The one source of outbox entries for every list and count on screen. */
function selectVisibleOutbox(state: UserState): readonly OutboxEntry[] {
  return selectHidesPrivateEntries(state) && state.outbox.length > 0
    ? filterPublicEntries(state.outbox, state.cache, selectCompleteLedger(state))
    : state.outbox;
}

/** Whether locking hides the entry `sequence`, and so must close a form that shows its content. */
export function selectIsEntryPrivate(state: UserState, sequence: number | undefined): boolean {
  const hasSequence = (entry: OutboxEntry): boolean => entry.sequence === sequence;
  return (
    state.outbox.some(hasSequence) &&
    !selectVisibleOutbox({ ...state, isUnlocked: false }).some(hasSequence)
  );
}

export function selectRejectedEntries(state: UserState): readonly OutboxEntry[] {
  return filterRejectedEntries(selectVisibleOutbox(state));
}

export function selectWaitingCount(state: UserState): number {
  return selectVisibleOutbox(state).filter((entry) => isUnsent(entry, state.acceptedRequestIds))
    .length;
}

/** An unreadable entry may be private. */
export function selectUnreadableCount(state: UserState): number {
  return selectHidesPrivateEntries(state) ? 0 : state.unreadableEntries.size;
}

export function selectNotSavedCount(state: UserState): number {
  return selectRejectedEntries(state).length + selectUnreadableCount(state);
}
