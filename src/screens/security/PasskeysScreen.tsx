import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AddPasskeyButton, PASSKEYS_QUERY_KEY } from './AddPasskeyButton';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup, ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScrollScreen } from '../../components/Screen';
import { useDevice, useSession } from '../../context/AppContext';
import { toDateString } from '../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { Schemas } from '../../services/api/client';
import { deletePasskey, fetchPasskeys } from '../../services/passkeys';
import { formatDate } from '../../utils/format';

export function PasskeysScreen(): ReactElement {
  const { api } = useSession();
  const query = useQuery({ queryKey: PASSKEYS_QUERY_KEY, queryFn: () => fetchPasskeys(api) });
  return (
    <ScrollScreen title={t('security.passkeys.title')} onRefresh={query.refetch}>
      {query.data && !query.error ? (
        <PasskeyList passkeys={query.data} />
      ) : (
        <QueryPlaceholder query={query} errorTitle={t('security.passkeys.loadFailed')} />
      )}
    </ScrollScreen>
  );
}

function PasskeyList({ passkeys }: { passkeys: Schemas['Passkey'][] }): ReactElement {
  const isSupported = useDevice().passkeys.isSupported();
  const addButton = isSupported && <AddPasskeyButton />;
  if (passkeys.length === 0) {
    return (
      <EmptyState
        icon="finger-print"
        title={t('security.passkeys.emptyTitle')}
        message={t(
          isSupported ? 'security.passkeys.emptyMessage' : 'security.passkeys.unsupported',
        )}
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <ListGroup
        footer={t(isSupported ? 'security.passkeys.footer' : 'security.passkeys.unsupported')}
      >
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} {...passkey} />
        ))}
      </ListGroup>
      {addButton}
    </>
  );
}

function PasskeyRow({ id, deviceName, createdAt, lastUsedAt }: Schemas['Passkey']): ReactElement {
  const { api } = useSession();
  const today = useToday();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const remove = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('security.passkeys.removeTitle'),
      message: t('security.passkeys.removeMessage'),
      confirmLabel: t('security.passkeys.remove'),
    });
    if (!isConfirmed) return;
    await deletePasskey(api, id);
    await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
  });
  const formatDay = (timestamp: string): string =>
    formatDate(toDateString(new Date(timestamp)), today);
  const details = [
    t('security.passkeys.addedOn', { date: formatDay(createdAt) }),
    lastUsedAt && t('security.passkeys.lastUsedOn', { date: formatDay(lastUsedAt) }),
  ];
  return (
    <ListRow
      icon="finger-print"
      title={deviceName}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('security.passkeys.removeNamed', { name: deviceName })}
          color="danger"
          fill={null}
          disabled={remove.isRunning}
          onPress={remove.run}
        />
      }
    />
  );
}
