import { useContext, useEffect, useEffectEvent } from 'react';

import { SessionContext } from '../context/AppContext';

/** Calls `onLock` when the private space locks, to clear local state that may be private. */
export function useOnLock(onLock: () => void): void {
  const session = useContext(SessionContext);
  const handleLock = useEffectEvent(onLock);

  useEffect(
    () =>
      session?.store.subscribe((state, previous) => {
        if (previous.isUnlocked && !state.isUnlocked) handleLock();
      }),
    [session],
  );
}
