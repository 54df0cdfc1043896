import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { LoanProgress } from './LoanProgress';
import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureLayout, RowAmount } from '../../components/FigureLayout';
import { EmbossedIconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { CurrencyHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { listCurrencies } from '../../domain/accounts';
import { groupLoanStatuses, listLoanStatuses, type LoanStatus } from '../../domain/loanStatus';
import { useCurrencyColor, useLedger, useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { formatAmount, formatDate, formatDecimal } from '../../utils/format';

export function LoansScreen({ navigation }: ScreenProps<'Loans'>): ReactElement {
  const groups = groupLoanStatuses(listLoanStatuses(useLedger()), listCurrencies(useProfile()));
  const addLoan = (): void => navigation.navigate('LoanForm');
  return (
    <ScrollScreen
      title={t('loans.title')}
      actions={<IconButton icon="add" label={t('loans.add')} onPress={addLoan} />}
    >
      {groups.length === 0 && (
        <EmptyState
          icon="business-outline"
          title={t('loans.emptyTitle')}
          message={t('loans.emptyMessage')}
        >
          <Button label={t('loans.addFirst')} icon="add" onPress={addLoan} />
        </EmptyState>
      )}
      {groups.map(({ currency, remainingMinor, statuses }) => (
        <Fragment key={currency}>
          <CurrencyHeader currency={currency}>
            <Amount
              amountMinor={remainingMinor}
              currency={currency}
              size="small"
              maxWidthRatio={0.8}
            />
          </CurrencyHeader>
          {statuses.map((status) => (
            <LoanCard key={status.loan.id} status={status} />
          ))}
        </Fragment>
      ))}
    </ScrollScreen>
  );
}

function LoanCard({ status }: { status: LoanStatus }): ReactElement {
  const navigation = useNavigation();
  const { loan, emiMinor, remainingMinor } = status;
  const terms = [
    t('loans.percent', { percent: formatDecimal(loan.annualRatePct) }),
    `${t('loans.emi')}\u00a0${formatAmount(emiMinor)}`,
  ];
  return (
    <Card onPress={() => navigation.navigate('LoanDetail', { id: loan.id })}>
      <Row gap="md">
        <EmbossedIconDisc icon="business-outline" color={useCurrencyColor(loan.currency)} />
        <FigureLayout figures={<RowAmount amountMinor={remainingMinor} size="medium" />}>
          <Text variant="accountName">{loan.name}</Text>
          <Text variant="caption" color="textSecondary">
            {terms.join(' · ')}
          </Text>
        </FigureLayout>
      </Row>
      <LoanProgress status={status}>
        <NextPaymentLabel dueDate={status.nextInstallment?.dueDate} />
      </LoanProgress>
    </Card>
  );
}

function NextPaymentLabel({ dueDate }: { dueDate: string | undefined }): ReactElement {
  const today = useToday();
  if (!dueDate) return <Badge label={t('loans.repaid')} color="success" icon="checkmark" />;
  if (dueDate <= today) return <Badge label={t('loans.due')} color="warning" icon="time-outline" />;
  return (
    <Text variant="caption" color="textSecondary">
      {t('loans.nextOn', { date: formatDate(dueDate, today) })}
    </Text>
  );
}
