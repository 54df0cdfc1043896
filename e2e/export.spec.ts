import { parse } from 'papaparse';

import { expect, test } from './support/app';

test.use({ locale: 'de-DE' });

test.beforeEach(async ({ app, user }) => {
  const main = await user.createAccount({ name: 'Main', openingBalanceMinor: 2_000_00 });
  const family = await user.createAccount({
    name: 'Family',
    currency: 'PHP',
    openingBalanceMinor: 10_50,
  });
  await user.createTransaction(main, { amountMinor: 1_234_56, note: '=1+1' });
  await user.createTransaction(main, { type: 'income', amountMinor: 99 });
  await user.createTransaction(main, {
    type: 'transfer',
    toAccountId: family.id,
    amountMinor: 100_00,
    toAmountMinor: 9_900_25,
  });
  await app.open(user);
  await app.getText('Net worth').waitFor();
  await app.goOffline();
});

test('balances recomputed from the CSV equal those on screen under a decimal-comma locale', async ({
  app,
}) => {
  await app.openTab('Accounts');
  await expect(app.getButton(/^Main/)).toContainText('666,43');
  await expect(app.getButton(/^Family/)).toContainText('9.910,75');
  await app.openTab('Home');
  await app.tap('Settings');
  await app.tap(/^Export/);

  const rows = parse(await app.download('Export CSV'), { header: true }).data;

  const balances = { Main: 2_000_00, Family: 10_50 };
  for (const row of rows) balances[row.Account] += Math.round(Number(row.Amount) * 100);
  expect(balances).toEqual({ Main: 666_43, Family: 9_910_75 });
});

test('the JSON export holds every record', async ({ app }) => {
  await app.tap('Settings');
  await app.tap(/^Export/);

  const { version, accounts, transactions } = JSON.parse(await app.download('Export JSON'));

  expect([version, accounts.length, transactions.length]).toEqual([1, 2, 3]);
});
