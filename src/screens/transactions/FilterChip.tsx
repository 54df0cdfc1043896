import { useState, type ReactElement } from 'react';

import type { CriterionControl } from './useTransactionFilter';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { t } from '../../locales';

interface FilterChipProps extends CriterionControl {
  title: string;
}

/** Opens the options while no value is chosen, and clears the value otherwise. */
export function FilterChip({
  title,
  listOptions,
  selected,
  onChange,
}: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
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
          options={listOptions()}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
