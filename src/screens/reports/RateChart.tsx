import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRateDateText } from './useRateDateText';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AreaChart } from '../../components/charts/AreaChart';
import { describeSeries } from '../../components/charts/describeSeries';
import type { RateSeries } from '../../domain/rateSeries';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { fonts } from '../../theme/tokens';
import { formatDate, formatRateValue } from '../../utils/format';

/** The latest rate, or the one under the finger, over its history. */
export function RateChart({ series }: { series: RateSeries }): ReactElement {
  const { base, quote, points } = series;
  const today = useToday();
  const latestDateText = useRateDateText();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // The numbers only position the line. Every displayed rate comes from its decimal string.
  const values = useMemo(() => points.map(({ rate }) => Number(rate)), [points]);
  const selectedPoint = points[selectedIndex ?? -1];
  const { rate } = selectedPoint ?? points.at(-1)!;
  const label = describeSeries(
    t('reports.rates.chart', { base, quote }),
    { ...series, first: points[0]!, last: points.at(-1)! },
    today,
    (point) => formatRateValue(point.rate),
  );

  return (
    <Column gap="sm">
      <Column accessible testID="rate">
        <Text variant="caption" color="textSecondary">
          {t('reports.rates.caption', {
            date: selectedPoint ? formatDate(selectedPoint.date, today) : latestDateText,
          })}
        </Text>
        <Text
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={styles.codes}
        >
          {`1 ${base} = `}
          <Text maxFontSizeMultiplier={1.3} style={styles.figure}>
            {formatRateValue(rate)}
          </Text>
          {` ${quote}`}
        </Text>
      </Column>
      <AreaChart
        values={values}
        label={label}
        color="homeCurrency"
        height={130}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  codes: { fontFamily: fonts.figureLight, fontSize: 19 },
  figure: { fontFamily: fonts.figure, fontSize: 36 },
});
