import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { createStylesHook } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconProps } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  icon?: IconName;
  iconColor?: IconProps['color'];
  error?: string;
  hint?: string;
}

interface FieldBoxProps extends PropsWithChildren<Omit<FieldProps, 'hint'>> {
  isFocused?: boolean;
  trailing?: ReactNode;
}

/** The filled box of a field: an icon, and the label above the value. */
export function FieldBox({
  label,
  icon,
  iconColor = 'accent',
  error,
  isFocused,
  trailing,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
      {icon && <Icon icon={icon} color={iconColor} size={20} />}
      <Column fill style={styles.content}>
        <Text aria-hidden variant="small" color="textSecondary">
          {label}
        </Text>
        {children}
      </Column>
      {trailing}
    </View>
  );
}

/** Puts the field's error, or else its hint, under it. */
export function FieldFrame({
  error,
  hint,
  children,
}: PropsWithChildren<Pick<FieldProps, 'error' | 'hint'>>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <Text variant="caption" color="textSecondary" style={styles.message}>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      color="danger"
      style={useStyles().message}
    >
      {message}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: sizes.field + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  content: { paddingVertical: 6 },
  message: { paddingHorizontal: spacing.xs },
}));
