import { useState, type ReactElement } from 'react';

import { CategorySpendingList } from './CategorySpendingList';
import { EstimateNote } from './EstimateNote';
import { MonthlyTotals } from './MonthlyTotals';
import { NetWorthChangeCard } from './NetWorthChangeCard';
import { SpendingCard } from './SpendingCard';
import { MonthSwitcher } from '../../components/PeriodSwitcher';
import { ScrollScreen } from '../../components/Screen';
import { getMonth } from '../../domain/dates';
import { getMonthlyReport } from '../../domain/monthlyReport';
import { useLedger, useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { selectRateHistory } from '../../store/selectors';

export function MonthlyReportScreen({ route }: ScreenProps<'MonthlyReport'>): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(route.params?.month ?? getMonth(today));
  const report = getMonthlyReport(useLedger(), useUserState(selectRateHistory), month);
  return (
    <ScrollScreen
      title={t('reports.monthly.title')}
      toolbar={<MonthSwitcher month={month} onChange={setMonth} />}
      summary={<MonthlyTotals summary={report} />}
    >
      {report.isEstimate && <EstimateNote />}
      <SpendingCard summary={report} month={month} />
      <NetWorthChangeCard report={report} />
      {report.spending.length > 0 && <CategorySpendingList summary={report} month={month} />}
    </ScrollScreen>
  );
}
