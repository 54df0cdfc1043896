import {
  buildLoanPaymentFields,
  findLoanStatus,
  getLoanBalanceOn,
  getLoanSchedule,
  listDueInstallments,
  previewPrepayment,
} from './loanStatus';
import type { Loan, Transaction } from './records';
import { buildAccount, buildLedger, buildLoan, buildTransaction } from '../testing/factories';

const bank = buildAccount();
const firstInstallment = { date: '2027-01-05', amountMinor: 1_066_19, interestMinor: 120_00 };

function buildLoanLedger(payments: Partial<Transaction>[], fields: Partial<Loan> = {}) {
  return buildLedger({
    accounts: [bank],
    loans: [buildLoan(bank, { id: 'loan', ...fields })],
    transactions: payments.map((payment) => buildTransaction(bank, { loanId: 'loan', ...payment })),
  });
}

function buildStatus(payments: Partial<Transaction>[], fields: Partial<Loan> = {}) {
  return findLoanStatus(buildLoanLedger(payments, fields), 'loan')!;
}

test('one recorded installment advances the loan', () => {
  expect(buildStatus([firstInstallment])).toMatchObject({
    emiMinor: 1_066_19,
    paidCount: 1,
    progress: 1 / 12,
    remainingMinor: 11_053_81,
    nextInstallment: { dueDate: '2027-02-05', paymentMinor: 1_066_19, interestMinor: 110_54 },
  });
});

test.each([
  ['a partial payment', { amountMinor: 500_00, interestMinor: 120_00 }, 11_620_00],
  ['a payment without stored interest', { amountMinor: 500_00 }, 11_620_00],
  ['a payment below its interest', { amountMinor: 50_00, interestMinor: 120_00 }, 12_000_00],
  ['an overpayment', { amountMinor: 20_000_00, interestMinor: 120_00 }, 0],
  ['a prepayment', { amountMinor: 500_00, isPrepayment: true }, 11_500_00],
])('%s reduces the balance by its principal part', (_, payment, expected) => {
  expect(buildStatus([payment]).remainingMinor).toBe(expected);
});

test('a changed rate affects only later payments', () => {
  expect(buildStatus([firstInstallment], { annualRatePct: '24' })).toMatchObject({
    remainingMinor: 11_053_81,
    nextInstallment: { interestMinor: 221_08 },
  });
});

test.each([
  [null, 10_098_16],
  [10_000_00, 10_000_00],
])(
  'a part-paid loan with the opening balance %j starts at %d',
  (openingBalanceMinor, remainingMinor) => {
    const status = buildStatus([], { priorInstallmentCount: 2, openingBalanceMinor });

    expect(status).toMatchObject({
      paidCount: 2,
      remainingMinor,
      nextInstallment: { dueDate: '2027-03-05' },
    });
  },
);

test('a repaid loan is complete and has no next installment', () => {
  const status = buildStatus([{ amountMinor: 12_000_00, isPrepayment: true }]);

  expect(status).toMatchObject({ progress: 1, nextInstallment: null });
});

test.each([
  ['2026-12-04', 0],
  ['2026-12-05', 12_000_00],
  ['2027-01-05', 11_053_81],
])('the balance on %s is %d', (date, expected) => {
  expect(getLoanBalanceOn(buildStatus([firstInstallment]), date)).toBe(expected);
});

test('the total interest includes paid and upcoming installments', () => {
  expect(getLoanSchedule(buildStatus([firstInstallment])).totalInterestMinor).toBe(794_23);
});

test('the schedule lists past payments and continues from the real balance', () => {
  const payments = [
    { date: '2027-02-07', amountMinor: 1_066_19, interestMinor: 110_54 },
    { date: '2027-02-20', amountMinor: 9_000_00, isPrepayment: true },
  ];

  const { rows } = getLoanSchedule(buildStatus(payments, { priorInstallmentCount: 1 }));

  expect(
    rows.map((row) => [row.state, row.installmentNumber, row.dueDate, row.remainingMinor]),
  ).toEqual([
    ['prior', 1, '2027-01-05', 11_053_81],
    ['paid', 2, '2027-02-05', 10_098_16],
    ['prepayment', null, '2027-02-20', 1_098_16],
    ['next', 3, '2027-03-05', 42_95],
    ['upcoming', 4, '2027-04-05', 0],
  ]);
});

test('a prepayment previews the interest and the months that it saves', () => {
  expect(previewPrepayment(buildStatus([]), 11_000_00)).toEqual({
    remainingMinor: 1_000_00,
    interestSavedMinor: 784_23,
    savedMonthCount: 11,
  });
});

test.each([
  ['2027-01-04', []],
  ['2027-01-05', ['2027-01-05']],
  ['2027-04-01', ['2027-01-05']],
])('on %s the due installments are %j', (today, expected) => {
  expect(listDueInstallments(buildLoanLedger([]), today).map(({ dueDate }) => dueDate)).toEqual(
    expected,
  );
});

test.each([
  [{ amountMinor: 500_00 }, 120_00],
  [{ amountMinor: 50_00 }, 50_00],
  [{ amountMinor: 500_00, interestMinor: 119_00 }, 119_00],
  [{ amountMinor: 500_00, isPrepayment: true }, 0],
])('the payment %j stores the interest %d', (payment, interestMinor) => {
  const fields = buildLoanPaymentFields(buildStatus([]), { date: '2027-01-05', ...payment });

  expect(fields).toMatchObject({
    type: 'expense',
    loanId: 'loan',
    accountId: bank.id,
    interestMinor,
  });
});
