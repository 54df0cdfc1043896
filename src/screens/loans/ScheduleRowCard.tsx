import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FigureLayout, RowAmount } from '../../components/FigureLayout';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { ScheduleRow } from '../../domain/loanStatus';
import { t, type TextKey } from '../../locales';
import { toTint, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { fonts, radius, spacing } from '../../theme/tokens';
import { formatAmount, formatFullDate } from '../../utils/format';

const STATE_STYLES: Record<ScheduleRow['state'], { color: ColorName; badgeKey?: TextKey }> = {
  prior: { color: 'success', badgeKey: 'loans.paidEarlier' },
  paid: { color: 'success', badgeKey: 'loans.paid' },
  prepayment: { color: 'homeCurrency', badgeKey: 'loans.extra' },
  next: { color: 'accent' },
  upcoming: { color: 'textSecondary' },
};

/** A recorded payment opens its transaction. */
export const ScheduleRowCard = memo(function ScheduleRowCard({
  row,
}: {
  row: ScheduleRow;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { color, badgeKey } = STATE_STYLES[row.state];
  const { transactionId } = row;
  return (
    <Card
      variant="row"
      testID="schedule-row"
      style={styles.card}
      onPress={
        transactionId
          ? () => navigation.navigate('TransactionForm', { id: transactionId })
          : undefined
      }
    >
      <View style={[styles.disc, { backgroundColor: toTint(colors[color]) }]}>
        <Text allowFontScaling={false} style={styles.number}>
          {row.installmentNumber ?? '+'}
        </Text>
      </View>
      <FigureLayout figures={<RowAmount amountMinor={row.paymentMinor} size="small" />}>
        <Row gap="xs" wrap>
          <Text variant="label">{formatFullDate(row.dueDate)}</Text>
          {badgeKey && <Badge label={t(badgeKey)} color={color} />}
        </Row>
        <Text variant="small" color="textSecondary">
          {t('loans.parts', {
            principal: formatAmount(row.principalMinor),
            interest: formatAmount(row.interestMinor),
          })}
        </Text>
      </FigureLayout>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  number: { fontFamily: fonts.figure },
});
