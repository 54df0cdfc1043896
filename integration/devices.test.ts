import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ApiServer, fetchServerLedger } from './support/apiServer';
import { FaultyNetwork } from './support/faultyNetwork';
import { runPostgresTool, waitUntil } from './support/processes';
import { listRecords } from './support/randomWrites';
import * as factories from '../src/testing/factories';
import type { HeadlessApp } from '../src/testing/headlessApp';
import {
  buildCreation,
  buildDeletion,
  buildDraft,
  buildUpdate,
} from '../src/testing/writeFactories';

const server = new ApiServer();
const network = new FaultyNetwork();
const dumpDirectory = mkdtempSync(join(tmpdir(), 'twoshores-dump-'));

beforeAll(async () => {
  network.install();
  await server.start();
});
afterEach(() => server.stopApps());
afterAll(async () => {
  await server.stop();
  rmSync(dumpDirectory, { recursive: true });
});

test('a save appears on a second device that is in the foreground', async () => {
  const [phone, tablet] = await server.createApps(2);
  await connectLiveUpdates(tablet);

  const account = await saveAccount(phone, 'Savings');

  await waitUntil(() => tablet.ledger.accounts.size > 0);
  expect(tablet.ledger.accounts.get(account.id).name).toBe('Savings');
});

test('a device that is signed out elsewhere clears its cache at once', async () => {
  const [phone, tablet] = await server.createApps(2);
  await saveAccount(tablet, 'Savings');
  await connectLiveUpdates(tablet);
  const { data } = await phone.session.api.get('/sessions');

  await phone.session.api.delete(
    `/sessions/${data.sessions.find(({ isCurrent }) => !isCurrent).id}`,
  );

  await waitUntil(() => tablet.sessionEndCodes.length > 0);
  expect(tablet.sessionEndCodes).toEqual(['unauthorized']);
  expect(tablet.listKeys(phone.session.credentials.uid)).toEqual([]);
  expect(await tablet.readCredentials()).toBeUndefined();
});

test('deleting all data clears the outbox and drafts of an offline device at its next sync', async () => {
  const [phone, tablet] = await server.createApps(2);
  await saveAccount(tablet, 'Saved online');
  network.setOffline(tablet, true);
  await saveAccount(tablet, 'Saved offline');
  await tablet.session.drafts.put('transaction', buildDraft());
  await phone.session.api.delete('/data');

  network.setOffline(tablet, false);
  await tablet.sync();

  // Family links are kept, and their download may or may not have finished.
  const keys = tablet.listKeys(phone.session.credentials.uid);
  expect(keys.filter((key) => key !== 'shared/links')).toEqual([
    'cache/checkpoint',
    'cache/profile',
  ]);
  expect(tablet.ledger.accounts.size).toBe(0);
  expect((await fetchServerLedger(phone)).accounts.size).toBe(0);
});

test('two offline devices that post the same recurring item create one transaction', async () => {
  const apps = await server.createApps(2);
  const account = await saveAccount(apps[0], 'Main');
  const rule = factories.buildRecurringRule(account, { id: randomUUID() });
  await apps[0].save(buildCreation('recurringRules', rule));
  await apps[1].sync();
  const rent = factories.buildTransaction(account, { id: randomUUID(), recurringId: rule.id });
  for (const app of apps) {
    network.setOffline(app, true);
    await app.save(
      buildCreation('transactions', rent, { recurringNextDue: '2027-02-01' }),
      rent.id,
    );
  }

  for (const app of apps) {
    network.setOffline(app, false);
    await app.sync();
  }

  expect(listRecords(apps[1].ledger, 'transactions')).toMatchObject([{ id: rent.id }]);
  expect(apps[1].ledger.recurringRules.get(rule.id).nextDue).toBe('2027-02-01');
  expect(apps[1].state.outbox).toEqual([]);
});

test('retrying the rejected writes brings back what a restored backup lacks', async () => {
  const [app] = await server.createApps(1);
  const renamed = await saveAccount(app, 'Old name');
  const deleted = await saveAccount(app, 'Closed');
  const dumpPath = join(dumpDirectory, 'backup.sql');
  await runPostgresTool('pg_dump', ['--clean', `--file=${dumpPath}`, server.databaseUrl]);
  const account = await saveAccount(app, 'Savings');
  const transaction = factories.buildTransaction(account, { id: randomUUID() });
  await app.save(buildCreation('transactions', transaction, { payeeName: 'Bakery' }));
  await app.save(buildUpdate('accounts', renamed, { name: 'New name' }));
  await app.save(buildDeletion('accounts', deleted));
  const expectedLedger = app.state.cache;
  await runPostgresTool('psql', [
    '--set=ON_ERROR_STOP=1',
    `--file=${dumpPath}`,
    server.databaseUrl,
  ]);

  await app.sync();
  await app.session.sync.retryRejectedWrites(app.state.outbox.map(({ sequence }) => sequence));
  await app.sync();

  expect(app.rejectionCodes).toEqual(['server_restored']);
  expect(await fetchServerLedger(app)).toEqual(expectedLedger);
  expect(app.state.cache).toEqual(expectedLedger);
  expect(app.state.outbox).toEqual([]);
});

async function saveAccount(app: HeadlessApp, name: string) {
  const account = factories.buildAccount({ id: randomUUID(), name });
  await app.save(buildCreation('accounts', account));
  return account;
}

/** Returns after the download that follows connecting, so that only a signal causes another. */
async function connectLiveUpdates(app: HeadlessApp) {
  await new Promise((resolve) => {
    app.session.live.subscribe('connect', resolve);
    app.device.foreground.emit(true);
  });
  await app.sync();
}
