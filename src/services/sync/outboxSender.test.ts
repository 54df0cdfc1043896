import { buildAccount } from '../../testing/factories';
import { runWithEachFailure } from '../../testing/faultyStorage';
import { buildErrorReply, NO_REPLY, startStubbedApp } from '../../testing/stubApi';
import { installFakeClock } from '../../testing/timing';
import { buildCreation, buildDeletion, buildUpdate } from '../../testing/writeFactories';

const HOUR_MS = 60 * 60 * 1000;

const account = buildAccount({ id: 'first', name: 'Refused' });
const creation = buildCreation('accounts', account);
const otherCreation = buildCreation('accounts', buildAccount({ id: 'second' }));

installFakeClock();

describe('the reply to a write', () => {
  test.each([
    ['200', { status: 200 }],
    ['204 labelled as HTML', { status: 204, headers: { 'content-type': 'text/html' } }],
  ])('%s removes it from the outbox', async (_name, reply) => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => reply;

    await app.save(creation);

    expect(app.state).toMatchObject({ outbox: [], syncFailure: null });
  });

  test.each([
    [400, 'invalid_input'],
    [403, 'forbidden'],
    [404, 'not_found'],
    [409, 'budget_exists'],
    [410, 'record_deleted'],
    [413, 'too_large'],
    [422, 'reference_not_found'],
  ])('%i rejects it, and tells the user once', async (status, code) => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => buildErrorReply(status, code);

    await app.save(creation);

    expect(app.state.outbox).toMatchObject([{ write: creation, rejection: { code } }]);
    expect(app.ledger.accounts.size).toBe(0);
    expect(app.rejectionCodes).toEqual([code]);
  });

  test.each([
    ['no reply', NO_REPLY, 'network'],
    ['a captive portal', { status: 200, headers: { 'content-type': 'text/html' } }, 'network'],
    ['a 404 from a proxy', { status: 404, data: '<html>' }, 'server'],
    ['408', buildErrorReply(408, 'invalid_input'), 'server'],
    ['429', buildErrorReply(429, 'rate_limited'), 'server'],
    ['500', buildErrorReply(500, 'unavailable'), 'server'],
    ['503', buildErrorReply(503, 'unavailable'), 'server'],
  ])('%s keeps it queued, ahead of later writes', async (_name, reply, syncFailure) => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => reply;

    await app.save(creation);
    await app.save(otherCreation);

    expect([...app.ledger.accounts.keys()]).toEqual(['first', 'second']);
    expect(app.state.syncFailure).toBe(syncFailure);
    expect(api.lines).not.toContain('PUT /accounts/second');
    expect(app.rejectionCodes).toEqual([]);
  });

  test('409 data_reset drops every write from before the reset, and tells the user once', async () => {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => NO_REPLY;
    await app.save(creation);
    await app.save(otherCreation);
    api.handleWrite = () => buildErrorReply(409, 'data_reset');

    await app.sync();

    expect(app.state.outbox).toEqual([]);
    expect(app.rejectionCodes).toEqual(['data_reset']);
  });
});

describe('a write that keeps failing', () => {
  async function startFailingWrite(status: number) {
    const { api, app } = await startStubbedApp();
    api.handleWrite = ({ line }) =>
      line === 'PUT /accounts/first' ? buildErrorReply(status, 'unavailable') : { status: 200 };
    await app.save(creation);
    await app.save(otherCreation);
    return { api, app };
  }

  test('stays queued for an hour', async () => {
    const { app } = await startFailingWrite(500);

    await jest.advanceTimersByTimeAsync(HOUR_MS - 1);

    expect(app.ledger.accounts.size).toBe(2);
  });

  test('is rejected after an hour, which lets later writes through', async () => {
    const { api, app } = await startFailingWrite(500);

    await jest.advanceTimersByTimeAsync(1.1 * HOUR_MS);

    expect(app.state.outbox).toMatchObject([
      { write: creation, rejection: { code: 'unavailable' } },
    ]);
    expect(api.writes.at(-1).line).toBe('PUT /accounts/second');
  });

  test.each([429, 503])('stays queued for as long as the server answers %i', async (status) => {
    const { app } = await startFailingWrite(status);

    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(app.ledger.accounts.size).toBe(2);
  });

  test('stays queued for as long as downloads fail too', async () => {
    const { api, app } = await startFailingWrite(500);
    api.handleDownload = () => buildErrorReply(500, 'unavailable');

    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(app.ledger.accounts.size).toBe(2);
  });
});

describe('a refused creation', () => {
  async function queueAfterCreation(write) {
    const { api, app } = await startStubbedApp();
    api.handleWrite = () => NO_REPLY;
    await app.save(creation);
    await app.save(write);
    api.handleWrite = ({ body }) =>
      body.name === 'Refused' ? buildErrorReply(422, 'invalid_input') : { status: 200 };
    return { api, app };
  }

  test('is sent again with a later edit that corrects it, wherever the app is killed', () =>
    runWithEachFailure(async (writeCount) => {
      const { api, app } = await queueAfterCreation(
        buildUpdate('accounts', account, { name: 'Corrected' }),
      );
      app.storage.failAfter(writeCount);
      await app.sync();
      const { hasFailed } = app.storage;

      await app.restart();
      await app.sync();

      expect(api.writes.at(-1)).toMatchObject({
        line: 'PUT /accounts/first',
        body: { name: 'Corrected', currency: 'EUR' },
      });
      expect(app.state.outbox).toEqual([]);
      return hasFailed;
    }));

  test('is listed once, with its later edits', async () => {
    const { app } = await queueAfterCreation(buildUpdate('accounts', account, { shared: true }));

    await app.sync();

    expect(app.state.outbox).toMatchObject([
      { write: { action: 'create', fields: { name: 'Refused', shared: true } } },
    ]);
    expect(app.rejectionCodes).toEqual(['invalid_input']);
  });

  test('is dropped if the user has deleted the record since', async () => {
    const { app } = await queueAfterCreation(buildDeletion('accounts', account));

    await app.sync();

    expect(app.state.outbox).toEqual([]);
    expect(app.rejectionCodes).toEqual([]);
  });
});
