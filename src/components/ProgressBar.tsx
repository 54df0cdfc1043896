import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorName } from '../theme/colors';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  color?: ColorName;
  /** The position of a tick, from 0 to 1, such as today's position in the month. */
  markerFraction?: number | null;
}

export function ProgressBar({
  label,
  fraction,
  color = 'success',
  markerFraction,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.max(0, Math.min(fraction, 1)) * 100;
  const width = useSharedValue(0);
  useEffect(() => width.set(withTiming(percentage, { duration: 500 })), [width, percentage]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
      {typeof markerFraction === 'number' && (
        <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.round },
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
