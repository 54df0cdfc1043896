import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PendingDownload } from './PendingDownload';
import { ViewerBadges } from './ViewerBadges';
import { useLeaveLink } from './useLeaveLink';
import { AccountCard } from '../../components/AccountCard';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { FamilyLink } from '../../database/sharedCache';
import { listAccounts } from '../../domain/accounts';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';

/** The accounts that one owner shares with the user. */
export function OwnerSection({ link }: { link: FamilyLink }): ReactElement {
  const { ownerUid, ownerEmail: email } = link;
  const navigation = useNavigation();
  const ledger = useUserState((state) => state.sharedLedgers.get(ownerUid));
  const accounts = ledger && listAccounts(ledger);
  const leave = useLeaveLink(link);
  return (
    <Column gap="sm">
      <SectionHeader title={t('shared.sharedBy', { email })}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('shared.leaveOwner', { email })}
          color="textSecondary"
          fill={null}
          disabled={leave.isRunning}
          onPress={leave.run}
        />
      </SectionHeader>
      {!accounts && <PendingDownload rowCount={1} />}
      {accounts?.length === 0 && (
        <Card>
          <Text color="textSecondary">{t('shared.nothingShared')}</Text>
        </Card>
      )}
      {accounts?.map(({ account, balanceMinor }) => (
        <AccountCard
          key={account.id}
          account={account}
          balanceMinor={balanceMinor}
          caption={account.currency}
          onPress={() => navigation.navigate('SharedAccount', { ownerUid, accountId: account.id })}
        >
          <ViewerBadges account={account} />
        </AccountCard>
      ))}
    </Column>
  );
}
