import type { ReactElement } from 'react';

import { CurrencyColumns } from './CurrencyColumns';
import { MonthTotals } from './MonthTotals';
import { NetWorthSummary } from './NetWorthSummary';
import { Shortcuts } from './Shortcuts';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { useUserState } from '../../hooks/useUserState';
import { selectVisibleLedger } from '../../store/selectors';
import { NoAccountsState } from '../accounts/NoAccountsState';
import { BudgetBars } from '../budgets/BudgetBars';
import { DueInstallments } from '../loans/DueInstallments';
import { DueRecurringItems } from '../recurring/DueRecurringItems';
import { PasskeyOffer } from '../security/PasskeyOffer';

export function HomeScreen(): ReactElement {
  const hasAccounts = useUserState((state) => selectVisibleLedger(state).accounts.size > 0);
  const hasBudgets = useUserState((state) => selectVisibleLedger(state).budgets.size > 0);
  return (
    <ScrollScreen summary={<NetWorthSummary hasAccounts={hasAccounts} />}>
      <PasskeyOffer />
      {hasAccounts ? (
        <>
          <CurrencyColumns />
          <Shortcuts />
          <DueRecurringItems />
          <DueInstallments />
          <Card>
            <MonthTotals />
            <BudgetBars />
          </Card>
        </>
      ) : (
        <>
          <NoAccountsState />
          {hasBudgets && <Shortcuts />}
        </>
      )}
    </ScrollScreen>
  );
}
