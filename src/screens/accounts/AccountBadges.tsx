import type { ReactElement } from 'react';

import { Badge, PendingBadge } from '../../components/Badge';
import type { Account } from '../../domain/records';
import { t } from '../../locales';

export function AccountBadges({ account }: { account: Account }): ReactElement {
  return (
    <>
      {account.shared && <Badge label={t('accounts.sharedBadge')} color="homeCurrency" />}
      {account.private && (
        <Badge label={t('accounts.privateBadge')} color="accent" icon="lock-open-outline" />
      )}
      {account.archived && (
        <Badge label={t('accountDetail.archivedBadge')} icon="archive-outline" />
      )}
      <PendingBadge recordId={account.id} />
    </>
  );
}
