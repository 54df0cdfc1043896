import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CurrencyAmount } from '../../domain/valuation';
import { useToday } from '../../hooks/useUserState';
import { spacing } from '../../theme/tokens';
import { formatMoney, formatRelativeDate } from '../../utils/format';
import { Row } from '../Layout';
import { Text } from '../Text';

/** For example `−57.80 EUR · −3,400.00 INR`. */
export function formatTotals(totals: CurrencyAmount[]): string {
  return totals
    .map(({ amountMinor, currency }) => formatMoney(amountMinor, currency, 'always'))
    .join(' · ');
}

export const DateHeaderRow = memo(function DateHeaderRow({
  date,
  totalsText,
}: {
  date: string;
  totalsText: string;
}): ReactElement {
  return (
    <Row justify="space-between" gap="xs" wrap testID="date-header" style={styles.header}>
      <Text role="heading" variant="section" color="textSecondary">
        {formatRelativeDate(date, useToday(), 'weekday')}
      </Text>
      <Text variant="caption" color="textSecondary" align="right" style={styles.totals}>
        {totalsText}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xxs, paddingHorizontal: spacing.xs },
  totals: { flexShrink: 1 },
});
