// Every private name contains SENTINEL, and every private amount is in the millions. Visible amounts
// are small, so a total that includes a private amount has seven digits in either currency.
import { getToday } from './support/api';
import { expect, test } from './support/app';
import { enterPin, setPin } from './support/pin';
import { PHOTO_PATH, pickPhoto } from './support/receipts';
import { listRouteVisits, visitRoute } from './support/routes';

const LEAK = /SENTINEL|\d,\d{3},\d{3}|(?<![\w.-])\d{7,}\.\d\d/i;

async function createLedger(user) {
  await setPin(user);
  const main = await user.createAccount({ openingBalanceMinor: 500_00 });
  const euros = await user.createAccount({
    name: 'SENTINEL euros',
    private: true,
    openingBalanceMinor: 71_000_000_00,
  });
  const pesos = await user.createAccount({
    name: 'SENTINEL pesos',
    private: true,
    currency: 'PHP',
  });
  const category = await user.createCategory();
  await user.createRecord('budgets', {
    categoryId: category.id,
    currency: 'EUR',
    limitMinor: 100_00,
  });
  await user.createTransaction(main, {
    amountMinor: 20_00,
    categoryId: category.id,
    payeeName: 'Bakery',
  });

  const privateFields = { payeeName: 'SENTINEL payee', note: 'SENTINEL note' };
  const expense = await user.createTransaction(euros, {
    ...privateFields,
    amountMinor: 5_500_000_00,
    categoryId: category.id,
  });
  await user.createTransaction(euros, {
    ...privateFields,
    type: 'income',
    amountMinor: 9_100_000_00,
  });
  await user.createTransaction(main, {
    ...privateFields,
    type: 'transfer',
    toAccountId: pesos.id,
    amountMinor: 30_00,
    toAmountMinor: 830_000_000_00,
  });
  await user.createTransaction(pesos, {
    ...privateFields,
    type: 'transfer',
    toAccountId: main.id,
    amountMinor: 240_000_000_00,
    toAmountMinor: 40_00,
  });

  const loanTerms = {
    currency: 'EUR',
    principalMinor: 33_000_000_00,
    annualRatePct: '5',
    termMonths: 12,
    startDate: '2024-01-05',
  };
  await user.createRecord('loans', { ...loanTerms, name: 'SENTINEL loan', accountId: euros.id });
  const loan = await user.createRecord('loans', {
    ...loanTerms,
    name: 'SENTINEL loan paid in private',
    accountId: main.id,
  });
  await user.createTransaction(euros, { amountMinor: 2_900_000_00, loanId: loan.id });

  const schedule = { frequency: 'monthly', startDate: getToday(), nextDue: getToday() };
  await user.createRecord('recurring-rules', {
    ...schedule,
    template: { ...privateFields, type: 'expense', accountId: euros.id, amountMinor: 1_700_000_00 },
  });
  await user.createRecord('recurring-rules', {
    ...schedule,
    template: {
      ...privateFields,
      type: 'transfer',
      accountId: main.id,
      toAccountId: euros.id,
      amountMinor: 1_900_000_00,
    },
  });
  return { main, expense };
}

/** Returns all text, labels and input values in the page, covered screens included. */
function readPageText(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('body *:not(script)')]
      .flatMap((element) => [
        element.children.length === 0 && element.textContent,
        element.firstChild?.nodeValue,
        element.ariaLabel,
        (element as HTMLInputElement).value,
      ])
      .filter(Boolean)
      .join('\n'),
  );
}

async function unlock(app) {
  await visitRoute(app, { name: 'PrivateSpace' });
  await enterPin(app);
  await app.getText('SENTINEL euros').waitFor();
}

function lock(app) {
  return app.page.evaluate(() =>
    globalThis.twoShores.controller.store.getState().session.privateSpace.lock(),
  );
}

/** Opens each picker and filter of the current screen in turn, and returns the text of all. */
async function readPickerTexts(app) {
  const texts = [];
  const pickers = app.page.getByRole('button', {
    name: /^(Account|Category|Month|From|To|Paid from)\b.*:|^(Account|Category|Month)$/,
    disabled: false,
  });
  for (const picker of await pickers.all()) {
    await picker.click();
    await app.page.getByRole('radio').last().waitFor();
    texts.push(await readPageText(app.page));
    await app.tap('Close');
  }
  return texts;
}

test('after locking, no route or picker shows a private name or a total that includes one', async ({
  app,
  user,
  page,
}) => {
  test.slow();
  await createLedger(user);
  await app.open(user);
  const visits = await listRouteVisits(app, await user.sync());
  await unlock(app);
  await visitRoute(app, { name: 'Tabs' });
  expect(await readPageText(page)).toMatch(LEAK);

  await lock(app);

  for (const visit of visits) {
    await visitRoute(app, visit);
    const text = [await readPageText(page), ...(await readPickerTexts(app))].join('\n');
    expect.soft(text.match(LEAK)?.[0], visit.label).toBeUndefined();
    expect.soft(text, visit.label).not.toContain('Something went wrong');
  }
});

test.describe('while locked', () => {
  test.beforeEach(async ({ app, user }) => {
    await createLedger(user);
    await app.open(user);
    await app.getText('Net worth').waitFor();
  });

  test('net worth and the budget count only visible money', async ({ app }) => {
    await expect(app.getText('490.00 EUR')).toBeVisible();
    await expect(app.getButton(/^Groceries/)).toContainText('20%');
  });

  for (const query of ['sentinel', '5500000', '830000000']) {
    test(`a search for "${query}" finds nothing`, async ({ app, page }) => {
      await app.openTab('Transactions');
      await app.getButton(/Bakery/).waitFor();

      await page.getByRole('searchbox').fill(query);

      await expect(app.getText('Nothing found')).toBeVisible();
    });
  }

  for (const format of ['CSV', 'JSON']) {
    test(`the ${format} export has private data only after unlocking`, async ({ app }) => {
      await visitRoute(app, { name: 'Export' });
      await expect(app.getText('Private accounts are left out')).toBeVisible();
      expect(await app.download(`Export ${format}`)).not.toMatch(
        /SENTINEL|Minor": \d{9}|\d{7}\.\d\d/,
      );

      await unlock(app);

      await visitRoute(app, { name: 'Export' });
      await expect(app.getText('Private accounts are included')).toBeVisible();
      expect(await app.download(`Export ${format}`)).toContain('SENTINEL note');
    });
  }
});

test('a draft on a private account is hidden while locked, and returns after unlocking', async ({
  app,
  user,
  page,
}) => {
  await createLedger(user);
  await app.open(user);
  await app.getText('Net worth').waitFor();
  await unlock(app);
  await visitRoute(app, { name: 'TransactionForm' });
  await app.choose('Account', 'SENTINEL euros');
  await app.fill('Note', 'SENTINEL draft');

  await lock(app);

  await expect(app.getButton('Save')).toBeHidden();
  await visitRoute(app, { name: 'TransactionForm' });
  expect(await readPageText(page)).not.toMatch(LEAK);
  await unlock(app);
  await visitRoute(app, { name: 'TransactionForm' });
  await expect(app.getField('Note')).toHaveValue('SENTINEL draft');
});

test('locking closes the receipt of a private transaction, and no trace of it remains', async ({
  app,
  user,
  page,
}) => {
  const { expense } = await createLedger(user);
  const form = { name: 'TransactionForm', params: { id: expense.id } };
  await app.open(user);
  await app.getText('Net worth').waitFor();
  await unlock(app);
  await visitRoute(app, form);
  await pickPhoto(app, PHOTO_PATH);
  await app.getButton('View receipt').waitFor();
  await app.save();
  await expect
    .poll(async () => (await user.sync()).transactions.some(({ receiptId }) => receiptId))
    .toBe(true);
  await visitRoute(app, form);
  await app.tap('View receipt');
  const photo = page.getByAltText('Photo of the receipt');
  await expect(photo).toHaveJSProperty('naturalWidth', 240);

  await lock(app);

  await expect(photo).toHaveCount(0);
  for (const route of [form, { name: 'Tabs', params: { screen: 'Transactions' } }]) {
    await visitRoute(app, route);
    await expect(page.getByTestId('receipt-thumbnail')).toHaveCount(0);
    expect(await readPageText(page)).not.toMatch(/receipt/i);
  }
});

test('locking clears a search for a private payee', async ({ app, user, page }) => {
  await createLedger(user);
  await app.open(user);
  await app.getText('Net worth').waitFor();
  await unlock(app);
  await visitRoute(app, { name: 'Payees' });
  await page.getByRole('searchbox').fill('SENTINEL');

  await lock(app);

  await expect(app.getButton(/Bakery/)).toBeVisible();
  expect(await readPageText(page)).not.toMatch(LEAK);
});

test('a draft whose account became private is set aside until unlocking', async ({ app, user }) => {
  await createLedger(user);
  const wallet = await user.createAccount({ name: 'Wallet' });
  await app.open(user);
  await app.tap('Add transaction');
  await app.choose('Account', 'Wallet');
  await app.fill('Note', 'SENTINEL draft');
  await app.tap('Close');
  await app.openTab('Accounts');
  await user.request('PATCH', `/accounts/${wallet.id}`, { private: true });
  await expect(app.getButton(/^Wallet/)).toBeHidden();

  await app.tap('Add transaction');

  await expect(app.getField('Note')).toHaveValue('');
  await unlock(app);
  await visitRoute(app, { name: 'TransactionForm' });
  await expect(app.getField('Note')).toHaveValue('SENTINEL draft');
});

test('locking closes a confirmation that names a private account', async ({ app, user, page }) => {
  const { main } = await createLedger(user);
  await app.open(user);
  await app.getText('Net worth').waitFor();
  await unlock(app);
  await visitRoute(app, { name: 'AccountDetail', params: { id: main.id } });
  await app.tap('Delete');
  await page.getByText(/“SENTINEL loan paid in private”/).waitFor();

  await lock(app);

  await expect(app.getButton('Delete')).toBeEnabled();
  expect(await readPageText(page)).not.toMatch(LEAK);
});
