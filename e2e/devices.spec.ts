import { ApiUser } from './support/api';
import { expect, test } from './support/app';

test('a device that is signed out elsewhere returns to Sign in and clears its cache', async ({
  app,
  user,
  openSecondDevice,
}) => {
  await user.createAccount({ name: 'Holiday fund' });
  const tablet = await openSecondDevice(await ApiUser.signIn(user.email, 'Tablet'));
  await expect.poll(() => tablet.readStorage()).toContain('Holiday fund');
  await app.open(user);
  await app.tap('Settings');
  await app.tap('Devices');
  await expect(app.getText('This device')).toBeVisible();

  await app.tap('Sign out Tablet');
  await app.answerDialog('Sign out');

  await expect(app.getButton('Sign out Tablet')).toBeHidden();
  await expect(tablet.getButton('Send me a code')).toBeVisible();
  await expect.poll(() => tablet.readStorage()).not.toContain(user.uid);
});

test('a save on one device appears on another', async ({ app, user, openSecondDevice }) => {
  const tablet = await openSecondDevice(await ApiUser.signIn(user.email, 'Tablet'));
  await tablet.openTab('Accounts');
  await app.open(user);

  await app.tap('Add your first account');
  await app.fill('Name', 'Holiday fund');
  await app.save();

  await expect(tablet.getText('Holiday fund')).toBeVisible();
});

test('an expense whose account was deleted meanwhile is reopened and saved', async ({
  app,
  user,
}) => {
  const deletedAccount = await user.createAccount({ name: 'Old account' });
  const account = await user.createAccount();
  await app.open(user);
  await app.tap('Add transaction');
  await app.goOffline();
  await app.fill('Amount', '45.3');
  await app.save();
  await user.request('DELETE', `/accounts/${deletedAccount.id}`);
  await app.goOnline();

  await app.tap('1 not saved');
  await expect(app.getText('Its account or category no longer exists.')).toBeVisible();
  await app.tap('Reopen: Expense');
  await app.tap('Save');
  await expect(app.getText('Choose an account.')).toBeVisible();
  await app.choose('Account', 'Main account');
  await app.save();

  await expect(app.getText('Nothing to fix')).toBeVisible();
  expect((await user.sync()).transactions).toMatchObject([
    { accountId: account.id, amountMinor: 45_30 },
  ]);
});
