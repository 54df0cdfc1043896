import Big from 'big.js';
import { z } from 'zod';

import type { Ledger } from '../../domain/ledger';
import { getScheduledBalance, MAX_ANNUAL_RATE_PCT, MAX_TERM_MONTHS } from '../../domain/loans';
import { MAX_BALANCE_MINOR, normalizeDigits } from '../../domain/money';
import type { Fields } from '../../domain/writes';
import { t } from '../../locales';
import { createAmountSchema, dateSchema, nameSchema } from '../../utils/fieldSchemas';
import { DECIMAL_SEPARATOR, toAmountInput } from '../../utils/format';

export interface LoanValues {
  name: string;
  currency: string;
  principalMinor: string;
  annualRatePct: string;
  termMonths: string;
  startDate: string;
  accountId: string;
  isPartPaid: boolean;
  priorInstallmentCount: string;
  /** Null until the user edits the suggested balance. */
  openingBalanceMinor: string | null;
}

function createCountSchema(min: number, message: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => normalizeDigits(text.trim()))
    .pipe(z.string().regex(/^\d+$/, message).transform(Number))
    .pipe(z.number(message).min(min, message).max(MAX_TERM_MONTHS, message));
}

const annualRateSchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/[,٫]/, '.').replace('%', '').trim())
  .refine(
    (text) => /^(\d+\.?|\d*\.\d{1,4})$/.test(text) && new Big(text).lte(MAX_ANNUAL_RATE_PCT),
    t('loans.rateInvalid'),
  )
  .transform((text) => new Big(text).toFixed());

/** The fields that decide the EMI. The form also reads them while they are being typed. */
export const loanTermsSchema = z.object({
  principalMinor: createAmountSchema({ maxMinor: MAX_BALANCE_MINOR }),
  annualRatePct: annualRateSchema,
  termMonths: createCountSchema(1, t('loans.termInvalid')),
  startDate: dateSchema,
});

export const priorCountSchema = createCountSchema(0, t('loans.priorCountInvalid'));

export function createLoanSchema(ledger: Ledger): z.ZodType<Fields['loans'], LoanValues> {
  const fieldsSchema = loanTermsSchema
    .extend({
      name: nameSchema,
      currency: z.string(),
      accountId: z
        .string()
        .refine((id) => ledger.accounts.has(id), t('validation.accountRequired')),
      priorInstallmentCount: priorCountSchema,
      openingBalanceMinor: createAmountSchema({
        maxMinor: MAX_BALANCE_MINOR,
        allowsZero: true,
      }).nullable(),
    })
    .refine((fields) => fields.priorInstallmentCount <= fields.termMonths, {
      path: ['priorInstallmentCount'],
      error: t('loans.priorCountInvalid'),
    })
    .refine((fields) => ledger.accounts.get(fields.accountId)?.currency === fields.currency, {
      path: ['accountId'],
      error: t('loans.accountCurrency'),
    });

  return z
    .custom<LoanValues>()
    .transform(applyPartPaidSwitch)
    .pipe(fieldsSchema)
    .transform(storeSuggestedBalance);
}

export function buildDefaultLoan(ledger: Ledger, currency: string, today: string): Fields['loans'] {
  const account = [...ledger.accounts.values()].find(
    (candidate) =>
      candidate.currency === currency &&
      candidate.type === 'bank' &&
      !candidate.archived &&
      !candidate.private,
  );
  return {
    name: '',
    currency,
    principalMinor: 0,
    annualRatePct: '',
    termMonths: 0,
    startDate: today,
    accountId: account?.id ?? '',
    priorInstallmentCount: 0,
    openingBalanceMinor: null,
  };
}

export function toLoanValues(fields: Fields['loans']): LoanValues {
  const { priorInstallmentCount, openingBalanceMinor } = fields;
  const isPartPaid = priorInstallmentCount > 0 || openingBalanceMinor !== null;
  return {
    ...fields,
    principalMinor: toAmountInput(fields.principalMinor),
    annualRatePct: fields.annualRatePct.replace('.', DECIMAL_SEPARATOR),
    termMonths: String(fields.termMonths || ''),
    isPartPaid,
    priorInstallmentCount: isPartPaid ? String(priorInstallmentCount) : '',
    openingBalanceMinor:
      openingBalanceMinor === null ? null : toAmountInput(openingBalanceMinor) || '0',
  };
}

/** An emptied balance follows the schedule again, rather than meaning a repaid loan. */
function applyPartPaidSwitch({
  isPartPaid,
  ...values
}: LoanValues): Omit<LoanValues, 'isPartPaid'> {
  return isPartPaid
    ? { ...values, openingBalanceMinor: values.openingBalanceMinor?.trim() || null }
    : { ...values, priorInstallmentCount: '0', openingBalanceMinor: null };
}

/** With a stored opening balance, a later change of `annualRatePct` leaves prior installments alone. */
function storeSuggestedBalance(fields: Fields['loans']): Fields['loans'] {
  if (fields.openingBalanceMinor !== null || fields.priorInstallmentCount === 0) return fields;
  return {
    ...fields,
    openingBalanceMinor: getScheduledBalance(fields, fields.priorInstallmentCount),
  };
}
