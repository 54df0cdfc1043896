import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { t } from '../../locales';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StandaloneScreen>
      <EmptyState
        icon="construct-outline"
        color="warning"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button label={t('errors.crashAction')} onPress={resetErrorBoundary} />
      </EmptyState>
    </StandaloneScreen>
  );
}
