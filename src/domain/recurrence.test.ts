import * as fc from 'fast-check';

import { applyWrites } from './applyWrites';
import type { Ledger } from './ledger';
import type { RecurringRule } from './records';
import {
  buildPauseWrite,
  buildPostRequest,
  buildRepostWrites,
  buildResumeWrite,
  buildSkipWrite,
  getNextDueDate,
  getOccurrenceIds,
  getRescheduledDueDate,
  getRuleStatus,
  listDueItems,
  listRules,
} from './recurrence';
import { filterTransactions } from './transactionList';
import type { Write } from './writes';
import { buildAccount, buildEntry, buildLedger, buildRecurringRule } from '../testing/factories';
import { setTimeZone, TIME_ZONES } from '../testing/timeZones';

const bank = buildAccount();
const rent = buildRecurringRule(bank, { nextDue: '2027-07-01' });

function buildRuleLedger(...recurringRules: RecurringRule[]) {
  return buildLedger({ accounts: [bank], recurringRules });
}

function previewWrites(ledger: Ledger, ...writes: Write[]) {
  return applyWrites(
    ledger,
    writes.map((write) => ({ write, queuedAt: 1 })),
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['monthly', '2027-01-30', '2027-01-30', '2027-02-28'],
    ['monthly', '2027-01-30', '2027-02-28', '2027-03-30'],
    ['yearly', '2028-02-29', '2028-02-29', '2029-02-28'],
    ['yearly', '2028-02-29', '2031-02-28', '2032-02-29'],
    ['weekly', '2026-10-20', '2026-10-20', '2026-10-27'],
  ] as const)('%s from %s, %s is followed by %s', (frequency, startDate, nextDue, expected) => {
    expect(getNextDueDate({ frequency, startDate, nextDue })).toBe(expected);
  });

  test('monthly and yearly rules never drift from their start day', () => {
    const startDates = fc.date({
      min: new Date('1970-01-01'),
      max: new Date('2060-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(startDates, fc.constantFrom(1, 12), (start, monthStep) => {
        const startDate = start.toISOString().slice(0, 10);
        const frequency = monthStep === 1 ? 'monthly' : 'yearly';
        let nextDue = startDate;
        for (let index = 1; index <= 25; index++) {
          nextDue = getNextDueDate({ startDate, frequency, nextDue });

          const expected = new Date(
            Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + index * monthStep + 1, 0),
          );
          expected.setUTCDate(Math.min(start.getUTCDate(), expected.getUTCDate()));
          expect(nextDue).toBe(expected.toISOString().slice(0, 10));
        }
      }),
      {
        seed: 1,
        numRuns: 50,
        examples: [
          [new Date('2011-10-30'), 1],
          [new Date('2027-01-31'), 1],
        ],
      },
    );
  });
});

test.each([
  [{}, 'active'],
  [{ status: 'paused' }, 'paused'],
  [{ endDate: '2027-07-10' }, 'active'],
  [{ endDate: '2027-07-09' }, 'ended'],
  [{ endDate: '2027-07-20', nextDue: '2027-08-01' }, 'ended'],
  [{ endDate: '2028-01-01', status: 'ended' }, 'active'],
] as const)('on 10 July a rule with %j is %s', (fields, expected) => {
  expect(getRuleStatus({ ...rent, ...fields }, '2027-07-10')).toBe(expected);
});

test('active rules are listed before paused ones', () => {
  const paused = buildRecurringRule(bank, { status: 'paused' });

  expect(listRules(buildRuleLedger(paused, rent), '2027-07-10')).toEqual([rent, paused]);
});

test.each([
  ['before its date', {}, '2027-06-30', []],
  ['on its date', {}, '2027-07-01', [1]],
  ['after missed months', {}, '2027-09-15', [3]],
  ['after its end date', { endDate: '2027-08-01' }, '2027-12-01', [2]],
  ['while paused', { status: 'paused' }, '2027-09-15', []],
] as const)('a rule offers each occurrence that is due %s', (_, fields, today, expectedCounts) => {
  const items = listDueItems(buildRuleLedger({ ...rent, ...fields }), today);

  expect(items.map(({ dueCount }) => dueCount)).toEqual(expectedCounts);
});

test('due items are listed oldest first, and a cross-currency transfer needs the form', () => {
  const template = buildEntry(bank, {
    type: 'transfer',
    toAccountId: 'household',
    toAmountMinor: 900_00,
  });

  const items = listDueItems(
    buildRuleLedger(rent, buildRecurringRule(bank, { template })),
    '2027-07-10',
  );

  expect(items).toMatchObject([
    { dueDate: '2027-01-01', needsForm: true },
    { dueDate: '2027-07-01', needsForm: false },
  ]);
});

test('two devices that post one occurrence produce one expense, on its due date', () => {
  const ledger = buildRuleLedger(rent);
  const first = buildPostRequest(ledger, rent);
  const second = buildPostRequest(buildRuleLedger({ ...rent }), { ...rent });

  const posted = previewWrites(ledger, first.write, second.write);

  expect(second.clientRequestId).toBe(first.clientRequestId);
  expect(filterTransactions(posted, {})).toMatchObject([
    { date: '2027-07-01', amountMinor: 12_50, recurringId: rent.id },
  ]);
  expect(posted.recurringRules.get(rent.id)?.nextDue).toBe('2027-08-01');
});

test('the ids of an occurrence stay the same across releases', () => {
  expect(getOccurrenceIds('rule', '2027-07-01')).toEqual({
    transactionId: 'd5ad3e96-5dfa-5fac-983d-7705dc1a2dc9',
    clientRequestId: '04b5453e-999f-5b43-9e08-d8c47fe2faf8',
  });
});

test("changing a posted transaction's date does not make it due again", () => {
  const ledger = buildRuleLedger(rent);
  const { write } = buildPostRequest(ledger, rent);

  const edited = previewWrites(ledger, write, {
    ...write,
    action: 'update',
    fields: { date: '2027-06-28' },
    previous: write.fields,
  });

  expect(listDueItems(edited, '2027-07-10')).toEqual([]);
});

test('a skip advances the rule and records nothing', () => {
  const ledger = buildRuleLedger(rent);

  const skipped = previewWrites(ledger, buildSkipWrite(ledger, rent));

  expect(skipped.recurringRules.get(rent.id)?.nextDue).toBe('2027-08-01');
  expect(skipped.transactionsByMonth.size).toBe(0);
});

test.each([
  ['2027-06-15', '2027-07-01'],
  ['2027-10-01', '2027-10-01'],
  ['2027-10-02', '2027-11-01'],
])('a rule that is resumed on %s is next due on %s', (today, nextDue) => {
  const ledger = buildRuleLedger(rent);

  const resumed = previewWrites(
    ledger,
    buildPauseWrite(ledger, rent),
    buildResumeWrite(ledger, rent, today),
  );

  expect(resumed.recurringRules.get(rent.id)).toMatchObject({ status: 'active', nextDue });
});

test.each([
  ['2027-01-01', '2027-08-01', '2027-01-05', 'monthly', '2027-08-05'],
  ['2027-01-05', '2027-08-05', '2027-01-01', 'monthly', '2027-08-01'],
  ['2027-01-01', '2027-08-01', '2027-10-05', 'monthly', '2027-10-05'],
  ['2027-01-05', '2027-01-05', '2027-01-01', 'monthly', '2027-01-01'],
  ['2027-07-01', '2027-08-01', '2027-07-01', 'weekly', '2027-07-08'],
  ['2027-07-01', '2027-08-01', '2027-07-01', 'yearly', '2028-07-01'],
  ['2027-07-01', '2027-08-01', '2027-07-01', 'monthly', '2027-08-01'],
] as const)(
  'monthly from %s and next due %s, changed to %s %s, is next due %s',
  (oldStartDate, nextDue, startDate, frequency, expected) => {
    const rule = { ...rent, startDate: oldStartDate, nextDue };

    expect(getRescheduledDueDate(rule, { startDate, frequency })).toBe(expected);
  },
);

describe('buildRepostWrites', () => {
  const ledger = buildRuleLedger(rent);
  const { write: post } = buildPostRequest(ledger, rent);
  const postedLedger = previewWrites(ledger, post);
  const generateId = () => 'new-id';

  test('a Post that advanced its rule is not repeated', () => {
    expect(buildRepostWrites(postedLedger, [post], generateId)).toEqual([]);
  });

  test('an ignored Post whose transaction exists becomes a Skip', () => {
    const rescheduledLedger = { ...postedLedger, recurringRules: ledger.recurringRules };

    expect(buildRepostWrites(rescheduledLedger, [post], generateId)).toMatchObject([
      { collection: 'recurringRules', fields: { nextDue: '2027-08-01' } },
    ]);
  });

  test('an ignored Post whose transaction was deleted gets a new id', () => {
    expect(buildRepostWrites(ledger, [post], generateId)).toEqual([{ ...post, id: 'new-id' }]);
  });

  test('a Post that precedes an edit of its rule is not repeated', () => {
    const edit = buildPauseWrite(ledger, rent);

    expect(buildRepostWrites(ledger, [post, edit], generateId)).toEqual([]);
  });
});
