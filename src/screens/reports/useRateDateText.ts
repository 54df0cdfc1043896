import { useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectIsOffline, selectLatestRate } from '../../store/selectors';
import { formatDate } from '../../utils/format';

/** Returns the latest rate's date, as "rate as of 22 Jan" if offline or stale. Empty without a rate. */
export function useRateDateText(): string {
  const today = useToday();
  const rate = useUserState(selectLatestRate);
  const isUnconfirmed = useUserState((state) => state.isRateStale || selectIsOffline(state));
  if (!rate) return '';
  const date = formatDate(rate.rateDate, today);
  return isUnconfirmed ? t('home.rateAsOf', { date }) : date;
}
