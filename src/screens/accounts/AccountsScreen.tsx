import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { NoAccountsState } from './NoAccountsState';
import { OwnAccountCard } from './OwnAccountCard';
import { Amount } from '../../components/Amount';
import { Button, IconButton } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { CurrencyHeader } from '../../components/SectionHeader';
import {
  groupAccounts,
  listAccounts,
  listCurrencies,
  type AccountGroup,
} from '../../domain/accounts';
import { useLedger, useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';

export function AccountsScreen(): ReactElement {
  const navigation = useNavigation();
  const accounts = listAccounts(useLedger());
  const groups = groupAccounts(accounts, listCurrencies(useProfile()));
  return (
    <ScrollScreen
      title={t('common.tabs.accounts')}
      actions={
        <IconButton
          icon="add"
          label={t('accounts.add')}
          onPress={() => navigation.navigate('AccountForm')}
        />
      }
    >
      {accounts.length === 0 ? (
        <NoAccountsState />
      ) : (
        groups.map((group) => <CurrencySection key={group.currency} {...group} />)
      )}
    </ScrollScreen>
  );
}

function CurrencySection({ currency, totalMinor, active, archived }: AccountGroup): ReactElement {
  const navigation = useNavigation();
  const [showsArchived, setShowsArchived] = useState(false);
  return (
    <>
      <CurrencyHeader currency={currency}>
        <Amount amountMinor={totalMinor} currency={currency} size="small" maxWidthRatio={0.8} />
      </CurrencyHeader>
      {active.map((item) => (
        <OwnAccountCard key={item.account.id} {...item} />
      ))}
      {active.length === 0 && (
        <Button
          label={t('accounts.noneInCurrency', { currency })}
          icon="add"
          variant="outline"
          onPress={() => navigation.navigate('AccountForm', { preset: { currency } })}
        />
      )}
      {archived.length > 0 && (
        <Button
          label={t('accounts.archivedCount', { count: archived.length })}
          icon={showsArchived ? 'chevron-up' : 'chevron-down'}
          variant="quiet"
          isCompact
          onPress={() => setShowsArchived(!showsArchived)}
        />
      )}
      {showsArchived && archived.map((item) => <OwnAccountCard key={item.account.id} {...item} />)}
    </>
  );
}
