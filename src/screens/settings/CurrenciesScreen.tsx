import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CurrencyField } from '../../components/fields/CurrencyField';
import { isCurrencyInUse } from '../../domain/accountUsage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useProfile, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectCompleteLedger } from '../../store/selectors';

export function CurrenciesScreen(): ReactElement {
  const { hostCurrency, homeCurrency } = useProfile();
  const isHostInUse = useIsCurrencyInUse(hostCurrency);
  const isHomeInUse = useIsCurrencyInUse(homeCurrency);
  const submitWrite = useSubmitWrite();
  const save = useAsyncAction(async (host: string, home: string | null) => {
    if (host === hostCurrency && home === homeCurrency) return;
    await submitWrite({
      action: 'saveProfile',
      fields: { hostCurrency: host, homeCurrency: home },
    });
  });
  const describeUse = (currency: string): string =>
    t(homeCurrency ? 'settings.currencies.inUse' : 'settings.currencies.inUseAlone', { currency });
  const unusedHomeHint = t(homeCurrency ? 'setup.homeHint' : 'settings.currencies.addHint');

  return (
    <ScrollScreen title={t('settings.currencies.title')}>
      <Card>
        <CurrencyField
          label={t('setup.hostCurrency')}
          hint={isHostInUse ? describeUse(hostCurrency) : t('setup.hostHint')}
          icon="briefcase-outline"
          value={hostCurrency}
          onChange={(currency) => currency && save.run(currency, homeCurrency)}
          excludedCurrency={homeCurrency}
          disabled={isHostInUse || save.isRunning}
        />
        <CurrencyField
          label={t('setup.homeCurrency')}
          hint={homeCurrency && isHomeInUse ? describeUse(homeCurrency) : unusedHomeHint}
          icon="heart-outline"
          iconColor="homeCurrency"
          value={homeCurrency}
          onChange={(currency) => save.run(hostCurrency, currency)}
          excludedCurrency={hostCurrency}
          disabled={isHomeInUse || save.isRunning}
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

function useIsCurrencyInUse(currency: string | null): boolean {
  return useUserState(
    (state) => currency !== null && isCurrencyInUse(selectCompleteLedger(state), currency),
  );
}
