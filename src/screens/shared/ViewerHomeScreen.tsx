import type { ReactElement } from 'react';

import { ReceivedSharesScreen } from './SharedScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useSession } from '../../context/AppContext';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../locales';
import { DeletionSettings } from '../settings/DeletionSettings';

/** The first screen of an invited user who has no profile. */
export function ViewerHomeScreen({ onSetUp }: { onSetUp: () => void }): ReactElement {
  const { credentials } = useSession();
  const signOut = useSignOut();
  return (
    <ReceivedSharesScreen>
      <ListGroup title={credentials.email}>
        <ListRow
          icon="wallet-outline"
          title={t('shared.ownMoneyTitle')}
          subtitle={t('shared.ownMoneyHint')}
          onPress={onSetUp}
        />
        <ListRow
          icon="log-out-outline"
          title={t('sync.signOut')}
          trailing={null}
          onPress={signOut.run}
        />
      </ListGroup>
      <DeletionSettings />
    </ReceivedSharesScreen>
  );
}
