import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { CurrencyDisc } from './CurrencyDisc';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { useSession } from '../../context/AppContext';
import { compareNames } from '../../domain/collation';
import { t } from '../../locales';
import { getCurrencyName } from '../../locales/currencyNames';
import { fetchSupportedCurrencies } from '../../services/rates';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { OptionSheet, type Option } from '../sheets/OptionSheet';

interface CurrencyFieldProps extends FieldProps {
  value: string | null;
  onChange: (currency: string | null) => void;
  excludedCurrency: string | null;
  isOptional?: boolean;
  disabled?: boolean;
}

/** Chooses among the currencies that the server has rates for, by name, code or country. */
export function CurrencyField({
  value,
  onChange,
  excludedCurrency,
  isOptional,
  ...fieldProps
}: CurrencyFieldProps): ReactElement {
  const { api } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const query = useQuery({
    queryKey: ['currencies'],
    queryFn: () => fetchSupportedCurrencies(api),
  });
  const fallback = (
    <QueryPlaceholder query={query} errorTitle={t('setup.currenciesFailed')} rowCount={4} />
  );

  const options: Option<string | null>[] = (query.data ?? [])
    .filter(({ code }) => code !== excludedCurrency)
    .map(({ code, countries }) => ({
      value: code,
      label: getCurrencyName(code),
      leading: <CurrencyDisc code={code} />,
      keywords: [code, ...countries].join(' '),
    }))
    .sort((left, right) => compareNames(left.label, right.label));
  if (isOptional) {
    options.unshift({
      value: null,
      label: t('setup.noHomeCurrency'),
      icon: 'remove',
      color: 'textSecondary',
    });
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={value ? `${getCurrencyName(value)} · ${value}` : undefined}
        placeholder={isOptional ? t('common.optional') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          fallback={query.data ? null : fallback}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
