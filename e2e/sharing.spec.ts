import { ApiUser, generateEmail, listMail } from './support/api';
import { expect, test } from './support/app';
import { setPin } from './support/pin';

const ACCOUNT_FIELDS = { name: 'Household', type: 'bank', currency: 'EUR' };

/** Opens an account that `owner` shares with `viewer`, on the viewer's device. */
async function openSharedAccount(app, viewer) {
  const owner = await ApiUser.create();
  const account = await owner.createAccount({
    ...ACCOUNT_FIELDS,
    shared: true,
    openingBalanceMinor: 100_00,
  });
  const transaction = await owner.createTransaction(account, { note: 'School books' });
  const link = await owner.request('POST', '/family/invite', { email: viewer.email });
  await viewer.request('POST', `/family/${link.id}/accept`);
  await app.open(viewer);
  await app.openTab('Shared');
  await app.tap(/Household/);
  await expect(app.getText('School books')).toBeVisible();
  return { owner, account, transaction, link };
}

test('acceptance 9: a viewer has no edit controls, and the server rejects a write', async ({
  app,
  user,
  page,
}) => {
  const { account, transaction } = await openSharedAccount(app, user);

  await expect(page.getByTestId('account-balance')).toHaveText('87.50 EUR');
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(app.getButton('Back')).toBeVisible();
  expect(
    await user.requestStatus('PUT', `/accounts/${account.id}`, { ...ACCOUNT_FIELDS, name: 'Mine' }),
  ).toBe(403);
  expect(await user.requestStatus('DELETE', `/transactions/${transaction.id}`)).toBe(403);
});

test('shared accounts are readable offline and stay out of the viewer’s totals', async ({
  app,
  user,
  page,
}) => {
  await user.createAccount({ openingBalanceMinor: 5_00 });
  await openSharedAccount(app, user);

  await app.goOffline();
  await page.reload();

  await expect(page.getByTestId('net-worth')).toHaveText('5.00 EUR');
  await app.openTab('Shared');
  await app.tap(/Household/);
  await expect(app.getText('School books')).toBeVisible();
});

const ACCESS_CHANGES = {
  revoking: ({ owner, link }) => owner.request('DELETE', `/family/${link.id}`),
  unsharing: ({ owner, account }) =>
    owner.request('PUT', `/accounts/${account.id}`, { ...ACCOUNT_FIELDS, shared: false }),
  'making the account private': async ({ owner, account }) => {
    await setPin(owner);
    await owner.request('PUT', `/accounts/${account.id}`, { ...ACCOUNT_FIELDS, private: true });
  },
};

for (const [name, changeAccess] of Object.entries(ACCESS_CHANGES)) {
  test(`${name} clears the viewer’s open screen and storage`, async ({ app, user, page }) => {
    await changeAccess(await openSharedAccount(app, user));

    await expect(page.getByText(/Household|School books/)).toHaveCount(0);
    await expect(page.getByRole('tab', { name: 'Shared' })).toBeVisible();
    await expect.poll(() => app.readStorage()).not.toMatch(/Household|School books/);
  });
}

test('an invited newcomer views the accounts without Setup, and sets up later', async ({
  app,
  user,
  openSecondDevice,
}) => {
  const email = generateEmail();
  const account = await user.createAccount({ name: 'Household', shared: true });
  const unshared = await user.createAccount({ name: 'Savings' });
  await user.createTransaction(unshared, { type: 'transfer', toAccountId: account.id });
  await app.open(user);
  await app.openTab('Shared');
  await app.tap('Invite by e-mail');
  await app.fill('E-mail', ` ${email.toUpperCase()} `);
  await app.tap('Send invitation');
  await expect(app.getText(/^Invited /)).toBeVisible();

  const viewerApp = await openSecondDevice(await ApiUser.signIn(email));
  await viewerApp.tap('Accept');
  await viewerApp.tap(/Household/);
  await expect(viewerApp.getText(/another account/i)).toBeVisible();
  await expect(app.getText('Can view 1 account')).toBeVisible();

  await viewerApp.tap('Back');
  await viewerApp.tap(/Track your own money/);
  await viewerApp.choose('Host currency', 'Euro');
  await viewerApp.tap('Get started');
  await viewerApp.openTab('Shared');
  await expect(viewerApp.getText('Household')).toBeVisible();
});

test('the owner resends and withdraws an invitation', async ({ app, user }) => {
  const email = generateEmail();
  await user.request('POST', '/family/invite', { email });
  await app.open(user);
  await app.openTab('Shared');

  await app.tap(`Manage ${email}`);
  await app.answerDialog('Send again');
  await expect.poll(() => listMail(email)).toHaveLength(2);
  await app.tap(`Manage ${email}`);
  await app.answerDialog('Withdraw invitation');

  await expect(app.getText('Keep family in the picture')).toBeVisible();
});

test('inviting one’s own address shows the reason beside the field', async ({ app, user }) => {
  await app.open(user);
  await app.openTab('Shared');
  await app.tap('Invite by e-mail');

  await app.fill('E-mail', user.email);
  await app.tap('Send invitation');

  await expect(app.getSheet('Invite by e-mail')).toContainText('That is your own address.');
});

test('a viewer can leave', async ({ app, user }) => {
  const { owner } = await openSharedAccount(app, user);
  await app.tap('Back');

  await app.tap(`Stop viewing the accounts of ${owner.email}`);
  await app.answerDialog('Leave');

  await expect(app.getText('Household')).toBeHidden();
  expect((await owner.request('GET', '/family')).members).toEqual([]);
});
