import type { ReactElement } from 'react';

import { Amount } from '../../components/Amount';
import { Column } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getNetWorth } from '../../domain/netWorth';
import { useLedger, useProfile, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectRateHistory } from '../../store/selectors';
import { NoAccountsState } from '../accounts/NoAccountsState';

export function HomeScreen(): ReactElement {
  const ledger = useLedger();
  const { hostCurrency } = useProfile();
  const netWorth = getNetWorth(ledger, useUserState(selectRateHistory));
  const summary = (
    <Column>
      <Text variant="caption" color="textSecondary">
        {t('home.netWorth')}
      </Text>
      {netWorth.hostMinor !== null && (
        <Amount
          amountMinor={netWorth.hostMinor}
          currency={hostCurrency}
          size="hero"
          maxWidthRatio={0.9}
        />
      )}
    </Column>
  );
  return (
    <ScrollScreen summary={summary}>
      {ledger.accounts.size === 0 && <NoAccountsState />}
    </ScrollScreen>
  );
}
