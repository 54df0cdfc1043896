import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EstimateNote } from './EstimateNote';
import { RemittanceCostCard } from './RemittanceCostCard';
import { ProviderList, RemittanceList } from './RemittanceLists';
import { RemittanceSummary } from './RemittanceSummary';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { ScrollScreen } from '../../components/Screen';
import { getRemittanceReport, listRemittanceYears } from '../../domain/remittances';
import { useCloseWhen } from '../../hooks/useCloseScreen';
import { useLedger, useProfile, useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectRateHistory } from '../../store/selectors';

export function RemittancesScreen(): ReactElement | null {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { homeCurrency } = useProfile();
  const currentYear = Number(useToday().slice(0, 4));
  const years = listRemittanceYears(ledger);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? years.find((candidate) => candidate <= currentYear) ?? currentYear;
  const report = getRemittanceReport(ledger, useUserState(selectRateHistory), year);
  useCloseWhen(!homeCurrency);
  if (!homeCurrency) return null;

  const addLabel = t('reports.remittances.add');
  const addTransfer = (): void =>
    navigation.navigate('TransactionForm', { preset: { type: 'transfer' } });
  const isEmpty = report.remittanceCount === 0;

  return (
    <ScrollScreen
      title={t('reports.remittances.title')}
      actions={!isEmpty && <IconButton icon="add" label={addLabel} onPress={addTransfer} />}
      toolbar={
        <PeriodSwitcher
          title={String(year)}
          previousLabel={t('reports.remittances.previousYear')}
          nextLabel={t('reports.remittances.nextYear')}
          hasPrevious={year > Math.min(currentYear, ...years)}
          hasNext={year < Math.max(currentYear, ...years)}
          onStep={(step) => setSelectedYear(year + step)}
        />
      }
      summary={!isEmpty && <RemittanceSummary report={report} homeCurrency={homeCurrency} />}
    >
      {isEmpty ? (
        <EmptyState
          icon="paper-plane-outline"
          color="homeCurrency"
          title={t('reports.remittances.emptyTitle', { year })}
          message={t('reports.remittances.emptyMessage')}
        >
          <Button label={addLabel} icon="add" onPress={addTransfer} />
        </EmptyState>
      ) : (
        <>
          {report.isEstimate && <EstimateNote />}
          <RemittanceCostCard totals={report} />
          <ProviderList providers={report.providers} />
          <RemittanceList remittances={report.remittances} />
        </>
      )}
    </ScrollScreen>
  );
}
