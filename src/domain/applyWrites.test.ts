import * as fc from 'fast-check';

import { applyWrites, applyWritesIncrementally } from './applyWrites';
import { findRecord } from './ledger';
import { findFields, type Write } from './writes';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildPayee,
  buildRecurringRule,
  buildTransaction,
} from '../testing/factories';
import { buildDeletion, buildUpdate } from '../testing/writeFactories';

const bank = buildAccount();
const payee = buildPayee();
const expense = buildTransaction(bank);
const rule = buildRecurringRule(bank, { nextDue: '2027-03-01' });
const ledger = buildLedger({
  accounts: [bank],
  payees: [payee],
  transactions: [expense],
  recurringRules: [rule],
});
const previous = findFields(ledger, 'transactions', expense.id)!;
const target = { collection: 'transactions', id: expense.id, previous } as const;

function previewWrites(...writes: Write[]) {
  return applyWrites(
    ledger,
    writes.map((write) => ({ write, queuedAt: 5000 })),
  );
}

function buildExpenseCreation(id: string, fields: object): Write {
  return { action: 'create', collection: 'transactions', id, fields: { ...previous, ...fields } };
}

test('a created transaction is stamped with the time at which it was queued', () => {
  const preview = previewWrites(buildExpenseCreation('new', { amountMinor: 3_00 }));

  expect(findRecord(preview, 'transactions', 'new')).toMatchObject({
    amountMinor: 3_00,
    createdAt: 5000,
    payeeId: null,
  });
});

test('a creation that the cache already holds changes nothing', () => {
  const preview = previewWrites(buildExpenseCreation(expense.id, { amountMinor: 3_00 }));

  expect(findRecord(preview, 'transactions', expense.id)).toBe(expense);
});

test('a payee name matches ignoring case and surrounding spaces', () => {
  const preview = previewWrites(buildExpenseCreation('new', { payeeName: ' CORNER market ' }));

  expect(findRecord(preview, 'transactions', 'new')?.payeeId).toBe(payee.id);
});

test('two writes with one new payee name add one payee', () => {
  const preview = previewWrites(
    buildExpenseCreation('first', { payeeName: 'Kiosk' }),
    buildExpenseCreation('second', { payeeName: 'kiosk' }),
  );

  expect([...preview.payees.values()].map(({ name }) => name)).toEqual(['Corner market', 'Kiosk']);
});

test('edits of different fields both apply', () => {
  const preview = previewWrites(
    { ...target, action: 'update', fields: { note: 'Lunch' } },
    { ...target, action: 'update', fields: { date: '2026-11-01' } },
  );

  expect(findRecord(preview, 'transactions', expense.id)).toEqual({
    ...expense,
    note: 'Lunch',
    date: '2026-11-01',
  });
});

test('an edit never revives a deleted record', () => {
  const preview = previewWrites(
    { ...target, action: 'delete' },
    { ...target, action: 'update', fields: { note: 'Lunch' } },
  );

  expect(findRecord(preview, 'transactions', expense.id)).toBeUndefined();
});

test.each([
  ['2027-04-01', '2027-04-01'],
  ['2027-02-01', '2027-03-01'],
])('a post with the next due date %s leaves the rule at %s', (recurringNextDue, expected) => {
  const preview = previewWrites(
    buildExpenseCreation('new', { recurringId: rule.id, recurringNextDue }),
  );

  expect(preview.recurringRules.get(rule.id)?.nextDue).toBe(expected);
});

test.each([
  ['added by the first profile', null, 1],
  ['ignored if a profile exists', ledger.profile, 0],
])('starter categories are %s', (_, profile, expectedCount) => {
  const fields = { hostCurrency: 'AED', homeCurrency: null, starterCategories: [buildCategory()] };

  const preview = applyWrites({ ...ledger, profile }, [
    { write: { action: 'saveProfile', fields }, queuedAt: 1 },
  ]);

  expect(preview.profile?.hostCurrency).toBe('AED');
  expect(preview.categories.size).toBe(expectedCount);
});

test('applying a changing queue incrementally equals applying it whole', () => {
  const candidates = [
    buildExpenseCreation('first', { payeeName: 'Baker' }),
    buildExpenseCreation('second', { payeeName: payee.name, date: '2026-11-05' }),
    buildExpenseCreation('third', { recurringId: rule.id, recurringNextDue: '2027-04-01' }),
    buildUpdate('transactions', { ...expense, id: 'first' }, { date: '2026-11-05' }),
    buildUpdate('transactions', expense, { payeeName: 'baker' }),
    buildUpdate('payees', payee, { name: 'Baker' }),
    buildDeletion('transactions', { ...expense, id: 'first' }),
    buildDeletion('transactions', expense),
    buildDeletion('payees', payee),
  ].map((write, queuedAt) => ({ write, queuedAt }));
  const queues = fc.array(fc.constantFrom(...candidates));

  fc.assert(
    fc.property(queues, queues, (queue, additions) => {
      for (const writes of [queue, [...queue, ...additions], queue, additions]) {
        expect(applyWritesIncrementally(ledger, writes)).toEqual(applyWrites(ledger, writes));
      }
    }),
    { seed: 1 },
  );
});

test('a queued transaction keeps its identity when another write is queued', () => {
  const writes = ['first', 'second'].map((id) => ({
    write: buildExpenseCreation(id, {}),
    queuedAt: 0,
  }));
  const before = applyWritesIncrementally(ledger, writes.slice(0, 1));

  const after = applyWritesIncrementally(ledger, writes);

  expect(findRecord(after, 'transactions', 'first')).toBe(
    findRecord(before, 'transactions', 'first'),
  );
});
