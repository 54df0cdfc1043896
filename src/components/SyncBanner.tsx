import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useUserState } from '../hooks/useUserState';
import { t } from '../locales';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { selectNotSavedCount, selectWaitingCount } from '../store/outboxSelectors';
import { selectIsOffline } from '../store/selectors';
import { toTint } from '../theme/colors';
import { createStylesHook } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';

const FAILURE_ICONS = {
  network: 'cloud-offline-outline',
  server: 'server-outline',
  storage: 'warning-outline',
} as const;

/** Says when entries are not reaching the server. Renders nothing while they are. */
export function SyncBanner(): ReactElement {
  return (
    <>
      <FailureBanner />
      <NotSavedBanner />
    </>
  );
}

function FailureBanner(): ReactElement | null {
  const styles = useStyles();
  const failure = useUserState((state) => (selectIsOffline(state) ? 'network' : state.syncFailure));
  const count = useUserState((state) => (failure ? selectWaitingCount(state) : 0));
  if (!failure) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon icon={FAILURE_ICONS[failure]} color="warning" size={18} />
      <Text variant="caption" style={styles.message}>
        {t(`sync.failures.${failure}`)}{' '}
        {count > 0 ? t('sync.waiting', { count }) : t(`sync.advice.${failure}`)}
      </Text>
    </Row>
  );
}

function NotSavedBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { name } = useRoute();
  const count = useUserState(selectNotSavedCount);
  if (count === 0 || name === 'RejectedWrites') return null;
  return (
    <Touchable onPress={() => navigation.navigate('RejectedWrites')}>
      <Row style={[styles.banner, styles.notSaved]}>
        <Icon icon="alert-circle-outline" color="danger" size={18} />
        <Text variant="section" style={styles.message}>
          {t('sync.notSavedCount', { count })}
        </Text>
        <Icon icon="chevron-forward" color="textSecondary" size={18} />
      </Row>
    </Touchable>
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
  notSaved: { minHeight: sizes.touchTarget, backgroundColor: toTint(colors.danger) },
  message: { flex: 1 },
}));
