import type { ReactElement } from 'react';

import { ErrorState } from '../../components/EmptyState';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { useAppController } from '../../context/AppContext';
import { t } from '../../locales';

export function StartFailureScreen(): ReactElement {
  const controller = useAppController();
  return (
    <StandaloneScreen>
      <ErrorState
        title={t('errors.startTitle')}
        message={t('errors.startMessage')}
        onRetry={() => void controller.start()}
      />
    </StandaloneScreen>
  );
}
