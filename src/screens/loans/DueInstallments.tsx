import type { ReactElement } from 'react';

import { useRecordPayment } from './useRecordPayment';
import { Button } from '../../components/Button';
import { DueCard } from '../../components/DueCard';
import { listDueInstallments } from '../../domain/loanStatus';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatMoney } from '../../utils/format';
import { describeNextDue } from '../recurring/describeRule';

/** A card on Home for each loan whose next installment is due. */
export function DueInstallments(): ReactElement[] {
  const today = useToday();
  const recordPayment = useRecordPayment();
  return listDueInstallments(useLedger(), today).map(({ loan, dueDate, paymentMinor }) => (
    <DueCard
      key={loan.id}
      icon="business"
      title={loan.name}
      caption={`${describeNextDue(dueDate, today)} · ${formatMoney(paymentMinor, loan.currency)}`}
    >
      <Button
        label={t('loans.record')}
        accessibilityLabel={t('loans.recordPaymentOn', { name: loan.name })}
        isCompact
        onPress={() => recordPayment(loan.id)}
      />
    </DueCard>
  ));
}
