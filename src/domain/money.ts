// Every currency is held as an integer count of hundredths ("minor units").
import Big from 'big.js';

export const MAX_AMOUNT_MINOR = 1_000_000_000_00;
/** The limit of opening balances, loan principals and budget limits. */
export const MAX_BALANCE_MINOR = 1_000_000_000_000_00;

export type DecimalSeparator = '.' | ',';
export type AmountError = 'empty' | 'invalid' | 'tooManyDecimals' | 'tooLarge';
export type ParsedAmount = { ok: true; amountMinor: number } | { ok: false; error: AmountError };

export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** The code point of zero in Arabic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];
const OTHER_SCRIPT_DIGIT = new RegExp(
  `[${ZERO_CODE_POINTS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('')}]`,
  'g',
);
const ARABIC_DECIMAL_SEPARATOR = '٫';
const PLAIN_DECIMAL = /^\d+(\.\d+)?$/;

/** Digits without groups, in groups of three, or in Indian groups (1,25,000). */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(\2\d{3})*|[1-9]\d?([., ])(\d{2}\4)+\d{3})$/;

/** Reads an amount as people type it. It never rounds, and refuses what it would have to guess. */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): ParsedAmount {
  const normalized = normalizeDigits(text.trim()).replace(/[\s'’٬]/g, ' ');
  if (normalized === '') return { ok: false, error: 'empty' };

  const separatorIndex = findDecimalSeparator(normalized, decimalSeparator);
  const integerPart = normalized.slice(0, separatorIndex);
  const fraction = normalized.slice(separatorIndex + 1);
  if (!INTEGER_PART.test(integerPart) || !/^\d*$/.test(fraction) || !/\d/.test(normalized)) {
    return { ok: false, error: 'invalid' };
  }
  if (fraction.length > 2) return { ok: false, error: 'tooManyDecimals' };

  const amountMinor = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(amountMinor)
    ? { ok: true, amountMinor }
    : { ok: false, error: 'tooLarge' };
}

/** Returns an amount without grouping, such as `-1234.50`, for input fields and exports. */
export function toDecimalText(
  amountMinor: number,
  decimalSeparator: DecimalSeparator = '.',
): string {
  const digits = String(Math.abs(amountMinor)).padStart(3, '0');
  return `${amountMinor < 0 ? '-' : ''}${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`;
}

/** Multiplies by `exchangeRate`, a decimal string, and rounds half away from zero. */
export function convertAmount(amountMinor: number, exchangeRate: string): number {
  const { numerator, denominator } = toFraction(exchangeRate);
  return divideIntegers(BigInt(amountMinor) * numerator, denominator);
}

/** Divides by `divisor`, which is positive, and rounds half away from zero. */
export function divideAmount(amountMinor: number, divisor: string | number): number {
  const { numerator, denominator } = toFraction(divisor);
  return divideIntegers(BigInt(amountMinor) * denominator, numerator);
}

/** Divides by `divisor`, which is positive, and rounds half away from zero. */
export function divideIntegers(dividend: bigint, divisor: bigint): number {
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

/** Returns `partMinor` as a percentage of `totalMinor`, which is positive, with one decimal. */
export function calculatePercentage(partMinor: number, totalMinor: number): string {
  const permille = divideIntegers(BigInt(partMinor) * 1000n, BigInt(totalMinor));
  return new Big(permille).div(10).toFixed(1);
}

export function toFraction(decimal: string | number): Fraction {
  // Parsing with Big would be most of the cost of a conversion.
  const text = PLAIN_DECIMAL.test(String(decimal)) ? String(decimal) : new Big(decimal).toFixed();
  const pointIndex = text.indexOf('.');
  const decimalCount = pointIndex < 0 ? 0 : text.length - pointIndex - 1;
  return { numerator: BigInt(text.replace('.', '')), denominator: 10n ** BigInt(decimalCount) };
}

export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getAmount(item), 0);
}

/** Returns the opposite amount. Unlike the minus operator, it never gives -0. */
export function negateAmount(amountMinor: number): number {
  return 0 - amountMinor;
}

/** Replaces the digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(OTHER_SCRIPT_DIGIT, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint)!);
  });
}

/** Returns the index of the decimal separator in `text`, or its length if there is none. */
function findDecimalSeparator(text: string, localeSeparator: DecimalSeparator): number {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) return text.indexOf(ARABIC_DECIMAL_SEPARATOR);
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[index];
  if (mark === undefined || text.indexOf(mark) !== index) return text.length;

  // Only a lone mark before three digits is ambiguous, and there the locale decides.
  const isGroupSeparator = /^\d+[.,]\d{3}$/.test(text) && mark !== localeSeparator;
  return isGroupSeparator ? text.length : index;
}
