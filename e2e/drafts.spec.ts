import { expect, test } from './support/app';

test('two open forms both return after a restart', async ({ app, user, page }) => {
  await user.createAccount();
  await app.open(user);
  await app.tap('Add transaction');
  await app.fill('Amount', '30');
  await app.tap(/^Category:/);
  await app.tap('New category');
  await app.fill('Name', 'Books');

  await page.reload();

  await expect(app.getField('Name')).toHaveValue('Books');
  await app.tap('Save');
  await expect(app.getField('Amount')).toHaveValue('30');
});

test('the draft of an edit shows a change from another device', async ({ app, user }) => {
  const { id } = await user.createTransaction(await user.createAccount(), { payeeName: 'Bakery' });
  await app.open(user);
  await app.openTab('Transactions');
  await app.tap(/^Bakery/);
  await app.fill('Note', 'Birthday cake');
  await app.tap('Close');

  await user.request('PATCH', `/transactions/${id}`, { amountMinor: 20_00 });
  await app.tap(/^Bakery.*20\.00/);

  await expect(app.getField('Amount')).toHaveValue('20.00');
  await expect(app.getField('Note')).toHaveValue('Birthday cake');
});

test('a draft that crashes its form is not restored again', async ({ app, user, page }) => {
  await user.createAccount();
  await app.open(user);
  await app.tap('Add transaction');
  await app.fill('Amount', '45.3');
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/drafts/'))!;
    localStorage.setItem(key, localStorage.getItem(key)!.replace('"45.3"', '{}'));
  });
  await page.reload();

  await app.tap('Back to Home');
  await app.tap('Add transaction');

  await expect(app.getField('Amount')).toHaveValue('');
});
