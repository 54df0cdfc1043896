import Big from 'big.js';

import { convertAmount, divideAmount } from './money';

export interface DatedRate {
  rateDate: string;
  /** Units of the quote currency for one unit of the base currency, as a decimal string. */
  rate: string;
}

export interface CurrencyPair {
  base: string;
  quote: string;
}

export interface RateHistory extends CurrencyPair {
  /** Oldest first. */
  rates: readonly DatedRate[];
}

export interface ExchangeRate extends CurrencyPair, DatedRate {
  /** The requested date is before the earliest known rate. */
  isEstimate: boolean;
}

/** The rate feed quotes against this currency, so rates with it as their base are exact. */
const FEED_BASE_CURRENCY = 'EUR';

/** Returns the same pair for both orders, so swapping host and home keeps the cached rates. */
export function toCurrencyPair(first: string, second: string): CurrencyPair {
  const isFirstBase =
    first === FEED_BASE_CURRENCY || (second !== FEED_BASE_CURRENCY && first < second);
  return isFirstBase ? { base: first, quote: second } : { base: second, quote: first };
}

export function findLatestRate(history: RateHistory | null): ExchangeRate | null {
  const latest = history?.rates.at(-1);
  return history && latest
    ? { base: history.base, quote: history.quote, ...latest, isEstimate: false }
    : null;
}

/** Returns the latest rate on or before `date`, or else the earliest one, as an estimate. */
export function findRateOn(history: RateHistory | null, date: string): ExchangeRate | null {
  if (!history) return null;
  const { base, quote, rates } = history;
  let low = 0;
  let high = rates.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (rates[middle]!.rateDate <= date) low = middle;
    else high = middle - 1;
  }
  const found = rates[low];
  if (!found) return null;
  const { rateDate, rate } = found;
  return { base, quote, rateDate, rate, isEstimate: rateDate > date };
}

/** Returns null if the currencies differ and `rate` does not link them. */
export function convertCurrency(
  amountMinor: number,
  fromCurrency: string,
  toCurrency: string,
  rate: (CurrencyPair & { rate: string }) | null,
): number | null {
  if (fromCurrency === toCurrency) return amountMinor;
  if (rate?.base === fromCurrency && rate.quote === toCurrency) {
    return convertAmount(amountMinor, rate.rate);
  }
  if (rate?.quote === fromCurrency && rate.base === toCurrency) {
    return divideAmount(amountMinor, rate.rate);
  }
  return null;
}

/** Returns the direction of a rate whose number is at least 1. */
export function orientRate({
  base,
  quote,
  rate,
}: CurrencyPair & { rate: string }): CurrencyPair & { rate: string } {
  return new Big(rate).gte(1)
    ? { base, quote, rate }
    : { base: quote, quote: base, rate: new Big(1).div(rate).toFixed() };
}
