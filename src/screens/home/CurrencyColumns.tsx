import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

/** The host and home totals, side by side. Renders nothing with one currency. */
export function CurrencyColumns(): ReactElement | null {
  const [host, home] = getNetWorth(useLedger(), useUserState(selectRateHistory)).columns;
  if (!host || !home) return null;
  return (
    <Row gap="md" align="stretch">
      <ColumnCard title={t('common.host')} column={host} />
      <ColumnCard title={t('common.home')} column={home} />
    </Row>
  );
}

function ColumnCard({ title, column }: { title: string; column: CurrencyColumn }): ReactElement {
  const navigation = useNavigation();
  const color = useCurrencyColor(column.currency);
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Accounts' })}
      style={styles.card}
      testID={`column-${column.currency}`}
    >
      <Row gap="xs">
        <Icon icon="ellipse" color={color} size={10} />
        <Text variant="section" color={color} style={styles.title}>
          {`${title} · ${column.currency}`}
        </Text>
      </Row>
      <Amount amountMinor={column.totalMinor} size="medium" maxWidthRatio={0.35} />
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
  card: { flex: 1, gap: spacing.xs, padding: spacing.md },
  title: { flexShrink: 1 },
  subtotal: { marginLeft: 'auto' },
});
