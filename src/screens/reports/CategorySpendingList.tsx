import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReportRow } from './ReportRow';
import { useEquivalentText } from './useEquivalentText';
import { Amount } from '../../components/Amount';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { calculatePercentage } from '../../domain/money';
import type { CategorySpending, MonthSummary } from '../../domain/monthSummary';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import { getCategoryIconStyle } from '../../theme/icons';
import { formatDecimal } from '../../utils/format';

export function CategorySpendingList({
  summary,
  month,
}: {
  summary: MonthSummary;
  month: string;
}): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader title={t('reports.monthly.categories')} />
      {summary.spending.map((spending) => (
        <CategoryRow
          key={spending.category?.id ?? ''}
          spending={spending}
          totalMinor={summary.expense.hostMinor}
          month={month}
        />
      ))}
    </Column>
  );
}

interface CategoryRowProps {
  spending: CategorySpending;
  totalMinor: number | null;
  month: string;
}

function CategoryRow({ spending, totalMinor, month }: CategoryRowProps): ReactElement {
  const navigation = useNavigation();
  const { hostCurrency } = useProfile();
  const { category, hostMinor, homeMinor, totals } = spending;
  const equivalentText = useEquivalentText(spending);
  const title = category?.name ?? t('common.uncategorized');
  const sharePct = hostMinor !== null && totalMinor && calculatePercentage(hostMinor, totalMinor);
  const figures =
    hostMinor === null
      ? totals.filter(({ amountMinor }) => amountMinor !== 0)
      : [{ amountMinor: hostMinor, currency: hostCurrency }];

  return (
    <ReportRow
      {...getCategoryIconStyle(category)}
      title={title}
      subtitle={sharePct ? t('reports.percentage', { value: formatDecimal(sharePct) }) : undefined}
      footnote={hostMinor === null || homeMinor === null ? undefined : equivalentText}
      onPress={() =>
        navigation.navigate('FilteredTransactions', {
          title,
          month,
          categoryId: category?.id ?? null,
        })
      }
    >
      {figures.map((figure) => (
        <Amount key={figure.currency} {...figure} />
      ))}
    </ReportRow>
  );
}
