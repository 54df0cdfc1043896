import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from './Layout';
import { useSession } from '../context/AppContext';

/** Reports each touch inside it, sheets included, to the idle timeout of the private space. */
export function ActivityBoundary({ children }: PropsWithChildren): ReactElement {
  const { privateSpace } = useSession();
  const observeTouch = (): boolean => {
    privateSpace.recordActivity();
    return false;
  };
  return (
    <Column fill onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </Column>
  );
}
