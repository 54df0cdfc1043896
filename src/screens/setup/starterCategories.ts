import type { Category } from '../../domain/records';
import { t } from '../../locales';

const STARTER_CATEGORIES = [
  { nameKey: 'groceries', kind: 'expense', icon: 'cart', color: 'red' },
  { nameKey: 'eatingOut', kind: 'expense', icon: 'restaurant', color: 'orange' },
  { nameKey: 'rent', kind: 'expense', icon: 'home', color: 'blue' },
  { nameKey: 'bills', kind: 'expense', icon: 'flash', color: 'brown' },
  { nameKey: 'transport', kind: 'expense', icon: 'bus', color: 'teal' },
  { nameKey: 'health', kind: 'expense', icon: 'medkit', color: 'purple' },
  { nameKey: 'shopping', kind: 'expense', icon: 'shirt', color: 'pink' },
  { nameKey: 'family', kind: 'expense', icon: 'people', color: 'green' },
  { nameKey: 'travel', kind: 'expense', icon: 'airplane', color: 'teal' },
  { nameKey: 'leisure', kind: 'expense', icon: 'film', color: 'purple' },
  { nameKey: 'education', kind: 'expense', icon: 'school', color: 'brown' },
  { nameKey: 'salary', kind: 'income', icon: 'briefcase', color: 'green' },
  { nameKey: 'interest', kind: 'income', icon: 'trending-up', color: 'teal' },
  { nameKey: 'gifts', kind: 'income', icon: 'gift', color: 'pink' },
] as const;

export function buildStarterCategories(generateId: () => string): Omit<Category, 'createdAt'>[] {
  return STARTER_CATEGORIES.map(({ nameKey, ...category }) => ({
    ...category,
    id: generateId(),
    name: t(`setup.categories.${nameKey}`),
    parentId: null,
  }));
}
