import { getToday } from './support/api';
import { expect, test } from './support/app';
import { enterPin, setPin } from './support/pin';

let account;

test.beforeEach(async ({ user }) => {
  account = await user.createAccount({ openingBalanceMinor: 100_00 });
});

async function openDetail(app, user) {
  await app.open(user);
  await app.openTab('Accounts');
  await app.tap(/^Main account/);
}

test('deleting names what goes with the account, and removes it', async ({ app, user, page }) => {
  const wallet = await user.createAccount({ name: 'Wallet' });
  await user.createTransaction(account);
  await user.createTransaction(account, { type: 'transfer', toAccountId: wallet.id });
  await openDetail(app, user);

  await app.tap('Delete');
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('Its 2 transactions will also be deleted.');
  await expect(dialog).toContainText('the balance of “Wallet” will change');
  await expect(dialog.getByRole('button')).toHaveText(['Archive', 'Delete', 'Cancel']);
  await app.answerDialog('Delete');

  await expect(app.getButton(/^Wallet/)).toContainText('Bank0.00');
  await expect
    .poll(() => user.sync())
    .toMatchObject({ accounts: [{ name: 'Wallet' }], transactions: [] });
});

test('an account that a loan uses can only be archived', async ({ app, user, page }) => {
  await user.createLoan(account, { name: 'Car' });
  await openDetail(app, user);

  await app.tap('Delete');

  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('The loan “Car” uses this account.');
  await expect(dialog.getByRole('button')).toHaveText(['Archive', 'Close']);
});

test('an archived account moves to the collapsed section, and can return', async ({
  app,
  user,
}) => {
  await openDetail(app, user);

  await app.tap('Archive');
  await app.tap('Back');
  await app.tap('Archived (1)');
  await app.tap(/^Main account/);
  await app.tap('Unarchive');

  await expect(app.getButton('Archive')).toBeEnabled();
  expect((await user.sync()).accounts).toMatchObject([{ archived: false }]);
});

test('an adjustment to an overdrawn balance survives a restart, and records the difference', async ({
  app,
  user,
  page,
}) => {
  await openDetail(app, user);
  await app.tap('Adjust balance');
  await app.fill('Real balance', '20,5');
  await page.getByRole('checkbox', { name: 'Negative amount' }).click();

  await page.reload();
  await expect(page.getByTestId('difference')).toContainText('−120.50 EUR');
  await app.save();

  expect((await user.sync()).transactions).toMatchObject([
    { type: 'expense', amountMinor: 120_50, isAdjustment: true, date: getToday() },
  ]);
});

test('deleting an account with a transfer to a private one needs the PIN first', async ({
  app,
  user,
  page,
}) => {
  await setPin(user);
  const giftFund = await user.createAccount({ name: 'Gift fund', private: true });
  await user.createTransaction(account, { type: 'transfer', toAccountId: giftFund.id });
  await openDetail(app, user);
  await expect(app.getText('To Private account')).toBeVisible();
  await expect(app.getButton(/To Private account/)).toBeHidden();

  await app.tap('Delete');
  await enterPin(app);

  await expect(page.getByText('balance of “Gift fund” will change')).toBeVisible();
  await app.tap('Delete');
  await expect.poll(async () => (await user.sync()).accounts).toMatchObject([{ id: giftFund.id }]);
});

test('marking an overdrawn account as a debt keeps its balance', async ({ app, user, page }) => {
  await user.request('PATCH', `/accounts/${account.id}`, { openingBalanceMinor: -500_00 });
  await openDetail(app, user);

  await app.tap('Edit');
  await app.toggle('This is money I owe');
  await app.save();

  await expect(page.getByTestId('account-balance')).toHaveText('−500.00 EUR');
});
