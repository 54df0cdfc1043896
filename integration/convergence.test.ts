// SYNC_SCHEDULE_COUNT and SYNC_SEED choose the schedules.
import * as fc from 'fast-check';

import { ApiServer, fetchServerLedger } from './support/apiServer';
import { FaultyNetwork, type DeliveredWrite } from './support/faultyNetwork';
import { getLabel, listRecords, WriteGenerator, type Save } from './support/randomWrites';
import type { Ledger } from '../src/domain/ledger';
import { COLLECTIONS } from '../src/domain/records';
import type { HeadlessApp } from '../src/testing/headlessApp';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const SCHEDULE_TIMEOUT_MS = 10_000;
const DEVICE_COUNT = 3;
const STEP_COUNT = 10;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom('create', 'create', 'update', 'update', 'delete', 'post'),
  collection: fc.constantFrom(...COLLECTIONS, 'transactions', 'transactions', 'transactions'),
  selector: fc.nat(59),
  isOffline: fc.constantFrom(false, false, true),
  networkFaults: fc.array(fc.constantFrom('none', 'lostRequest', 'lostReply', 'delayedRequest'), {
    maxLength: 2,
  }),
  deliversDelayedRequests: fc.constantFrom(false, false, true),
  storageFault: fc.constantFrom('none', 'none', 'crash', 'crash', 'transientFailure'),
  writeCountBeforeFault: fc.nat(7),
});
const scheduleArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

const server = new ApiServer();
const network = new FaultyNetwork();

beforeAll(async () => {
  network.install();
  await server.start();
});
afterAll(() => server.stop());

test(
  'three devices and the server converge, and each save takes effect once',
  async () => {
    const property = fc.asyncProperty(fc.noBias(scheduleArbitrary), async (schedule) => {
      const apps = await server.createApps(DEVICE_COUNT);
      const savesByApp = await runSchedule(apps, schedule);
      await synchronizeAll(apps);
      const serverLedger = await fetchServerLedger(apps[0]);

      for (const [app, saves] of savesByApp) {
        expect(app.state.cache).toEqual(serverLedger);
        await restartOffline(app);
        expect(app.state.cache).toEqual(serverLedger);
        expect(app.state.outbox.filter((entry) => !entry.rejection)).toEqual([]);
        expect(findLostSaves(app, saves)).toEqual([]);
        expectDeliveryInOrder(saves);
      }
      expect(collectLabels(serverLedger)).toEqual(predictLabels(network.deliveredWrites));
    });

    await fc.assert(
      property.afterEach(() => server.stopApps()),
      { seed: SEED, numRuns: SCHEDULE_COUNT, endOnFailure: true },
    );
  },
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);

/** Returns the saves that each device told its user were stored. */
async function runSchedule(apps: HeadlessApp[], schedule) {
  network.deliveredWrites = [];
  const generator = new WriteGenerator();
  const savesByApp = new Map<HeadlessApp, Save[]>(apps.map((app) => [app, []]));

  // Records that all devices hold from the start make conflicts likely.
  for (const collection of ['accounts', 'categories', 'recurringRules', 'transactions']) {
    const save = generator.generateSave(apps[0].ledger, {
      action: 'create',
      collection,
      selector: 0,
    });
    await apps[0].session.sync.enqueue(save.write, save.clientRequestId);
    savesByApp.get(apps[0]).push(save);
  }
  for (const app of apps) await app.sync();

  for (const step of schedule) {
    const app = apps[step.deviceIndex];
    network.setOffline(app, step.isOffline);
    network.setFaults(app, step.networkFaults);
    if (step.storageFault !== 'none') app.storage.failAfter(step.writeCountBeforeFault);

    const save = generator.generateSave(app.ledger, step);
    const [{ status }] = await Promise.allSettled([app.save(save.write, save.clientRequestId)]);
    if (status === 'fulfilled') savesByApp.get(app).push(save);

    if (step.storageFault === 'crash') await restartOffline(app);
    else app.storage.recover();
    if (step.deliversDelayedRequests) await network.deliverDelayedRequests();
    const transactionIds = listRecords(app.ledger, 'transactions').map(({ id }) => id);
    expect(transactionIds).toEqual([...new Set(transactionIds)]);
  }
  return savesByApp;
}

async function restartOffline(app: HeadlessApp) {
  network.setOffline(app, true);
  await app.restart();
  await app.sync();
}

async function synchronizeAll(apps: HeadlessApp[]) {
  for (const app of apps) {
    network.setOffline(app, false);
    network.setFaults(app, []);
    await app.sync();
  }
  await network.deliverDelayedRequests();
  for (const app of apps) await app.sync();
}

function findDeliveryIndex({ write, clientRequestId }: Save, isAccepted: boolean) {
  return network.deliveredWrites.findIndex(
    (delivered) =>
      delivered.isAccepted === isAccepted &&
      (write.action === 'delete'
        ? delivered.method === 'delete' && delivered.recordId === write.id
        : delivered.body.clientRequestId === clientRequestId),
  );
}

/** A save is accepted, listed as rejected, or refused and merged into the record's next write. */
function findLostSaves(app: HeadlessApp, saves: Save[]) {
  const rejectedIds = app.state.outbox.map((entry) => entry.clientRequestId);
  return saves.filter((save, index) => {
    const isMerged =
      save.write.action === 'create' &&
      findDeliveryIndex(save, false) >= 0 &&
      saves.slice(index + 1).some(({ write }) => write.id === save.write.id);
    const isAccepted = findDeliveryIndex(save, true) >= 0;
    return !isAccepted && !isMerged && !rejectedIds.includes(save.clientRequestId);
  });
}

/** Deletions and postings are left out, because another device may have sent the same request. */
function expectDeliveryInOrder(saves: Save[]) {
  const indexes = saves
    .filter(({ write }) => write.action !== 'delete' && !write.fields.recurringNextDue)
    .filter((save) => findDeliveryIndex(save, false) < 0)
    .map((save) => findDeliveryIndex(save, true));
  expect(indexes).toEqual([...indexes].sort((left, right) => left - right));
}

/** Leaves out the payees that the server created from a name, which have no label. */
function collectLabels(ledger: Ledger) {
  const writtenIds = new Set(
    network.deliveredWrites.filter(({ isAccepted }) => isAccepted).map(({ recordId }) => recordId),
  );
  const records = COLLECTIONS.flatMap((collection) =>
    listRecords(ledger, collection).filter(
      ({ id }) => collection !== 'payees' || writtenIds.has(id),
    ),
  );
  return new Map(records.map((record) => [record.id, getLabel(record)]));
}

/** A model of the server, in which each accepted request takes effect once. */
function predictLabels(deliveredWrites: DeliveredWrite[]) {
  const records = new Map<string, { label: unknown; requiredId: unknown }>();
  const processedRequestIds = new Set();
  for (const { method, recordId, body, isAccepted } of deliveredWrites) {
    if (!isAccepted) continue;
    if (method === 'delete') {
      for (const [id, { requiredId }] of records) {
        if (id === recordId || requiredId === recordId) records.delete(id);
      }
    } else if (!processedRequestIds.has(body.clientRequestId)) {
      processedRequestIds.add(body.clientRequestId);
      const requiredId = body.accountId ?? body.template?.accountId ?? body.categoryId;
      records.set(recordId, { requiredId, ...records.get(recordId), label: getLabel(body) });
    }
  }
  return new Map([...records].map(([id, { label }]) => [id, label]));
}
