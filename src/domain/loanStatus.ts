import { addMonthsToDate } from './dates';
import { compareTransactions, type Ledger } from './ledger';
import {
  addDueDates,
  calculateEmi,
  calculateInterest,
  getPrincipalPart,
  getScheduledBalance,
  projectPayments,
  type Installment,
  type PaymentParts,
} from './loans';
import { memoizeByReference } from './memoize';
import { sumAmounts } from './money';
import type { Loan, Transaction } from './records';
import { EMPTY_TRANSACTION_FIELDS, type TransactionFields } from './writes';

export interface RecordedPayment extends PaymentParts {
  transaction: Transaction;
}

export interface LoanStatus {
  loan: Loan;
  emiMinor: number;
  /** The balance when tracking began. */
  openingBalanceMinor: number;
  remainingMinor: number;
  /** Prior and recorded installments. Prepayments do not count. */
  paidCount: number;
  /** From 0 to 1, for a progress bar. It is 1 once nothing remains. */
  progress: number;
  /** Oldest first. */
  payments: RecordedPayment[];
  /** Null once the loan is repaid. */
  nextInstallment: Installment | null;
}

export interface LoanGroup {
  currency: string;
  remainingMinor: number;
  statuses: LoanStatus[];
}

export interface ScheduleRow extends Installment {
  /** A `prior` installment was paid before tracking began, and has the scheduled amounts. */
  state: 'prior' | 'paid' | 'prepayment' | 'next' | 'upcoming';
  /** Starts at 1. Null for a prepayment, whose `dueDate` is the day on which it was paid. */
  installmentNumber: number | null;
  transactionId: string | null;
}

export interface LoanSchedule {
  rows: ScheduleRow[];
  totalInterestMinor: number;
}

export interface DueInstallment extends Installment {
  loan: Loan;
}

export interface PrepaymentPreview {
  remainingMinor: number;
  interestSavedMinor: number;
  savedMonthCount: number;
}

/** Returns all loans in the order of their creation. A status is stable until its loan changes. */
export const listLoanStatuses = memoizeByReference((ledger: Ledger): LoanStatus[] => {
  if (ledger.loans.size === 0) return [];
  const payments = [...ledger.transactionsByMonth.values()].flatMap((transactions) =>
    listLoanPayments(transactions),
  );
  return [...ledger.loans.values()]
    .sort((left, right) => left.createdAt - right.createdAt)
    .map((loan) => getStatus(loan, ...payments.filter(({ loanId }) => loanId === loan.id)));
});

/** Returns a group for each of `currencies` that has a loan. */
export function groupLoanStatuses(allStatuses: LoanStatus[], currencies: string[]): LoanGroup[] {
  return currencies.flatMap((currency) => {
    const statuses = allStatuses.filter(({ loan }) => loan.currency === currency);
    const remainingMinor = sumAmounts(statuses, (status) => status.remainingMinor);
    return statuses.length > 0 ? { currency, remainingMinor, statuses } : [];
  });
}

export function findLoanStatus(ledger: Ledger, loanId: string): LoanStatus | undefined {
  return listLoanStatuses(ledger).find(({ loan }) => loan.id === loanId);
}

/** Returns the balance at the end of `date`. It is zero before the loan's `startDate`. */
export function getLoanBalanceOn(status: LoanStatus, date: string): number {
  if (date < status.loan.startDate) return 0;
  const lastPayment = status.payments.findLast(({ transaction }) => transaction.date <= date);
  return lastPayment?.remainingMinor ?? status.openingBalanceMinor;
}

/** Returns the balance that the payment `transactionId` reduces, whether it is recorded or new. */
export function getBalanceBeforePayment(status: LoanStatus, transactionId: string): number {
  const payment = findPayment(status, transactionId);
  return payment ? payment.remainingMinor + payment.principalMinor : status.remainingMinor;
}

/** Returns the interest of the payment `transactionId`, or else that of the next installment. */
export function getPaymentInterest(status: LoanStatus, transactionId: string | undefined): number {
  return (findPayment(status, transactionId) ?? status.nextInstallment)?.interestMinor ?? 0;
}

/** Returns the past payments, followed by the installments that repay the real balance. */
export const getLoanSchedule = memoizeByReference((status: LoanStatus): LoanSchedule => {
  const { loan, paidCount } = status;
  const priorPayments = projectPayments(loan, loan.principalMinor, 0, loan.priorInstallmentCount);
  const futurePayments = projectPayments(loan, status.remainingMinor, paidCount);
  const rows = [
    ...addDueDates(loan, priorPayments, 0).map((row, index) => toRow(row, 'prior', index + 1)),
    ...listRecordedRows(status),
    ...addDueDates(loan, futurePayments, paidCount).map((row, index) =>
      toRow(row, index === 0 ? 'next' : 'upcoming', paidCount + index + 1),
    ),
  ];
  return { rows, totalInterestMinor: sumInterest(rows) };
});

/** Returns the next installment of each loan if it is due by `today`, oldest first. */
export function listDueInstallments(ledger: Ledger, today: string): DueInstallment[] {
  return listLoanStatuses(ledger)
    .flatMap(({ loan, nextInstallment }) =>
      nextInstallment && nextInstallment.dueDate <= today ? [{ ...nextInstallment, loan }] : [],
    )
    .sort((left, right) => (left.dueDate < right.dueDate ? -1 : 1));
}

/** A prepayment is all principal. It keeps the EMI and shortens the term. */
export function previewPrepayment(status: LoanStatus, amountMinor: number): PrepaymentPreview {
  const { loan, paidCount } = status;
  const remainingMinor = Math.max(status.remainingMinor - amountMinor, 0);
  const before = projectPayments(loan, status.remainingMinor, paidCount);
  const after = projectPayments(loan, remainingMinor, paidCount);
  return {
    remainingMinor,
    interestSavedMinor: sumInterest(before) - sumInterest(after),
    savedMonthCount: before.length - after.length,
  };
}

/** Returns the expense that records a payment. Its interest never exceeds its amount. */
export function buildLoanPaymentFields(
  { loan, nextInstallment }: LoanStatus,
  payment: Pick<TransactionFields, 'amountMinor' | 'date'> & Partial<TransactionFields>,
): TransactionFields {
  const interestMinor = payment.interestMinor ?? nextInstallment?.interestMinor ?? 0;
  return {
    ...EMPTY_TRANSACTION_FIELDS,
    accountId: loan.accountId,
    ...payment,
    type: 'expense',
    currency: loan.currency,
    loanId: loan.id,
    interestMinor: payment.isPrepayment ? 0 : Math.min(interestMinor, payment.amountMinor),
  };
}

const listLoanPayments = memoizeByReference((transactions: readonly Transaction[]) =>
  transactions.filter(({ loanId }) => loanId !== null),
);

const getStatus = memoizeByReference((loan: Loan, ...transactions: Transaction[]): LoanStatus => {
  const openingBalanceMinor =
    loan.openingBalanceMinor ?? getScheduledBalance(loan, loan.priorInstallmentCount);
  const payments = splitPayments(loan, openingBalanceMinor, transactions);
  const remainingMinor = payments.at(-1)?.remainingMinor ?? openingBalanceMinor;
  const paidCount =
    loan.priorInstallmentCount + transactions.filter(({ isPrepayment }) => !isPrepayment).length;
  const nextPayments = projectPayments(loan, remainingMinor, paidCount, 1);
  return {
    loan,
    emiMinor: calculateEmi(loan),
    openingBalanceMinor,
    remainingMinor,
    paidCount,
    progress: remainingMinor === 0 ? 1 : Math.min(paidCount / loan.termMonths, 1),
    payments,
    nextInstallment: addDueDates(loan, nextPayments, paidCount)[0] ?? null,
  };
});

function findPayment(
  { payments }: LoanStatus,
  transactionId: string | undefined,
): RecordedPayment | undefined {
  return payments.find(({ transaction }) => transaction.id === transactionId);
}

function splitPayments(
  loan: Loan,
  openingBalanceMinor: number,
  transactions: readonly Transaction[],
): RecordedPayment[] {
  let remainingMinor = openingBalanceMinor;
  const oldestFirst = [...transactions].sort(compareTransactions).reverse();
  return oldestFirst.map((transaction) => {
    const paymentMinor = transaction.amountMinor;
    const chargedMinor = transaction.isPrepayment
      ? 0
      : (transaction.interestMinor ?? calculateInterest(remainingMinor, loan.annualRatePct));
    const interestMinor = Math.min(chargedMinor, paymentMinor);
    const principalMinor = getPrincipalPart(paymentMinor, interestMinor, remainingMinor);
    remainingMinor -= principalMinor;
    return { transaction, paymentMinor, interestMinor, principalMinor, remainingMinor };
  });
}

function listRecordedRows({ loan, payments }: LoanStatus): ScheduleRow[] {
  let paidCount = loan.priorInstallmentCount;
  return payments.map(({ transaction, ...parts }) => {
    if (transaction.isPrepayment) {
      return toRow({ ...parts, dueDate: transaction.date }, 'prepayment', null, transaction.id);
    }
    paidCount += 1;
    const dueDate = addMonthsToDate(loan.startDate, paidCount);
    return toRow({ ...parts, dueDate }, 'paid', paidCount, transaction.id);
  });
}

function toRow(
  installment: Installment,
  state: ScheduleRow['state'],
  installmentNumber: number | null,
  transactionId: string | null = null,
): ScheduleRow {
  return { ...installment, state, installmentNumber, transactionId };
}

function sumInterest(payments: readonly PaymentParts[]): number {
  return sumAmounts(payments, ({ interestMinor }) => interestMinor);
}
