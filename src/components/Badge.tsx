import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useUserState } from '../hooks/useUserState';
import { t } from '../locales';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { selectPendingIds } from '../store/selectors';
import { toTextTint, type ColorName } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'textSecondary', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = toTextTint(colors[color]);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Row>
  );
}

/** Renders only while the record has a write that the server has not accepted. */
export function PendingBadge({ recordId }: { recordId: string }): ReactElement | null {
  const isPending = useUserState((state) => selectPendingIds(state).has(recordId));
  return isPending ? (
    <Badge label={t('common.pending')} color="warning" icon="time-outline" />
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
  },
});
