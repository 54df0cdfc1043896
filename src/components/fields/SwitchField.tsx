import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { IconDisc } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  /** Aligns the switch with the rows of a ListGroup. */
  icon?: IconName;
  value: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, so it is one large target and one stop for a screen reader. */
export function SwitchField({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: SwitchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, icon && styles.listRow]}
    >
      {icon && <IconDisc icon={icon} size={36} />}
      <Column fill gap="xxs">
        <Text variant="label" color={disabled ? 'textSecondary' : 'text'}>
          {label}
        </Text>
        {hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={disabled}
          thumbColor={colors.switchThumb}
          trackColor={{ true: colors.accent, false: colors.switchTrack }}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  listRow: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  indicator: { pointerEvents: 'none' },
});
