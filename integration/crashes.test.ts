import { randomUUID } from 'node:crypto';

import { ApiServer, fetchServerLedger } from './support/apiServer';
import { PostgresInstance } from './support/postgresInstance';
import { waitUntil } from './support/processes';
import { listRecords } from './support/randomWrites';
import { buildAccount, buildTransaction } from '../src/testing/factories';
import type { HeadlessApp } from '../src/testing/headlessApp';
import { buildCreation } from '../src/testing/writeFactories';

const AMOUNTS = Array.from({ length: 100 }, (_, index) => index + 1);
const SAVE_COUNT_BEFORE_CRASH = 10;

const postgres = new PostgresInstance();
let server: ApiServer;

beforeAll(async () => {
  await postgres.create();
  server = new ApiServer(postgres.url);
  await server.start({ isTemporary: false });
});
afterEach(() => server.stopApps());
afterAll(async () => {
  await server.stop();
  await postgres.remove();
});

test('killing the server during a run of saves loses none and doubles none', async () => {
  const [app] = await server.createApps(1);
  await startSaves(app);

  await server.stop('SIGKILL');
  await waitUntil(() => app.state.syncFailure === 'network');
  await server.start({ isTemporary: false });

  await expectEachSaveOnce(app);
});

test('killing PostgreSQL during a run of saves loses none and doubles none', async () => {
  const [app] = await server.createApps(1);
  await startSaves(app);

  await postgres.kill();
  await waitUntil(() => app.state.syncFailure === 'server');
  await postgres.start();

  await expectEachSaveOnce(app);
  expect(postgres.readLog()).toContain('automatic recovery in progress');
});

/** Queues one expense for each amount, and returns while they are being sent. */
async function startSaves(app: HeadlessApp) {
  const account = buildAccount({ id: randomUUID() });
  await app.save(buildCreation('accounts', account));
  for (const amountMinor of AMOUNTS) {
    const transaction = buildTransaction(account, { id: randomUUID(), amountMinor });
    const write = buildCreation('transactions', transaction, { payeeName: 'Bakery' });
    await app.session.sync.enqueue(write, randomUUID());
  }
  await waitUntil(() => app.state.acceptedRequestIds.size >= SAVE_COUNT_BEFORE_CRASH);
}

async function expectEachSaveOnce(app: HeadlessApp) {
  expect(app.state.acceptedRequestIds.size).toBeLessThan(AMOUNTS.length);
  await waitUntil(async () => {
    await app.sync();
    return app.state.syncFailure === null;
  });

  const ledger = await fetchServerLedger(app);
  const amounts = listRecords(ledger, 'transactions').map(({ amountMinor }) => amountMinor);
  const { data } = await app.session.api.get('/sync');
  expect(amounts.sort((left, right) => left - right)).toEqual(AMOUNTS);
  expect(data.payees).toMatchObject([{ name: 'Bakery', useCount: 100 }]);
  expect(app.state.cache).toEqual(ledger);
  expect(app.state.outbox).toEqual([]);
}
