import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';

import { useInputColors } from '../../hooks/useInputColors';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { fonts, sizes, spacing } from '../../theme/tokens';
import { formatAmount } from '../../utils/format';
import { estimateFigureWidth, useFittedFontSize } from '../Amount';
import { Text } from '../Text';

const VARIANTS = {
  hero: { fontSize: 44, codeFontSize: 20, justifyContent: 'center' },
  card: { fontSize: 30, codeFontSize: 15, justifyContent: 'flex-end' },
} as const;

const MAX_WIDTH_RATIO = 0.62;
/** In multiples of the font size. It leaves room for the caret. */
const SPARE_WIDTH = 0.3;

interface AmountInputProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  currency: string;
  variant: keyof typeof VARIANTS;
  color?: ColorName;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
}

/** A large amount without a box. It shrinks to fit, and a tap anywhere on its line focuses it. */
export function AmountInput({
  label,
  onChange,
  currency,
  variant,
  color = 'text',
  ...inputProps
}: AmountInputProps): ReactElement {
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const inputRef = useRef<TextInput>(null);
  const { fontSize: preferredFontSize, codeFontSize, justifyContent } = VARIANTS[variant];
  const placeholder = formatAmount(0);
  const text = inputProps.value || placeholder;
  const fontSize = useFittedFontSize(text, preferredFontSize, MAX_WIDTH_RATIO, SPARE_WIDTH);
  const width = (estimateFigureWidth(text) + SPARE_WIDTH) * fontSize;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.line, { justifyContent }]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={currency}
        inputMode="decimal"
        placeholder={placeholder}
        {...inputColors}
        allowFontScaling={false}
        onChangeText={onChange}
        style={[styles.input, { width, fontSize, color: colors[color] }]}
        {...inputProps}
      />
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={{ fontFamily: fonts.figureLight, fontSize: codeFontSize }}
      >
        {currency}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  input: { padding: 0, fontFamily: fonts.figure, textAlign: 'right' },
});
