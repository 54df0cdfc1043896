import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TransactionDescription } from './describeTransaction';
import { isIncomeOrSpending } from '../../domain/balances';
import type { Transaction } from '../../domain/records';
import { hasHiddenSide } from '../../domain/visibility';
import { useConversionText } from '../../hooks/useConversionText';
import { useReceiptQueueEntry } from '../../hooks/useReceipt';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { Badge, PendingBadge } from '../Badge';
import { Card } from '../Card';
import { FigureCaption, FigureLayout, RowAmount } from '../FigureLayout';
import { Icon, IconDisc } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

interface TransactionRowProps extends TransactionDescription {
  transaction: Transaction;
  /** Must keep its identity between renders. Not called for a transfer with a hidden side. */
  onPress?: (transaction: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  onPress,
  title,
  subtitle,
  icon,
  iconColor,
  signedAmountMinor,
  currency,
  counterAmountText,
  showsConversion,
}: TransactionRowProps): ReactElement {
  const isUpcoming = useUserState((state) => transaction.date > state.today);
  const conversionText = useConversionText(transaction.amountMinor, currency, transaction.date);
  const caption = counterAmountText ?? (showsConversion ? conversionText : undefined);
  const isReadOnly = hasHiddenSide(transaction);
  const queueEntry = useReceiptQueueEntry(transaction.id);
  const receiptChange = isReadOnly ? undefined : queueEntry;
  const isIncome = signedAmountMinor > 0 && isIncomeOrSpending(transaction);
  const figures = (
    <>
      <RowAmount
        amountMinor={signedAmountMinor}
        currency={currency}
        signDisplay="always"
        color={isIncome ? 'success' : 'text'}
      />
      {caption && <FigureCaption>{caption}</FigureCaption>}
      {isUpcoming && (
        <Badge label={t('transactions.upcoming')} color="accent" icon="calendar-outline" />
      )}
      <PendingBadge recordId={transaction.id} />
    </>
  );
  return (
    <Card
      variant="row"
      testID="transaction-row"
      onPress={onPress && !isReadOnly ? () => onPress(transaction) : undefined}
    >
      <IconDisc icon={icon} color={iconColor} />
      <FigureLayout figures={figures}>
        <Row gap="xs">
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {(receiptChange ?? transaction).receiptId !== null && (
            <View accessible role="img" aria-label={t('transactions.hasReceipt')}>
              <Icon icon="attach" color="textSecondary" size={16} />
            </View>
          )}
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
        {receiptChange?.receiptId && (
          <Row>
            {receiptChange.rejectionCode ? (
              <Badge label={t('receipts.rejectedBadge')} color="danger" />
            ) : (
              <Badge label={t('receipts.pendingBadge')} color="warning" />
            )}
          </Row>
        )}
      </FigureLayout>
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
