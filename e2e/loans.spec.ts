import { API_URL } from './support/addresses';
import { getToday } from './support/api';
import { expect, test } from './support/app';
import { addMonthsToDate } from '../src/domain/dates';

async function createAccountWithLoan(user, fields = {}) {
  const account = await user.createAccount({ openingBalanceMinor: 20_000_00 });
  return user.createLoan(account, fields);
}

async function openPrepaymentForm(app, user) {
  await createAccountWithLoan(user);
  await app.open(user);
  await app.tap('Loans');
  await app.tap(/^Car loan/);
  await app.tap('Pay extra');
}

async function openLoanForm(app, user) {
  await user.createAccount();
  await app.open(user);
  await app.tap('Loans');
  await app.tap('Add loan');
  await app.fill('Name', 'Car loan');
  await app.fill('Principal', '12,000.00');
  await app.fill('Annual rate, %', '12');
  await app.fill('Term, months', '12');
}

test('acceptance 8: the EMI is 1,066.19, and one payment makes progress 1/12', async ({
  app,
  user,
}) => {
  await openLoanForm(app, user);
  await expect(app.getText('1,066.19 EUR')).toBeVisible();
  await app.save();

  await app.tap(/^Car loan/);
  await app.tap('Record payment');
  await app.save();

  await expect(app.getText('1/12 instalments paid')).toBeVisible();
  await expect(app.getText('11,053.81 EUR')).toBeVisible();
});

test('a part-paid loan starts from the suggested balance and adds no transaction', async ({
  app,
  user,
}) => {
  await openLoanForm(app, user);

  await app.toggle('I have already paid some of it');
  await app.fill('Instalments paid so far', '1');
  await expect(app.getField('Balance left after those')).toHaveValue('11053.81');
  await app.save();

  await expect(app.getButton(/^Car loan/)).toContainText('1/12 instalments paid');
  expect((await user.sync()).transactions).toEqual([]);
});

test('a due installment is recorded from Home, and costs net worth only its interest', async ({
  app,
  user,
}) => {
  await createAccountWithLoan(user, { startDate: addMonthsToDate(getToday(), -1) });
  await app.open(user);
  await expect(app.getText('8,000.00 EUR')).toBeVisible();

  await app.tap('Record payment on Car loan');
  await app.save();

  await expect(app.getText('7,880.00 EUR')).toBeVisible();
});

test('paying extra previews the savings and is not an installment', async ({ app, user }) => {
  await openPrepaymentForm(app, user);

  await app.fill('Amount', '12000');
  await expect(app.getSheet('Pay extra')).toContainText(
    'Interest saved794.23 EURTime saved12 months',
  );
  await app.fill('Amount', '2000');
  await app.save();

  await expect(app.getText('10,000.00 EUR')).toBeVisible();
  await expect(app.getText('0/12 instalments paid')).toBeVisible();
});

test('a 600-month schedule renders only the rows near the screen', async ({ app, user, page }) => {
  await createAccountWithLoan(user, { termMonths: 600 });
  await app.open(user);
  await app.tap('Loans');

  await app.tap(/^Car loan/);

  const rows = page.getByText(/^Principal .* · Interest/);
  await rows.first().waitFor();
  expect(await rows.count()).toBeLessThan(40);
});

test('the preview of an extra payment holds while it is being saved', async ({
  app,
  user,
  page,
}) => {
  await openPrepaymentForm(app, user);
  await app.fill('Amount', '12000');
  await page.route(`${API_URL}/transactions`, () => undefined);

  await Promise.all([page.waitForRequest(`${API_URL}/transactions`), app.tap('Save')]);

  await expect(app.getSheet('Pay extra')).toContainText('Interest saved794.23 EUR');
});
