import { useWindowDimensions } from 'react-native';

import { NARROW_WINDOW_WIDTH } from '../theme/tokens';

/** True on a small phone, and on any phone whose font scale leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
