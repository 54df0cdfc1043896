import { useState, type ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import { BottomSheet } from '../../src/components/sheets/BottomSheet';
import type { DatePickerProps } from '../../src/device/types';
import { isSupportedDate, MAX_DATE, MIN_DATE } from '../../src/domain/dates';
import { t } from '../../src/locales';

const INPUT_STYLE = {
  padding: 14,
  border: '1px solid #8886',
  borderRadius: 12,
  font: '17px system-ui',
};

/** The native date picker renders nothing in a browser. */
export function BrowserDatePicker({
  title,
  date,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const [value, setValue] = useState(date);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        min={MIN_DATE}
        max={MAX_DATE}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        disabled={!isSupportedDate(value)}
        onPress={() => onSelect(value)}
      />
    </BottomSheet>
  );
}
