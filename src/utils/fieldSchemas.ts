// The validation of form fields. Each schema turns what the user typed into the stored value.
import { z } from 'zod';

import { isSupportedDate } from '../domain/dates';
import { MAX_AMOUNT_MINOR, parseAmount, type AmountError } from '../domain/money';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../domain/records';
import { t } from '../locales';
import { DECIMAL_SEPARATOR, formatAmount, toAmountInput } from './format';

/** With the `u` flag, the surrogate range matches only halves of a character. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Counts code points, as the server does. Inputs set no maxLength, which could split an emoji. */
export function createTextSchema(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= limit, t('validation.tooLong', { limit }))
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), t('validation.invalidCharacter'));
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, t('validation.nameRequired'));
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const dateSchema = z.string().refine(isSupportedDate, t('validation.dateOutOfRange'));
export const accountIdSchema = z.string().min(1, t('validation.accountRequired'));
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('validation.emailInvalid') }));

interface AmountOptions {
  maxMinor?: number;
  /** Accepts zero, and reads an empty field as zero. */
  allowsZero?: boolean;
}

export function createAmountSchema({
  maxMinor = MAX_AMOUNT_MINOR,
  allowsZero = false,
}: AmountOptions = {}): z.ZodType<number, string> {
  const messages: Record<AmountError | 'zero', string> = {
    empty: t('validation.amountRequired'),
    invalid: t('validation.amountInvalid', { example: toAmountInput(12_50) }),
    tooManyDecimals: t('validation.tooManyDecimals'),
    tooLarge: t('validation.amountTooLarge', { limit: formatAmount(maxMinor) }),
    zero: t('validation.amountZero'),
  };
  return z
    .string()
    .transform((text, context) => {
      const parsed = parseAmount(allowsZero ? text.trim() || '0' : text, DECIMAL_SEPARATOR);
      if (parsed.ok) return parsed.amountMinor;
      context.addIssue(messages[parsed.error]);
      return z.NEVER;
    })
    .pipe(
      z
        .number()
        .min(allowsZero ? 0 : 1, messages.zero)
        .max(maxMinor, messages.tooLarge),
    );
}

/** Returns the amount in a field that is being typed, or null while it is not one. */
export function readAmountInput(text: string): number | null {
  const parsed = parseAmount(text, DECIMAL_SEPARATOR);
  return parsed.ok ? parsed.amountMinor : null;
}
