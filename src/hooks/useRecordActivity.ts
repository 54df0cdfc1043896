import { useContext, useEffect } from 'react';

import { SessionContext } from '../context/AppContext';

/**
 * Restarts the idle timeout of the private space whenever `typedValue` changes, because the system
 * keyboard sends the app no touches.
 */
export function useRecordActivity(typedValue: unknown): void {
  const session = useContext(SessionContext);
  useEffect(() => session?.privateSpace.recordActivity(), [session, typedValue]);
}
