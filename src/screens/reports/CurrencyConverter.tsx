import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { AmountField } from '../../components/fields/AmountField';
import { listCurrencies } from '../../domain/accounts';
import { convertCurrency } from '../../domain/rates';
import { useProfile, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { getCurrencyName } from '../../locales/currencyNames';
import { selectLatestRate } from '../../store/selectors';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { toAmountInput } from '../../utils/format';

const amountSchema = createAmountSchema({ allowsZero: true });

/** The field that was edited last keeps its text, and the other follows at the latest rate. */
export function CurrencyConverter(): ReactElement {
  const profile = useProfile();
  const rate = useUserState(selectLatestRate);
  const [input, setInput] = useState({ currency: profile.hostCurrency, text: '100' });
  const { data: amountMinor, error } = amountSchema.safeParse(input.text);
  const formatConverted = (currency: string): string => {
    const convertedMinor =
      amountMinor && convertCurrency(amountMinor, input.currency, currency, rate);
    return toAmountInput(convertedMinor ?? null);
  };

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('reports.rates.converter')}
      </Text>
      {listCurrencies(profile).map((currency) => {
        const isSource = currency === input.currency;
        return (
          <AmountField
            key={currency}
            label={getCurrencyName(currency)}
            currency={currency}
            value={isSource ? input.text : formatConverted(currency)}
            error={isSource ? error?.issues[0]?.message : undefined}
            onChange={(text) => setInput({ currency, text })}
            selectTextOnFocus
          />
        );
      })}
    </Card>
  );
}
