import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { AccountBadges } from './AccountBadges';
import { AccountCard } from '../../components/AccountCard';
import type { AccountWithBalance } from '../../domain/accounts';
import { useConversionText } from '../../hooks/useConversionText';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';

/** One of the user's own accounts, with its status badges. It opens the account's detail. */
export const OwnAccountCard = memo(function OwnAccountCard({
  account,
  balanceMinor,
}: AccountWithBalance): ReactElement {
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
      <AccountBadges account={account} />
    </AccountCard>
  );
});
