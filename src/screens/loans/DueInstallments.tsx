import type { ReactElement } from 'react';

import { useRecordPayment } from './useRecordPayment';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { listDueInstallments } from '../../domain/loanStatus';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatDate, formatMoney } from '../../utils/format';

/** A card on Home for each loan whose next installment is due. */
export function DueInstallments(): ReactElement[] {
  const today = useToday();
  const recordPayment = useRecordPayment();
  return listDueInstallments(useLedger(), today).map(({ loan, dueDate, paymentMinor }) => (
    <Card key={loan.id} variant="row">
      <IconDisc icon="business" size={40} />
      <Column fill gap="xxs">
        <Text variant="label">{loan.name}</Text>
        <Text variant="caption" color="textSecondary">
          {t('loans.dueLine', {
            date: formatDate(dueDate, today),
            amount: formatMoney(paymentMinor, loan.currency),
          })}
        </Text>
      </Column>
      <Button
        label={t('loans.recordPayment')}
        accessibilityLabel={t('loans.recordPaymentOn', { name: loan.name })}
        isCompact
        onPress={() => recordPayment(loan.id)}
      />
    </Card>
  ));
}
