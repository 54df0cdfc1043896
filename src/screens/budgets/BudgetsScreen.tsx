import { Fragment, useState, type ReactElement } from 'react';

import { BudgetCard } from './BudgetCard';
import { Amount } from '../../components/Amount';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MonthSwitcher } from '../../components/PeriodSwitcher';
import { ScrollScreen } from '../../components/Screen';
import { CurrencyHeader } from '../../components/SectionHeader';
import { listCurrencies } from '../../domain/accounts';
import { groupBudgetUsages, listBudgetUsages } from '../../domain/budgets';
import { getMonth } from '../../domain/dates';
import { useLedger, useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';

export function BudgetsScreen({ navigation }: ScreenProps<'Budgets'>): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const groups = groupBudgetUsages(
    listBudgetUsages(useLedger(), month, today),
    listCurrencies(useProfile()),
  );
  const addBudget = (): void => navigation.navigate('BudgetForm', { month });

  return (
    <ScrollScreen
      title={t('budgets.title')}
      actions={<IconButton icon="add" label={t('budgets.add')} onPress={addBudget} />}
      toolbar={<MonthSwitcher month={month} onChange={setMonth} />}
    >
      {groups.length === 0 && (
        <EmptyState
          icon="pie-chart-outline"
          title={t('budgets.emptyTitle')}
          message={t('budgets.emptyMessage')}
        >
          <Button label={t('budgets.addFirst')} icon="add" onPress={addBudget} />
        </EmptyState>
      )}
      {groups.map(({ currency, remainingMinor, usages }) => (
        <Fragment key={currency}>
          <CurrencyHeader currency={currency}>
            <Amount
              amountMinor={Math.abs(remainingMinor)}
              currency={t(remainingMinor < 0 ? 'budgets.totalOver' : 'budgets.totalLeft', {
                currency,
              })}
              color={remainingMinor < 0 ? 'danger' : 'text'}
              size="small"
              maxWidthRatio={0.8}
            />
          </CurrencyHeader>
          {usages.map((usage) => (
            <BudgetCard key={usage.budget.id} usage={usage} month={month} />
          ))}
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
