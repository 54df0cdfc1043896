// Expresses amounts of either currency in the host and in the home currency.
import type { Ledger } from './ledger';
import { convertCurrency, type ExchangeRate } from './rates';
import type { Profile } from './records';

export type Currencies = Pick<Profile, 'hostCurrency' | 'homeCurrency'>;

export interface CurrencyAmount {
  currency: string;
  amountMinor: number;
}

/** One value in both currencies. A side that needs a missing rate is null. */
export interface DualAmount {
  hostMinor: number | null;
  /** Also null with a single currency. */
  homeMinor: number | null;
}

const NO_CURRENCIES: Currencies = { hostCurrency: '', homeCurrency: null };

/** Before Setup there is no profile, and no record that could have a currency. */
export function getCurrencies(ledger: Ledger): Currencies {
  return ledger.profile ?? NO_CURRENCIES;
}

/** Like convertCurrency, except that zero needs no rate. */
export function valueAmount(
  { currency, amountMinor }: CurrencyAmount,
  targetCurrency: string,
  rate: ExchangeRate | null,
): number | null {
  return amountMinor === 0 ? 0 : convertCurrency(amountMinor, currency, targetCurrency, rate);
}

export function toDualAmount(
  amount: CurrencyAmount,
  { hostCurrency, homeCurrency }: Currencies,
  rate: ExchangeRate | null,
): DualAmount {
  return {
    hostMinor: valueAmount(amount, hostCurrency, rate),
    homeMinor: homeCurrency === null ? null : valueAmount(amount, homeCurrency, rate),
  };
}

export function sumDualAmounts(
  amounts: readonly DualAmount[],
  { homeCurrency }: Currencies,
): DualAmount {
  return {
    hostMinor: sumKnownAmounts(amounts.map(({ hostMinor }) => hostMinor)),
    homeMinor:
      homeCurrency === null ? null : sumKnownAmounts(amounts.map(({ homeMinor }) => homeMinor)),
  };
}

/** Returns null if any amount is null, because a partial total would mislead. */
export function sumKnownAmounts(amounts: readonly (number | null)[]): number | null {
  return amounts.reduce<number | null>(
    (total, amount) => (total === null || amount === null ? null : total + amount),
    0,
  );
}

export function subtractKnownAmounts(left: number | null, right: number | null): number | null {
  return left === null || right === null ? null : left - right;
}

export function toCurrencyAmounts(totals: ReadonlyMap<string, number>): CurrencyAmount[] {
  return Array.from(totals, ([currency, amountMinor]) => ({ currency, amountMinor }));
}
