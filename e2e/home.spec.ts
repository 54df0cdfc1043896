import { format } from 'date-fns';

import { ApiUser, getToday } from './support/api';
import { expect, test } from './support/app';
import { dragChartTo, swipeUp } from './support/charts';
import { blockRates, fulfillRates } from './support/rates';
import { addDaysToDate } from '../src/domain/dates';

const HOUR_MS = 60 * 60 * 1000;

async function createBalances(user, homeCurrency = 'PHP') {
  const account = await user.createAccount({ openingBalanceMinor: 1_000_00 });
  await user.createAccount({
    name: 'Household',
    currency: homeCurrency,
    openingBalanceMinor: 90_000_00,
  });
  return account;
}

test('acceptance 6: net worth combines both currencies at the cached rate', async ({
  app,
  page,
}) => {
  const user = await ApiUser.create('EUR', 'INR');
  await createBalances(user, 'INR');
  // The demo user shares the server's INR rates, so this page gets its own. 1 INR is 0.011 EUR.
  await fulfillRates(page, '90.909090909091');

  await app.open(user);

  await expect(page.getByTestId('net-worth')).toHaveText('1,990.00 EUR');
  await expect(page.getByTestId('net-worth-home')).toHaveText('180,909.09 INR');
  await expect(page.getByTestId('column-EUR')).toContainText('1,000.00');
  await expect(page.getByTestId('column-INR')).toContainText('90,000.00');
});

test('acceptance 11: offline, Home labels the cached rate with its date', async ({
  app,
  page,
  user,
}) => {
  await createBalances(user);
  const rateDate = format(new Date(), 'd MMM');
  await app.open(user);
  await expect(app.getText(`1 EUR = 100.00 PHP · ${rateDate}`)).toBeVisible();

  await app.goOffline();
  await page.reload();

  await expect(app.getText(`1 EUR = 100.00 PHP · rate as of ${rateDate}`)).toBeVisible();
  await expect(page.getByTestId('net-worth')).toHaveText('1,900.00 EUR');
});

test('without a rate, both totals show and the combined one is unavailable', async ({
  app,
  page,
  user,
}) => {
  await createBalances(user);
  await blockRates(page);

  await app.open(user);

  await expect(page.getByTestId('net-worth')).toHaveText('rate unavailable');
  await expect(page.getByTestId('column-EUR')).toContainText('1,000.00');
  await expect(page.getByTestId('column-PHP')).toContainText('90,000.00');
});

test('opening the app refreshes the rate only after 12 hours', async ({ app, page, user }) => {
  await createBalances(user);
  const fetchTime = Date.now();
  await page.clock.setFixedTime(fetchTime);
  await app.open(user);
  await expect(page.getByTestId('net-worth')).toHaveText('1,900.00 EUR');
  const requestUrls = await fulfillRates(page, '90');

  await page.clock.setFixedTime(fetchTime + 12 * HOUR_MS);
  await Promise.all([page.waitForResponse(/\/sync/), page.reload()]);
  await expect(page.getByTestId('net-worth')).toHaveText('1,900.00 EUR');
  expect(requestUrls).toEqual([]);

  await page.clock.setFixedTime(fetchTime + 12 * HOUR_MS + 1);
  await page.reload();
  await expect(page.getByTestId('net-worth')).toHaveText('2,000.00 EUR');
});

test('dragging the chart shows a past net worth until the finger lifts', async ({
  app,
  page,
  user,
}) => {
  const account = await createBalances(user);
  await user.createTransaction(account, {
    amountMinor: 400_00,
    date: addDaysToDate(getToday(), -60),
  });
  await user.createTransaction(account, {
    amountMinor: 250_00,
    date: addDaysToDate(getToday(), -5),
  });
  await app.open(user);
  const chart = page.getByRole('img', { name: /^Net worth/ });
  await expect(chart).toHaveAccessibleName(/from 1,900\.00\sEUR on .* to 1,250\.00\sEUR/);
  await app.select('1 month');

  await dragChartTo(chart, 0.2);
  await expect(app.getText(/^Net worth on \d/)).toBeVisible();
  await expect(page.getByTestId('net-worth')).toHaveText('1,500.00 EUR');
  await expect(page.getByTestId('net-worth-home')).toHaveText('150,000.00 PHP');

  await page.mouse.up();
  await expect(page.getByTestId('net-worth')).toHaveText('1,250.00 EUR');
});

test('a vertical swipe that starts on the chart scrolls Home', async ({ app, page, user }) => {
  await createBalances(user);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(user);
  const chart = page.getByRole('img', { name: /^Net worth/ });
  const { y } = (await chart.boundingBox())!;

  await swipeUp(page, { x: 160, y: y + 70 }, 120);

  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(y - 50);
});

test('a single currency hides the columns, the rate and Sent home', async ({ app, page }) => {
  const user = await ApiUser.create('EUR', null);
  const account = await user.createAccount({ openingBalanceMinor: 100_00 });
  await user.createTransaction(account, { amountMinor: 12_50 });

  await app.open(user);

  await expect(page.getByTestId('net-worth')).toHaveText('87.50 EUR');
  await expect(page.getByTestId('month-totals')).toContainText('Spending−12.50 EUR');
  await expect(page.getByTestId('column-EUR')).toBeHidden();
  await expect(app.getText(/rate/)).toBeHidden();
  await expect(app.getButton('Sent home')).toBeHidden();
});

test('budgets stay reachable without a visible account', async ({ app, user }) => {
  const { id: categoryId } = await user.createCategory();
  await user.createRecord('budgets', { categoryId, currency: 'EUR', limitMinor: 100_00 });
  await app.open(user);

  await app.tap('Budgets');

  await expect(app.getText('0.00 of 100.00 EUR')).toBeVisible();
});
