import { useUserState } from './useUserState';
import { getOtherCurrency } from '../domain/accounts';
import { convertCurrency, findLatestRate, findRateOn } from '../domain/rates';
import { selectProfile, selectRateHistory } from '../store/selectors';
import { formatConversion } from '../utils/format';

/**
 * Returns an amount in the profile's other currency, such as "≈ 32.63 EUR", at the rate of `date` or
 * else the latest one. Undefined with a single currency, or without a profile.
 */
export function useConversionText(
  amountMinor: number,
  currency: string,
  date?: string,
): string | undefined {
  const profile = useUserState(selectProfile);
  const otherCurrency = profile && getOtherCurrency(profile, currency);
  const history = useUserState(selectRateHistory);
  if (!otherCurrency) return undefined;
  const rate = date ? findRateOn(history, date) : findLatestRate(history);
  return formatConversion(
    convertCurrency(amountMinor, currency, otherCurrency, rate),
    otherCurrency,
  );
}
