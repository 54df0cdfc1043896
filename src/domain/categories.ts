import { compareNames } from './collation';
import type { Ledger } from './ledger';
import type { Category, CategoryKind } from './records';

type Categories = Ledger['categories'];

export interface CategoryNode {
  category: Category;
  children: Category[];
}

/** Returns the top-level categories of `kind` with their children, each level sorted by name. */
export function buildCategoryTree(categories: Categories, kind: CategoryKind): CategoryNode[] {
  const members = [...categories.values()]
    .filter((category) => category.kind === kind)
    .sort((left, right) => compareNames(left.name, right.name));
  return members
    .filter(({ parentId }) => parentId === null)
    .map((category) => ({
      category,
      children: members.filter(({ parentId }) => parentId === category.id),
    }));
}

/** Returns `categoryId` and the ids of its children. */
export function listCategoryIdsWithChildren(categories: Categories, categoryId: string): string[] {
  const children = [...categories.values()].filter(({ parentId }) => parentId === categoryId);
  return [categoryId, ...children.map(({ id }) => id)];
}

/** Returns null for "Uncategorized", which includes a category that was deleted. */
export function findCategory(categories: Categories, categoryId: string | null): Category | null {
  return (categoryId !== null && categories.get(categoryId)) || null;
}

/** Returns the parent of a child category, and otherwise the same as findCategory. */
export function findTopLevelCategory(
  categories: Categories,
  categoryId: string | null,
): Category | null {
  const category = findCategory(categories, categoryId);
  return category && (findCategory(categories, category.parentId) ?? category);
}

/** A category in use keeps its kind. Pass the complete ledger, since private records count. */
export function isCategoryInUse(ledger: Ledger, id: string): boolean {
  const usesCategory = ({ categoryId }: { categoryId: string | null }): boolean =>
    categoryId === id;
  return (
    countCategoryChildren(ledger, id) > 0 ||
    countCategoryBudgets(ledger, id) > 0 ||
    [...ledger.recurringRules.values()].some(({ template }) => usesCategory(template)) ||
    [...ledger.transactionsByMonth.values()].some((rows) => rows.some(usesCategory))
  );
}

export function countCategoryChildren({ categories }: Ledger, id: string): number {
  return listCategoryIdsWithChildren(categories, id).length - 1;
}

export function countCategoryBudgets({ budgets }: Ledger, id: string): number {
  return [...budgets.values()].filter(({ categoryId }) => categoryId === id).length;
}
