import { findFields, pickChangedFields } from './writes';
import {
  buildAccount,
  buildLedger,
  buildPayee,
  buildRecurringRule,
  buildTransaction,
} from '../testing/factories';

const bank = buildAccount();
const payee = buildPayee();
const expense = buildTransaction(bank, { payeeId: payee.id });
const rule = buildRecurringRule(bank);
const ledger = buildLedger({
  accounts: [bank],
  payees: [payee],
  transactions: [expense],
  recurringRules: [rule],
});
const expenseFields = findFields(ledger, 'transactions', expense.id)!;

test("a transaction's fields name its payee", () => {
  expect(expenseFields.payeeName).toBe('Corner market');
  expect(expenseFields).not.toHaveProperty('payeeId');
});

test('a rename sends only the name, so it cannot undo "private"', () => {
  const previous = findFields(ledger, 'accounts', bank.id)!;

  expect(pickChangedFields('accounts', previous, { ...previous, name: 'Salary' })).toEqual({
    name: 'Salary',
  });
});

test('a changed amount is sent with the type, the accounts and the other amount', () => {
  const fields = pickChangedFields('transactions', expenseFields, {
    ...expenseFields,
    amountMinor: 1,
  });

  expect(fields).toMatchObject({
    amountMinor: 1,
    type: 'expense',
    accountId: bank.id,
    toAccountId: null,
    toAmountMinor: null,
  });
  expect(fields).not.toHaveProperty('note');
});

test('an equal template is not sent', () => {
  const previous = findFields(ledger, 'recurringRules', rule.id)!;

  const fields = { ...previous, template: { ...previous.template } };

  expect(pickChangedFields('recurringRules', previous, fields)).toEqual({});
});
