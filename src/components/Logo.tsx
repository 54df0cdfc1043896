import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '../theme/colors';

/** Two shores, and the dotted route between them. */
export function Logo({ size = 88 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={BRAND_COLORS.sea} />
      <Path d="M13 73a17 17 0 0 1 34 0z" fill={BRAND_COLORS.hostShore} />
      <Path d="M53 73a17 17 0 0 1 34 0z" fill={BRAND_COLORS.homeShore} />
      <Path
        d="M30 48a20 20 0 0 1 40 0"
        fill="none"
        stroke={BRAND_COLORS.hostShore}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.01 10.45"
      />
    </Svg>
  );
}
