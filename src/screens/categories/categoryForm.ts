import { z } from 'zod';

import { countCategoryBudgets, countCategoryChildren } from '../../domain/categories';
import type { Ledger } from '../../domain/ledger';
import { CATEGORY_KINDS, type Category } from '../../domain/records';
import { foldText } from '../../domain/search';
import type { Fields } from '../../domain/writes';
import type { Confirmation } from '../../hooks/useConfirm';
import { t } from '../../locales';
import { nameSchema } from '../../utils/fieldSchemas';

type CategoryFields = Fields['categories'];

export const KIND_OPTIONS = CATEGORY_KINDS.map((kind) => ({
  value: kind,
  label: t(`categories.kinds.${kind}`),
}));

export const DEFAULT_CATEGORY: CategoryFields = {
  name: '',
  kind: 'expense',
  parentId: null,
  icon: 'pricetag',
  color: 'blue',
};

/** `editedId` is undefined for a new category. */
export function createCategorySchema(
  categories: Ledger['categories'],
  editedId: string | undefined,
): z.ZodType<CategoryFields, CategoryFields> {
  const isNameAvailable = (fields: CategoryFields): boolean => {
    const matches = [...categories.values()].filter(
      ({ name, kind, parentId }) =>
        kind === fields.kind &&
        parentId === fields.parentId &&
        foldText(name) === foldText(fields.name),
    );
    // Two offline devices can create the same name, and both categories must stay editable.
    return matches.length === 0 || matches.some(({ id }) => id === editedId);
  };
  return z
    .object({
      name: nameSchema,
      kind: z.enum(CATEGORY_KINDS),
      parentId: z
        .string()
        .nullable()
        .transform((id) => (id && categories.has(id) ? id : null)),
      icon: z.string().nullable(),
      color: z.string().nullable(),
    })
    .refine(isNameAvailable, { path: ['name'], error: t('categories.nameTaken') });
}

export function describeDeletion(
  ledger: Ledger,
  { id, name }: Category,
): Pick<Confirmation, 'title' | 'message'> {
  const budgetCount = countCategoryBudgets(ledger, id);
  const childCount = countCategoryChildren(ledger, id);
  const sentences = [
    t('categories.deleteMessage'),
    budgetCount > 0 && t('categories.deleteBudgets', { count: budgetCount }),
    childCount > 0 && t('categories.deleteChildren', { count: childCount }),
  ];
  return {
    title: t('categories.deleteTitle', { name }),
    message: sentences.filter(Boolean).join(' '),
  };
}
