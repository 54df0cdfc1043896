import type { ReactElement } from 'react';

import { Amount } from '../../components/Amount';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Screen, SummaryPanel } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TransactionList } from '../../components/transactions/TransactionList';
import { sumTransactions } from '../../domain/monthSummary';
import type { Transaction } from '../../domain/records';
import {
  filterTransactions,
  UNCATEGORIZED_ID,
  type TransactionFilter,
} from '../../domain/transactionList';
import { useOpenTransaction } from '../../hooks/useOpenTransaction';
import { useLedger, useProfile, useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { selectRateHistory } from '../../store/selectors';
import { formatConversion, formatMonth } from '../../utils/format';

/** The expenses behind a budget, or behind a category of the monthly report. */
export function FilteredTransactionsScreen({
  route,
}: ScreenProps<'FilteredTransactions'>): ReactElement {
  const { title, month, categoryId, currency } = route.params;
  const ledger = useLedger();
  const monthName = formatMonth(month, useToday());
  const filter: TransactionFilter = {
    type: 'expense',
    month,
    currency,
    categoryId: categoryId ?? UNCATEGORIZED_ID,
  };
  const expenses = filterTransactions(ledger, filter);
  return (
    <Screen title={title} hasSummary>
      <TransactionList
        ledger={ledger}
        filter={filter}
        onPressTransaction={useOpenTransaction()}
        header={
          <SummaryPanel>
            <Column gap="xxs" testID="spending-total">
              <Text variant="caption" color="textSecondary">
                {t('transactions.spentIn', { month: monthName })}
                {' · '}
                {t('transactions.count', { count: expenses.length })}
              </Text>
              <SpendingTotal expenses={expenses} currency={currency} />
            </Column>
          </SummaryPanel>
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('transactions.noneInMonthTitle')}
            message={t('transactions.noneInMonthMessage', { month: monthName })}
          />
        }
      />
    </Screen>
  );
}

/** In `currency` as a budget counts it, and otherwise in the host currency as the report does. */
function SpendingTotal({
  expenses,
  currency,
}: {
  expenses: Transaction[];
  currency?: string;
}): ReactElement {
  const profile = useProfile();
  const { hostCurrency, homeCurrency } = profile;
  const total = sumTransactions(expenses, profile, useUserState(selectRateHistory));
  const host = { currency: hostCurrency, amountMinor: total.hostMinor };
  const home = homeCurrency ? { currency: homeCurrency, amountMinor: total.homeMinor } : null;
  const [main, converted] = home && currency === homeCurrency ? [home, host] : [host, home];
  const isRateMissing = main.amountMinor === null;
  const figures =
    main.amountMinor === null ? total.totals : [{ ...main, amountMinor: main.amountMinor }];
  return (
    <>
      {figures.map((figure) => (
        <Amount
          key={figure.currency}
          {...figure}
          size={isRateMissing ? 'large' : 'hero'}
          maxWidthRatio={0.88}
        />
      ))}
      {converted && (
        <Text color="textSecondary">
          {formatConversion(isRateMissing ? null : converted.amountMinor, converted.currency)}
        </Text>
      )}
    </>
  );
}
