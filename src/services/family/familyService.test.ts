import { listAccounts } from '../../domain/accounts';
import { buildProfile } from '../../testing/factories';
import { buildErrorReply, NO_REPLY, startStubbedApp, type Reply } from '../../testing/stubApi';
import { createDeferred, installFakeClock } from '../../testing/timing';

const CREATED_AT = '2027-01-05T10:00:00Z';

const LINK = {
  id: 'link',
  ownerUid: 'relative',
  ownerEmail: 'relative@example.com',
  inviteEmail: 'owner@example.com',
  status: 'active',
  createdAt: CREATED_AT,
};

const ACCOUNT = {
  id: 'household',
  name: 'Household',
  type: 'bank',
  currency: 'EUR',
  openingBalanceMinor: 100_00,
  isLiability: false,
  archived: false,
  createdAt: CREATED_AT,
};

installFakeClock();

function buildRow(id: string, fields = {}) {
  return {
    id,
    type: 'expense',
    accountId: ACCOUNT.id,
    toAccountId: null,
    amountMinor: 10_00,
    toAmountMinor: null,
    currency: 'EUR',
    date: '2027-01-05',
    categoryId: null,
    payeeId: null,
    note: '',
    isAdjustment: false,
    isRemittance: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

function buildSharedPage(accounts, transactions = [], nextCursor = null): Reply {
  const data = { accounts, transactions, categories: [], payees: [], nextCursor };
  return { status: 200, data: { ...data, hasMore: nextCursor !== null } };
}

/** Returns a viewer whose cache holds ACCOUNT with a balance of 90.00. */
async function startViewer() {
  const { api, app } = await startStubbedApp({ profile: buildProfile() });
  const serve = (owners, handlePage: (cursor) => Reply | Promise<Reply> = () => NO_REPLY) => {
    api.handleFamily = ({ line, params }) =>
      line === 'GET /family'
        ? { status: 200, data: { members: [], invitations: [], owners } }
        : handlePage(params.cursor);
  };
  const refresh = async () => {
    void app.session.family.refresh();
    await jest.advanceTimersByTimeAsync(0);
  };
  const getLedger = () => app.state.sharedLedgers.get(LINK.ownerUid);
  const listBalances = () =>
    getLedger() ? listAccounts(getLedger()).map(({ balanceMinor }) => balanceMinor) : [];
  const readStorage = () => [...app.storage.values.values()].join();
  serve([LINK], () => buildSharedPage([ACCOUNT], [buildRow('first')]));
  await refresh();
  return { api, app, serve, refresh, getLedger, listBalances, readStorage };
}

test('shared records stay out of the viewer’s own ledger', async () => {
  const { app, listBalances } = await startViewer();

  expect(listBalances()).toEqual([90_00]);
  expect(app.ledger.accounts.size).toBe(0);
});

test('shared records survive an offline restart', async () => {
  const { api, app, listBalances } = await startViewer();
  api.handleFamily = () => NO_REPLY;

  await app.restart();
  await app.session.family.refresh();

  expect(listBalances()).toEqual([90_00]);
});

test('all pages are combined, newest first', async () => {
  const { serve, refresh, getLedger } = await startViewer();
  serve([LINK], (cursor) =>
    cursor
      ? buildSharedPage([], [buildRow('b', { date: '2027-01-09' })])
      : buildSharedPage([ACCOUNT], [buildRow('a')], 'a'),
  );

  await refresh();

  expect(getLedger().transactionsByMonth.get('2027-01')).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

test('a download that fails part-way keeps the previous balance', async () => {
  const { serve, refresh, listBalances } = await startViewer();
  serve([LINK], (cursor) => (cursor ? NO_REPLY : buildSharedPage([ACCOUNT], [], 'a')));

  await refresh();

  expect(listBalances()).toEqual([90_00]);
});

test.each([
  [{ accountId: null, toAccountId: ACCOUNT.id }, 110_00],
  [{ accountId: ACCOUNT.id, toAccountId: null }, 90_00],
])('the transfer %j counts on its shared side', async (sides, expected) => {
  const { serve, refresh, listBalances } = await startViewer();
  serve([LINK], () => buildSharedPage([ACCOUNT], [buildRow('a', { type: 'transfer', ...sides })]));

  await refresh();

  expect(listBalances()).toEqual([expected]);
});

const LOSSES_OF_ACCESS = [
  ['a revoked link', [], NO_REPLY],
  ['a 403 reply', [LINK], buildErrorReply(403, 'forbidden')],
  ['an unshared account', [LINK], buildSharedPage([])],
  ['an unshared account before the last page', [LINK], buildSharedPage([], [], 'a')],
] as const;

test.each(LOSSES_OF_ACCESS)('%s clears the state and the storage', async (_name, owners, reply) => {
  const { serve, refresh, listBalances, readStorage } = await startViewer();
  expect(readStorage()).toContain('Household');
  serve(owners, (cursor) => (cursor ? NO_REPLY : reply));

  await refresh();

  expect(listBalances()).toEqual([]);
  expect(readStorage()).not.toContain('Household');
});

test.each(LOSSES_OF_ACCESS)(
  'a slow older download cannot undo %s',
  async (_name, owners, reply) => {
    const { serve, refresh, listBalances, readStorage } = await startViewer();
    const slowPage = createDeferred<Reply>();
    serve([LINK], () => slowPage.promise);
    await refresh();
    serve(owners, (cursor) => (cursor ? NO_REPLY : reply));
    await refresh();

    slowPage.resolve(buildSharedPage([ACCOUNT]));
    await jest.advanceTimersByTimeAsync(0);

    expect(listBalances()).toEqual([]);
    expect(readStorage()).not.toContain('Household');
  },
);

test('a failed refresh is retried', async () => {
  const { api, serve, refresh, listBalances } = await startViewer();
  api.handleFamily = () => buildErrorReply(503, 'unavailable');
  await refresh();
  serve([]);

  await jest.advanceTimersByTimeAsync(1000);

  expect(listBalances()).toEqual([]);
});

test('a sign-out erases the shared records', async () => {
  const { app, readStorage } = await startViewer();

  await app.controller.signOut();

  expect(readStorage()).not.toMatch(/Household|relative/);
});

test('no stored value of a large account exceeds 1 MB', async () => {
  const { app, serve, refresh, listBalances } = await startViewer();
  const rows = Array.from({ length: 12_000 }, (_, index) =>
    buildRow(`row-${index}`, { date: `2026-0${(index % 9) + 1}-05`, note: 'x'.repeat(200) }),
  );
  serve([LINK], () => buildSharedPage([ACCOUNT], rows));

  await refresh();

  const lengths = [...app.storage.values.values()].map((value) => value.length);
  expect(listBalances()).toEqual([-119_900_00]);
  expect(Math.max(...lengths)).toBeLessThan(1_000_000);
});
