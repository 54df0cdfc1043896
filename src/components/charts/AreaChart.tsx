import { memo, useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { DragDetector } from './DragDetector';
import { findNearestIndex, normalizeValues } from './scale';
import { useLayoutWidth } from './useLayoutWidth';
import { toTint, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

/** LineChart draws a value this far above its own height from the bottom. */
const BASELINE_OFFSET = 1;
const TOP_PADDING = 12;
/** Keeps some of the area under the lowest point. */
const BOTTOM_PADDING = 16;
const END_PADDING = 22;
const MARKER_SIZE = 18;

interface AreaChartProps {
  /** Evenly spaced in time, oldest first, and not empty. */
  values: readonly number[];
  /** The text equivalent for screen readers. */
  label: string;
  color?: ColorName;
  height?: number;
  /** A change smaller than this fraction of the values does not fill the height. */
  minSpanRatio?: number;
  selectedIndex: number | null;
  /** Receives the point under the finger during a drag, and null when it ends. */
  onSelect: (index: number | null) => void;
}

/** Spans the screen, from inside a parent with the standard gutter. */
export function AreaChart({
  values,
  label,
  color = 'accent',
  height = 88,
  minSpanRatio,
  selectedIndex,
  onSelect,
}: AreaChartProps): ReactElement {
  const lineColor = useTheme().colors[color];
  const [width, onLayout] = useLayoutWidth();
  const plotWidth = width - END_PADDING;
  // Equal heights keep their array, so a change of the ledger redraws the line only if it moves.
  const toPointHeights = useShallow((points: readonly number[]) =>
    normalizeValues(points, minSpanRatio).map(
      (fraction) => BOTTOM_PADDING + fraction * (height - TOP_PADDING - BOTTOM_PADDING),
    ),
  );
  const pointHeights = toPointHeights(values);

  const lastIndex = values.length - 1;
  const markerIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);
  const left = markerIndex === lastIndex ? plotWidth : (markerIndex / lastIndex) * plotWidth;
  const bottom = pointHeights[markerIndex]! + BASELINE_OFFSET;

  return (
    <DragDetector
      findIndex={(x) => findNearestIndex(x, plotWidth, values.length)}
      onSelect={onSelect}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        style={[styles.chart, { height }]}
      >
        <View style={styles.drawing}>
          <AreaLine
            pointHeights={pointHeights}
            width={plotWidth}
            height={height}
            color={lineColor}
          />
          {selectedIndex !== null && (
            <View style={[styles.cursor, { left, backgroundColor: lineColor }]} />
          )}
          <View style={[styles.marker, { left, bottom, backgroundColor: toTint(lineColor) }]}>
            <View style={[styles.dot, { backgroundColor: lineColor }]} />
          </View>
        </View>
      </View>
    </DragDetector>
  );
}

interface AreaLineProps {
  pointHeights: number[];
  width: number;
  height: number;
  color: string;
}

/** Memoized, so that a drag moves only the marker. */
const AreaLine = memo(function AreaLine({ pointHeights, width, height, color }: AreaLineProps) {
  // LineChart's own gradient has a fixed id, which two mounted charts would share.
  const gradientId = useId();
  // A single point is drawn as a flat line.
  const data = useMemo(
    () =>
      (pointHeights.length === 1 ? [...pointHeights, ...pointHeights] : pointHeights).map(
        (value) => ({ value }),
      ),
    [pointHeights],
  );
  return (
    <LineChart
      // Otherwise the library starts timers that it never clears, for up to 3 seconds.
      animateTogether
      areaChart
      curved
      curveType={CurveType.QUADRATIC}
      data={data}
      width={width}
      height={height}
      maxValue={height}
      spacing={width / (data.length - 1)}
      initialSpacing={0}
      endSpacing={0}
      thickness={2.5}
      color={color}
      areaGradientId={gradientId}
      areaGradientComponent={() => (
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      )}
      overflowBottom={0}
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={0}
      hideAxesAndRules
      hideDataPoints
      disableScroll
      // LineChart schedules five entry animations on mount, even without isAnimated.
      animationDuration={0}
    />
  );
});

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.lg, overflow: 'hidden' },
  drawing: { flex: 1, minHeight: 0, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.5 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
