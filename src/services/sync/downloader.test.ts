import { buildAccount, buildTransaction } from '../../testing/factories';
import { runWithEachFailure } from '../../testing/faultyStorage';
import {
  buildErrorReply,
  buildPage,
  FIRST_CURSOR,
  NO_REPLY,
  SECOND_CURSOR,
  startStubbedApp,
} from '../../testing/stubApi';
import { createDeferred, installFakeClock } from '../../testing/timing';
import { buildCreation, buildDraft } from '../../testing/writeFactories';

const THIRD_CURSOR = '2027-01-10T12:00:00.000000Z';

const account = buildAccount({ id: 'account' });
const transaction = buildTransaction(account, { id: 'transaction' });
const creation = buildCreation('accounts', buildAccount({ id: 'queued' }));

installFakeClock();

async function restartWithoutCache(api, app) {
  app.storage.values.set('user/owner/cache/accounts', '{"truncated');
  api.handleDownload = () => NO_REPLY;
  await app.restart();
  await app.sync();
}

describe('a download', () => {
  test('of several pages reports its progress, and is incomplete until the last', async () => {
    const { api, app } = await startStubbedApp();
    await restartWithoutCache(api, app);
    api.pages = [buildPage({ accounts: [account] }, { hasMore: true, totalCount: 2 })];

    await app.sync();
    expect(app.state).toMatchObject({
      hasSynced: false,
      downloadProgress: { rowCount: 1, totalCount: 2 },
    });

    api.pages = [buildPage({ transactions: [transaction] }, { nextCursor: SECOND_CURSOR })];
    await app.sync();
    expect(app.state).toMatchObject({ hasSynced: true, downloadProgress: null });
    expect(api.requests.at(-1).params).toEqual({ since: FIRST_CURSOR });
  });

  test('whose body is not a page changes nothing', async () => {
    const { api, app } = await startStubbedApp({ accounts: [account] });
    api.pages = [{ status: 200, data: '{"accounts": [' }];

    await app.sync();

    expect(app.state.syncFailure).toBe('network');
    expect(app.ledger.accounts.size).toBe(1);
  });

  test('that cannot be stored is repeated from the same cursor', async () => {
    const { api, app } = await startStubbedApp();
    api.pages = [buildPage({ accounts: [account] }, { nextCursor: SECOND_CURSOR })];
    app.storage.failAfter(1);
    await app.sync();
    expect(app.state.syncFailure).toBe('storage');

    app.storage.recover();
    await app.sync();

    expect(api.requests.at(-1).params).toEqual({ since: FIRST_CURSOR });
  });
});

describe('a reset', () => {
  const buildResetPage = ({ params }) =>
    buildPage(
      {},
      { nextCursor: SECOND_CURSOR, resetCount: 1, isReset: params.since === FIRST_CURSOR },
    );

  test('clears the cache, the outbox and the drafts, wherever the app is killed', () =>
    runWithEachFailure(async (writeCount) => {
      const { api, app } = await startStubbedApp({
        accounts: [account],
        transactions: [transaction],
      });
      api.handleWrite = () => buildErrorReply(409, 'pin_required');
      await app.save(creation);
      await app.session.drafts.put('transaction', buildDraft());
      app.storage.values.set('user/owner/outbox/9', 'unreadable');
      await app.restart();
      await app.sync();
      api.handleDownload = buildResetPage;
      app.storage.failAfter(writeCount);
      await app.sync();
      const { hasFailed } = app.storage;

      await app.restart();
      await app.sync();

      expect(app.listKeys('owner')).toEqual(['cache/checkpoint', 'shared/links']);
      return hasFailed;
    }));

  test('drops a write that was queued while its page was on the way', async () => {
    const { api, app } = await startStubbedApp();
    const download = createDeferred();
    api.pages = [download.promise];
    void app.sync();
    await jest.advanceTimersByTimeAsync(0);

    await app.session.sync.enqueue(creation, 'request');
    download.resolve(buildResetPage({ params: { since: FIRST_CURSOR } }));
    await app.sync();

    expect(api.writes).toEqual([]);
    expect(app.state.outbox).toEqual([]);
  });

  test('sets the count that later writes carry', async () => {
    const { api, app } = await startStubbedApp();
    api.handleDownload = buildResetPage;
    await app.sync();

    await app.save(creation);

    expect(api.writes[0].body.resetCount).toBe(1);
  });

  test('of long ago does not drop a write that is made with an empty cache', async () => {
    const { api, app } = await startStubbedApp();
    await restartWithoutCache(api, app);
    api.handleWrite = () => buildErrorReply(500, 'unavailable');
    api.handleDownload = () => buildPage({}, { resetCount: 3 });

    await app.save(creation);

    expect(api.writes[0].body.resetCount).toBeNull();
    expect(app.state.outbox).toMatchObject([{ write: creation, resetCount: 3 }]);
  });
});

describe('a restored server', () => {
  const listLostWrites = (app) =>
    app.state.outbox.map(({ write, rejection }) => `${rejection.code} ${write.action} ${write.id}`);

  /** Serves a backup in two pages, to a device whose cursor is FIRST_CURSOR. */
  function serveBackup(api, records = {}, fields = {}) {
    api.handleDownload = ({ params: { since } }) =>
      since === undefined || since === FIRST_CURSOR
        ? buildPage(
            {},
            { nextCursor: SECOND_CURSOR, hasMore: true, isCursorUnknown: Boolean(since) },
          )
        : buildPage(records, { nextCursor: THIRD_CURSOR, ...fields });
  }

  test.each([
    ['the app is killed', (app) => app.restart()],
    ['a storage write fails', (app) => app.storage.recover()],
  ])('leaves each lost record in the outbox once, wherever %s', (_name, resumeApp) =>
    runWithEachFailure(async (writeCount) => {
      const { api, app } = await startStubbedApp({
        accounts: [account],
        transactions: [transaction],
      });
      serveBackup(api);
      app.storage.failAfter(writeCount);
      await app.sync();
      const { hasFailed } = app.storage;

      await resumeApp(app);
      await app.sync();
      await app.restart();

      expect(listLostWrites(app)).toEqual([
        'server_restored create account',
        'server_restored create transaction',
      ]);
      expect(app.ledger.accounts.size).toBe(0);
      return hasFailed;
    }),
  );

  test('is reported once', async () => {
    const { api, app } = await startStubbedApp({
      accounts: [account],
      transactions: [transaction],
    });
    serveBackup(api);

    await app.sync();
    await app.sync();

    expect(app.rejectionCodes).toEqual(['server_restored']);
  });

  test('keeps the cache until the whole backup has arrived', async () => {
    const { api, app } = await startStubbedApp({ accounts: [account] });
    api.pages = [
      buildPage({}, { nextCursor: SECOND_CURSOR, hasMore: true, isCursorUnknown: true }),
      NO_REPLY,
    ];

    await app.sync();

    expect(app.ledger.accounts.size).toBe(1);
    expect(app.state.outbox).toEqual([]);
  });

  test.each([
    ['holds unchanged', { accounts: [account] }, {}, []],
    ['has deleted since', {}, { tombstones: [{ type: 'account', id: 'account' }] }, []],
    [
      'has changed since',
      { accounts: [{ ...account, name: 'Newer', updatedAt: SECOND_CURSOR }] },
      {},
      [],
    ],
    [
      'holds in an older version',
      { accounts: [{ ...account, name: 'Older' }] },
      {},
      ['server_restored update account'],
    ],
  ])(
    'lists a record as lost only if its own copy is older: it %s',
    async (_name, records, fields, expectedWrites) => {
      const { api, app } = await startStubbedApp({ accounts: [account] });
      serveBackup(api, records, fields);

      await app.sync();

      expect(listLostWrites(app)).toEqual(expectedWrites);
    },
  );

  test('receives a write again that it accepted before the restore', async () => {
    const { api, app } = await startStubbedApp();
    api.handleDownload = () => NO_REPLY;
    await app.save(creation);
    serveBackup(api);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(api.writes.map(({ line }) => line)).toEqual([
      'PUT /accounts/queued',
      'PUT /accounts/queued',
    ]);
  });

  test('lists lost records ahead of the queued writes that it refused for lack of them', async () => {
    const { api, app } = await startStubbedApp({ accounts: [account] });
    serveBackup(api);
    api.handleWrite = () => buildErrorReply(422, 'reference_not_found');

    await app.save(buildCreation('transactions', transaction));

    expect(listLostWrites(app)).toEqual([
      'server_restored create account',
      'reference_not_found create transaction',
    ]);
  });
});
