import { buildCategoryTree, findTopLevelCategory } from './categories';
import { indexById } from './ledger';
import { buildCategory } from '../testing/factories';

const food = buildCategory({ name: 'Food' });
const bakery = buildCategory({ name: 'Bakery', parentId: food.id });
const education = buildCategory({ name: 'Éducation' });
const categories = indexById([food, bakery, education, buildCategory({ kind: 'income' })]);

test('the tree holds the categories of one kind, sorted by name', () => {
  expect(buildCategoryTree(categories, 'expense')).toEqual([
    { category: education, children: [] },
    { category: food, children: [bakery] },
  ]);
});

test.each([
  [bakery.id, food],
  [food.id, food],
  ['deleted', null],
  [null, null],
])('the category id %j resolves to its top-level category, or to null', (categoryId, expected) => {
  expect(findTopLevelCategory(categories, categoryId)).toBe(expected);
});
