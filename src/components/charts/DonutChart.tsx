import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { useTheme } from '../../theme/theme';

const DIAMETER = 132;
const GAP_WIDTH = 3;
export const DONUT_HOLE_DIAMETER = 92;

interface DonutChartProps extends PropsWithChildren {
  /** Every value is positive. */
  slices: { value: number; color: string }[];
  /** The text equivalent for screen readers. */
  label: string;
}

/** Sits on a card. `children` are centred in the hole. */
export function DonutChart({ slices, label, children }: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.layer}>
        <PieChart
          donut
          data={slices}
          radius={DIAMETER / 2}
          innerRadius={DONUT_HOLE_DIAMETER / 2}
          innerCircleColor={colors.card}
          strokeColor={colors.card}
          strokeWidth={GAP_WIDTH}
        />
      </View>
      <View style={styles.layer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
