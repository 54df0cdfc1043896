// The fixture is what version 1 left on a device. A new format gets a migration and a new fixture.
import { selectLatestRate } from './selectors';
import fixture from '../testing/fixtures/storageVersion1.json';
import { HeadlessApp } from '../testing/headlessApp';
import { NO_REPLY, StubApi } from '../testing/stubApi';
import { installFakeClock } from '../testing/timing';

let api: StubApi;
let app: HeadlessApp;

installFakeClock();

beforeEach(async () => {
  api = new StubApi();
  api.handleWrite = api.handleDownload = () => NO_REPLY;
  app = new HeadlessApp('https://api.example.com');
  for (const [key, value] of Object.entries(fixture.storage)) {
    app.storage.values.set(key, JSON.stringify(value));
  }
  await app.device.secureStorage.setItem(
    'credentials',
    JSON.stringify(fixture.secureStorage.credentials),
  );
  await app.controller.start();
  await app.sync();
});

test('version 1 opens with its session, appearance, draft and rates', () => {
  expect(app.session.credentials.email).toBe('owner@example.com');
  expect(app.controller.store.getState().appearance).toBe('dark');
  expect(app.session.drafts.get('transaction').values).toEqual({ amount: '45.3' });
  expect(selectLatestRate(app.state)).toMatchObject({ rate: '90', rateDate: '2027-01-08' });
});

test('version 1 opens with every cached collection', () => {
  const { cache } = app.state;

  expect(cache.profile).toMatchObject({ hostCurrency: 'EUR', homeCurrency: 'INR', pinLength: 4 });
  expect(cache.accounts.get('rupee-account')).toMatchObject({
    name: 'बचत',
    openingBalanceMinor: 90_000_00,
    private: true,
  });
  expect(cache.categories.get('groceries').name).toBe('Groceries');
  expect(cache.payees.get('bakery').name).toBe('Bakery');
  expect(cache.budgets.get('budget').limitMinor).toBe(300_00);
  expect(cache.loans.get('loan')).toMatchObject({ principalMinor: 12_000_00, annualRatePct: '12' });
  expect(cache.recurringRules.get('rule')).toMatchObject({
    nextDue: '2027-02-01',
    template: { amountMinor: 900_00 },
  });
});

test('version 1 opens with its transactions, an interrupted move and a queued creation applied', () => {
  expect(Object.fromEntries(app.ledger.transactionsByMonth)).toMatchObject({
    '2026-11': [
      {
        id: 'expense',
        date: '2026-11-30',
        amountMinor: 12_50,
        note: 'Bread',
        categoryId: 'groceries',
      },
    ],
    '2026-12': [
      {
        id: 'transfer',
        amountMinor: 500_00,
        toAccountId: 'rupee-account',
        toAmountMinor: 44_500_00,
      },
    ],
    '2027-01': [{ id: 'queued', amountMinor: 4_50, payeeId: 'bakery' }],
  });
});

test('version 1 sends its queued writes, keeps its rejected one and continues from its cursor', async () => {
  api.requests = [];
  api.handleWrite = () => ({ status: 200 });

  await app.sync();

  expect(api.requests).toMatchObject([
    { line: 'POST /transactions', body: { clientRequestId: 'creation-request', resetCount: 2 } },
    { line: 'PATCH /accounts/euro-account', body: { name: 'Salary' } },
    { line: 'PUT /profile', body: { hostCurrency: 'INR' } },
    { line: 'GET /sync', params: { since: '2027-01-10T10:00:00.000000Z' } },
  ]);
  expect(app.state.outbox[0].rejection).toEqual({ code: 'account_used_by_loan' });
});
