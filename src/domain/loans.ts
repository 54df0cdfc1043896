import { addMonthsToDate } from './dates';
import { divideIntegers, toFraction, type Fraction } from './money';
import type { Loan } from './records';

export const MAX_TERM_MONTHS = 600;
export const MAX_ANNUAL_RATE_PCT = 100;

export type LoanTerms = Pick<Loan, 'principalMinor' | 'annualRatePct' | 'termMonths' | 'startDate'>;

export interface PaymentParts {
  paymentMinor: number;
  interestMinor: number;
  principalMinor: number;
  /** The balance after the payment. */
  remainingMinor: number;
}

export interface Installment extends PaymentParts {
  dueDate: string;
}

/** Returns P·r·(1+r)^n / ((1+r)^n − 1), or P/n without interest, rounded once. */
export function calculateEmi(terms: Omit<LoanTerms, 'startDate'>): number {
  const principal = BigInt(terms.principalMinor);
  const termMonths = BigInt(terms.termMonths);
  const { numerator, denominator } = toMonthlyRate(terms.annualRatePct);
  if (numerator === 0n) return divideIntegers(principal, termMonths);

  const growth = (denominator + numerator) ** termMonths;
  return divideIntegers(
    principal * numerator * growth,
    denominator * (growth - denominator ** termMonths),
  );
}

/** Returns one month's interest on `balanceMinor`. */
export function calculateInterest(balanceMinor: number, annualRatePct: string): number {
  return applyRate(balanceMinor, toMonthlyRate(annualRatePct));
}

export function buildAmortizationSchedule(terms: LoanTerms): Installment[] {
  return addDueDates(terms, projectPayments(terms, terms.principalMinor, 0), 0);
}

/** Returns the balance that the schedule gives after `paidCount` installments. */
export function getScheduledBalance(
  terms: Omit<LoanTerms, 'startDate'>,
  paidCount: number,
): number {
  if (paidCount === 0) return terms.principalMinor;
  const payments = projectPayments(terms, terms.principalMinor, 0, paidCount);
  return payments[paidCount - 1]?.remainingMinor ?? 0;
}

/**
 * Returns the payments that repay `balanceMinor`, at most `maxCount`. The last one of the term
 * settles what is left.
 */
export function projectPayments(
  terms: Omit<LoanTerms, 'startDate'>,
  balanceMinor: number,
  paidCount: number,
  maxCount = Infinity,
): PaymentParts[] {
  const emiMinor = calculateEmi(terms);
  const monthlyRate = toMonthlyRate(terms.annualRatePct);
  const payments: PaymentParts[] = [];
  let remainingMinor = balanceMinor;
  while (remainingMinor > 0 && payments.length < maxCount) {
    const interestMinor = applyRate(remainingMinor, monthlyRate);
    const isLast = paidCount + payments.length + 1 >= terms.termMonths;
    const principalMinor = isLast
      ? remainingMinor
      : getPrincipalPart(emiMinor, interestMinor, remainingMinor);
    remainingMinor -= principalMinor;
    const paymentMinor = interestMinor + principalMinor;
    payments.push({ paymentMinor, interestMinor, principalMinor, remainingMinor });
  }
  return payments;
}

/** Dates `payments` as the installments that follow the first `paidCount`. */
export function addDueDates(
  { startDate }: Pick<LoanTerms, 'startDate'>,
  payments: readonly PaymentParts[],
  paidCount: number,
): Installment[] {
  return payments.map((payment, index) => ({
    dueDate: addMonthsToDate(startDate, paidCount + index + 1),
    ...payment,
  }));
}

/** Returns the payment less its interest, between zero and `balanceMinor`. */
export function getPrincipalPart(
  paymentMinor: number,
  interestMinor: number,
  balanceMinor: number,
): number {
  return Math.min(Math.max(paymentMinor - interestMinor, 0), balanceMinor);
}

function toMonthlyRate(annualRatePct: string): Fraction {
  const { numerator, denominator } = toFraction(annualRatePct);
  return { numerator, denominator: denominator * 1200n };
}

function applyRate(amountMinor: number, { numerator, denominator }: Fraction): number {
  return divideIntegers(BigInt(amountMinor) * numerator, denominator);
}
