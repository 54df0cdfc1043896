import { useState, type ReactElement } from 'react';

import { buildStarterCategories } from './starterCategories';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { Text } from '../../components/Text';
import { CurrencyField } from '../../components/fields/CurrencyField';
import { SwitchField } from '../../components/fields/SwitchField';
import { useAppController } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { t } from '../../locales';

/** `onCancel` is for an invited viewer, who can use the app without a profile. */
export function SetupScreen({ onCancel }: { onCancel?: () => void }): ReactElement {
  const controller = useAppController();
  const submitWrite = useSubmitWrite();
  const [hostCurrency, setHostCurrency] = useState<string | null>(null);
  const [homeCurrency, setHomeCurrency] = useState<string | null>(null);
  const [addsCategories, setAddsCategories] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const createProfile = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!hostCurrency) return;
    const starterCategories = addsCategories
      ? buildStarterCategories(controller.device.generateId)
      : [];
    await submitWrite({
      action: 'saveProfile',
      fields: { hostCurrency, homeCurrency, starterCategories },
    });
  });

  return (
    <StandaloneScreen>
      <Column gap="sm" align="center">
        <Logo size={64} />
        <Text role="heading" variant="tabTitle" align="center">
          {t('setup.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('setup.message')}
        </Text>
      </Column>
      <Card>
        <CurrencyField
          label={t('setup.hostCurrency')}
          hint={t('setup.hostHint')}
          icon="briefcase-outline"
          value={hostCurrency}
          onChange={setHostCurrency}
          excludedCurrency={homeCurrency}
          error={isSubmitted && !hostCurrency ? t('setup.hostRequired') : undefined}
        />
        <CurrencyField
          label={t('setup.homeCurrency')}
          hint={t('setup.homeHint')}
          icon="heart-outline"
          iconColor="homeCurrency"
          value={homeCurrency}
          onChange={setHomeCurrency}
          excludedCurrency={hostCurrency}
          isOptional
        />
        <SwitchField
          label={t('setup.starterCategories')}
          hint={t('setup.starterCategoriesHint')}
          value={addsCategories}
          onChange={setAddsCategories}
        />
        <Button
          label={t('setup.start')}
          isLoading={createProfile.isRunning}
          onPress={createProfile.run}
        />
      </Card>
      <Button
        label={t(onCancel ? 'shared.backToShared' : 'sync.signOut')}
        variant="quiet"
        onPress={onCancel ?? (() => void controller.signOut())}
      />
    </StandaloneScreen>
  );
}
