import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { Text } from '../../components/Text';
import { useAppController, useSession } from '../../context/AppContext';
import { useUserState } from '../../hooks/useUserState';
import { t, type TextKey } from '../../locales';
import type { SyncFailure } from '../../services/sync/syncEngine';

const FAILURE_MESSAGES: Record<SyncFailure, TextKey> = {
  network: 'errors.api.network',
  server: 'errors.api.unavailable',
  storage: 'errors.storage',
};

/** Shown until every record is on the device, because a partial ledger would show wrong totals. */
export function FirstDownloadScreen(): ReactElement {
  const controller = useAppController();
  const { sync } = useSession();
  const failure = useUserState((state) => state.syncFailure);
  const progress = useUserState((state) => state.downloadProgress);

  if (failure) {
    return (
      <StandaloneScreen>
        <ErrorState
          title={t('sync.downloadFailedTitle')}
          message={t(FAILURE_MESSAGES[failure])}
          onRetry={() => void sync.sync()}
        >
          <Button
            label={t('sync.signOut')}
            variant="plain"
            onPress={() => void controller.signOut()}
          />
        </ErrorState>
      </StandaloneScreen>
    );
  }
  return (
    <StandaloneScreen>
      <Column gap="md">
        <Text role="heading" variant="title" align="center">
          {t('sync.downloading')}
        </Text>
        {progress && (
          <ProgressBar
            label={t('sync.downloading')}
            color="accent"
            fraction={progress.rowCount / progress.totalCount}
          />
        )}
      </Column>
      <Skeleton />
    </StandaloneScreen>
  );
}
