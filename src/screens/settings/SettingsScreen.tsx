import { useContext, type ReactElement } from 'react';

import { AppearanceSettings } from './AppearanceSettings';
import { SignOutRow } from './SignOutRow';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../context/AppContext';
import { BillingContext } from '../../context/BillingContext';
import { listCurrencies } from '../../domain/accounts';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { credentials } = useSession();
  const profile = useProfile();
  const hasBilling = useContext(BillingContext) !== null;
  return (
    <ScrollScreen title={t('settings.title')}>
      <ListGroup>
        <ListRow
          icon="person-outline"
          title={credentials.email}
          subtitle={t('settings.signedIn')}
        />
        {hasBilling && (
          <ListRow
            icon="heart-outline"
            title={t('plan.title')}
            onPress={() => navigation.navigate('Plan')}
          />
        )}
      </ListGroup>

      <ListGroup title={t('settings.money')}>
        <ListRow
          icon="swap-horizontal"
          title={t('settings.currencies.title')}
          subtitle={profile.homeCurrency ? undefined : t('settings.currencies.addHome')}
          value={listCurrencies(profile).join(' · ')}
          onPress={() => navigation.navigate('Currencies')}
        />
        <ListRow
          icon="pricetags-outline"
          title={t('categories.title')}
          onPress={() => navigation.navigate('Categories')}
        />
        <ListRow
          icon="storefront-outline"
          title={t('payees.title')}
          onPress={() => navigation.navigate('Payees')}
        />
      </ListGroup>

      <AppearanceSettings />

      <ListGroup title={t('settings.data')}>
        <ListRow
          icon="share-outline"
          title={t('exporting.title')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>

      <ListGroup>
        <SignOutRow />
      </ListGroup>

      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.rateCredit')}
      </Text>
    </ScrollScreen>
  );
}
