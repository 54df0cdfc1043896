import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';

import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { AccountCard } from '../../components/AccountCard';
import { PendingBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { listAccounts, type AccountWithBalance } from '../../domain/accounts';
import { useLedger, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectIsViewer } from '../../store/selectors';

/** The owner's side of sharing: who can look, and at what. */
export function FamilySection(): ReactElement {
  const members = useUserState((state) => state.familyLinks?.members) ?? [];
  const isViewer = useUserState(selectIsViewer);
  const accounts = listAccounts(useLedger()).filter(({ account }) => account.shared);
  const [isInviting, setIsInviting] = useState(false);
  const isSharing = members.length > 0 || accounts.length > 0;
  const isEmpty = !isSharing && !isViewer;

  const inviteButton = (
    <Button
      label={t('shared.invite')}
      icon="person-add-outline"
      variant={isEmpty ? 'primary' : 'outline'}
      onPress={() => setIsInviting(true)}
    />
  );
  return (
    <>
      {isEmpty ? (
        <EmptyState
          icon="people-outline"
          title={t('shared.emptyTitle')}
          message={t('shared.emptyMessage')}
        >
          {inviteButton}
        </EmptyState>
      ) : (
        <>
          <SectionHeader title={t('shared.family')} />
          <Card>
            {members.length === 0 && <Text color="textSecondary">{t('shared.emptyMessage')}</Text>}
            {members.map((link, index) => (
              <Fragment key={link.id}>
                {index > 0 && <Divider />}
                <MemberRow link={link} accountCount={accounts.length} />
              </Fragment>
            ))}
            {inviteButton}
          </Card>
        </>
      )}
      {isSharing && <VisibleAccounts accounts={accounts} />}
      {isInviting && <InviteSheet members={members} onClose={() => setIsInviting(false)} />}
    </>
  );
}

function VisibleAccounts({ accounts }: { accounts: AccountWithBalance[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('shared.visibleAccounts')} />
      {accounts.length === 0 && (
        <Card>
          <Text color="textSecondary">{t('shared.nothingVisible')}</Text>
          <Button
            label={t('shared.chooseAccount')}
            variant="outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Accounts' })}
          />
        </Card>
      )}
      {accounts.map(({ account, balanceMinor }) => (
        <AccountCard
          key={account.id}
          account={account}
          balanceMinor={balanceMinor}
          caption={account.currency}
          onPress={() => navigation.navigate('AccountDetail', { id: account.id })}
        >
          <PendingBadge recordId={account.id} />
        </AccountCard>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('shared.promise')}
      </Text>
    </>
  );
}
