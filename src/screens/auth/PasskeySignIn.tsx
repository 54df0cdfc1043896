import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAppController } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales';
import { verifyPasskey } from '../../services/auth';
import { closePasskeyOffer, fetchRequestOptions } from '../../services/passkeys';
import { unwrapPasskeyResult } from '../security/passkeyResult';

export function PasskeySignIn(): ReactElement | null {
  const controller = useAppController();
  const { publicApi, device, deviceScope } = controller;
  const signIn = useAsyncAction(async () => {
    const options = await fetchRequestOptions(publicApi);
    const assertion = unwrapPasskeyResult(await device.passkeys.getAssertion(options));
    if (!assertion) return;
    const credentials = await verifyPasskey(publicApi, device, assertion);
    await closePasskeyOffer(deviceScope);
    await controller.signIn(credentials);
  });
  if (!device.passkeys.isSupported()) return null;

  const line = (
    <Column fill>
      <Divider />
    </Column>
  );
  return (
    <>
      <Row gap="md">
        {line}
        <Text variant="caption" color="textSecondary">
          {t('auth.or')}
        </Text>
        {line}
      </Row>
      <Button
        label={t('auth.signInWithPasskey')}
        icon="finger-print"
        variant="secondary"
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}
