import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { t } from '../locales';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { spacing } from '../theme/tokens';

/** Below this, the full-size icon would push the action under the tab bar. */
const SHORT_WINDOW_HEIGHT = 640;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

/** `children` are the next actions. */
export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <IconDisc icon={icon} color={color} size={isShortWindow ? 64 : 104} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
  children,
}: PropsWithChildren<{ title: string; message: string; onRetry: () => void }>): ReactElement {
  return (
    <EmptyState icon="cloud-offline-outline" color="warning" title={title} message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  title: { marginTop: spacing.sm },
  message: { lineHeight: 21 },
  actions: { width: '100%', maxWidth: 310, marginTop: spacing.md },
});
