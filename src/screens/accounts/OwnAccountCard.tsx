import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountCard } from '../../components/AccountCard';
import { Badge, PendingBadge } from '../../components/Badge';
import type { AccountWithBalance } from '../../domain/accounts';
import { useConversionText } from '../../hooks/useConversionText';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';

/** One of the user's own accounts, with its status badges. It opens the account's detail. */
export function OwnAccountCard({ account, balanceMinor }: AccountWithBalance): ReactElement {
  const navigation = useNavigation();
  const isHomeAccount = account.currency === useProfile().homeCurrency;
  const conversionText = useConversionText(balanceMinor, account.currency);
  const debtText = account.isLiability && balanceMinor < 0 ? t('accounts.owed') : undefined;
  return (
    <AccountCard
      account={account}
      balanceMinor={balanceMinor}
      caption={isHomeAccount ? conversionText : debtText}
      onPress={() => navigation.navigate('AccountDetail', { id: account.id })}
    >
      {account.shared && <Badge label={t('accounts.sharedBadge')} color="homeCurrency" />}
      {account.private && (
        <Badge label={t('accounts.privateBadge')} color="accent" icon="lock-open-outline" />
      )}
      <PendingBadge recordId={account.id} />
    </AccountCard>
  );
}
