import { useNavigation } from '@react-navigation/native';

import { useDevice } from '../context/AppContext';
import type { PinPurpose } from '../navigation/types';

// Route parameters must be serialisable, so they carry the key of the callback.
const pendingPrompts = new Map<string, (isCompleted: boolean) => void>();

/** Returns a function that opens the PIN pad, and resolves to false if the user leaves it. */
export function usePinPrompt(): (purpose: PinPurpose) => Promise<boolean> {
  const navigation = useNavigation();
  const { generateId } = useDevice();
  return (purpose) =>
    new Promise((resolve) => {
      const promptId = generateId();
      pendingPrompts.set(promptId, resolve);
      // After a double tap, this replaces the open prompt, which then resolves to false.
      navigation.navigate('PinPrompt', { purpose, promptId });
    });
}

export function resolvePinPrompt(promptId: string, isCompleted: boolean): void {
  pendingPrompts.get(promptId)?.(isCompleted);
  pendingPrompts.delete(promptId);
}
