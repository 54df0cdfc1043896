import type { EntryContext } from './entryValues';
import { getOtherCurrency } from '../../domain/accounts';
import { convertCurrency, findRateOn } from '../../domain/rates';
import { assessExchange } from '../../domain/transfers';
import { usesPrivateAccount } from '../../domain/visibility';
import type { EntryFields } from '../../domain/writes';
import { useConfirm } from '../../hooks/useConfirm';
import { t } from '../../locales';
import { formatMoney } from '../../utils/format';

/**
 * Returns a function that asks about a received amount far from the reference rate, and resolves
 * to whether saving may go on. The amounts of `stored` were accepted before, and pass unasked.
 */
export function useConfirmExchange(
  { ledger, profile, rateHistory }: EntryContext,
  stored: Pick<EntryFields, 'amountMinor' | 'toAmountMinor' | 'currency'> | undefined,
): (fields: EntryFields, rateDate: string) => Promise<boolean> {
  const confirm = useConfirm();

  return async (fields, rateDate) => {
    const { amountMinor, currency, toAmountMinor } = fields;
    const toCurrency = getOtherCurrency(profile, currency);
    const isUnchanged =
      stored?.amountMinor === amountMinor &&
      stored.toAmountMinor === toAmountMinor &&
      stored.currency === currency;
    if (toAmountMinor === null || toCurrency === null || isUnchanged) return true;

    const rate = findRateOn(rateHistory, rateDate);
    const expectedMinor = convertCurrency(amountMinor, currency, toCurrency, rate);
    const exchange = { amountMinor, currency, toAmountMinor, toCurrency };
    if (expectedMinor === null || !assessExchange(exchange, rate).isImplausible) return true;
    return confirm({
      title: t('entry.implausibleTitle'),
      // A system alert stays on screen after locking, so it must hold no private amount.
      message: usesPrivateAccount(ledger, fields)
        ? t('entry.implausiblePrivateMessage')
        : t('entry.implausibleMessage', {
            sent: formatMoney(amountMinor, currency),
            expected: formatMoney(expectedMinor, toCurrency),
            received: formatMoney(toAmountMinor, toCurrency),
          }),
      confirmLabel: t('entry.implausibleConfirm'),
      isDestructive: false,
    });
  };
}
