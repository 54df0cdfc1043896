import { ApiUser } from './support/api';
import { expect, test } from './support/app';
import { setPin } from './support/pin';

async function openSettings(app, user, row?) {
  await app.open(user);
  await app.tap('Settings');
  if (row) await app.tap(new RegExp(row));
}

async function returnHome(app) {
  await app.tap('Back');
  await expect(app.getText('Signed in')).toBeVisible();
  await app.tap('Back');
}

test('acceptance 7: adding a home currency changes no balance and shows the home column', async ({
  app,
}) => {
  const user = await ApiUser.create('EUR', null);
  await user.createTransaction(await user.createAccount({ openingBalanceMinor: 100_00 }));
  const before = await user.sync();
  await openSettings(app, user, 'Currencies');

  await expect(
    app.getText('Your records use EUR, so it cannot be changed or removed.'),
  ).toBeVisible();
  await app.choose('Home currency', 'Philippine');
  await expect(app.getButton('Swap host and home')).toBeEnabled();
  await returnHome(app);

  await expect(app.getText('87.50 EUR')).toBeVisible();
  await expect(app.getText(/^Home · PHP$/)).toBeVisible();
  const { accounts, transactions, profile } = await user.sync();
  expect([accounts, transactions, profile.homeCurrency]).toEqual([
    before.accounts,
    before.transactions,
    'PHP',
  ]);
});

test('swapping currencies shows net worth in the other one', async ({ app, user }) => {
  await user.createAccount({ openingBalanceMinor: 200_00 });
  await user.createAccount({ currency: 'PHP', openingBalanceMinor: 10_000_00 });
  await openSettings(app, user, 'Currencies');

  await app.tap('Swap host and home');
  await expect(app.page.getByLabel('Host currency: Philippine Peso')).toBeVisible();
  await returnHome(app);

  await expect(app.getText('30,000.00 PHP')).toBeVisible();
});

test('a subcategory is created with its icon and color', async ({ app, user }) => {
  const parent = await user.createCategory();
  await openSettings(app, user, 'Categories');

  await app.tap('Add category');
  await app.fill('Name', 'groceries');
  await app.tap('Save');
  await expect(app.getText('You already have a category with this name here.')).toBeVisible();
  await app.fill('Name', 'Coffee');
  await app.choose('Inside', 'Groceries');
  await app.select('Brown');
  await app.select('Cup');
  await app.save();

  await expect(app.getButton('Coffee')).toBeVisible();
  expect((await user.sync()).categories).toContainEqual(
    expect.objectContaining({ name: 'Coffee', parentId: parent.id, icon: 'cafe', color: 'brown' }),
  );
});

test('deleting a category says what follows, and keeps its transactions', async ({ app, user }) => {
  const { id: categoryId } = await user.createCategory();
  await user.createCategory({ name: 'Coffee', parentId: categoryId });
  await user.createRecord('budgets', { categoryId, currency: 'EUR', limitMinor: 100_00 });
  await user.createTransaction(await user.createAccount(), { categoryId });
  await openSettings(app, user, 'Categories');

  await app.tap('Groceries');
  await app.tap('Delete');
  await expect(app.page.getByRole('alertdialog')).toContainText(
    'become Uncategorized. Its budget is deleted. Its subcategory moves to the top level.',
  );
  await app.answerDialog('Delete');

  await expect
    .poll(() => user.sync())
    .toMatchObject({
      budgets: [],
      categories: [{ name: 'Coffee', parentId: null }],
      transactions: [{ categoryId: null }],
    });
});

test('a payee is renamed, but not to the name of another', async ({ app, user }) => {
  const account = await user.createAccount();
  await user.createTransaction(account, { payeeName: 'Bakery' });
  await user.createTransaction(account, { payeeName: 'Café Nord' });
  await openSettings(app, user, 'Payees');

  await app.page.getByRole('searchbox', { name: 'Search payees' }).fill('cafe');
  await expect(app.getButton(/Bakery/)).toBeHidden();
  await app.tap(/Café Nord/);
  await app.fill('Name', ' bakery');
  await app.tap('Save');
  await expect(app.getText('Another payee already has that name.')).toBeVisible();
  await app.fill('Name', 'Café Sud');
  await app.save();

  await expect(app.getText('Café Sud')).toBeVisible();
  expect((await user.sync()).payees.map(({ name }) => name).sort()).toEqual(['Bakery', 'Café Sud']);
});

test('the dark appearance survives a restart', async ({ app, user }) => {
  await openSettings(app, user);

  await app.select('Dark');
  await expect(app.getText('Settings')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await app.page.reload();
  await app.tap('Settings');

  await expect(app.getText('Settings')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('signing out warns of a waiting entry, and leaves nothing for the next user', async ({
  app,
  user,
}) => {
  const nextUser = await ApiUser.create();
  await user.createAccount({ name: 'Holiday fund' });
  await openSettings(app, user, 'Currencies');
  await app.goOffline();
  await app.tap('Swap host and home');
  await expect(app.getText('Offline. 1 entry is waiting to be sent.')).toBeVisible();
  await app.tap('Back');

  await app.tap('Sign out');
  await app.answerDialog('Sign out anyway');
  await app.goOnline();
  await app.signInWithCode(nextUser.email);

  await expect(app.getButton('Add your first account')).toBeVisible();
  expect(await app.readStorage()).not.toMatch(new RegExp(`${user.uid}|${user.email}|Holiday fund`));
});

test('acceptance 12: Delete all data empties accounts, transactions and budgets', async ({
  app,
  user,
}) => {
  const { id: categoryId } = await user.createCategory();
  await user.createRecord('budgets', { categoryId, currency: 'EUR', limitMinor: 100_00 });
  await user.createTransaction(await user.createAccount({ name: 'Holiday fund' }), { categoryId });
  await openSettings(app, user);

  await app.tap('Delete all data');
  await app.answerDialog('Delete all data');
  await expect(app.getToast()).toContainText('All data was deleted.');
  await app.tap('Back');

  await expect(app.getButton('Add your first account')).toBeVisible();
  expect(await user.sync()).toMatchObject({ accounts: [], transactions: [], budgets: [] });
  expect(await app.readStorage()).not.toMatch(/Holiday fund|Groceries|limitMinor/);
});

test('Delete account removes the login and returns to Sign in', async ({ app, user }) => {
  await user.createAccount();
  await openSettings(app, user);

  await app.tap('Delete account');
  await app.answerDialog('Delete account');

  await expect(app.getButton('Send me a code')).toBeVisible();
  await expect.poll(() => app.readStorage()).not.toContain(user.uid);
  expect(await (await ApiUser.signIn(user.email)).sync()).toMatchObject({
    profile: null,
    accounts: [],
  });
});

for (const action of ['Delete all data', 'Delete account']) {
  test(`${action} deletes nothing without the current PIN`, async ({ app, user }) => {
    await setPin(user);
    await user.createAccount();
    await openSettings(app, user);

    await app.tap(action);
    await app.answerDialog(action);
    await expect(app.getText('Confirm it’s you')).toBeVisible();
    await app.tap('Back');

    await expect(app.getButton(action)).toBeEnabled();
    expect((await user.sync()).accounts).toHaveLength(1);
  });
}
