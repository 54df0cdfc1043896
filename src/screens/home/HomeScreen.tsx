import type { ReactElement } from 'react';

import { CurrencyColumns } from './CurrencyColumns';
import { MonthTotals } from './MonthTotals';
import { NetWorthSummary } from './NetWorthSummary';
import { Shortcuts } from './Shortcuts';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { useLedger } from '../../hooks/useUserState';
import { NoAccountsState } from '../accounts/NoAccountsState';
import { BudgetBars } from '../budgets/BudgetBars';
import { DueInstallments } from '../loans/DueInstallments';
import { DueRecurringItems } from '../recurring/DueRecurringItems';
import { PasskeyOffer } from '../security/PasskeyOffer';

export function HomeScreen(): ReactElement {
  const { accounts, budgets } = useLedger();
  const hasAccounts = accounts.size > 0;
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
          {budgets.size > 0 && <Shortcuts />}
        </>
      )}
    </ScrollScreen>
  );
}
