import Big from 'big.js';

import { calculatePercentage, divideAmount } from './money';
import { convertCurrency, type CurrencyPair, type ExchangeRate } from './rates';

/** A received amount further than this from the reference is probably mistyped. */
const MAX_PLAUSIBLE_DEVIATION_PCT = 20;

export interface Exchange {
  amountMinor: number;
  currency: string;
  toAmountMinor: number;
  toCurrency: string;
}

export interface ExchangeAssessment {
  /** In the direction whose number is at least 1. */
  obtainedRate: CurrencyPair & { rate: string };
  /** In the sent currency. Negative is a gain, and null means that there is no reference rate. */
  costMinor: number | null;
  /** A decimal string with one decimal, such as `1.2`. */
  costPct: string | null;
  /** The received amount is more than 20% from the reference. */
  isImplausible: boolean;
}

/** Returns the amount sent less the amount received at `exchangeRate`, which is received per sent. */
export function calculateTransferCost({
  amountMinor,
  toAmountMinor,
  exchangeRate,
}: {
  amountMinor: number;
  toAmountMinor: number;
  exchangeRate: string;
}): number {
  return amountMinor - divideAmount(toAmountMinor, exchangeRate);
}

/** Compares an exchange of two positive amounts with `referenceRate`, which has either direction. */
export function assessExchange(
  { amountMinor, currency, toAmountMinor, toCurrency }: Exchange,
  referenceRate: ExchangeRate | null,
): ExchangeAssessment {
  const obtainedRate =
    toAmountMinor >= amountMinor
      ? { base: currency, quote: toCurrency, rate: divideToRate(toAmountMinor, amountMinor) }
      : { base: toCurrency, quote: currency, rate: divideToRate(amountMinor, toAmountMinor) };
  const receivedMinor = convertCurrency(toAmountMinor, toCurrency, currency, referenceRate);
  if (receivedMinor === null) {
    return { obtainedRate, costMinor: null, costPct: null, isImplausible: false };
  }
  const costMinor = amountMinor - receivedMinor;
  return {
    obtainedRate,
    costMinor,
    costPct: calculatePercentage(costMinor, amountMinor),
    isImplausible: Math.abs(costMinor) * 100 > amountMinor * MAX_PLAUSIBLE_DEVIATION_PCT,
  };
}

function divideToRate(dividendMinor: number, divisorMinor: number): string {
  return new Big(dividendMinor).div(divisorMinor).toFixed();
}
