import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from './types';
import { Button } from '../components/Button';
import { BottomSheet } from '../components/sheets/BottomSheet';
import { MAX_DATE, MIN_DATE, toDateString, toLocalDate } from '../domain/dates';
import { t } from '../locales';
import { useTheme } from '../theme/theme';

const DATE_RANGE = { minimumDate: toLocalDate(MIN_DATE), maximumDate: toLocalDate(MAX_DATE) };

/** The system's dialog on Android, and its calendar in a sheet on iOS. */
export const NativeDatePicker = Platform.OS === 'android' ? DateDialog : CalendarSheet;

/** The library's component reopens the dialog on each render, which resets the user's selection. */
function DateDialog({ date, onSelect, onClose }: DatePickerProps): null {
  const selectDate = useEffectEvent((picked: Date) => onSelect(toDateString(picked)));
  const closeDialog = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...DATE_RANGE,
      mode: 'date',
      value: toLocalDate(date),
      onValueChange: (_event, picked) => selectDate(picked),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date]);

  return null;
}

function CalendarSheet({ title, date, onSelect, onClose }: DatePickerProps): ReactElement {
  const { isDark, colors } = useTheme();
  const [value, setValue] = useState(() => toLocalDate(date));

  // The calendar also reports a change of month or year, so choosing needs a button.
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        {...DATE_RANGE}
        display="inline"
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        value={value}
        onValueChange={(_event, picked) => setValue(picked)}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onSelect(toDateString(value))} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
