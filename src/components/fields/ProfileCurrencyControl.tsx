import type { ReactElement } from 'react';

import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import { SegmentedControl } from '../SegmentedControl';

/** Chooses between the host and the home currency. Renders nothing with a single currency. */
export function ProfileCurrencyControl({
  value,
  onChange,
}: {
  value: string;
  onChange: (currency: string) => void;
}): ReactElement | null {
  const { hostCurrency, homeCurrency } = useProfile();
  if (!homeCurrency) return null;
  const options = [
    { value: hostCurrency, label: `${t('common.host')} · ${hostCurrency}` },
    { value: homeCurrency, label: `${t('common.home')} · ${homeCurrency}` },
  ];
  return (
    <SegmentedControl
      label={t('common.currency')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
