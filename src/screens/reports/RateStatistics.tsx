import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { RateSeries } from '../../domain/rateSeries';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatDate, formatDecimal, formatRateValue } from '../../utils/format';

export function RateStatistics({ series }: { series: RateSeries }): ReactElement {
  const today = useToday();
  const extremes = (['lowest', 'highest'] as const).map((name) => ({
    label: t(`reports.rates.${name}`),
    value: formatRateValue(series[name].rate),
    dateText: formatDate(series[name].date, today),
  }));
  const change = {
    label: t('reports.rates.change'),
    value: t('reports.percentage', { value: formatDecimal(series.changePct, 'always') }),
    dateText: t('reports.rates.since', { date: formatDate(series.points[0]!.date, today) }),
  };
  return (
    <Card testID="rate-statistics">
      <Row wrap justify="space-between">
        {[...extremes, change].map(({ label, value, dateText }) => (
          <Column accessible key={label}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="accountName">{value}</Text>
            <Text variant="small" color="textSecondary">
              {dateText}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
