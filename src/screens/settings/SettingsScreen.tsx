import { useContext, type ReactElement } from 'react';

import { AppearanceSettings } from './AppearanceSettings';
import { DeletionSettings } from './DeletionSettings';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevice, useSession } from '../../context/AppContext';
import { BillingContext } from '../../context/BillingContext';
import { listCurrencies } from '../../domain/accounts';
import { useSignOut } from '../../hooks/useSignOut';
import { useProfile, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { selectNotSavedCount } from '../../store/outboxSelectors';
import { PinSettings } from '../privateSpace/PinSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { credentials } = useSession();
  const profile = useProfile();
  const hasBilling = useContext(BillingContext) !== null;
  const { appVersion } = useDevice();
  const notSavedCount = useUserState(selectNotSavedCount);
  const signOut = useSignOut();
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

      <PinSettings />

      <AppearanceSettings />

      <ListGroup title={t('settings.security')}>
        <ListRow
          icon="finger-print"
          title={t('security.passkeys.title')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('security.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </ListGroup>

      <ListGroup title={t('settings.data')}>
        {notSavedCount > 0 && (
          <ListRow
            icon="alert-circle-outline"
            iconColor="danger"
            title={t('rejectedWrites.title')}
            value={String(notSavedCount)}
            onPress={() => navigation.navigate('RejectedWrites')}
          />
        )}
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
        <ListRow
          icon="log-out-outline"
          title={t('sync.signOut')}
          trailing={null}
          disabled={signOut.isRunning}
          onPress={signOut.run}
        />
      </ListGroup>

      <DeletionSettings />

      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.rateCredit')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </ScrollScreen>
  );
}
