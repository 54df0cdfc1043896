import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { t } from '../../locales';

interface FilterChipProps {
  title: string;
  options: Option<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

/** Opens the options while no value is chosen, and clears the value otherwise. */
export function FilterChip({ title, options, value, onChange }: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      {selected ? (
        <Chip
          label={selected.label}
          accessibilityLabel={t('transactions.removeFilter', { name: selected.label })}
          trailingIcon="close"
          isSelected
          onPress={() => onChange(null)}
        />
      ) : (
        <Chip label={title} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
