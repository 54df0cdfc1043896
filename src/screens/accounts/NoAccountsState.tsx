import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { t } from '../../locales';

export function NoAccountsState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="wallet-outline"
      title={t('accounts.emptyTitle')}
      message={t('accounts.emptyMessage')}
    >
      <Button
        label={t('accounts.addFirst')}
        icon="add"
        onPress={() => navigation.navigate('AccountForm')}
      />
    </EmptyState>
  );
}
