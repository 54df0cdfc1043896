import { z } from 'zod';

import { findMatchingBudget } from '../../domain/budgets';
import type { Ledger } from '../../domain/ledger';
import { MAX_BALANCE_MINOR } from '../../domain/money';
import type { Fields } from '../../domain/writes';
import { t } from '../../locales';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { toAmountInput } from '../../utils/format';

export type BudgetValues = Omit<Fields['budgets'], 'limitMinor'> & { limitMinor: string };

/** `budgetId` is the budget being edited, which does not clash with itself. */
export function createBudgetSchema(
  ledger: Ledger,
  budgetId: string | undefined,
): z.ZodType<Fields['budgets'], BudgetValues> {
  return z
    .object({
      categoryId: z
        .string()
        .refine((id) => ledger.categories.has(id), t('budgets.categoryRequired')),
      currency: z.string(),
      limitMinor: createAmountSchema({ maxMinor: MAX_BALANCE_MINOR }),
      month: z.string().nullable(),
    })
    .refine((fields) => [undefined, budgetId].includes(findMatchingBudget(ledger, fields)?.id), {
      path: ['categoryId'],
      error: t('budgets.duplicate'),
    });
}

export function toBudgetValues(fields: Fields['budgets']): BudgetValues {
  return { ...fields, limitMinor: toAmountInput(fields.limitMinor) };
}
