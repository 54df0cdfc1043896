import { buildAccount } from '../testing/factories';
import { runWithEachFailure } from '../testing/faultyStorage';
import {
  buildErrorReply,
  buildPage,
  CREDENTIALS,
  NO_REPLY,
  SECOND_CURSOR,
  startStubbedApp,
} from '../testing/stubApi';
import { createDeferred, installFakeClock } from '../testing/timing';
import { buildCreation, buildDraft } from '../testing/writeFactories';

const OTHER_CREDENTIALS = { uid: 'other', email: 'other@example.com', token: 'other-token' };

installFakeClock();

/** The app holds a cached account, a queued write and a draft. */
async function startWithData() {
  const { api, app } = await startStubbedApp({ accounts: [buildAccount({ id: 'cached' })] });
  api.handleWrite = () => NO_REPLY;
  await app.save(buildCreation('accounts', buildAccount({ id: 'queued' })));
  await app.session.drafts.put('transaction', buildDraft());
  return { api, app };
}

async function receiveUnauthorized(api, app, code = 'unauthorized') {
  api.handleWrite = api.handleDownload = () => buildErrorReply(401, code);
  await app.sync();
  await jest.advanceTimersByTimeAsync(0);
  api.handleWrite = () => ({ status: 200 });
  api.handleDownload = () => buildPage();
  api.requests = [];
}

describe('starting', () => {
  test('offline shows the cache, the outbox and the drafts', async () => {
    const { app } = await startWithData();

    await app.restart();

    expect([...app.ledger.accounts.keys()]).toEqual(['cached', 'queued']);
    expect(app.session.drafts.get('transaction').values).toEqual({ amount: '45.3' });
  });

  test.each([
    ['queued', NO_REPLY, false],
    ['rejected', buildErrorReply(422, 'invalid_input'), true],
  ])('keeps a saved draft only if its write was refused: %s', async (_name, reply, isKept) => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => reply;
    await app.session.drafts.put('account', buildDraft({ clientRequestId: 'request' }));
    await app.save(buildCreation('accounts', buildAccount()), 'request');

    await app.restart();

    expect(app.session.drafts.get('account') !== undefined).toBe(isKept);
  });

  test('fails, and erases nothing, if the storage cannot be read', async () => {
    const { app } = await startWithData();
    const keys = app.listKeys('owner');
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(app.storage, 'multiGet').mockRejectedValue(new Error('Reading failed'));

    await app.restart();

    expect(app.controller.store.getState().status).toBe('failed');
    expect(app.listKeys('owner')).toEqual(keys);
  });
});

describe('a 401', () => {
  test.each([
    ['unauthorized', ['outbox/1']],
    ['account_deleted', []],
  ])('with code %s ends the session, and keeps %j', async (code, expectedKeys) => {
    const { api, app } = await startWithData();

    await receiveUnauthorized(api, app, code);

    expect(app.session).toBeNull();
    expect(app.listKeys('owner')).toEqual(expectedKeys);
    expect(await app.readCredentials()).toBeUndefined();
    expect(app.sessionEndCodes).toEqual([code]);
  });

  test.each([
    [CREDENTIALS, ['PUT /accounts/queued']],
    [OTHER_CREDENTIALS, []],
  ])(
    'keeps the outbox for the same user only: $uid signs in',
    async (credentials, expectedLines) => {
      const { api, app } = await startWithData();
      await receiveUnauthorized(api, app);

      await app.signIn(credentials);

      expect(api.writes.map(({ line }) => line)).toEqual(expectedLines);
    },
  );

  test('keeps the reset count of the outbox, so that the server can refuse it after a reset', async () => {
    const { api, app } = await startWithData();
    await receiveUnauthorized(api, app);

    await app.signIn(CREDENTIALS);

    expect(api.writes[0].body.resetCount).toBe(0);
  });

  test('from a proxy keeps the session', async () => {
    const { api, app } = await startWithData();
    api.handleWrite = () => ({ status: 401, data: 'Authorization required' });

    await app.sync();

    expect(app.ledger.accounts.size).toBe(2);
  });

  test('for an earlier session keeps the current one', async () => {
    const { api, app } = await startWithData();
    const earlierApi = app.session.api;
    await app.signIn({ ...CREDENTIALS, token: 'new-token' });
    api.pages = [buildErrorReply(401, 'unauthorized')];

    await expect(earlierApi.get('/sync')).rejects.toThrow('unauthorized');

    expect(app.session.credentials.token).toBe('new-token');
  });

  test('removes the token and tells the user even if erasing fails', async () => {
    const { api, app } = await startWithData();
    jest.spyOn(console, 'error').mockImplementation();
    app.storage.failAfter(0);

    await receiveUnauthorized(api, app);

    expect(await app.readCredentials()).toBeUndefined();
    expect(app.sessionEndCodes).toEqual(['unauthorized']);
  });

  test('is acted on again if the app is killed while erasing', () =>
    runWithEachFailure(async (writeCount) => {
      const { api, app } = await startWithData();
      jest.spyOn(console, 'error').mockImplementation();
      const removeToken = jest.spyOn(app.device.secureStorage, 'removeItem').mockResolvedValue();
      app.storage.failAfter(writeCount);
      await receiveUnauthorized(api, app, 'account_deleted');
      const { hasFailed } = app.storage;
      removeToken.mockRestore();

      await app.restart();
      await receiveUnauthorized(api, app, 'account_deleted');

      expect(app.listKeys('owner')).toEqual([]);
      return hasFailed;
    }));
});

describe('signing out', () => {
  test('offline removes everything of the user, and tries to revoke the session', async () => {
    const { api, app } = await startWithData();

    await app.controller.signOut();

    expect([...app.storage.values.keys()]).toEqual(['device/formatVersion']);
    expect(await app.readCredentials()).toBeUndefined();
    expect(api.lines.at(-1)).toBe('DELETE /sessions/current');
  });

  test('stores nothing of a download that was in flight, and leaves no timer', async () => {
    const { api, app } = await startStubbedApp();
    const download = createDeferred();
    api.pages = [download.promise];
    const run = app.sync();
    await jest.advanceTimersByTimeAsync(0);

    await app.controller.signOut();
    download.resolve(buildPage({ accounts: [buildAccount()] }, { nextCursor: SECOND_CURSOR }));
    await run;

    expect(app.listKeys('owner')).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('does not undo a sign-in that follows at once', async () => {
    const { app } = await startWithData();

    await Promise.all([app.controller.signOut(), app.controller.signIn(CREDENTIALS)]);
    await app.restart();

    expect(app.session.credentials).toEqual(CREDENTIALS);
    expect(app.ledger.accounts.size).toBe(0);
  });
});

test('signing in as another user erases the cache and drafts of the first', async () => {
  const { app } = await startWithData();

  await app.controller.signIn(OTHER_CREDENTIALS);

  expect(app.listKeys('owner')).toEqual(['outbox/1']);
  expect(app.ledger.accounts.size).toBe(0);
});
