import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { assignSliceColors } from './sliceColors';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { DONUT_HOLE_DIAMETER, DonutChart } from '../../components/charts/DonutChart';
import { getMonth } from '../../domain/dates';
import type { MonthSummary } from '../../domain/monthSummary';
import { listSpendingSlices, type SpendingSlice } from '../../domain/spendingSlices';
import { useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { spacing } from '../../theme/tokens';
import { formatMoney, formatMonth } from '../../utils/format';

/** A narrower legend moves under the donut. */
const MIN_LEGEND_WIDTH = 160;

export function SpendingCard({
  summary,
  month,
}: {
  summary: MonthSummary;
  month: string;
}): ReactElement {
  const slices = listSpendingSlices(summary.spending);
  const totalMinor = summary.expense.hostMinor;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('reports.monthly.spending')}
      </Text>
      {slices === null || totalMinor === null ? (
        <Text color="textSecondary">{t('reports.monthly.noRate')}</Text>
      ) : slices.length === 0 ? (
        <NoSpending month={month} />
      ) : (
        <SpendingDonut slices={slices} totalMinor={totalMinor} />
      )}
    </Card>
  );
}

function SpendingDonut({
  slices,
  totalMinor,
}: {
  slices: SpendingSlice[];
  totalMinor: number;
}): ReactElement {
  const { hostCurrency } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const colors = assignSliceColors(slices);
  const entries = slices.map(({ category, amountMinor }, index) => ({
    name:
      category === 'other'
        ? t('reports.monthly.other')
        : (category?.name ?? t('common.uncategorized')),
    value: amountMinor,
    color: colors[index]!,
  }));
  const label = t('reports.monthly.chart', {
    total: formatMoney(totalMinor, hostCurrency),
    slices: entries
      .map(({ name, value }) => `${name} ${formatMoney(value, hostCurrency)}`)
      .join(', '),
  });

  return (
    <Row gap="md" justify="center" wrap>
      <DonutChart slices={entries} label={label}>
        <Amount
          amountMinor={totalMinor}
          maxWidthRatio={(DONUT_HOLE_DIAMETER - spacing.sm) / width}
        />
      </DonutChart>
      <Column
        aria-hidden
        gap="sm"
        style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}
      >
        {entries.map(({ name, value, color }) => (
          <Row key={color}>
            <Icon icon="ellipse" color={color} size={11} />
            <Column fill>
              <Text variant="caption" numberOfLines={1}>
                {name}
              </Text>
            </Column>
            <Amount amountMinor={value} size="small" maxWidthRatio={0.25} />
          </Row>
        ))}
      </Column>
    </Row>
  );
}

function NoSpending({ month }: { month: string }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const date = month === getMonth(today) ? today : `${month}-01`;
  return (
    <Column gap="md" align="center">
      <IconDisc icon="pie-chart-outline" size={64} />
      <Text color="textSecondary" align="center">
        {t('reports.monthly.noSpending', { month: formatMonth(month, today) })}
      </Text>
      <Button
        label={t('reports.monthly.addExpense')}
        icon="add"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('TransactionForm', { preset: { date } })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ legend: { flexGrow: 1, flexShrink: 1 } });
