import type { ReactElement } from 'react';

import { useUserState } from '../hooks/useUserState';
import { t } from '../locales';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { selectIsOffline } from '../store/selectors';
import { toTint } from '../theme/colors';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

/** Says when entries are not reaching the server. Renders nothing while they are. */
export function SyncBanner(): ReactElement | null {
  const styles = useStyles();
  const isOffline = useUserState(selectIsOffline);
  if (!isOffline) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon icon="cloud-offline-outline" color="warning" size={18} />
      <Text variant="caption" style={styles.message}>
        {t('sync.offline')}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: toTint(colors.warningBar),
  },
  message: { flexShrink: 1 },
}));
