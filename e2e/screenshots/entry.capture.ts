// The states of the forms, of search and of unsent entries.

import { captureScreen } from './capture';
import { test } from '../support/app';
import { PHOTO_PATH, pickPhoto } from '../support/receipts';
import { visitRoute } from '../support/routes';
import { signInDemoUser } from '../support/sampleUsers';

test('states: pickers, transfer and receipt', async ({ app, page }) => {
  await app.open(await signInDemoUser());
  await app.tap('Add transaction');
  await app.fill('Amount', '500');
  await captureScreen(app, 'states/expense');

  for (const label of ['Category', 'Account', 'Date']) {
    await app.tap(new RegExp(`^${label}:`));
    await captureScreen(app, `states/picker-${label.toLowerCase()}`);
    await app.getSheet(label).getByRole('button', { name: 'Close' }).last().click();
  }

  await pickPhoto(app, PHOTO_PATH);
  await app.tap('View receipt');
  await page.getByRole('img', { name: 'Photo of the receipt' }).first().waitFor();
  await captureScreen(app, 'states/receipt');
  await app.tap('Remove');

  await app.select('Transfer');
  await app.choose('From', 'Main account');
  await app.choose('To', 'Household');
  await app.fill('Amount received', '51480');
  await app.tap('Transfer app');
  await captureScreen(app, 'states/transfer-with-cost');
});

test('states: validation errors', async ({ app, user }) => {
  await user.createAccount();
  await app.open(user);
  await app.getButton('Settings').waitFor();

  for (const name of ['TransactionForm', 'AccountForm', 'LoanForm', 'BudgetForm']) {
    await visitRoute(app, { name });
    await app.tap('Save');
    await app.page.getByRole('alert').first().waitFor();
    await captureScreen(app, `states/invalid-${name}`);
  }
});

test('states: search', async ({ app, page }) => {
  await app.open(await signInDemoUser());
  await app.openTab('Transactions');

  await page.getByRole('searchbox').fill('market');
  await app.getText(/^\d+ transactions/).waitFor();
  await captureScreen(app, 'states/search');

  await page.getByRole('searchbox').fill('zeppelin');
  await app.getText('Nothing found').waitFor();
  await captureScreen(app, 'states/search-no-results');
});

test('states: offline and Not saved', async ({ app, user }) => {
  const account = await user.createAccount();
  await user.createAccount({ name: 'Wallet', type: 'cash' });
  await app.open(user);
  await app.openTab('Transactions');
  await app.goOffline();
  await app.tap('Add transaction');
  await app.fill('Amount', '45.3');
  await app.save();
  await app.getText(/^Offline/).waitFor();
  await captureScreen(app, 'states/offline-pending');

  await visitRoute(app, { name: 'Devices' });
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'states/offline-devices');

  await visitRoute(app, { name: 'Tabs' });
  await user.request('DELETE', `/accounts/${account.id}`);
  await app.goOnline();
  await app.page.reload();
  await app.getButton('1 not saved').waitFor();
  await captureScreen(app, 'states/not-saved-banner');
  await app.tap('1 not saved');
  await captureScreen(app, 'states/not-saved');
});
