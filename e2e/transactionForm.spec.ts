import { API_URL } from './support/addresses';
import { getToday } from './support/api';
import { expect, test } from './support/app';

let account;

test.beforeEach(async ({ user }) => {
  account = await user.createAccount({ openingBalanceMinor: 1_000_00 });
});

async function openNewForm(app, user) {
  await app.open(user);
  await app.tap('Add transaction');
}

async function listTransactions(user) {
  return (await user.sync()).transactions;
}

test('acceptance 4: three quick taps on Save store one transaction', async ({
  app,
  user,
  page,
}) => {
  await openNewForm(app, user);
  await app.fill('Amount', '12.5');
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  await page.route(`${API_URL}/transactions`, async (route) => {
    await released;
    await route.continue();
  });

  await app.getButton('Save').click({ clickCount: 3 });
  await expect(app.getButton('Save')).toBeDisabled();
  releaseRequest();

  await expect(app.getButton('Save')).toBeHidden();
  expect(await listTransactions(user)).toMatchObject([{ amountMinor: 12_50 }]);
});

test('acceptance 5: a typed amount survives a refresh', async ({ app, user, page }) => {
  await openNewForm(app, user);
  await app.fill('Amount', '45.3');

  await page.reload();

  await expect(app.getField('Amount')).toHaveValue('45.3');
});

test('quick add takes the last account, and the category of the payee chip', async ({
  app,
  user,
  page,
}) => {
  const wallet = await user.createAccount({ name: 'Wallet' });
  const category = await user.createCategory();
  await user.createTransaction(wallet, { payeeName: 'Corner market', categoryId: category.id });
  await openNewForm(app, user);

  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.type('45.3');
  await expect(app.getText('≈ 4,530.00 PHP')).toBeVisible();
  await app.tap('Corner market');
  await app.save();

  expect(await listTransactions(user)).toContainEqual(
    expect.objectContaining({ amountMinor: 45_30, accountId: wallet.id, categoryId: category.id }),
  );
});

test('a payee suggestion keeps the category that the user chose', async ({ app, user }) => {
  const category = await user.createCategory();
  await user.createCategory({ name: 'Gifts' });
  await user.createTransaction(account, { payeeName: 'Corner market', categoryId: category.id });
  await user.createTransaction(account, { payeeName: 'Bakery' });
  await openNewForm(app, user);

  await app.choose('Category', 'Gifts');
  await app.fill('Payee', 'mark');
  await expect(app.getButton('Bakery')).toBeHidden();
  await app.tap('Corner market');

  await expect(app.getField('Payee')).toHaveValue('Corner market');
  await expect(app.getButton('Category: Gifts')).toBeVisible();
});

test('an invalid amount gets a message until it is corrected', async ({ app, user }) => {
  await openNewForm(app, user);
  await app.fill('Amount', '0');

  await app.tap('Save');
  await expect(app.getText('Enter an amount above zero.')).toBeVisible();
  await app.fill('Amount', '5');

  await expect(app.getText('Enter an amount above zero.')).toBeHidden();
});

test.describe('a transfer between currencies', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.createAccount({ name: 'Household', currency: 'PHP' });
    await openNewForm(app, user);
    await app.select('Transfer');
    await app.fill('Amount', '400');
  });

  test('suggests the received amount until it is edited', async ({ app, user, page }) => {
    await expect(app.getField('Amount received')).toHaveValue('40000.00');

    await app.fill('Amount received', '49500');
    await app.fill('Amount', '500');

    await expect(page.getByTestId('exchange-panel')).toContainText('1 EUR = 99.00 PHP');
    await expect(app.getText('5.00 EUR · 1.0%')).toBeVisible();
    await app.save();
    expect(await listTransactions(user)).toMatchObject([
      { type: 'transfer', amountMinor: 500_00, toAmountMinor: 49_500_00 },
    ]);
  });

  test('asks before saving an amount far from the reference', async ({ app, user, page }) => {
    await app.fill('Amount received', '4000');

    await app.tap('Save');
    await expect(page.getByRole('alertdialog')).toContainText('Is this right?');
    await app.answerDialog('Cancel');
    expect(await listTransactions(user)).toEqual([]);
    await app.tap('Save');
    await app.answerDialog('Yes, save');

    await expect.poll(() => listTransactions(user)).toMatchObject([{ toAmountMinor: 4_000_00 }]);
  });

  test('keeps each amount with its currency when the accounts are swapped', async ({ app }) => {
    await app.fill('Amount received', '39000');

    await app.tap('Swap accounts');

    await expect(app.getButton('From: Household')).toBeVisible();
    await expect(app.getField('Amount')).toHaveValue('39000');
    await expect(app.getField('Amount received')).toHaveValue('400');
  });
});

test('an expense marked Sent home stores the received amount', async ({ app, user }) => {
  await openNewForm(app, user);
  await app.fill('Amount', '200');

  await app.toggle('Sent home');
  await app.fill('Amount received', '20200');
  await expect(app.getText('Estimated gain')).toBeVisible();
  await app.save();

  expect(await listTransactions(user)).toMatchObject([
    { type: 'expense', isRemittance: true, amountMinor: 200_00, toAmountMinor: 20_200_00 },
  ]);
});

test('an expense saved offline arrives once', async ({ app, user, page }) => {
  await openNewForm(app, user);
  await app.goOffline();
  await app.fill('Amount', '8');
  await app.save();
  await page.reload();
  await app.openTab('Accounts');
  await expect(app.getButton(/^Main account/)).toContainText('992.00');

  await app.goOnline();

  await expect.poll(() => listTransactions(user)).toMatchObject([{ amountMinor: 8_00 }]);
});

test('a category and an account are added from their pickers without losing the form', async ({
  app,
  user,
}) => {
  await openNewForm(app, user);
  await app.fill('Amount', '30');

  await app.tap(/^Category:/);
  await app.tap('New category');
  await app.fill('Name', 'Books');
  await app.tap('Save');
  await expect(app.getSheet('New category')).toBeHidden();
  await app.tap(/^Account:/);
  await app.tap('New account');
  await app.fill('Name', 'Wallet');
  await app.tap('Save');
  await expect(app.getSheet('New account')).toBeHidden();

  await expect(app.getButton('Category: Books')).toBeVisible();
  await expect(app.getButton('Account: Wallet')).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('30');
});

test.describe('an existing transaction', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.createTransaction(account, { payeeName: 'Bakery', date: '2024-03-05' });
    await app.open(user);
    await app.openTab('Transactions');
    await app.tap(/^Bakery/);
  });

  test('is edited', async ({ app, user }) => {
    await app.fill('Amount', '14');
    await app.save();

    expect(await listTransactions(user)).toMatchObject([
      { amountMinor: 14_00, date: '2024-03-05' },
    ]);
  });

  test('is duplicated to today', async ({ app, user }) => {
    await app.tap('Duplicate');
    await expect(app.getSheet('New transaction')).toBeVisible();
    await app.save();

    const rows = (await listTransactions(user)).map((row) => [row.date, row.amountMinor]);
    expect(rows.sort()).toEqual([
      ['2024-03-05', 12_50],
      [getToday(), 12_50],
    ]);
  });

  test('is deleted after a confirmation', async ({ app, user }) => {
    await app.tap('Delete');
    await app.answerDialog('Delete');

    await expect(app.getSheet('Edit transaction')).toBeHidden();
    expect(await listTransactions(user)).toEqual([]);
  });
});

test('a loan payment keeps its type, and shows the principal part', async ({ app, user, page }) => {
  const loan = await user.createLoan(account);
  await user.createTransaction(account, {
    amountMinor: 500_00,
    loanId: loan.id,
  });
  await app.open(user);
  await app.openTab('Transactions');
  await app.tap(/^Car loan/);
  await expect(app.getField('Interest')).toHaveValue('120.00');

  await app.fill('Interest', '130');

  await expect(app.getText('370.00 EUR of this payment repays the loan.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Income' })).toBeHidden();
  await app.save();
  expect(await listTransactions(user)).toMatchObject([{ interestMinor: 130_00, loanId: loan.id }]);
});
