import { buildAccount, buildTransaction } from '../../testing/factories';
import {
  buildErrorReply,
  buildPage,
  CREDENTIALS,
  NO_REPLY,
  SECOND_CURSOR,
  startStubbedApp,
} from '../../testing/stubApi';
import { createDeferred, installFakeClock } from '../../testing/timing';
import { buildCreation, buildDraft } from '../../testing/writeFactories';

const ACCOUNT = buildAccount({ id: 'account' });
const RECORDS = { accounts: [ACCOUNT], transactions: [buildTransaction(ACCOUNT, { id: 'lunch' })] };
const UPLOAD_LINE = 'PUT /transactions/lunch/receipt';

installFakeClock();

async function attachPhoto(app, receiptId = 'photo', transactionId = 'lunch') {
  const { files, sender } = app.session.receipts;
  await files.originals.importFile('file:///picked.jpg', `${receiptId}.jpg`);
  await sender.enqueue(transactionId, { receiptId });
  await jest.advanceTimersByTimeAsync(0);
}

async function startWithUnsentPhoto(reply = NO_REPLY) {
  const { api, app } = await startStubbedApp(RECORDS);
  api.handleWrite = () => reply;
  await attachPhoto(app);
  return { api, app };
}

function listFileNames(app) {
  return app.device.openFileStore('documents', 'receipts/owner').listNames();
}

test('an accepted photo leaves the queue and the device', async () => {
  const { api, app } = await startWithUnsentPhoto({ status: 200 });

  expect(api.writes).toMatchObject([{ line: UPLOAD_LINE, body: { receiptId: 'photo' } }]);
  expect(app.session.receipts.queue.entries.size).toBe(0);
  expect(await listFileNames(app)).toEqual([]);
});

test('a photo waits until the server has its transaction', async () => {
  const { api, app } = await startStubbedApp({ accounts: [ACCOUNT] });
  api.handleWrite = () => NO_REPLY;
  await app.save(buildCreation('transactions', RECORDS.transactions[0]));
  await attachPhoto(app);
  expect(api.lines).not.toContain(UPLOAD_LINE);

  api.handleWrite = () => ({ status: 200 });
  api.pages = [buildPage(RECORDS, { nextCursor: SECOND_CURSOR })];
  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.lines).toContain(UPLOAD_LINE);
});

test('an upload in flight holds up no other write', async () => {
  const { api, app } = await startStubbedApp(RECORDS);
  api.handleWrite = ({ line }) =>
    line === UPLOAD_LINE ? createDeferred().promise : { status: 200 };
  await attachPhoto(app);

  await app.save(buildCreation('accounts', buildAccount()));

  expect(app.state.outbox).toEqual([]);
});

test.each([
  ['no reply', NO_REPLY],
  ['a server error', buildErrorReply(500, 'unavailable')],
])('an upload is retried after %s', async (_name, reply) => {
  const { api, app } = await startWithUnsentPhoto(reply);
  api.handleWrite = () => ({ status: 200 });

  await jest.advanceTimersByTimeAsync(1000);

  expect(api.writes.map(({ line }) => line)).toEqual([UPLOAD_LINE, UPLOAD_LINE]);
  expect(app.session.receipts.queue.entries.size).toBe(0);
});

test('a refused photo is reported once, and kept through a restart', async () => {
  const { api, app } = await startWithUnsentPhoto(buildErrorReply(409, 'receipt_storage_full'));

  await app.restart();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.writes).toHaveLength(1);
  expect(app.rejectionCodes).toEqual(['receipt_storage_full']);
  expect(await listFileNames(app)).toEqual(['photo.jpg']);
});

test('a replacement made during an upload is sent after it', async () => {
  const reply = createDeferred();
  const { api, app } = await startWithUnsentPhoto(reply.promise);
  await attachPhoto(app, 'replacement');

  reply.resolve({ status: 200 });
  await jest.advanceTimersByTimeAsync(0);

  expect(api.writes.map(({ body }) => body.receiptId)).toEqual(['photo', 'replacement']);
});

test('a photo is kept through a 401, and sent after the next sign-in', async () => {
  const { api, app } = await startWithUnsentPhoto(buildErrorReply(401, 'unauthorized'));
  api.handleWrite = () => ({ status: 200 });
  api.requests = [];
  api.pages = [buildPage(RECORDS)];

  await app.signIn(CREDENTIALS);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.writes).toMatchObject([{ line: UPLOAD_LINE, body: { receiptId: 'photo' } }]);
});

test('signing out removes an unsent photo', async () => {
  const { app } = await startWithUnsentPhoto();

  await app.controller.signOut();

  expect(app.listKeys('owner')).toEqual([]);
  expect(await listFileNames(app)).toEqual([]);
});

test.each([
  ['deleting all data', { isReset: true, resetCount: 1 }],
  ['deleting its transaction', { tombstones: [{ type: 'transaction', id: 'lunch' }] }],
])('%s on another device removes an unsent photo', async (_name, pageFields) => {
  const { api, app } = await startWithUnsentPhoto();
  api.pages = [buildPage({}, { nextCursor: SECOND_CURSOR, ...pageFields })];

  await app.sync();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.session.receipts.queue.entries.size).toBe(0);
  expect(await listFileNames(app)).toEqual([]);
});

test('a restart removes the photo of a cancelled form, and keeps that of a draft', async () => {
  const { app } = await startStubbedApp(RECORDS);
  const { receipts, drafts } = app.session;
  await receipts.files.originals.importFile('file:///first.jpg', 'cancelled.jpg');
  await receipts.files.originals.importFile('file:///second.jpg', 'drafted.jpg');
  await drafts.put('form', buildDraft({ values: { receipt: { receiptId: 'drafted' } } }));

  await app.restart();
  await jest.advanceTimersByTimeAsync(0);

  expect(await listFileNames(app)).toEqual(['drafted.jpg']);
});
