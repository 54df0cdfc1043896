import type { ReactElement } from 'react';

import type { EntrySectionProps } from './types';
import { findRateOn } from '../../domain/rates';
import { assessExchange } from '../../domain/transfers';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { readAmountInput } from '../../utils/fieldSchemas';
import { formatDate, formatDecimal, formatMoney, formatRate } from '../../utils/format';
import { FigurePanel, FigureRow } from '../FigurePanel';
import { Text } from '../Text';

/** The rate obtained, the reference rate and the cost of an entry that changes currency. */
export function ExchangePanel({
  values,
  entry: { amount, currency, receivedAmount, toCurrency },
  context,
  rateDate,
}: EntrySectionProps): ReactElement | null {
  const today = useToday();
  if (!toCurrency) return null;

  const rate = findRateOn(context.rateHistory, rateDate);
  const amountMinor = readAmountInput(amount);
  const toAmountMinor = readAmountInput(receivedAmount ?? '');
  // A suggested amount would only repeat the reference rate, at a cost of zero.
  const isSuggested = values.receivedAmount === null;
  const assessment =
    amountMinor && toAmountMinor && !isSuggested
      ? assessExchange({ amountMinor, currency, toAmountMinor, toCurrency }, rate)
      : null;

  return (
    <FigurePanel testID="exchange-panel">
      {assessment && (
        <FigureRow label={t('entry.obtainedRate')} value={formatRate(assessment.obtainedRate)} />
      )}
      <FigureRow
        label={
          rate
            ? t('entry.referenceRateOn', { date: formatDate(rate.rateDate, today) })
            : t('entry.referenceRate')
        }
        value={rate ? formatRate(rate) : t('common.rateUnavailable')}
      />
      {assessment?.costPct && assessment.costMinor !== null && (
        <FigureRow
          label={t(assessment.costMinor < 0 ? 'entry.estimatedGain' : 'entry.estimatedCost')}
          value={t('entry.costValue', {
            amount: formatMoney(Math.abs(assessment.costMinor), currency),
            percent: formatDecimal(assessment.costPct.replace('-', '')),
          })}
          color={assessment.costMinor > 0 ? 'warning' : 'success'}
        />
      )}
      {isSuggested && rate && (
        <Text variant="small" color="textSecondary">
          {t('entry.receivedHint')}
        </Text>
      )}
    </FigurePanel>
  );
}
