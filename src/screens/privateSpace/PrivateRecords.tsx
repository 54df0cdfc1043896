import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Screen, ScrollScreen } from '../../components/Screen';
import { CurrencyHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useSession } from '../../context/AppContext';
import {
  groupAccounts,
  listAccounts,
  listCurrencies,
  type AccountGroup,
} from '../../domain/accounts';
import { useOpenTransaction } from '../../hooks/useOpenTransaction';
import { useLedger, useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import { spacing } from '../../theme/tokens';
import { OwnAccountCard } from '../accounts/OwnAccountCard';

/** The unlocked private space. */
export function PrivateRecords(): ReactElement {
  const navigation = useNavigation();
  const { privateSpace } = useSession();
  const ledger = useLedger();
  const openTransaction = useOpenTransaction();
  const accountIds = useMemo(
    () =>
      new Set(
        [...ledger.accounts.values()].filter((account) => account.private).map(({ id }) => id),
      ),
    [ledger.accounts],
  );
  const accounts = listAccounts(ledger).filter(({ account }) => account.private);
  const groups = groupAccounts(accounts, listCurrencies(useProfile()));

  const screenProps = {
    title: t('privateSpace.title'),
    actions: (
      <Button
        label={t('privateSpace.lockNow')}
        variant="outline"
        isCompact
        onPress={() => privateSpace.lock()}
      />
    ),
  };
  const addButton = (
    <Button
      label={t('privateSpace.addAccount')}
      icon="add"
      variant={accounts.length === 0 ? 'primary' : 'outline'}
      onPress={() => navigation.navigate('AccountForm', { preset: { private: true } })}
    />
  );
  const lockHint = (
    <Text variant="caption" color="textSecondary" align="center">
      {t('privateSpace.lockHint')}
    </Text>
  );

  if (accounts.length === 0) {
    return (
      <ScrollScreen {...screenProps}>
        <EmptyState
          icon="lock-open-outline"
          title={t('privateSpace.emptyTitle')}
          message={t('privateSpace.emptyMessage')}
        >
          {addButton}
          {lockHint}
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen {...screenProps}>
      <TransactionList
        ledger={ledger}
        accountIds={accountIds}
        onPressTransaction={openTransaction}
        header={
          <Column gap="md" style={styles.section}>
            {groups.map((group) => (
              <PrivateAccountGroup key={group.currency} {...group} />
            ))}
            {addButton}
            {lockHint}
          </Column>
        }
        empty={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('privateSpace.noTransactions')}
          </Text>
        }
      />
    </Screen>
  );
}

function PrivateAccountGroup({
  currency,
  totalMinor,
  active,
  archived,
}: AccountGroup): ReactElement | null {
  const accounts = [...active, ...archived];
  if (accounts.length === 0) return null;
  return (
    <>
      <CurrencyHeader currency={currency}>
        <Amount amountMinor={totalMinor} currency={currency} size="small" />
      </CurrencyHeader>
      {accounts.map((item) => (
        <OwnAccountCard key={item.account.id} {...item} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.lg, paddingBottom: 0 },
  empty: { padding: spacing.xxl },
});
