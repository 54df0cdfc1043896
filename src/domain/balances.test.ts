import { getAccountEffect, getBalances } from './balances';
import { buildAccount, buildLedger, buildTransaction, buildTransfer } from '../testing/factories';

const bank = buildAccount({ openingBalanceMinor: 100_00 });
const household = buildAccount({ currency: 'INR' });

test.each([
  ['an expense', { type: 'expense' }, 87_50],
  ['an income', { type: 'income' }, 112_50],
  ['a future expense', { date: '2099-12-31' }, 87_50],
  ['an adjustment', { isAdjustment: true }, 87_50],
] as const)('%s of 12.50 changes the balance', (_, fields, expected) => {
  const ledger = buildLedger({ accounts: [bank], transactions: [buildTransaction(bank, fields)] });

  expect(getBalances(ledger).get(bank.id)).toBe(expected);
});

test("a transfer changes each account in that account's currency", () => {
  const transfer = buildTransfer(bank, household, { amountMinor: 10_00, toAmountMinor: 900_00 });

  const ledger = buildLedger({ accounts: [bank, household], transactions: [transfer] });

  expect([...getBalances(ledger).values()]).toEqual([90_00, 900_00]);
  expect(getAccountEffect(transfer, bank.id)).toBe(-10_00);
  expect(getAccountEffect(transfer, household.id)).toBe(900_00);
});
