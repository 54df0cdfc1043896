import { findLostWrites } from './lostWrites';
import {
  buildAccount,
  buildBudget,
  buildCategory,
  buildLedger,
  buildLoan,
  buildPayee,
  buildProfile,
  buildRecurringRule,
  buildTransaction,
} from '../../testing/factories';
import { buildDeletion, buildUpdate } from '../../testing/writeFactories';

const account = buildAccount({ id: 'account' });
const category = buildCategory({ id: 'category' });
const payee = buildPayee({ id: 'payee', name: 'Bakery' });
const transaction = buildTransaction(account, {
  id: 'transaction',
  payeeId: 'payee',
  createdAt: 77,
});

function compareRecords(cachedRecords, serverRecords, overrides = {}) {
  return findLostWrites({
    cache: buildLedger(cachedRecords),
    server: buildLedger(serverRecords),
    supersededIds: new Set(),
    queuedWrites: [],
    isCacheComplete: true,
    ...overrides,
  });
}

function summarizeWrites(lostWrites) {
  return lostWrites.map(({ write }) => `${write.action} ${write.id}`);
}

test('lost records are ordered so that each follows those it refers to', () => {
  const records = {
    transactions: [transaction],
    recurringRules: [buildRecurringRule(account, { id: 'rule' })],
    loans: [buildLoan(account, { id: 'loan' })],
    budgets: [buildBudget(category, { id: 'budget' })],
    payees: [payee],
    categories: [buildCategory({ id: 'child', parentId: 'category' }), category],
    accounts: [account],
  };

  const ids = compareRecords(records, {}).map(({ write }) => write.id);

  expect(ids).toEqual([
    'account',
    'category',
    'child',
    'payee',
    'budget',
    'loan',
    'rule',
    'transaction',
  ]);
});

test('a lost transaction keeps its payee name and creation time', () => {
  const lostWrites = compareRecords(
    { payees: [payee], transactions: [transaction] },
    { payees: [payee] },
  );

  expect(lostWrites).toMatchObject([{ queuedAt: 77, write: { fields: { payeeName: 'Bakery' } } }]);
});

test('a lost edit holds only the fields that differ', () => {
  const [{ write }] = compareRecords(
    { accounts: [{ ...account, private: true }] },
    { accounts: [account] },
  );

  expect(write.fields).toEqual({ private: true });
});

test('lost currencies come before the records that use them', () => {
  const [{ write }] = compareRecords(
    { accounts: [account] },
    { profile: buildProfile({ homeCurrency: null }) },
  );

  expect(write).toEqual({
    action: 'saveProfile',
    fields: { hostCurrency: 'EUR', homeCurrency: 'INR' },
  });
});

test('a lost payee rename is one write', () => {
  const lostWrites = compareRecords(
    { payees: [{ ...payee, name: 'Baker' }], transactions: [transaction] },
    { payees: [payee], transactions: [transaction] },
  );

  expect(summarizeWrites(lostWrites)).toEqual(['update payee']);
});

test('a payee that the server holds under another id is not lost', () => {
  expect(compareRecords({ payees: [payee] }, { payees: [buildPayee({ name: 'bakery' })] })).toEqual(
    [],
  );
});

test('a lost deletion follows the saves, except that of a budget', () => {
  const lostWrites = compareRecords(
    { budgets: [buildBudget(category, { id: 'new' })] },
    { budgets: [buildBudget(category, { id: 'old' })], accounts: [account] },
  );

  expect(summarizeWrites(lostWrites)).toEqual(['delete old', 'create new', 'delete account']);
});

test('a record that an incomplete cache lacks is not a lost deletion', () => {
  expect(compareRecords({}, { accounts: [account] }, { isCacheComplete: false })).toEqual([]);
});

test('a record whose deletion is queued is not lost', () => {
  const queuedWrites = [{ write: buildDeletion('accounts', account), queuedAt: 1 }];

  expect(compareRecords({ accounts: [account] }, {}, { queuedWrites })).toEqual([]);
});

test('an edit sent after the restore is kept, and does not hide a lost edit of another field', () => {
  const lostWrites = compareRecords(
    { accounts: [{ ...account, archived: true }] },
    { accounts: [{ ...account, name: 'Renamed' }] },
    {
      supersededIds: new Set(['account']),
      queuedWrites: [{ write: buildUpdate('accounts', account, { name: 'Renamed' }), queuedAt: 1 }],
    },
  );

  expect(lostWrites.map(({ write }) => write.fields)).toEqual([{ archived: true }]);
});
