import { selectPendingIds } from '../../store/selectors';
import { buildAccount } from '../../testing/factories';
import {
  buildErrorReply,
  buildPage,
  NO_REPLY,
  SECOND_CURSOR,
  startStubbedApp,
} from '../../testing/stubApi';
import { createDeferred, installFakeClock } from '../../testing/timing';
import { buildCreation, buildDraft } from '../../testing/writeFactories';

const account = buildAccount({ id: 'first' });
const creation = buildCreation('accounts', account);

installFakeClock();

describe('enqueue', () => {
  test('queues one entry for three simultaneous saves with one request id', async () => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => NO_REPLY;

    await Promise.all([1, 2, 3].map(() => app.save(creation, 'request')));

    expect(app.state.outbox).toHaveLength(1);
  });

  test('rejects and queues nothing if storing fails', async () => {
    const { app } = await startStubbedApp();
    app.storage.failAfter(0);

    await expect(app.save(creation)).rejects.toThrow('failed');

    expect(app.state.outbox).toEqual([]);
  });

  test('keeps a write that is queued during a download until it is sent', async () => {
    const { api, app } = await startStubbedApp();
    const download = createDeferred();
    api.pages = [download.promise];
    api.handleWrite = () => NO_REPLY;
    const run = app.sync();
    await jest.advanceTimersByTimeAsync(0);

    await app.session.sync.enqueue(creation, 'request');
    download.resolve(buildPage({}, { nextCursor: SECOND_CURSOR }));
    await run;

    expect(selectPendingIds(app.state)).toEqual(new Set(['first']));
  });
});

describe('an accepted write', () => {
  test('stays visible, and no longer pending, until a download has stored it', async () => {
    const { api, app } = await startStubbedApp();
    api.handleDownload = () => NO_REPLY;

    await app.save(creation);

    expect(app.ledger.accounts.has('first')).toBe(true);
    expect(selectPendingIds(app.state).size).toBe(0);
  });

  test('is repeated with the same request id after a restart before that download', async () => {
    const { api, app } = await startStubbedApp();
    api.handleDownload = () => NO_REPLY;
    await app.save(creation, 'request');

    await app.restart();
    await app.sync();

    expect(api.writes.map(({ body }) => body.clientRequestId)).toEqual(['request', 'request']);
  });

  test('removes the draft that it was saved from', async () => {
    const { app } = await startStubbedApp();
    await app.session.drafts.put('account', buildDraft({ clientRequestId: 'request' }));

    await app.save(creation, 'request');
    await app.restart();

    expect(app.session.drafts.get('account')).toBeUndefined();
  });
});

describe('waitForReply', () => {
  async function startWaiting() {
    const { api, app } = await startStubbedApp();
    const reply = createDeferred();
    api.handleWrite = () => reply.promise;
    api.handleDownload = () => createDeferred().promise;
    const onFinished = jest.fn();
    await app.session.sync.enqueue(creation, 'request');
    app.session.sync.waitForReply('request').then(onFinished);
    return { reply, onFinished };
  }

  test.each([
    [14_999, 0],
    [15_000, 1],
  ])('after %i ms without a reply has resolved %i times', async (elapsedMs, expectedCount) => {
    const { onFinished } = await startWaiting();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onFinished).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([{ status: 200 }, buildErrorReply(422, 'invalid_input'), NO_REPLY])(
    'resolves on status $status, without waiting for the download',
    async (response) => {
      const { reply, onFinished } = await startWaiting();

      reply.resolve(response);
      await jest.advanceTimersByTimeAsync(0);

      expect(onFinished).toHaveBeenCalled();
    },
  );
});

describe('retries', () => {
  test('send a failed write again without any trigger', async () => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => NO_REPLY;
    await app.save(creation);
    api.handleWrite = () => ({ status: 200 });

    await jest.advanceTimersByTimeAsync(2000);

    expect(app.state).toMatchObject({ outbox: [], syncFailure: null });
  });

  test.each([
    ['seconds', () => '120'],
    ['a date', () => new Date(Date.now() + 120_000).toUTCString()],
  ])('wait for a Retry-After in %s, whatever else asks for a sync', async (_name, buildHeader) => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => buildErrorReply(429, 'rate_limited', { 'retry-after': buildHeader() });
    await app.save(creation);

    await jest.advanceTimersByTimeAsync(119_999);
    await app.sync();
    expect(api.requests).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(api.requests).toHaveLength(2);
  });

  test('continue after a listener has thrown', async () => {
    const { app } = await startStubbedApp();
    jest.spyOn(console, 'error').mockImplementation();
    const unsubscribe = app.session.store.subscribe(() => {
      throw new Error('The listener failed');
    });
    await app.sync();
    unsubscribe();

    await app.save(creation);

    expect(app.state.outbox).toEqual([]);
  });
});

describe('a rejected write', () => {
  async function rejectCreation() {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => buildErrorReply(409, 'pin_required');
    await app.save(creation, 'request');
    api.handleWrite = () => ({ status: 200 });
    return { api, app, sequence: app.state.outbox[0].sequence };
  }

  test('is retried with its record id and creation time, and a new request id', async () => {
    const { api, app, sequence } = await rejectCreation();
    await jest.advanceTimersByTimeAsync(5000);

    await app.session.sync.retryRejectedWrites([sequence]);
    await app.sync();

    const [original, retry] = api.writes;
    expect(retry).toMatchObject({
      line: 'PUT /accounts/first',
      body: { createdAt: original.body.createdAt },
    });
    expect(retry.body.clientRequestId).not.toBe('request');
    expect(app.state.outbox).toEqual([]);
  });

  test('survives a restart without being sent again', async () => {
    const { api, app } = await rejectCreation();

    await app.restart();
    await app.sync();

    expect(app.state.outbox).toMatchObject([{ rejection: { code: 'pin_required' } }]);
    expect(api.writes).toHaveLength(1);
  });

  test('is gone for good once discarded', async () => {
    const { app, sequence } = await rejectCreation();

    await app.session.sync.discardRejectedWrite(sequence);
    await app.restart();

    expect(app.state.outbox).toEqual([]);
  });
});
