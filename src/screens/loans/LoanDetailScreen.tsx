import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LoanSummary, NextPaymentCard } from './LoanSummary';
import { ScheduleRowCard } from './ScheduleRowCard';
import { Button, IconButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Screen, SummaryPanel } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { findLoanStatus, getLoanSchedule, type ScheduleRow } from '../../domain/loanStatus';
import { useCloseWhen } from '../../hooks/useCloseScreen';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { formatMoney } from '../../utils/format';

/** Older payments are collapsed, so that the next one is on the first screen. */
const RECENT_PAYMENT_COUNT = 2;

export function LoanDetailScreen({
  route,
  navigation,
}: ScreenProps<'LoanDetail'>): ReactElement | null {
  const status = findLoanStatus(useLedger(), route.params.id);
  const [showsAllRows, setShowsAllRows] = useState(false);
  useCloseWhen(!status);
  if (!status) return null;

  const { loan } = status;
  const { rows, totalInterestMinor } = getLoanSchedule(status);
  const nextIndex = rows.findIndex((row) => row.state === 'next');
  const collapsedCount = showsAllRows ? 0 : Math.max(nextIndex - RECENT_PAYMENT_COUNT, 0);

  const header = (
    <>
      <SummaryPanel>
        <LoanSummary status={status} />
      </SummaryPanel>
      <Column gap="md" style={styles.header}>
        <NextPaymentCard status={status} />
        <SectionHeader title={t('loans.schedule')}>
          <Text variant="caption" color="textSecondary">
            {t('loans.totalInterest', { amount: formatMoney(totalInterestMinor, loan.currency) })}
          </Text>
        </SectionHeader>
        {collapsedCount > 0 && (
          <Button
            label={t('loans.showEarlier', { count: collapsedCount })}
            variant="plain"
            isCompact
            onPress={() => setShowsAllRows(true)}
          />
        )}
      </Column>
    </>
  );
  return (
    <Screen
      title={loan.name}
      hasSummary
      actions={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('LoanForm', { id: loan.id })}
        />
      }
    >
      <ScheduleList rows={rows.slice(collapsedCount)} header={header} />
    </Screen>
  );
}

function ScheduleList({
  rows,
  header,
}: {
  rows: ScheduleRow[];
  header: ReactElement;
}): ReactElement {
  return (
    <FlashList
      {...useScrollProps()}
      data={rows}
      keyExtractor={(row) => row.transactionId ?? String(row.installmentNumber)}
      renderItem={({ item }) => <ScheduleRowCard row={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: 0 },
});
