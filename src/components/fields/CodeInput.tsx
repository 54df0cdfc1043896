import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField, useClearByFocusCell } from 'react-native-confirmation-code-field';

import { normalizeDigits } from '../../domain/money';
import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { fonts, radius, sizes, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** The e-mailed code. A pasted code may contain spaces. */
export function CodeInput({ value, onChange, error }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [pressProps, getCellOnLayoutHandler] = useClearByFocusCell({ value, setValue: onChange });
  return (
    <FieldFrame error={error}>
      <CodeField
        {...pressProps}
        aria-label={t('auth.code')}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        cellCount={CODE_LENGTH}
        maxLength={undefined}
        value={value}
        onChangeText={(text) =>
          onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            onLayout={getCellOnLayoutHandler(index)}
            style={[styles.cell, isFocused && styles.focused]}
          >
            <Text maxFontSizeMultiplier={1.4} style={styles.digit}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  digit: { fontFamily: fonts.figure, fontSize: 24 },
}));
