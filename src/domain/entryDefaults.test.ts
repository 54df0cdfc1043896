import { buildDefaultEntry, buildDuplicate, suggestDestination } from './entryDefaults';
import { toFields } from './writes';
import { buildAccount, buildLedger, buildTransaction, buildTransfer } from '../testing/factories';

const bank = buildAccount({ id: 'bank' });
const wallet = buildAccount({ id: 'wallet' });
const household = buildAccount({ id: 'household', currency: 'INR' });
const closed = buildAccount({ id: 'closed', archived: true });
const accounts = [bank, wallet, household, closed];

describe('buildDefaultEntry', () => {
  test('takes the account of the last entry, whatever its date', () => {
    const transactions = [
      buildTransaction(wallet, { date: '2027-03-01', createdAt: 1 }),
      buildTransaction(household, { date: '2026-01-01', createdAt: 2 }),
    ];

    const entry = buildDefaultEntry(buildLedger({ accounts, transactions }), 'EUR');

    expect(entry).toMatchObject({ accountId: 'household', currency: 'INR' });
  });

  test.each([
    ['an adjustment', household, { isAdjustment: true }],
    ['a loan payment', household, { loanId: 'loan' }],
    ['a posted recurring item', household, { recurringId: 'rule' }],
    ['an archived account', closed, {}],
  ])('ignores %s', (_name, account, fields) => {
    const transactions = [
      buildTransaction(wallet, { createdAt: 1 }),
      buildTransaction(account, { ...fields, createdAt: 2 }),
    ];

    const entry = buildDefaultEntry(buildLedger({ accounts, transactions }), 'EUR');

    expect(entry.accountId).toBe('wallet');
  });

  test('leaves the account unset if there is none', () => {
    expect(buildDefaultEntry(buildLedger(), 'EUR').accountId).toBe('');
  });
});

describe('suggestDestination', () => {
  const ledger = buildLedger({ accounts, transactions: [buildTransfer(bank, wallet)] });

  test('returns the destination of the last transfer', () => {
    expect(suggestDestination(ledger, 'bank')?.id).toBe('wallet');
  });

  test('never returns the source', () => {
    expect(suggestDestination(ledger, 'wallet')).toBeUndefined();
  });
});

test('a duplicate is dated today and has no link to a loan or rule', () => {
  const original = buildTransaction(bank, {
    amountMinor: 500_00,
    loanId: 'loan',
    interestMinor: 120_00,
    recurringId: 'rule',
  });

  const duplicate = buildDuplicate(toFields<'transactions'>(buildLedger(), original), '2027-05-01');

  expect(duplicate).toMatchObject({
    amountMinor: 500_00,
    date: '2027-05-01',
    loanId: null,
    interestMinor: null,
    recurringId: null,
  });
});
