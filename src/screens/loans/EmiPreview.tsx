import type { ReactElement } from 'react';

import { Amount } from '../../components/Amount';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { addMonthsToDate } from '../../domain/dates';
import { calculateEmi, type LoanTerms } from '../../domain/loans';
import { useCurrencyColor } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatFullDate } from '../../utils/format';

/** `terms` is undefined until all of them are valid. */
export function EmiPreview({
  terms,
  currency,
}: {
  terms: LoanTerms | undefined;
  currency: string;
}): ReactElement {
  const currencyColor = useCurrencyColor(currency);
  return (
    <Column accessible aria-live="polite" align="center">
      <Text variant="caption" color="textSecondary">
        {t('loans.emiPreview')}
      </Text>
      <Amount
        amountMinor={terms ? calculateEmi(terms) : 0}
        currency={currency}
        size="large"
        color={terms ? currencyColor : 'textSecondary'}
        maxWidthRatio={0.85}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {terms
          ? t('loans.firstDue', { date: formatFullDate(addMonthsToDate(terms.startDate, 1)) })
          : t('loans.emiPending')}
      </Text>
    </Column>
  );
}
