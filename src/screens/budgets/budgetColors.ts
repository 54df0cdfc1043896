import type { BudgetUsage } from '../../domain/budgets';
import type { ColorName } from '../../theme/colors';

export const BUDGET_COLORS: Record<BudgetUsage['level'], { bar: ColorName; text: ColorName }> = {
  normal: { bar: 'success', text: 'success' },
  warning: { bar: 'warningBar', text: 'warning' },
  exceeded: { bar: 'danger', text: 'danger' },
};
