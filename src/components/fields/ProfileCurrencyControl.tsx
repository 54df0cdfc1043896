import type { ReactElement } from 'react';

import { FieldFrame } from './FieldFrame';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import { SegmentedControl } from '../SegmentedControl';

/**
 * Chooses between the host and the home currency. Renders nothing with a single currency, unless a
 * draft or a refused write holds a `value` that has left the profile.
 */
export function ProfileCurrencyControl({
  value,
  onChange,
}: {
  value: string;
  onChange: (currency: string) => void;
}): ReactElement | null {
  const { hostCurrency, homeCurrency } = useProfile();
  if (!homeCurrency && value === hostCurrency) return null;
  const options = [{ value: hostCurrency, label: `${t('common.host')} · ${hostCurrency}` }];
  if (homeCurrency) {
    options.push({ value: homeCurrency, label: `${t('common.home')} · ${homeCurrency}` });
  }
  const isRemoved = value !== hostCurrency && value !== homeCurrency;
  return (
    <FieldFrame
      error={isRemoved ? t('validation.currencyRemoved', { currency: value }) : undefined}
    >
      <SegmentedControl
        label={t('common.currency')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
