import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { PickerField } from './PickerField';
import { NativeDatePicker } from '../../device/NativeDatePicker';

const onChange = jest.fn();
const PICKER_PROPS = {
  label: 'Repeats',
  value: 'weekly',
  options: [
    { value: 'weekly', label: 'Weekly' },
    { value: 'monthly', label: 'Monthly' },
  ],
  onChange,
};
const DATE_PROPS = { title: 'Date', date: '2027-01-10', onSelect: onChange, onClose: jest.fn() };
const LATE_EVENING = new Date(2027, 1, 3, 23, 30);

beforeEach(() => jest.clearAllMocks());

test('a field error is announced on iOS, and is a live region for Android', () => {
  render(<PickerField {...PICKER_PROPS} error="Choose one." />);

  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    Platform.select({ ios: [['Choose one.', { queue: true }]], android: [] }),
  );
});

if (Platform.OS === 'ios') {
  test('a choice is made on a wheel in a sheet, which Done closes', () => {
    render(<PickerField {...PICKER_PROPS} />);

    fireEvent.press(screen.getByRole('button', { name: 'Repeats: Weekly' }));
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'monthly', 1);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([['monthly']]);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test("the calendar's local date is selected only by Done", () => {
    render(<NativeDatePicker {...DATE_PROPS} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_EVENING);
    expect(onChange).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([['2027-02-03']]);
  });
}

if (Platform.OS === 'android') {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  test("a choice is made in the system's picker, without a sheet", () => {
    render(<PickerField {...PICKER_PROPS} />);

    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'monthly', 1);

    expect(onChange.mock.calls).toEqual([['monthly']]);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('the date dialog opens once, and reports its local date to the latest callback', () => {
    render(<NativeDatePicker {...DATE_PROPS} onSelect={jest.fn()} />);
    screen.rerender(<NativeDatePicker {...DATE_PROPS} />);

    openDialog.mock.lastCall[0].onValueChange({} as never, LATE_EVENING);

    expect(openDialog).toHaveBeenCalledTimes(1);
    expect(onChange.mock.calls).toEqual([['2027-02-03']]);
  });

  test('dismissing the date dialog closes the picker', () => {
    render(<NativeDatePicker {...DATE_PROPS} />);

    openDialog.mock.lastCall[0].onDismiss();

    expect(DATE_PROPS.onClose).toHaveBeenCalledTimes(1);
  });

  test('the date dialog closes with its form', () => {
    render(<NativeDatePicker {...DATE_PROPS} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
