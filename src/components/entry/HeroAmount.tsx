import type { ReactElement } from 'react';

import { AmountInput } from './AmountInput';
import type { EntrySectionProps } from './types';
import { useConversionText } from '../../hooks/useConversionText';
import { t } from '../../locales';
import { readAmountInput } from '../../utils/fieldSchemas';
import { Column } from '../Layout';
import { Text } from '../Text';
import { FieldError } from '../fields/FieldFrame';

/** The amount of an expense or income, with its conversion or its error under it. */
export function HeroAmount({ entry, editor, rateDate, isNew }: EntrySectionProps): ReactElement {
  const { type, amount, currency } = entry;
  const conversionText = useConversionText(readAmountInput(amount) ?? 0, currency, rateDate);
  const error = editor.getError('amount');
  return (
    <Column>
      <AmountInput
        label={t('entry.amount')}
        variant="hero"
        color={type === 'income' ? 'success' : 'text'}
        value={amount}
        onChange={(text) => editor.update({ amount: text })}
        currency={currency}
        autoFocus={isNew}
      />
      <Column align="center">
        {error ? (
          <FieldError message={error} />
        ) : (
          conversionText && (
            <Text variant="caption" color="textSecondary" align="center">
              {conversionText}
            </Text>
          )
        )}
      </Column>
    </Column>
  );
}
