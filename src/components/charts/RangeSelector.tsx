import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CHART_RANGES, type ChartRange } from '../../domain/chartRanges';
import { t } from '../../locales';
import { toTextTint } from '../../theme/colors';
import { createStylesHook } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { playHaptic } from '../../utils/feedback';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface RangeSelectorProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

/** Sits under an AreaChart, at the bottom edge of a screen's summary. */
export const RangeSelector = memo(function RangeSelector({
  value,
  onChange,
}: RangeSelectorProps): ReactElement {
  const styles = useStyles();
  const selectRange = (range: ChartRange): void => {
    playHaptic('tap');
    onChange(range);
  };
  return (
    <View role="radiogroup" aria-label={t('charts.period')} style={styles.row}>
      {CHART_RANGES.map((range) => (
        <Touchable
          key={range}
          role="radio"
          aria-label={t(`charts.rangeNames.${range}`)}
          aria-checked={range === value}
          onPress={() => selectRange(range)}
          style={styles.touchArea}
        >
          <View style={[styles.pill, range === value && styles.selected]}>
            <Text
              variant="section"
              color={range === value ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {t(`charts.ranges.${range}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', marginTop: -spacing.xs, marginBottom: -spacing.md },
  touchArea: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radius.round },
  selected: { backgroundColor: toTextTint(colors.accent) },
}));
