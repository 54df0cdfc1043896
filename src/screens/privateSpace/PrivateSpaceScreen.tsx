import { useState, type ReactElement } from 'react';

import { PinFlow } from './PinFlow';
import { PrivateRecords } from './PrivateRecords';
import { useCloseWhen } from '../../hooks/useCloseScreen';
import { useUserState } from '../../hooks/useUserState';

export function PrivateSpaceScreen(): ReactElement | null {
  const isUnlocked = useUserState((state) => state.isUnlocked);
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);
  useCloseWhen(wasUnlocked && !isUnlocked);

  if (isUnlocked) return <PrivateRecords />;
  return wasUnlocked ? null : <PinFlow purpose="unlock" />;
}
