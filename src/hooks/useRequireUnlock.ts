import { usePinPrompt } from './usePinPrompt';
import { useSession } from '../context/AppContext';

/**
 * Returns a function that resolves to whether the private space is unlocked, after asking for the
 * PIN if it was not. Without a PIN, the prompt offers to set one.
 */
export function useRequireUnlock(): () => Promise<boolean> {
  const { store } = useSession();
  const openPinPrompt = usePinPrompt();
  return async () => {
    if (!store.getState().isUnlocked) await openPinPrompt('unlock');
    return store.getState().isUnlocked;
  };
}
