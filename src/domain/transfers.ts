import Big from 'big.js';

import { calculatePercentage, convertAmount, divideAmount } from './money';
import type { CurrencyPair, ExchangeRate } from './rates';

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

interface TransferAtRate {
  amountMinor: number;
  toAmountMinor: number;
  /** Units received for one unit sent or, with `isRateInverted`, the other way round. */
  exchangeRate: string;
  isRateInverted?: boolean;
}

/** Returns the amount sent less the amount received, converted back at `exchangeRate`. */
export function calculateTransferCost(transfer: TransferAtRate): number {
  const convertBack = transfer.isRateInverted ? convertAmount : divideAmount;
  return transfer.amountMinor - convertBack(transfer.toAmountMinor, transfer.exchangeRate);
}

/** Compares an exchange of two positive amounts with the rate of its pair, in either direction. */
export function assessExchange(
  { amountMinor, currency, toAmountMinor, toCurrency }: Exchange,
  referenceRate: ExchangeRate | null,
): ExchangeAssessment {
  const obtainedRate =
    toAmountMinor >= amountMinor
      ? { base: currency, quote: toCurrency, rate: divideToRate(toAmountMinor, amountMinor) }
      : { base: toCurrency, quote: currency, rate: divideToRate(amountMinor, toAmountMinor) };
  if (!referenceRate) return { obtainedRate, costMinor: null, costPct: null, isImplausible: false };

  const costMinor = calculateTransferCost({
    amountMinor,
    toAmountMinor,
    exchangeRate: referenceRate.rate,
    isRateInverted: referenceRate.base === toCurrency,
  });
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
