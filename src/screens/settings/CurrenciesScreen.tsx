import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CurrencyField } from '../../components/fields/CurrencyField';
import { FieldBox, FieldFrame } from '../../components/fields/FieldFrame';
import { isCurrencyInUse } from '../../domain/accountUsage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useProfile, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { getCurrencyName } from '../../locales/currencyNames';
import { selectCompleteLedger } from '../../store/selectors';

export function CurrenciesScreen(): ReactElement {
  const { hostCurrency, homeCurrency } = useProfile();
  const submitWrite = useSubmitWrite();
  const save = useAsyncAction(async (host: string, home: string | null) => {
    if (host === hostCurrency && home === homeCurrency) return;
    await submitWrite({
      action: 'saveProfile',
      fields: { hostCurrency: host, homeCurrency: home },
    });
  });

  return (
    <ScrollScreen title={t('settings.currencies.title')}>
      <Card>
        <ProfileCurrencyField
          label={t('setup.hostCurrency')}
          hint={t('setup.hostHint')}
          icon="briefcase-outline"
          value={hostCurrency}
          onChange={(currency) => currency && save.run(currency, homeCurrency)}
          excludedCurrency={homeCurrency}
          disabled={save.isRunning}
        />
        <ProfileCurrencyField
          label={t('setup.homeCurrency')}
          hint={t(homeCurrency ? 'setup.homeHint' : 'settings.currencies.addHint')}
          icon="heart-outline"
          iconColor="homeCurrency"
          value={homeCurrency}
          onChange={(currency) => save.run(hostCurrency, currency)}
          excludedCurrency={hostCurrency}
          disabled={save.isRunning}
          isOptional
        />
      </Card>
      {homeCurrency && (
        <Card>
          <Text color="textSecondary">{t('settings.currencies.swapHint')}</Text>
          <Button
            label={t('settings.currencies.swap')}
            icon="swap-vertical"
            variant="outline"
            isLoading={save.isRunning}
            onPress={() => save.run(homeCurrency, hostCurrency)}
          />
        </Card>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.rateCredit')}
      </Text>
    </ScrollScreen>
  );
}

/** Becomes a read-only row, with the reason, once a record uses the currency. */
function ProfileCurrencyField(props: ComponentProps<typeof CurrencyField>): ReactElement {
  const { value: currency, label, icon, iconColor } = props;
  const isInUse = useUserState(
    (state) => currency !== null && isCurrencyInUse(selectCompleteLedger(state), currency),
  );
  if (!currency || !isInUse) return <CurrencyField {...props} />;
  return (
    <FieldFrame hint={t('settings.currencies.inUse', { currency })}>
      <FieldBox
        label={label}
        icon={icon}
        iconColor={iconColor}
        trailing={<Icon icon="lock-closed" color="textSecondary" size={16} />}
      >
        <Text
          variant="label"
          aria-label={`${label}: ${getCurrencyName(currency)}`}
        >{`${getCurrencyName(currency)} · ${currency}`}</Text>
      </FieldBox>
    </FieldFrame>
  );
}
