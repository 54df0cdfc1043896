import { selectLatestRate } from '../store/selectors';
import { buildAccount, buildProfile, buildTransaction } from '../testing/factories';
import { NO_REPLY, startStubbedApp } from '../testing/stubApi';
import { installFakeClock } from '../testing/timing';
import { buildCreation } from '../testing/writeFactories';

const TWELVE_HOURS_MS = 12 * 60 * 60 * 1000;

installFakeClock();

function serveRate(api, rate: string) {
  const history = { rates: [{ rateDate: '2027-01-07', rate: '89' }] };
  api.handleRates = ({ line }) => ({
    status: 200,
    data: line === 'GET /rates' ? { rateDate: '2027-01-08', rate } : history,
  });
}

/** The app has cached the rate 90, and the server now has 91. Writes stay queued. */
async function startWithCachedRate() {
  const { api, app } = await startStubbedApp({ profile: buildProfile() });
  serveRate(api, '90');
  await restartAfter(app, 0);
  serveRate(api, '91');
  api.handleWrite = () => NO_REPLY;
  return { api, app };
}

async function restartAfter(app, elapsedMs: number) {
  jest.setSystemTime(Date.now() + elapsedMs);
  await app.restart();
  await jest.advanceTimersByTimeAsync(0);
}

async function saveOffline(app, write) {
  await app.save(write);
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ['exactly 12 hours old is kept', TWELVE_HOURS_MS, '90'],
  ['over 12 hours old is refreshed', TWELVE_HOURS_MS + 1, '91'],
  ['from the future is refreshed', -1, '91'],
])('on opening, a cache %s', async (_name, elapsedMs, expectedRate) => {
  const { app } = await startWithCachedRate();

  await restartAfter(app, elapsedMs);

  expect(selectLatestRate(app.state).rate).toBe(expectedRate);
});

test('offline, an expired cache is kept and marked as stale', async () => {
  const { api, app } = await startWithCachedRate();
  api.handleRates = () => NO_REPLY;

  await restartAfter(app, 2 * TWELVE_HOURS_MS);

  expect(selectLatestRate(app.state)).toMatchObject({ rate: '90', rateDate: '2027-01-08' });
  expect(app.state.isRateStale).toBe(true);
});

test('offline without a cache, there is no rate until the connection returns', async () => {
  const { api, app } = await startStubbedApp({ profile: buildProfile() });
  expect(selectLatestRate(app.state)).toBeNull();
  serveRate(api, '90');

  app.device.network.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectLatestRate(app.state).rate).toBe('90');
  expect(app.state.isRateStale).toBe(false);
});

test('rates that cannot be stored are still shown', async () => {
  const { api, app } = await startStubbedApp({ profile: buildProfile() });
  serveRate(api, '90');
  app.storage.failAfter(0);

  app.device.network.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectLatestRate(app.state).rate).toBe('90');
});

test.each([
  ['2026-06-15', '2025-12-01'],
  ['2020-03-15', '2020-02-01'],
])('with a transaction on %s, the history starts on %s', async (date, expectedStartDate) => {
  const { app } = await startWithCachedRate();

  await saveOffline(app, buildCreation('transactions', buildTransaction(buildAccount(), { date })));

  expect(app.state.rateCache.startDate).toBe(expectedStartDate);
});

test('swapping host and home keeps the cache', async () => {
  const { app } = await startWithCachedRate();

  await saveOffline(app, {
    action: 'saveProfile',
    fields: { hostCurrency: 'INR', homeCurrency: 'EUR' },
  });

  expect(selectLatestRate(app.state)).toMatchObject({ base: 'EUR', quote: 'INR', rate: '90' });
});

test('another currency pair never shows the cached rate', async () => {
  const { api, app } = await startWithCachedRate();
  api.handleRates = () => NO_REPLY;

  await saveOffline(app, {
    action: 'saveProfile',
    fields: { hostCurrency: 'EUR', homeCurrency: 'USD' },
  });

  expect(selectLatestRate(app.state)).toBeNull();
});
