import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReportRow } from './ReportRow';
import { Amount } from '../../components/Amount';
import { PendingBadge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { ProviderTotals, Remittance } from '../../domain/remittances';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ColorName } from '../../theme/colors';
import { formatDate, formatDecimal, formatMoney, formatRate } from '../../utils/format';

/** `providers` are ordered cheapest first. */
export function ProviderList({ providers }: { providers: ProviderTotals[] }): ReactElement {
  const { hostCurrency } = useProfile();
  return (
    <Column gap="sm" testID="providers">
      <SectionHeader title={t('reports.remittances.providers')} />
      {providers.map(({ payee, remittanceCount, sentMinor, costMinor, costPct }, index) => {
        const isRanked = providers.length > 1 && costPct !== null;
        const rankColor: ColorName = index === 0 ? 'success' : 'warning';
        return (
          <ReportRow
            key={payee?.id ?? ''}
            icon="paper-plane"
            color={isRanked ? rankColor : 'accent'}
            title={payee?.name ?? t('reports.remittances.noProvider')}
            subtitle={t('reports.remittances.providerTotals', {
              count: remittanceCount,
              amount: formatMoney(sentMinor, hostCurrency),
            })}
            footnote={describeCost(costMinor, hostCurrency)}
          >
            {costPct !== null && (
              <Text variant="accountName" color={isRanked ? rankColor : 'text'}>
                {t('reports.percentage', { value: formatDecimal(costPct) })}
              </Text>
            )}
          </ReportRow>
        );
      })}
    </Column>
  );
}

export function RemittanceList({ remittances }: { remittances: Remittance[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <SectionHeader title={t('reports.remittances.transfers')} />
      {remittances.map(({ transaction: { id, type, date, currency }, ...remittance }) => (
        <ReportRow
          key={id}
          icon={type === 'transfer' ? 'swap-horizontal' : 'people'}
          color="homeCurrency"
          title={formatDate(date, date, 'long')}
          subtitle={formatRate(remittance.obtainedRate)}
          footnote={describeCost(remittance.costMinor, currency)}
          onPress={() => navigation.navigate('TransactionForm', { id })}
        >
          <PendingBadge recordId={id} />
          <Amount amountMinor={remittance.sentMinor} currency={currency} maxWidthRatio={0.34} />
        </ReportRow>
      ))}
    </Column>
  );
}

function describeCost(costMinor: number | null, currency: string): string | undefined {
  if (costMinor === null) return undefined;
  return t(costMinor < 0 ? 'reports.remittances.rowGain' : 'reports.remittances.rowCost', {
    amount: formatMoney(Math.abs(costMinor), currency),
  });
}
