import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { HomeEquivalent } from './HomeEquivalent';
import { NetWorthHeadline } from './NetWorthHeadline';
import { IconButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { AreaChart } from '../../components/charts/AreaChart';
import { RangeSelector } from '../../components/charts/RangeSelector';
import { describeSeries } from '../../components/charts/describeSeries';
import type { ChartRange } from '../../domain/chartRanges';
import { getNetWorthSeries, type NetWorthPoint } from '../../domain/netWorth';
import { useLedger, useProfile, useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectRateHistory } from '../../store/selectors';
import { formatMoney } from '../../utils/format';

/** Otherwise a first small expense would be drawn as a drop over the whole height. */
const MIN_SPAN_RATIO = 0.05;

export function NetWorthSummary({ hasAccounts }: { hasAccounts: boolean }): ReactElement {
  const { hostCurrency } = useProfile();
  const today = useToday();
  const [range, setRange] = useState<ChartRange>('1Y');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const series = getNetWorthSeries(useLedger(), useUserState(selectRateHistory), range, today);
  const chart = useMemo(
    () => buildChart(series, hostCurrency, today),
    [series, hostCurrency, today],
  );
  const currentPoint = series.at(-1)!;
  const point = series[selectedIndex ?? -1] ?? currentPoint;

  return (
    <Column>
      <NetWorthHeadline point={point} currentPoint={currentPoint}>
        <HeaderButtons />
      </NetWorthHeadline>
      {hasAccounts && <HomeEquivalent point={point} />}
      {hasAccounts && chart && (
        <>
          <AreaChart
            {...chart}
            minSpanRatio={MIN_SPAN_RATIO}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <RangeSelector value={range} onChange={setRange} />
        </>
      )}
    </Column>
  );
}

function HeaderButtons(): ReactElement {
  const navigation = useNavigation();
  const isUnlocked = useUserState((state) => state.isUnlocked);
  return (
    <>
      <IconButton
        icon={isUnlocked ? 'lock-open-outline' : 'lock-closed-outline'}
        label={t(isUnlocked ? 'home.privateSpaceUnlocked' : 'home.privateSpace')}
        color={isUnlocked ? 'onAccent' : 'text'}
        fill={isUnlocked ? 'accent' : 'background'}
        onPress={() => navigation.navigate('PrivateSpace')}
      />
      <IconButton
        icon="settings-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

/** Returns null if a point needs a missing rate. */
function buildChart(
  series: NetWorthPoint[],
  currency: string,
  today: string,
): { values: number[]; label: string } | null {
  const points = series.flatMap(({ date, hostMinor }) =>
    hostMinor === null ? [] : { date, value: hostMinor },
  );
  if (points.length < series.length) return null;
  const ascending = [...points].sort((left, right) => left.value - right.value);
  const keyPoints = {
    first: points[0]!,
    last: points.at(-1)!,
    lowest: ascending[0]!,
    highest: ascending.at(-1)!,
  };
  return {
    values: points.map(({ value }) => value),
    label: describeSeries(t('home.netWorth'), keyPoints, today, ({ value }) =>
      formatMoney(value, currency),
    ),
  };
}
