import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import type { Account } from '../../domain/records';
import { t } from '../../locales';

export function ViewerBadges({ account }: { account: Account }): ReactElement {
  return (
    <>
      <Badge label={t('shared.viewOnly')} icon="eye-outline" />
      {account.archived && <Badge label={t('shared.archived')} />}
    </>
  );
}
