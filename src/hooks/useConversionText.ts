import { useProfile, useUserState } from './useUserState';
import { getOtherCurrency } from '../domain/accounts';
import { convertCurrency, findLatestRate, findRateOn } from '../domain/rates';
import { selectRateHistory } from '../store/selectors';
import { formatConversion } from '../utils/format';

/**
 * Returns an amount in the profile's other currency, such as "≈ 32.63 EUR", at the rate of `date` or
 * else the latest one. Undefined with a single currency.
 */
export function useConversionText(
  amountMinor: number,
  currency: string,
  date?: string,
): string | undefined {
  const otherCurrency = getOtherCurrency(useProfile(), currency);
  const history = useUserState(selectRateHistory);
  if (!otherCurrency) return undefined;
  const rate = date ? findRateOn(history, date) : findLatestRate(history);
  return formatConversion(
    convertCurrency(amountMinor, currency, otherCurrency, rate),
    otherCurrency,
  );
}
