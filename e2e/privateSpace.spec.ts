import { readEmailCode } from './support/api';
import { expect, test } from './support/app';
import { choosePin, enterPin, PIN, setPin } from './support/pin';

async function openPinPad(app, user) {
  await setPin(user);
  const account = await user.createAccount({ name: 'Gift fund', private: true });
  await app.open(user);
  await app.tap('Private space');
  return account;
}

test('acceptance 10: five wrong PINs block entry for 60 seconds, also after a reload', async ({
  app,
  user,
  page,
}) => {
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await openPinPad(app, user);

  for (const remaining of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterPin(app, '1111');
    await expect(app.getText(`Wrong PIN. ${remaining} left.`)).toBeVisible();
  }
  await enterPin(app, '1111');
  await expect(app.getText('Too many attempts. Try again in 60 seconds.')).toBeVisible();

  await page.clock.setFixedTime(start + 59_000);
  await page.reload();
  await app.tap('Private space');
  await expect(app.getText('Too many attempts. Try again in 1 second.')).toBeVisible();
  await expect(app.getButton('2')).toBeDisabled();

  await page.clock.setFixedTime(start + 60_000);
  await enterPin(app);
  await expect(app.getText('Gift fund')).toBeVisible();
});

test('a private account counts on Home only while unlocked', async ({ app, user, page }) => {
  await user.createAccount({ openingBalanceMinor: 100_00 });
  await app.open(user);
  await app.tap('Private space');
  await app.tap('Set a PIN');
  await choosePin(app, '135790');

  await app.tap('Add a private account');
  await app.fill('Name', 'Gift fund');
  await app.fill('Opening balance', '55');
  await app.save();
  await app.tap('Back');
  await expect(app.getText('incl. private')).toBeVisible();
  await expect(page.getByTestId('net-worth')).toHaveText('155.00 EUR');

  await app.tap('Private space, unlocked');
  await app.tap('Lock now');
  await expect(page.getByTestId('net-worth')).toHaveText('100.00 EUR');
  await expect(app.getText('incl. private')).toBeHidden();
});

test('the space lists only private transactions, with a transfer in as positive', async ({
  app,
  user,
  page,
}) => {
  const account = await user.createAccount();
  const privateAccount = await openPinPad(app, user);
  await user.createTransaction(account);
  await user.createTransaction(account, { type: 'transfer', toAccountId: privateAccount.id });

  await enterPin(app);

  await expect(page.getByTestId('transaction-row').filter({ visible: true })).toHaveText([
    /\+12\.50 EUR/,
  ]);
});

test('the Private switch asks for the PIN and turns Shared off', async ({ app, user }) => {
  await setPin(user);
  await app.open(user);
  await app.tap('Add your first account');
  await app.fill('Name', 'Gift fund');
  await app.toggle('Shared');

  await app.toggle('Private');
  await enterPin(app);
  await app.save();

  expect((await user.sync()).accounts).toMatchObject([{ private: true, shared: false }]);
});

test('two idle minutes lock the space, and touches and typing postpone it', async ({
  app,
  user,
  page,
}) => {
  await page.clock.install();
  await openPinPad(app, user);
  await enterPin(app);
  await expect(app.getText('Gift fund')).toBeVisible();

  await page.clock.fastForward('01:30');
  await app.getText('Host · Euro').click();
  await page.clock.fastForward('01:30');
  await app.tap('Add a private account');
  await expect(app.getField('Name')).toBeFocused();
  await page.clock.fastForward('01:30');
  await page.keyboard.type('Ring');
  await page.clock.fastForward('01:30');
  await expect(app.getField('Name')).toHaveValue('Ring');
  await page.clock.fastForward('00:30');

  await expect(app.getButton('Private space')).toBeVisible();
  await expect(app.getSheet('New account')).toBeHidden();
  await expect(page.getByText('Gift fund')).toHaveCount(0);
});

test('a forgotten PIN is reset with an e-mailed code, leaving no extra session', async ({
  app,
  user,
}) => {
  await openPinPad(app, user);
  const sessions = await user.request('GET', '/sessions');

  await app.tap('Forgot your PIN?');
  await app.answerDialog('Send code');
  await choosePin(app, '97531');
  await app.fill('Code', await readEmailCode(user.email));
  await app.tap('Reset PIN');

  await expect(app.getText('Gift fund')).toBeVisible();
  expect((await user.sync()).profile.pinLength).toBe(5);
  expect(await user.request('GET', '/sessions')).toEqual(sessions);
});

test('a changed PIN unlocks offline', async ({ app, user }) => {
  await setPin(user);
  await app.open(user);
  await app.tap('Settings');
  await app.tap('Change PIN');
  await enterPin(app, PIN);
  await choosePin(app, '4321');
  await expect(app.getToast()).toContainText('Your PIN is saved.');
  await app.tap('Back');

  await app.goOffline();
  await app.tap('Private space');
  await enterPin(app, '4321');

  await expect(app.getText('Nothing private yet')).toBeVisible();
});

test('biometrics unlock once they are turned on with the PIN', async ({ app, user, page }) => {
  await setPin(user);
  await app.open(user);
  await app.tap('Settings');
  await app.toggle('Face or fingerprint');
  await enterPin(app);
  await app.answerDialog('Match');
  await expect(page.getByRole('switch', { name: 'Face or fingerprint' })).toBeChecked();
  await app.tap('Back');

  await app.tap('Private space');
  await app.tap('Unlock with face or fingerprint');
  await app.answerDialog('Match');

  await expect(app.getText('Nothing private yet')).toBeVisible();
});

test('removing the PIN makes a private account ordinary', async ({ app, user }) => {
  await setPin(user);
  await user.createAccount({ private: true });
  await app.open(user);
  await app.tap('Settings');

  await app.tap('Remove PIN');
  await app.answerDialog('Remove PIN');
  await enterPin(app);

  await expect(app.getText('Set a PIN')).toBeVisible();
  expect((await user.sync()).accounts).toMatchObject([{ private: false, shared: false }]);
});
