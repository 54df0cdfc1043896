import { addAmount, isIncomeOrSpending } from './balances';
import { listCategoryIdsWithChildren } from './categories';
import { getDayOfMonth, getLastDayOfMonth, getMonth } from './dates';
import { getMonthTransactions, type Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import { sumAmounts } from './money';
import type { Budget, Category, Transaction } from './records';

const WARNING_PERCENT = 80;

export interface BudgetUsage {
  budget: Budget;
  category: Category;
  spentMinor: number;
  /** Negative when the limit is exceeded. */
  remainingMinor: number;
  /** Rounded down, so it reaches 80 or 100 only when the exact amount does. */
  percentUsed: number;
  /** `warning` from 80%, and `exceeded` from 100%. */
  level: 'normal' | 'warning' | 'exceeded';
  /** What is left for each day, today included. Null in other months, or if nothing is left. */
  dailyAllowanceMinor: number | null;
}

export interface BudgetGroup {
  currency: string;
  /** A child's budget is part of its parent's budget, so it is not added again. */
  remainingMinor: number;
  usages: BudgetUsage[];
}

/** Returns the budgets that apply in `month`, the most used first. */
export const listBudgetUsages = memoizeByReference(
  (ledger: Ledger, month: string, today: string): BudgetUsage[] => {
    const spending = sumSpending(getMonthTransactions(ledger, month));
    const remainingDayCount =
      month === getMonth(today) ? countDays(month) - getDayOfMonth(today) + 1 : null;
    return listEffectiveBudgets(ledger, month)
      .flatMap((budget) => {
        const category = ledger.categories.get(budget.categoryId);
        if (!category) return [];
        const spentMinor = sumAmounts(
          listCategoryIdsWithChildren(ledger.categories, category.id),
          (categoryId) => spending.get(toBudgetKey({ ...budget, categoryId })) ?? 0,
        );
        return { budget, category, ...measureUsage(budget, spentMinor, remainingDayCount) };
      })
      .sort((left, right) => right.percentUsed - left.percentUsed);
  },
);

/** Returns a group for each of `currencies` that has a budget. */
export function groupBudgetUsages(usages: BudgetUsage[], currencies: string[]): BudgetGroup[] {
  return currencies.flatMap((currency) => {
    const members = usages.filter(({ budget }) => budget.currency === currency);
    if (members.length === 0) return [];
    const outermost = members.filter(
      ({ category }) => !members.some((other) => other.category.id === category.parentId),
    );
    const remainingMinor = sumAmounts(outermost, (usage) => usage.remainingMinor);
    return { currency, remainingMinor, usages: members };
  });
}

/** Returns the position of today's marker, from 0 to 1, or null if `today` is in another month. */
export function getMonthProgress(month: string, today: string): number | null {
  return month === getMonth(today) ? getDayOfMonth(today) / countDays(month) : null;
}

/** Returns the budget that has the same category, currency and month as `fields`. */
export function findMatchingBudget(
  ledger: Ledger,
  fields: Pick<Budget, 'categoryId' | 'currency' | 'month'>,
): Budget | undefined {
  return [...ledger.budgets.values()].find(
    (budget) => toBudgetKey(budget) === toBudgetKey(fields) && budget.month === fields.month,
  );
}

const sumSpending = memoizeByReference((transactions: readonly Transaction[]) => {
  const spending = new Map<string, number>();
  for (const transaction of transactions) {
    if (transaction.type === 'expense' && isIncomeOrSpending(transaction)) {
      addAmount(spending, toBudgetKey(transaction), transaction.amountMinor);
    }
  }
  return spending;
});

/** A budget for one month overrides the every-month budget of its category and currency. */
function listEffectiveBudgets(ledger: Ledger, month: string): Budget[] {
  const budgets = [...ledger.budgets.values()].sort(
    (left, right) => left.createdAt - right.createdAt,
  );
  const byPrecedence = [null, month].flatMap((scope) =>
    budgets.filter((budget) => budget.month === scope),
  );
  return [...new Map(byPrecedence.map((budget) => [toBudgetKey(budget), budget])).values()];
}

function measureUsage(
  { limitMinor }: Budget,
  spentMinor: number,
  remainingDayCount: number | null,
): Omit<BudgetUsage, 'budget' | 'category'> {
  const remainingMinor = limitMinor - spentMinor;
  const percentUsed = Number((BigInt(spentMinor) * 100n) / BigInt(limitMinor));
  return {
    spentMinor,
    remainingMinor,
    percentUsed,
    level: percentUsed >= 100 ? 'exceeded' : percentUsed >= WARNING_PERCENT ? 'warning' : 'normal',
    dailyAllowanceMinor:
      remainingDayCount !== null && remainingMinor > 0
        ? Number(BigInt(remainingMinor) / BigInt(remainingDayCount))
        : null,
  };
}

function toBudgetKey({
  currency,
  categoryId,
}: Pick<Transaction, 'currency' | 'categoryId'>): string {
  return `${currency}/${categoryId}`;
}

function countDays(month: string): number {
  return getDayOfMonth(getLastDayOfMonth(month));
}
