import { expect, test } from './support/app';

test.beforeEach(async ({ app, user }) => {
  await app.open(user);
  await app.openTab('Accounts');
  await app.tap('Add account');
});

test('a card asks for the amount owed and stores it negated', async ({ app, user, page }) => {
  await app.fill('Name', 'Visa');
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Card');
  await app.fill('Amount owed', '500');
  await app.save();

  await expect(app.getButton(/^Visa/)).toContainText('−500.00');
  expect((await user.sync()).accounts).toMatchObject([
    { isLiability: true, openingBalanceMinor: -500_00 },
  ]);
});

test('invalid input gets a message beside its field and stays as typed', async ({ app }) => {
  await app.fill('Opening balance', '1.275');
  await app.tap('Save');

  await expect(app.getText('Enter a name.')).toBeVisible();
  await expect(app.getText('Use at most two decimals.')).toBeVisible();
  await expect(app.getField('Opening balance')).toHaveValue('1.275');
});

test('closing the sheet keeps the draft', async ({ app }) => {
  await app.fill('Name', 'Savings');
  await app.tap('Close');
  await app.tap('Add account');

  await expect(app.getField('Name')).toHaveValue('Savings');
});

test('Cancel discards the draft', async ({ app }) => {
  await app.fill('Name', 'Savings');
  await app.tap('Cancel');
  await app.tap('Add account');

  await expect(app.getField('Name')).toHaveValue('');
});

test('an account saved offline is pending, survives a restart and arrives once', async ({
  app,
  user,
  page,
}) => {
  await app.goOffline();
  await app.fill('Name', 'Wallet');
  await app.save();
  await page.reload();
  await app.openTab('Accounts');
  await expect(app.getButton(/^Wallet/)).toContainText('Pending');

  await app.goOnline();

  await expect(app.getButton(/^Wallet/)).not.toContainText('Pending');
  expect((await user.sync()).accounts).toHaveLength(1);
});
