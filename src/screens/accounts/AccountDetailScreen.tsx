import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountActions } from './AccountActions';
import { AccountBadges } from './AccountBadges';
import { Amount } from '../../components/Amount';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Screen, SummaryPanel } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TransactionList } from '../../components/transactions/TransactionList';
import { getBalances } from '../../domain/balances';
import type { Account } from '../../domain/records';
import { useCloseWhen } from '../../hooks/useCloseScreen';
import { useConversionText } from '../../hooks/useConversionText';
import { useOpenTransaction } from '../../hooks/useOpenTransaction';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>): ReactElement | null {
  const { id } = route.params;
  const navigation = useNavigation();
  const ledger = useLedger();
  const openTransaction = useOpenTransaction();
  const account = ledger.accounts.get(id);
  useCloseWhen(!account);
  if (!account) return null;

  return (
    <Screen
      title={account.name}
      hasSummary
      actions={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('AccountForm', { id })}
        />
      }
    >
      <TransactionList
        ledger={ledger}
        accountId={id}
        onPressTransaction={openTransaction}
        header={
          <SummaryPanel>
            <AccountBalance account={account} balanceMinor={getBalances(ledger).get(id) ?? 0} />
            <AccountActions account={account} />
          </SummaryPanel>
        }
        empty={
          <EmptyState
            icon="swap-horizontal"
            title={t('transactions.emptyTitle')}
            message={t('accountDetail.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function AccountBalance({
  account,
  balanceMinor,
}: {
  account: Account;
  balanceMinor: number;
}): ReactElement {
  const conversionText = useConversionText(balanceMinor, account.currency);
  return (
    <Column gap="xxs">
      <Row gap="xs" wrap>
        <Text variant="caption" color="textSecondary">
          {t('accountDetail.balance', { type: t(`accounts.types.${account.type}`) })}
        </Text>
        <AccountBadges account={account} />
      </Row>
      <Amount
        testID="account-balance"
        amountMinor={balanceMinor}
        currency={account.currency}
        size="hero"
        maxWidthRatio={0.88}
      />
      {conversionText && <Text color="textSecondary">{conversionText}</Text>}
    </Column>
  );
}
