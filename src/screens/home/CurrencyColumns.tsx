import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { getNetWorth, type CurrencyColumn } from '../../domain/netWorth';
import { useCurrencyColor, useLedger, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectRateHistory } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { formatAmount } from '../../utils/format';

// Estimated widths of a subtotal's label, and of one character of its figure.
const LABEL_WIDTH = 57;
const CHARACTER_WIDTH = 6.4;

/** The host and home totals, side by side where they fit. Renders nothing with one currency. */
export function CurrencyColumns(): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const [host, home] = getNetWorth(useLedger(), useUserState(selectRateHistory)).columns;
  if (!host || !home) return null;
  const cardContentWidth = (width - 2 * spacing.lg - spacing.md) / 2 - 2 * spacing.md;
  const isStacked = estimateSubtotalWidth([host, home]) * fontScale > cardContentWidth;
  const Container = isStacked ? Column : Row;
  return (
    <Container gap="md" align="stretch">
      <ColumnCard title={t('common.host')} column={host} isStacked={isStacked} />
      <ColumnCard title={t('common.home')} column={home} isStacked={isStacked} />
    </Container>
  );
}

function estimateSubtotalWidth(columns: CurrencyColumn[]): number {
  const lengths = columns
    .flatMap(({ accountsMinor, owedMinor }) => [accountsMinor, owedMinor])
    .map((amountMinor) => formatAmount(amountMinor).length);
  return LABEL_WIDTH + Math.max(...lengths) * CHARACTER_WIDTH;
}

interface ColumnCardProps {
  title: string;
  column: CurrencyColumn;
  isStacked: boolean;
}

function ColumnCard({ title, column, isStacked }: ColumnCardProps): ReactElement {
  const navigation = useNavigation();
  const color = useCurrencyColor(column.currency);
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Accounts' })}
      style={[styles.card, !isStacked && styles.half]}
      testID={`column-${column.currency}`}
    >
      <Row gap="xs">
        <Icon icon="ellipse" color={color} size={10} />
        <Text variant="section" color={color} style={styles.title}>
          {`${title} · ${column.currency}`}
        </Text>
      </Row>
      <Amount
        amountMinor={column.totalMinor}
        size="medium"
        maxWidthRatio={isStacked ? 0.8 : 0.35}
      />
      <Column gap="xxs">
        <Subtotal label={t('home.accounts')} amountMinor={column.accountsMinor} />
        <Subtotal label={t('home.owed')} amountMinor={column.owedMinor} />
      </Column>
    </Card>
  );
}

function Subtotal({ label, amountMinor }: { label: string; amountMinor: number }): ReactElement {
  return (
    <Row wrap gap="xxs">
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="small"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.subtotal}
      >
        {formatAmount(amountMinor)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  half: { flex: 1 },
  title: { flexShrink: 1 },
  subtotal: { marginLeft: 'auto' },
});
