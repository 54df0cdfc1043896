import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { t } from '../../locales';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { BottomSheet } from '../sheets/BottomSheet';

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A short fixed choice in the platform's own picker: a wheel on iOS, and a dialog on Android. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label } = fieldProps;
  const valueText = options.find((option) => option.value === value)?.label;
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };

  const openWheel = (): void => {
    Keyboard.dismiss();
    setIsWheelOpen(true);
  };

  if (Platform.OS === 'ios') {
    return (
      <>
        <SelectField {...fieldProps} valueText={valueText} onPress={openWheel} />
        {isWheelOpen && (
          <BottomSheet title={label} onClose={() => setIsWheelOpen(false)}>
            <Picker itemStyle={{ color: colors.text }} {...pickerProps} />
            <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
          </BottomSheet>
        )}
      </>
    );
  }
  return (
    <FieldFrame error={fieldProps.error} hint={fieldProps.hint}>
      <View>
        <FieldBox
          {...fieldProps}
          trailing={<Icon icon="chevron-down" color="textSecondary" size={18} />}
        >
          <Text aria-hidden variant="label">
            {valueText}
          </Text>
        </FieldBox>
        <Picker prompt={label} style={styles.overlay} {...pickerProps} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The picker takes the touches, and the box under it provides the look.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: 'transparent',
  },
});
