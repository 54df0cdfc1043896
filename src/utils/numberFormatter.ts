import type { DecimalSeparator } from '../domain/money';

const MINUS_SIGN = '\u2212';

/** `always` also marks positive numbers. Zero never has a sign. */
export type SignDisplay = 'negative' | 'always';

/** Formats decimal strings for one locale. Only the integer part passes through a number. */
export class NumberFormatter {
  /** The separator that decides an ambiguous input such as `1,275`. */
  readonly inputSeparator: DecimalSeparator;
  private readonly integerFormat: Intl.NumberFormat;
  private readonly decimalMark: string;
  private readonly digits: string[];

  constructor(locale: string) {
    this.integerFormat = new Intl.NumberFormat(locale);
    // Hermes on iOS lacks formatToParts.
    this.decimalMark = this.integerFormat.format(1.5).charAt(1);
    this.digits = Array.from({ length: 10 }, (_, digit) => this.integerFormat.format(digit));
    this.inputSeparator = this.decimalMark === ',' ? ',' : '.';
  }

  formatDecimal(decimalText: string, signDisplay: SignDisplay = 'negative'): string {
    const [integerPart, fraction] = decimalText.replace('-', '').split('.');
    // The figure font lacks the narrow no-break space that French grouping uses.
    const integerText = this.integerFormat.format(Number(integerPart)).replace(/\u202f/g, '\u00a0');
    const fractionText = fraction
      ? this.decimalMark + fraction.replace(/\d/g, (digit) => this.digits[Number(digit)] ?? digit)
      : '';
    return getSign(decimalText, signDisplay) + integerText + fractionText;
  }
}

function getSign(decimalText: string, signDisplay: SignDisplay): string {
  if (!/[1-9]/.test(decimalText)) return '';
  if (decimalText.startsWith('-')) return MINUS_SIGN;
  return signDisplay === 'always' ? '+' : '';
}
