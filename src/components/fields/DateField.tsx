import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { useDevice } from '../../context/AppContext';
import { useToday } from '../../hooks/useUserState';
import { formatRelativeDate } from '../../utils/format';

interface DateFieldProps extends FieldProps {
  /** Null shows `placeholder`, for an optional date. */
  value: string | null;
  placeholder?: string;
  onChange: (date: string) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const select = (date: string): void => {
    setIsOpen(false);
    onChange(date);
  };
  return (
    <>
      <SelectField
        icon="calendar-outline"
        {...fieldProps}
        valueText={value === null ? undefined : formatRelativeDate(value, today)}
        onPress={open}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          date={value ?? today}
          onSelect={select}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
