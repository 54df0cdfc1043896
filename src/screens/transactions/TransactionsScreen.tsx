import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChip } from './FilterChip';
import { useTransactionFilter } from './useTransactionFilter';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Screen, ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/fields/SearchField';
import { TransactionList } from '../../components/transactions/TransactionList';
import type { Ledger } from '../../domain/ledger';
import { getTransactionTotals, type TransactionFilter } from '../../domain/transactionList';
import { useOpenTransaction } from '../../hooks/useOpenTransaction';
import { useLedger, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { spacing } from '../../theme/tokens';
import { NoAccountsState } from '../accounts/NoAccountsState';

export function TransactionsScreen(): ReactElement {
  const ledger = useLedger();
  const isUnlocked = useUserState((state) => state.isUnlocked);
  if (ledger.transactionsByMonth.size === 0) {
    return (
      <ScrollScreen title={t('common.tabs.transactions')}>
        {ledger.accounts.size === 0 ? <NoAccountsState /> : <NoTransactionsState />}
      </ScrollScreen>
    );
  }
  // The key clears the search on locking, since its text may name a private payee.
  return <SearchableTransactions key={String(isUnlocked)} ledger={ledger} />;
}

function SearchableTransactions({ ledger }: { ledger: Ledger }): ReactElement {
  const { filter, search, bindCriterion, clear } = useTransactionFilter(ledger);
  const toolbar = (
    <>
      <SearchField label={t('transactions.searchPlaceholder')} {...search} />
      <ChipRow>
        <FilterChip title={t('transactions.month')} {...bindCriterion('month')} />
        <FilterChip title={t('common.account')} {...bindCriterion('accountId')} />
        <FilterChip title={t('common.category')} {...bindCriterion('categoryId')} />
      </ChipRow>
    </>
  );
  return (
    <Screen title={t('common.tabs.transactions')} toolbar={toolbar}>
      <Results ledger={ledger} filter={filter} onClear={clear} />
    </Screen>
  );
}

interface ResultsProps {
  ledger: Ledger;
  filter: TransactionFilter;
  onClear: () => void;
}

/** Memoized, so that a keystroke renders only the toolbar until the deferred query follows. */
const Results = memo(function Results({ ledger, filter, onClear }: ResultsProps): ReactElement {
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <TransactionList
      ledger={ledger}
      filter={filter}
      accountId={filter.accountId}
      onPressTransaction={useOpenTransaction()}
      header={isFiltered ? <ResultSummary ledger={ledger} filter={filter} /> : null}
      empty={
        <EmptyState
          icon="search"
          title={t('transactions.noResultsTitle')}
          message={t('transactions.noResultsMessage')}
        >
          <Button label={t('transactions.clearFilters')} variant="outline" onPress={onClear} />
        </EmptyState>
      }
    />
  );
});

function ResultSummary({ ledger, filter }: Omit<ResultsProps, 'onClear'>): ReactElement | null {
  const { transactionCount, totals } = useMemo(
    () => getTransactionTotals(ledger, filter),
    [ledger, filter],
  );
  if (transactionCount === 0) return null;
  return (
    <Row role="status" aria-live="polite" testID="result-summary" style={styles.summary}>
      <Text variant="heading" style={styles.count}>
        {t('transactions.count', { count: transactionCount })}
      </Text>
      <Column align="flex-end">
        {totals.map((total) => (
          <Amount
            key={total.currency}
            {...total}
            signDisplay="always"
            color={total.amountMinor > 0 ? 'success' : 'text'}
          />
        ))}
      </Column>
    </Row>
  );
}

function NoTransactionsState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="swap-horizontal"
      title={t('transactions.emptyTitle')}
      message={t('transactions.emptyMessage')}
    >
      <Button
        label={t('transactions.add')}
        icon="add"
        onPress={() => navigation.navigate('TransactionForm')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg + spacing.xs, paddingTop: spacing.lg },
  count: { flex: 1 },
});
