import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { t } from '../locales';
import { Card } from './Card';
import { Column } from './Layout';
import { createStylesHook } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';

/** Pulsing rows that stand in for a list while it loads. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} variant="row">
          <View style={[styles.shape, styles.disc]} />
          <Column fill gap="sm">
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.caption]} />
          </Column>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: spacing.sm },
  shape: { borderRadius: radius.round, backgroundColor: colors.border },
  disc: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { width: '60%', height: 12 },
  caption: { width: '35%', height: 10 },
}));
