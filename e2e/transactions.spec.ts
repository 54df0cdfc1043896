import { expect, test } from './support/app';

function getRows(app) {
  return app.page.getByTestId('transaction-row').filter({ visible: true });
}

async function addExpense(app, amount) {
  await app.tap('Add transaction');
  await app.fill('Amount', amount);
  await app.save();
  await app.openTab('Transactions');
}

test('acceptance 2: an expense of 12.5 is listed under today and leaves 87.50', async ({
  app,
  user,
  page,
}) => {
  await user.createAccount({ openingBalanceMinor: 100_00 });
  await app.open(user);

  await addExpense(app, '12.5');

  await expect(page.getByTestId('date-header')).toHaveText('Today−12.50 EUR');
  await expect(getRows(app)).toContainText('−12.50 EUR');
  await app.openTab('Accounts');
  await app.tap(/^Main account/);
  await expect(page.getByTestId('account-balance')).toHaveText('87.50 EUR');
});

test('acceptance 3: a transaction without a category reads Uncategorized', async ({
  app,
  user,
}) => {
  await user.createAccount();
  await app.open(user);

  await addExpense(app, '5');

  await expect(getRows(app)).toContainText('Uncategorized · Main account');
});

test.describe('with a history in two currencies', () => {
  test.beforeEach(async ({ app, user }) => {
    const main = await user.createAccount();
    const household = await user.createAccount({ name: 'Household', currency: 'PHP' });
    const food = await user.createCategory({ name: 'Food' });
    const coffee = await user.createCategory({ name: 'Coffee', parentId: food.id });
    await user.createTransaction(main, { payeeName: 'Café Müller', categoryId: coffee.id });
    await user.createTransaction(household, { payeeName: 'Cafe Luna', amountMinor: 300_00 });
    await user.createTransaction(main, {
      payeeName: 'Market',
      categoryId: food.id,
      amountMinor: 45_30,
      date: '2020-03-15',
    });
    await user.createTransaction(main, {
      type: 'transfer',
      toAccountId: household.id,
      amountMinor: 100_00,
      toAmountMinor: 9_900_00,
      date: '2020-04-01',
    });
    await app.open(user);
    await app.openTab('Transactions');
  });

  test('search ignores case and accents, and totals each currency', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('CAFE');

    await expect(getRows(app)).toHaveCount(2);
    await expect(page.getByTestId('result-summary')).toHaveText(
      '2 transactions−12.50 EUR−300.00 PHP',
    );
  });

  test('a search without results offers to clear itself', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('pharmacy');
    await expect(app.getText('Nothing found')).toBeVisible();

    await app.tap('Clear search and filters');

    await expect(getRows(app)).toHaveCount(4);
  });

  test('a category filter includes children, and combines with a month', async ({ app }) => {
    await app.tap('Category');
    await app.select('Food');
    await expect(getRows(app)).toHaveCount(2);

    await app.tap('Month');
    await app.select('March 2020');
    await expect(getRows(app)).toHaveText([/Market/]);

    await app.tap('Remove filter: March 2020');
    await expect(getRows(app)).toHaveCount(2);
  });

  test('an account filter shows that account’s side of a transfer', async ({ app }) => {
    await app.tap('Account');
    await app.select('Household');

    await expect(getRows(app)).toHaveText([
      /Cafe Luna.*−300\.00 PHP≈\s3\.00\sEUR/,
      /From Main account\+9,900\.00 PHP−100\.00\sEUR/,
    ]);
  });
});

test('a category of the monthly picture opens its expenses with the same total', async ({
  app,
  user,
  page,
}) => {
  const food = await user.createCategory({ name: 'Food' });
  const main = await user.createAccount();
  const household = await user.createAccount({ name: 'Household', currency: 'PHP' });
  await user.createTransaction(main, { categoryId: food.id });
  await user.createTransaction(household, { categoryId: food.id, amountMinor: 300_00 });
  await user.createTransaction(main);
  await app.open(user);
  await app.tap('Monthly');

  await app.tap(/^Food.*15\.50/);

  await expect(page.getByTestId('spending-total')).toContainText('2 transactions15.50 EUR');
});

test('search results start at the top of a scrolled list', async ({ app, user, page }) => {
  const account = await user.createAccount();
  for (let index = 0; index < 30; index++) {
    await user.createTransaction(account, { note: `Lunch ${index}` });
  }
  await app.open(user);
  await app.openTab('Transactions');
  await getRows(app).first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(getRows(app).filter({ hasText: 'Lunch 0' })).toBeInViewport();

  await page.getByRole('searchbox').fill('lunch');

  await expect(page.getByTestId('result-summary')).toBeInViewport();
  await expect(getRows(app).filter({ hasText: 'Lunch 29' })).toBeInViewport();
});
