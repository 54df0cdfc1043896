import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LoanProgress } from './LoanProgress';
import { useRecordPayment } from './useRecordPayment';
import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { FieldRow } from '../../components/fields/FieldRow';
import type { LoanStatus } from '../../domain/loanStatus';
import { useCurrencyColor, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { spacing } from '../../theme/tokens';
import { formatAmount, formatDate, formatDecimal } from '../../utils/format';

export function LoanSummary({ status }: { status: LoanStatus }): ReactElement {
  const { loan, remainingMinor, emiMinor } = status;
  const terms = [
    { label: t('loans.principal'), value: formatAmount(loan.principalMinor) },
    {
      label: t('loans.annualRate'),
      value: t('loans.percent', { percent: formatDecimal(loan.annualRatePct) }),
    },
    { label: t('loans.term'), value: t('loans.months', { count: loan.termMonths }) },
    { label: t('loans.emi'), value: formatAmount(emiMinor) },
  ];
  return (
    <>
      <Column>
        <Text variant="caption" color="textSecondary">
          {t('loans.remaining')}
        </Text>
        <Amount
          amountMinor={remainingMinor}
          currency={loan.currency}
          size="hero"
          color={useCurrencyColor(loan.currency)}
          maxWidthRatio={0.88}
        />
      </Column>
      <LoanProgress status={status} />
      <Row justify="space-between" wrap>
        {terms.map(({ label, value }) => (
          <Column key={label} accessible>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="accountName" style={styles.termValue}>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

export function NextPaymentCard({
  status: { loan, nextInstallment },
}: {
  status: LoanStatus;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const recordPayment = useRecordPayment();
  if (!nextInstallment) {
    return (
      <Card variant="row">
        <IconDisc icon="checkmark" color="success" />
        <Column fill>
          <Text variant="label">{t('loans.repaidMessage')}</Text>
        </Column>
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <Column fill gap="xxs">
          <Text variant="caption" color="textSecondary">
            {t('loans.nextPayment')}
          </Text>
          <Row wrap>
            <Text variant="label">{formatDate(nextInstallment.dueDate, today, 'long')}</Text>
            {nextInstallment.dueDate <= today && <Badge label={t('loans.due')} color="warning" />}
          </Row>
        </Column>
        <Amount amountMinor={nextInstallment.paymentMinor} currency={loan.currency} size="medium" />
      </Row>
      <FieldRow>
        <Button
          label={t('loans.payExtra')}
          variant="secondary"
          onPress={() => navigation.navigate('PrepaymentForm', { loanId: loan.id })}
        />
        <Button
          label={t('loans.recordPayment')}
          onPress={() => recordPayment(loan.id)}
          style={styles.recordButton}
        />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  termValue: { fontSize: 15 },
  recordButton: { paddingHorizontal: spacing.xs },
});
