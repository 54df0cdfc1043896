import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { useInputColors } from '../../hooks/useInputColors';
import { useRecordActivity } from '../../hooks/useRecordActivity';
import { createStylesHook } from '../../theme/theme';
import { MAX_FONT_SCALE, typography } from '../../theme/tokens';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> {
  value: string;
  onChange: (text: string) => void;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  iconColor,
  error,
  hint,
  trailing,
  onChange,
  onFocus,
  onBlur,
  style,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useRecordActivity(inputProps.value);
  useImperativeHandle(ref, () => inputRef.current!, []);

  return (
    <FieldFrame error={error} hint={hint}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldBox
          label={label}
          icon={icon}
          iconColor={iconColor}
          error={error}
          isFocused={isFocused}
          trailing={trailing}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            {...inputColors}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={onChange}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, style]}
            {...inputProps}
          />
        </FieldBox>
      </Pressable>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { ...typography.label, padding: 0, paddingVertical: 2, color: colors.text },
}));
