import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PendingBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon, IconDisc } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/fields/SearchField';
import { listStoredPayees } from '../../domain/payees';
import { foldText } from '../../domain/search';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

export function PayeesScreen({ navigation }: ScreenProps<'Payees'>): ReactElement {
  const [query, setQuery] = useState('');
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const payees = listStoredPayees(useLedger());
  const term = foldText(query.trim());

  if (payees.length === 0) {
    return (
      <Screen title={t('payees.title')}>
        <EmptyState
          icon="storefront-outline"
          title={t('payees.emptyTitle')}
          message={t('payees.emptyMessage')}
        >
          <Button
            label={t('common.tabs.add')}
            icon="add"
            onPress={() => navigation.navigate('TransactionForm')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('payees.title')}
      toolbar={<SearchField label={t('payees.search')} value={query} onChange={setQuery} />}
    >
      <FlashList
        {...scrollProps}
        contentContainerStyle={{ ...styles.list, ...contentContainerStyle }}
        maintainVisibleContentPosition={{ disabled: true }}
        data={payees.filter(({ payee }) => foldText(payee.name).includes(term))}
        keyExtractor={({ payee }) => payee.id}
        renderItem={({ item: { payee, useCount } }) => (
          <Card
            variant="row"
            style={styles.row}
            onPress={() => navigation.navigate('PayeeForm', { id: payee.id })}
          >
            <IconDisc icon="storefront-outline" size={36} />
            <Column fill gap="xxs">
              <Text variant="label">{payee.name}</Text>
              <Text variant="caption" color="textSecondary">
                {t('payees.useCount', { count: useCount })}
              </Text>
            </Column>
            <PendingBadge recordId={payee.id} />
            <Icon icon="chevron-forward" color="textSecondary" size={18} />
          </Card>
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.noMatches}>
            {t('common.noMatches', { query })}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  row: { marginBottom: spacing.sm },
  noMatches: { padding: spacing.xl },
});
