import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DragDetector } from './DragDetector';
import { findNearestIndex } from './scale';
import { useLayoutWidth } from './useLayoutWidth';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../Text';

const PLOT_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;

interface BarChartProps {
  /** No value is negative. */
  bars: { value: number; label: string }[];
  /** The text equivalent for screen readers. */
  label: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Bars in the home currency's color, across a parent with the standard gutter. */
export function BarChart({ bars, label, selectedIndex, onSelect }: BarChartProps): ReactElement {
  const styles = useStyles();
  const [width, onLayout] = useLayoutWidth(2 * spacing.lg);
  const columnWidth = width / bars.length;
  const maximum = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <DragDetector
      findIndex={(x) => findNearestIndex(x - columnWidth / 2, width - columnWidth, bars.length)}
      onSelect={onSelect}
    >
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.chart}>
        {bars.map((bar, index) => (
          <View key={index} style={styles.column}>
            <View style={styles.plot}>
              <View
                style={[
                  styles.bar,
                  { height: Math.max(MIN_BAR_HEIGHT, (bar.value / maximum) * PLOT_HEIGHT) },
                  bar.value === 0 && styles.empty,
                  selectedIndex !== null && selectedIndex !== index && styles.dimmed,
                ]}
              />
            </View>
            <Text variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
              {bar.label}
            </Text>
          </View>
        ))}
      </View>
    </DragDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs, pointerEvents: 'none' },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: colors.homeCurrency },
  empty: { backgroundColor: colors.border },
  dimmed: { opacity: 0.35 },
}));
