import { randomUUID } from 'node:crypto';

import { expect, test } from './support/app';

/** `texts` are the stored forms of the entries. */
async function openWithOutbox(app, user, texts) {
  await app.open(user);
  await app.getButton('Settings').waitFor();
  await app.page.evaluate(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    texts.map((text, index) => [`user/${user.uid}/outbox/${index + 1}`, text]),
  );
  await app.page.reload();
}

function serializeLostCategory(name, index) {
  return JSON.stringify({
    sequence: index + 1,
    clientRequestId: randomUUID(),
    resetCount: 0,
    queuedAt: 1,
    rejection: { code: 'server_restored' },
    write: {
      action: 'create',
      collection: 'categories',
      id: randomUUID(),
      fields: { name, kind: 'expense', parentId: null, icon: null, color: null },
    },
  });
}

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

test('writes lost in a restore are discarded, or saved again singly or together', async ({
  app,
  user,
}) => {
  await openWithOutbox(app, user, ['Bills', 'Gifts', 'Rent', 'Travel'].map(serializeLostCategory));
  await app.tap('4 not saved');

  await app.tap('Discard: Bills');
  await app.answerDialog('Discard');
  await app.tap('Save again: Gifts');
  await app.tap('Save all 2 again');

  await expect(app.getText('Nothing to fix')).toBeVisible();
  await expect
    .poll(async () => (await user.sync()).categories.map(({ name }) => name).sort())
    .toEqual(['Gifts', 'Rent', 'Travel']);
});

test('an unreadable entry is discarded after a confirmation', async ({ app, user }) => {
  await openWithOutbox(app, user, ['{"sequence":']);
  await app.tap('1 not saved');
  await expect(app.getText('1 entry cannot be read')).toBeVisible();

  await app.tap('Discard');
  await app.answerDialog('Discard');

  await expect(app.getText('Nothing to fix')).toBeVisible();
  expect(await app.readStorage()).not.toContain('/outbox/');
});

test('an account whose currency left the profile is saved in another', async ({ app, user }) => {
  await app.open(user);
  await app.tap('Add your first account');
  await app.goOffline();
  await app.select('Home · PHP');
  await app.fill('Name', 'Wallet');
  await app.save();
  await user.request('PUT', '/profile', { hostCurrency: 'EUR', homeCurrency: null });
  await app.goOnline();

  await app.tap('1 not saved');
  await app.tap('Reopen: Wallet');
  await expect(app.getText(/^You no longer use PHP/)).toBeVisible();
  await app.select('Host · EUR');
  await app.save();

  expect((await user.sync()).accounts).toMatchObject([{ name: 'Wallet', currency: 'EUR' }]);
});
