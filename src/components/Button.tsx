import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';

const VARIANTS = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', outline: 'textSecondary' },
  outline: { content: 'accent', outline: 'accent' },
  plain: { content: 'accent' },
  quiet: { content: 'textSecondary' },
  danger: { content: 'danger' },
} satisfies Record<string, VariantColors>;

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A pill that fits inside a row. */
  isCompact?: boolean;
  /** Shows a spinner, and disables the button. */
  isLoading?: boolean;
  disabled?: boolean;
  /** For a label that is ambiguous without its row, such as "Post". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, outline }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} size={20} />
      )}
      <Text
        variant={isCompact ? 'section' : 'heading'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** The color of the disc behind the icon, or null for none. */
  fill?: ColorName | null;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill = 'background',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.iconButton, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
