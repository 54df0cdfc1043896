import { useEffect, useRef, type ReactElement } from 'react';

import { PinFlow } from './PinFlow';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { resolvePinPrompt } from '../../hooks/usePinPrompt';
import type { ScreenProps } from '../../navigation/types';

/** The caller is answered on unmount, so that it can navigate without a modal in the way. */
export function PinPromptScreen({ route }: ScreenProps<'PinPrompt'>): ReactElement {
  const { purpose, promptId } = route.params;
  const closeScreen = useCloseScreen();
  const isCompleted = useRef(false);
  useEffect(() => () => resolvePinPrompt(promptId, isCompleted.current), [promptId]);

  const complete = (): void => {
    isCompleted.current = true;
    closeScreen();
  };
  return <PinFlow key={promptId} purpose={purpose} onCompleted={complete} />;
}
