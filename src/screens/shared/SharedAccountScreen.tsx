import { useEffect, type ReactElement } from 'react';

import { PendingDownload } from './PendingDownload';
import { ViewerBadges } from './ViewerBadges';
import { Amount } from '../../components/Amount';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Screen, ScrollScreen, SummaryPanel } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useSession } from '../../context/AppContext';
import { getBalances } from '../../domain/balances';
import { useCloseWhen } from '../../hooks/useCloseScreen';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { StackParams } from '../../navigation/types';
import { showToast } from '../../utils/feedback';

interface SharedAccountScreenProps {
  route: { params: StackParams['SharedAccount'] };
}

/** Another owner's account, without any control that edits. */
export function SharedAccountScreen({ route }: SharedAccountScreenProps): ReactElement | null {
  const { ownerUid, accountId } = route.params;
  const { family } = useSession();
  const link = useUserState((state) =>
    state.familyLinks?.owners.find((owner) => owner.ownerUid === ownerUid),
  );
  const ledger = useUserState((state) => state.sharedLedgers.get(ownerUid));
  const account = ledger?.accounts.get(accountId);
  const isUnshared = !link || (ledger !== undefined && !account);
  useCloseWhen(isUnshared);
  useEffect(() => {
    if (isUnshared) showToast('error', t('shared.noLongerShared'));
  }, [isUnshared]);

  if (link && !ledger) {
    return (
      <ScrollScreen title={t('common.tabs.shared')}>
        <PendingDownload />
      </ScrollScreen>
    );
  }
  if (!link || !ledger || !account) return null;

  const summary = (
    <Column gap="xxs">
      <Row gap="xs" wrap>
        <Text variant="caption" color="textSecondary">
          {t(`accounts.types.${account.type}`)}
        </Text>
        <ViewerBadges account={account} />
      </Row>
      <Amount
        testID="account-balance"
        amountMinor={getBalances(ledger).get(accountId) ?? 0}
        currency={account.currency}
        size="hero"
        maxWidthRatio={0.88}
      />
      <Text variant="caption" color="textSecondary">
        {t('shared.sharedBy', { email: link.ownerEmail })}
      </Text>
    </Column>
  );
  return (
    <Screen title={account.name} hasSummary>
      <TransactionList
        ledger={ledger}
        accountId={accountId}
        hiddenAccountLabel={t('shared.otherAccount')}
        onRefresh={() => family.refresh()}
        header={<SummaryPanel>{summary}</SummaryPanel>}
        empty={
          <EmptyState
            icon="swap-horizontal"
            title={t('shared.noTransactionsTitle')}
            message={t('shared.noTransactionsMessage')}
          />
        }
      />
    </Screen>
  );
}
