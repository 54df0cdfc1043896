import { usePinPrompt } from './usePinPrompt';
import { useSession } from '../context/AppContext';
import { selectPinHash } from '../store/selectors';

/**
 * Returns a function that asks for the current PIN, also while the private space is unlocked. It
 * resolves to true at once if no PIN is set.
 */
export function useRequirePin(): () => Promise<boolean> {
  const { store } = useSession();
  const openPinPrompt = usePinPrompt();
  return async () => selectPinHash(store.getState()) === null || openPinPrompt('verify');
}
