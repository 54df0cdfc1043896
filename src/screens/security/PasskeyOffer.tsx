import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AddPasskeyButton, PASSKEYS_QUERY_KEY } from './AddPasskeyButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useAppController } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales';
import { closePasskeyOffer, isPasskeyOfferDue } from '../../services/passkeys';

/** Appears after the first sign-in with a code on this device, until it is answered. */
export function PasskeyOffer(): ReactElement | null {
  const { device, deviceScope } = useAppController();
  const { data: isDue, refetch } = useQuery({
    queryKey: [...PASSKEYS_QUERY_KEY, 'offer'],
    queryFn: () => isPasskeyOfferDue(deviceScope),
  });
  const dismiss = useAsyncAction(async () => {
    await closePasskeyOffer(deviceScope);
    await refetch();
  });
  if (!isDue || !device.passkeys.isSupported()) return null;
  return (
    <Card>
      <ListRow
        icon="finger-print"
        title={t('security.passkeys.emptyTitle')}
        subtitle={t('security.passkeys.emptyMessage')}
      />
      <Row justify="flex-end" wrap>
        <Button
          label={t('security.passkeys.notNow')}
          variant="quiet"
          isCompact
          onPress={dismiss.run}
        />
        <AddPasskeyButton isCompact />
      </Row>
    </Card>
  );
}
