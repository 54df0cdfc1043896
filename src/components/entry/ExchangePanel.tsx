import type { ReactElement } from 'react';

import type { EntrySectionProps } from './types';
import { findRateOn } from '../../domain/rates';
import { assessExchange } from '../../domain/transfers';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ColorName } from '../../theme/colors';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { readAmountInput } from '../../utils/fieldSchemas';
import { formatDate, formatDecimal, formatMoney, formatRate } from '../../utils/format';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** The rate obtained, the reference rate and the cost of an entry that changes currency. */
export function ExchangePanel({
  values,
  entry: { amount, currency, receivedAmount, toCurrency },
  context,
  rateDate,
}: EntrySectionProps): ReactElement | null {
  const styles = useStyles();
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
    <Column gap="sm" testID="exchange-panel" style={styles.panel}>
      {assessment && (
        <PanelRow label={t('entry.obtainedRate')} value={formatRate(assessment.obtainedRate)} />
      )}
      <PanelRow
        label={
          rate
            ? t('entry.referenceRateOn', { date: formatDate(rate.rateDate, today) })
            : t('entry.referenceRate')
        }
        value={rate ? formatRate(rate) : t('common.rateUnavailable')}
      />
      {assessment?.costPct && assessment.costMinor !== null && (
        <PanelRow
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
    </Column>
  );
}

interface PanelRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

function PanelRow({ label, value, color }: PanelRowProps): ReactElement {
  return (
    <Row accessible justify="space-between" gap="xxs" wrap>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="section" color={color}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
