import { expect, test } from './support/app';

test.beforeEach(async ({ user }) => {
  const account = await user.createAccount();
  const category = await user.createCategory();
  await user.createTransaction(account, {
    amountMinor: 80_00,
    categoryId: category.id,
    payeeName: 'Corner market',
  });
});

async function addBudget(app, limit) {
  await app.tap('Add budget');
  await app.choose('Category', 'Groceries');
  await app.fill('Monthly limit', limit);
  await app.tap('Save');
}

test('a budget shows spent against limit, opens its transactions and appears on Home', async ({
  app,
  user,
}) => {
  await app.open(user);
  await app.tap('Budgets');

  await addBudget(app, '100');

  await expect(app.getButton(/^Groceries/)).toContainText('80.00 of 100.00 EUR80%');
  await app.tap(/^Groceries/);
  await expect(app.getButton(/Corner market/)).toContainText('−80.00');
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.getButton(/^Groceries/)).toContainText('80%');
});

test('a limit for one month leaves the other months alone', async ({ app, user }) => {
  await app.open(user);
  await app.tap('Budgets');
  await addBudget(app, '100');

  await app.tap('Edit Groceries budget');
  await app.tap(/^Set another limit/);
  await app.getSheet('New budget').waitFor();
  await app.fill('Monthly limit', '50');
  await app.save();

  await expect(app.getText('30.00 EUR over')).toBeVisible();
  await app.tap('Next month');
  await expect(app.getText('0.00 of 100.00 EUR')).toBeVisible();
});

test('a second budget for the same category is refused beside its field', async ({ app, user }) => {
  await app.open(user);
  await app.tap('Budgets');
  await addBudget(app, '100');

  await addBudget(app, '200');

  await expect(app.getText('This category already has that budget.')).toBeVisible();
});
