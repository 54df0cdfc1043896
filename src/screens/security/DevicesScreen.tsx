import { useQuery, useQueryClient } from '@tanstack/react-query';
import { differenceInMinutes, formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureLayout } from '../../components/FigureLayout';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../locales';
import type { Schemas } from '../../services/api/client';
import { fetchSessions, revokeSession } from '../../services/auth';
import { spacing } from '../../theme/tokens';

const QUERY_KEY = ['sessions'];

/** The server records activity once a minute. */
const ACTIVE_NOW_MINUTES = 2;

export function DevicesScreen(): ReactElement {
  const { api } = useSession();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => fetchSessions(api) });
  return (
    <ScrollScreen title={t('security.devices.title')} onRefresh={query.refetch}>
      {query.data && !query.error ? (
        <>
          <Text variant="caption" color="textSecondary">
            {t('security.devices.intro')}
          </Text>
          {[...query.data]
            .sort((left, right) => Number(right.isCurrent) - Number(left.isCurrent))
            .map((session) => (
              <DeviceCard key={session.id} session={session} fetchedAt={query.dataUpdatedAt} />
            ))}
        </>
      ) : (
        <QueryPlaceholder query={query} errorTitle={t('security.devices.loadFailed')} />
      )}
    </ScrollScreen>
  );
}

function DeviceCard({
  session,
  fetchedAt,
}: {
  session: Schemas['SessionList.Session'];
  fetchedAt: number;
}): ReactElement {
  const { id, deviceName: name, appName, lastActiveAt, isCurrent } = session;
  const { api } = useSession();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const signOutCurrent = useSignOut();
  const signOutOther = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('security.devices.signOutTitle', { name }),
      message: t('security.devices.signOutMessage'),
      confirmLabel: t('sync.signOut'),
    });
    if (!isConfirmed) return;
    await revokeSession(api, id);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });
  const signOut = isCurrent ? signOutCurrent : signOutOther;
  const isActive = isCurrent || differenceInMinutes(fetchedAt, lastActiveAt) < ACTIVE_NOW_MINUTES;

  const signOutButton = (
    <Button
      label={t('sync.signOut')}
      accessibilityLabel={t('security.devices.signOutNamed', { name })}
      variant="danger"
      isCompact
      isLoading={signOut.isRunning}
      onPress={signOut.run}
      style={styles.signOut}
    />
  );
  return (
    <Card variant="row">
      <IconDisc icon="phone-portrait-outline" color={isCurrent ? 'accent' : 'textSecondary'} />
      <FigureLayout figures={signOutButton}>
        <Row wrap gap="xs">
          <Text variant="heading">{name}</Text>
          {isCurrent && <Badge label={t('security.devices.current')} color="accent" />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {appName}
        </Text>
        <Text variant="caption" color={isActive ? 'success' : 'textSecondary'}>
          {isActive
            ? t('security.devices.activeNow')
            : t('security.devices.lastActive', {
                time: formatDistanceStrict(lastActiveAt, fetchedAt, { addSuffix: true }),
              })}
        </Text>
      </FigureLayout>
    </Card>
  );
}

const styles = StyleSheet.create({ signOut: { paddingHorizontal: spacing.xs } });
