import { useRef, useState } from 'react';

import { showErrorToast } from '../utils/feedback';

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Runs `action` once at a time, however fast the taps, and shows a failure as a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before React has rendered the disabled button.
  const isRunningRef = useRef(false);

  const run = (...actionArguments: Arguments): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch(showErrorToast)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  };
  return { run, isRunning };
}
