import {
  applyChanges,
  createEmptyChanges,
  findEarliestDate,
  getMonthTransactions,
  listMonths,
} from './ledger';
import type { Transaction } from './records';
import { buildAccount, buildLedger, buildTransaction } from '../testing/factories';

const bank = buildAccount();
const december = buildTransaction(bank, { date: '2026-12-31' });
const first = buildTransaction(bank, { date: '2027-01-10' });
const second = buildTransaction(bank, { date: '2027-01-10' });
const backdated = buildTransaction(bank, { date: '2027-01-02' });
const ledger = buildLedger({
  accounts: [bank],
  transactions: [first, backdated, december, second],
});

function changeTransaction(id: string, transaction: Transaction | null) {
  return applyChanges(ledger, {
    ...createEmptyChanges(),
    transactions: new Map([[id, transaction]]),
  });
}

test('a month is ordered by date and then by time of entry, newest first', () => {
  expect(getMonthTransactions(ledger, '2027-01')).toEqual([second, first, backdated]);
});

test('an edit does not move a row within its day', () => {
  const edited = { ...first, note: 'Edited' };

  const changed = changeTransaction(first.id, edited);

  expect(getMonthTransactions(changed, '2027-01')).toEqual([second, edited, backdated]);
});

test('a row that moves to another month counts once', () => {
  const changed = changeTransaction(december.id, { ...december, date: '2027-01-01' });

  expect(listMonths(changed.transactionsByMonth)).toEqual(['2027-01']);
  expect(getMonthTransactions(changed, '2027-01')).toHaveLength(4);
});

test('a change keeps the identity of the other months and collections', () => {
  const changed = changeTransaction(first.id, null);

  expect(getMonthTransactions(changed, '2026-12')).toBe(getMonthTransactions(ledger, '2026-12'));
  expect(changed.accounts).toBe(ledger.accounts);
});

test('the earliest date is that of the oldest transaction', () => {
  expect(findEarliestDate(ledger)).toBe('2026-12-31');
});
