// Numbers follow the device's locale. Dates are in the language of the app's texts.
import Big from 'big.js';
import { format } from 'date-fns';
import { getLocales } from 'expo-localization';

import { addDaysToDate, toLocalDate } from '../domain/dates';
import { toDecimalText } from '../domain/money';
import { orientRate, type CurrencyPair } from '../domain/rates';
import { t } from '../locales';
import { NumberFormatter, type SignDisplay } from './numberFormatter';

const numberFormatter = new NumberFormatter(getLocales()[0].languageTag);

export const DECIMAL_SEPARATOR = numberFormatter.inputSeparator;

/** For example `−1,990.00`. */
export function formatAmount(amountMinor: number, signDisplay?: SignDisplay): string {
  return numberFormatter.formatDecimal(toDecimalText(amountMinor), signDisplay);
}

/** For example `1,990.00 EUR`. */
export function formatMoney(
  amountMinor: number,
  currency: string,
  signDisplay?: SignDisplay,
): string {
  return `${formatAmount(amountMinor, signDisplay)}\u00a0${currency}`;
}

/** For example `≈ 32.63 EUR`. A null amount reads "rate unavailable". */
export function formatConversion(amountMinor: number | null, currency: string): string {
  return amountMinor === null
    ? t('common.rateUnavailable')
    : `≈\u00a0${formatMoney(amountMinor, currency)}`;
}

/** Formats a decimal string, such as a percentage, with its digits unchanged. */
export function formatDecimal(decimalText: string, signDisplay?: SignDisplay): string {
  return numberFormatter.formatDecimal(decimalText, signDisplay);
}

/** For example `1 EUR = 104.20 INR`, in the direction whose number is at least 1. */
export function formatRate(exchangeRate: CurrencyPair & { rate: string }): string {
  const { base, quote, rate } = orientRate(exchangeRate);
  return `1 ${base} = ${formatRateValue(rate)} ${quote}`;
}

/** For example `104.20`, or `1.0850` for a rate below 10. */
export function formatRateValue(rate: string): string {
  const value = new Big(rate);
  return formatDecimal(value.toFixed(value.lt(10) ? 4 : 2));
}

/** Returns the text of an amount field for an amount. Zero gives an empty field. */
export function toAmountInput(amountMinor: number | null): string {
  return amountMinor ? toDecimalText(Math.abs(amountMinor), DECIMAL_SEPARATOR) : '';
}

const DATE_PATTERNS = { short: 'd MMM', long: 'd MMMM', weekday: 'EEE d MMMM' };

/** Adds the year unless it is the year of `today`. */
export function formatDate(
  date: string,
  today: string,
  style: keyof typeof DATE_PATTERNS = 'short',
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(toLocalDate(date), DATE_PATTERNS[style] + (isCurrentYear ? '' : ' yyyy'));
}

/** For example `5 Jan 2027`. */
export function formatFullDate(date: string): string {
  return format(toLocalDate(date), `${DATE_PATTERNS.short} yyyy`);
}

/** Like formatDate, but names today, yesterday and tomorrow. */
export function formatRelativeDate(
  date: string,
  today: string,
  style?: keyof typeof DATE_PATTERNS,
): string {
  if (date === today) return t('common.today');
  if (date === addDaysToDate(today, -1)) return t('common.yesterday');
  if (date === addDaysToDate(today, 1)) return t('common.tomorrow');
  return formatDate(date, today, style);
}

/** For example `January 2027`, or `January` if `today` is given and is in the same year. */
export function formatMonth(month: string, today?: string): string {
  return format(
    toLocalDate(month),
    month.slice(0, 4) === today?.slice(0, 4) ? 'MMMM' : 'MMMM yyyy',
  );
}
