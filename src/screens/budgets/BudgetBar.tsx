import type { ReactElement } from 'react';

import { BUDGET_COLORS } from './budgetColors';
import { ProgressBar } from '../../components/ProgressBar';
import { getMonthProgress, type BudgetUsage } from '../../domain/budgets';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';

export function BudgetBar({ usage, month }: { usage: BudgetUsage; month: string }): ReactElement {
  return (
    <ProgressBar
      label={t('budgets.barLabel', { category: usage.category.name })}
      fraction={usage.percentUsed / 100}
      color={BUDGET_COLORS[usage.level].bar}
      markerFraction={getMonthProgress(month, useToday())}
    />
  );
}
