import { ApiUser, setRates } from './support/api';
import { expect, test } from './support/app';
import { dragChartTo } from './support/charts';
import { blockRates } from './support/rates';

test.beforeAll(() =>
  setRates('KES', { '2025-01-01': '90', '2025-03-20': '100', '2025-04-10': '125' }),
);

test.beforeEach(({ page }) => page.clock.setFixedTime(new Date(2025, 3, 15, 12)));

async function createAccounts() {
  const user = await ApiUser.create('EUR', 'KES');
  const host = await user.createAccount({ openingBalanceMinor: 5_000_00 });
  const home = await user.createAccount({
    name: 'Household',
    currency: 'KES',
    openingBalanceMinor: 99_000_00,
  });
  return { user, host, home };
}

async function createMarchLedger() {
  const { user, host, home } = await createAccounts();
  const { id: categoryId } = await user.createCategory({ name: 'Health' });
  await user.createTransaction(host, { type: 'income', amountMinor: 2_000_00, date: '2025-03-01' });
  await user.createTransaction(host, { amountMinor: 300_00, date: '2025-03-02' });
  await user.createTransaction(home, { amountMinor: 9_000_00, date: '2025-03-03', categoryId });
  return user;
}

async function createRemittanceLedger() {
  const { user, host, home } = await createAccounts();
  const { id: payeeId } = await user.createRecord('payees', { name: 'Transfer app' });
  await user.createTransaction(host, {
    type: 'transfer',
    toAccountId: home.id,
    amountMinor: 1_000_00,
    toAmountMinor: 89_100_00,
    date: '2025-02-10',
    payeeId,
  });
  await user.createTransaction(host, {
    isRemittance: true,
    amountMinor: 200_00,
    toAmountMinor: 19_200_00,
    date: '2025-03-25',
  });
  return user;
}

async function openMarch(app, user) {
  await app.open(user);
  await app.tap('Monthly');
  await app.tap('Previous month');
}

test('Monthly picture values a closed month at its own rates', async ({ app, page }) => {
  await openMarch(app, await createMarchLedger());

  await expect(app.getText('+2,000.00')).toBeVisible();
  await expect(app.getText('−400.00')).toBeVisible();
  await expect(app.getText('≈ 144,000.00 KES')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Spent/ })).toHaveAccessibleName(
    'Spent 400.00 EUR: Uncategorized 300.00 EUR, Health 100.00 EUR',
  );
  const change = page.getByTestId('net-worth-change');
  await expect(change).toContainText('+1,500.00 EUR≈ 150,000.00 KES');
  await expect(change).toContainText('Income minus expense+1,600.00');
  await expect(change).toContainText('Exchange rate moved−100.00');
});

test('a category of Monthly picture leads to its transactions', async ({ app }) => {
  await openMarch(app, await createMarchLedger());

  await app.tap(/^Health 25\.0%/);

  await expect(app.getButton(/Household.*−9,000\.00/)).toBeVisible();
});

test('without a rate, Monthly picture shows each currency’s own figures', async ({ app, page }) => {
  await blockRates(page);

  await openMarch(app, await createMarchLedger());

  await expect(app.getButton('Health 9,000.00 KES')).toBeVisible();
  await expect(page.getByTestId('net-worth-change')).toContainText(
    '+1,700.00 EUR−9,000.00 KESrate unavailable',
  );
});

test('a month before the earliest rate is labelled an estimate', async ({ app }) => {
  const { user } = await createAccounts();
  await openMarch(app, user);
  await expect(app.getText(/^Estimate:/)).toBeHidden();

  await app.tap('Previous month');
  await app.tap('Previous month');

  await expect(app.getText(/^Estimate:/)).toBeVisible();
});

test('Sent home totals a year and ranks the providers by cost', async ({ app, page }) => {
  await app.open(await createRemittanceLedger());

  await app.tap('Sent home');

  await expect(app.getText('1,200.00 EUR')).toBeVisible();
  await expect(app.getText('108,300.00 KES')).toBeVisible();
  await expect(page.getByTestId('remittance-cost')).toContainText('18.00 EUR1.5% on average');
  await expect(page.getByTestId('providers')).toContainText(
    /Transfer app.*1\.0%.*No provider.*4\.0%/,
  );
  const chart = page.getByRole('img', { name: /^Arrived/ });
  await expect(chart).toHaveAccessibleName(
    'Arrived each month: February 89,100.00 KES, March 19,200.00 KES',
  );
  await dragChartTo(chart, 0.125);
  await expect(app.getText('Sent in February')).toBeVisible();
  await expect(app.getText('89,100.00 KES')).toBeVisible();
});

test('a remittance opens its transaction', async ({ app }) => {
  await app.open(await createRemittanceLedger());
  await app.tap('Sent home');

  await app.tap(/^10 February 1 EUR = 89\.10 KES/);

  await expect(app.getField('Amount')).toHaveValue('1000.00');
});

test('the rate opens its history, and the converter works both ways', async ({ app, page }) => {
  await app.open((await createAccounts()).user);

  await app.tap(/1 EUR = 125\.00 KES · 10 Apr/);

  await expect(page.getByRole('img', { name: /^1 EUR in KES/ })).toHaveAccessibleName(
    '1 EUR in KES: from 90.00 on 1 January to 125.00 on 10 April. Lowest 90.00, highest 125.00.',
  );
  await expect(page.getByTestId('rate-statistics')).toContainText('Change+38.9%');
  await app.fill('Euro', '12,5');
  await expect(app.getField('Kenyan Shilling')).toHaveValue('1562.50');
  await app.fill('Kenyan Shilling', '50,000');
  await expect(app.getField('Euro')).toHaveValue('400.00');
  await app.fill('Euro', '1.275');
  await expect(app.getText(/two decimals/)).toBeVisible();
  await expect(app.getField('Kenyan Shilling')).toHaveValue('');
});
