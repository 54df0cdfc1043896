import { selectIsEntryPrivate, selectNotSavedCount, selectWaitingCount } from './outboxSelectors';
import type { UserState } from './userState';
import { toFields } from '../domain/writes';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildLoan,
  buildPayee,
  buildProfile,
  buildRecurringRule,
  buildTransaction,
  buildTransfer,
} from '../testing/factories';

const main = buildAccount();
const privateAccount = buildAccount({ private: true });
const missing = buildAccount();
const publicPayee = buildPayee();
const privatePayee = buildPayee({ name: 'Jeweller' });
const publicExpense = buildTransaction(main, { payeeId: publicPayee.id });
const privatelyPaidLoan = buildLoan(main);
const privateExpense = buildTransaction(privateAccount, {
  payeeId: privatePayee.id,
  loanId: privatelyPaidLoan.id,
});
const cache = buildLedger({
  profile: buildProfile({ pinHash: 'hash' }),
  accounts: [main, privateAccount],
  payees: [publicPayee, privatePayee],
  loans: [privatelyPaidLoan],
  transactions: [publicExpense, privateExpense],
});

function buildCreation(collection, record) {
  return { action: 'create', collection, id: record.id, fields: toFields(cache, record) };
}

function buildUpdate(collection, record, fields = {}) {
  return { action: 'update', collection, id: record.id, fields, previous: toFields(cache, record) };
}

function buildState(writes, overrides = {}, rejection: object | null = { code: 'conflict' }) {
  const outbox = writes.map((write, sequence) => ({
    write,
    sequence,
    clientRequestId: `request-${sequence}`,
    queuedAt: 1,
    rejection,
  }));
  return {
    cache,
    outbox,
    isUnlocked: false,
    acceptedRequestIds: new Set(),
    unreadableEntries: new Map(),
    ...overrides,
  } as unknown as UserState;
}

test.each([
  ['a public expense', buildCreation('transactions', buildTransaction(main))],
  ['a new public account', buildCreation('accounts', missing)],
  ['a new loan on a public account', buildCreation('loans', buildLoan(main))],
  ['a category', buildCreation('categories', buildCategory())],
  ['a payee of a public transaction', buildUpdate('payees', publicPayee)],
  ['a change of currencies', { action: 'saveProfile', fields: {} }],
])('%s is listed while locked', (_name, write) => {
  expect(selectNotSavedCount(buildState([write]))).toBe(1);
});

test.each([
  ['a private expense', buildCreation('transactions', buildTransaction(privateAccount))],
  [
    'a transfer to a private account',
    buildCreation('transactions', buildTransfer(main, privateAccount)),
  ],
  ['an expense on a deleted account', buildCreation('transactions', buildTransaction(missing))],
  [
    'a move out of a private account',
    buildUpdate('transactions', buildTransaction(privateAccount), { accountId: main.id }),
  ],
  [
    'an edit of a transaction that has since become private',
    buildUpdate('transactions', { ...privateExpense, accountId: main.id }),
  ],
  ['a new private account', buildCreation('accounts', buildAccount({ private: true }))],
  ['making an account private', buildUpdate('accounts', main, { private: true })],
  ['an edit of a deleted account', buildUpdate('accounts', missing)],
  [
    'a rule on a private account',
    buildCreation('recurringRules', buildRecurringRule(privateAccount)),
  ],
  ['a loan on a private account', buildCreation('loans', buildLoan(privateAccount))],
  ['a loan paid from a private account', buildUpdate('loans', privatelyPaidLoan)],
  ['a payee of only private transactions', buildUpdate('payees', privatePayee)],
])('%s is listed only while unlocked', (_name, write) => {
  expect(selectNotSavedCount(buildState([write]))).toBe(0);
  expect(selectNotSavedCount(buildState([write], { isUnlocked: true }))).toBe(1);
});

test.each([
  [false, 2],
  [true, 0],
])('a refused account with private=%s and its expense count as %i', (isPrivate, expectedCount) => {
  const account = buildAccount({ private: isPrivate });
  const writes = [
    buildCreation('accounts', account),
    buildCreation('transactions', buildTransaction(account)),
  ];

  expect(selectNotSavedCount(buildState(writes))).toBe(expectedCount);
});

test('a refused loan is hidden by its refused private payment', () => {
  const loan = buildLoan(main);
  const payment = buildTransaction(privateAccount, { loanId: loan.id });

  expect(
    selectNotSavedCount(
      buildState([buildCreation('loans', loan), buildCreation('transactions', payment)]),
    ),
  ).toBe(0);
});

test('an expense on a deleted account is listed without a PIN', () => {
  const write = buildCreation('transactions', buildTransaction(missing));

  expect(selectNotSavedCount(buildState([write], { cache: buildLedger() }))).toBe(1);
});

test('unreadable entries count only while unlocked', () => {
  const unreadableEntries = new Map([['1', '{']]);

  expect(selectNotSavedCount(buildState([], { unreadableEntries }))).toBe(0);
  expect(selectNotSavedCount(buildState([], { unreadableEntries, isUnlocked: true }))).toBe(1);
});

test('the waiting count leaves out private and accepted entries', () => {
  const writes = [main, main, privateAccount].map((account) =>
    buildCreation('transactions', buildTransaction(account)),
  );

  expect(
    selectWaitingCount(buildState(writes, { acceptedRequestIds: new Set(['request-0']) }, null)),
  ).toBe(1);
});

test.each([
  [0, false],
  [1, true],
  [undefined, false],
])('while unlocked, the entry with sequence %s is private: %s', (sequence, expected) => {
  const writes = [main, missing].map((account) =>
    buildCreation('transactions', buildTransaction(account)),
  );

  expect(selectIsEntryPrivate(buildState(writes, { isUnlocked: true }), sequence)).toBe(expected);
});
