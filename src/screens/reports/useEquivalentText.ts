import type { DualAmount } from '../../domain/valuation';
import { useProfile } from '../../hooks/useUserState';
import { formatConversion } from '../../utils/format';

/** Returns a report figure's home equivalent, such as "≈ 9,000.00 INR". Undefined with one currency. */
export function useEquivalentText({ hostMinor, homeMinor }: DualAmount): string | undefined {
  const { homeCurrency } = useProfile();
  if (!homeCurrency) return undefined;
  return formatConversion(hostMinor === null ? null : homeMinor, homeCurrency);
}
