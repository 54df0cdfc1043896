import { useState, type ReactElement } from 'react';

import { CurrencyConverter } from './CurrencyConverter';
import { RateChart } from './RateChart';
import { RateStatistics } from './RateStatistics';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { RangeSelector } from '../../components/charts/RangeSelector';
import { useSession } from '../../context/AppContext';
import type { ChartRange } from '../../domain/chartRanges';
import { getRateSeries } from '../../domain/rateSeries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseWhen } from '../../hooks/useCloseScreen';
import { useProfile, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { refreshRates } from '../../store/rateTasks';
import { selectRateHistory } from '../../store/selectors';

export function RateHistoryScreen(): ReactElement {
  const history = useUserState(selectRateHistory);
  const [range, setRange] = useState<ChartRange>('1Y');
  useCloseWhen(!useProfile().homeCurrency);
  const series = history && getRateSeries(history, range);
  const summary = series && (
    <Column>
      <RateChart series={series} />
      <RangeSelector value={range} onChange={setRange} />
    </Column>
  );
  return (
    <ScrollScreen title={t('reports.rates.title')} summary={summary} hasTextFields>
      {series ? (
        <>
          <RateStatistics series={series} />
          <CurrencyConverter />
          <Text variant="caption" color="textSecondary" align="center">
            {t('settings.rateCredit')}
          </Text>
        </>
      ) : (
        <NoRateState />
      )}
    </ScrollScreen>
  );
}

function NoRateState(): ReactElement {
  const session = useSession();
  const refresh = useAsyncAction(() => refreshRates(session));
  return (
    <EmptyState
      icon="cloud-offline-outline"
      color="warning"
      title={t('reports.rates.emptyTitle')}
      message={t('reports.rates.emptyMessage')}
    >
      <Button label={t('common.retry')} isLoading={refresh.isRunning} onPress={refresh.run} />
    </EmptyState>
  );
}
