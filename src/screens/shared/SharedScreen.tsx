import type { PropsWithChildren, ReactElement } from 'react';

import { FamilySection } from './FamilySection';
import { InvitationCard } from './InvitationCard';
import { OwnerSection } from './OwnerSection';
import { PendingDownload } from './PendingDownload';
import { ScrollScreen } from '../../components/Screen';
import { useSession } from '../../context/AppContext';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';

export function SharedScreen(): ReactElement {
  return (
    <ReceivedSharesScreen>
      <FamilySection />
    </ReceivedSharesScreen>
  );
}

/** The user's invitations and what others share, followed by `children`. It needs no profile. */
export function ReceivedSharesScreen({ children }: PropsWithChildren): ReactElement {
  const { family } = useSession();
  const links = useUserState((state) => state.familyLinks);
  return (
    <ScrollScreen title={t('common.tabs.shared')} onRefresh={() => family.refresh()}>
      {links ? (
        <>
          {links.invitations.map((link) => (
            <InvitationCard key={link.id} link={link} />
          ))}
          {links.owners.map((link) => (
            <OwnerSection key={link.id} link={link} />
          ))}
          {children}
        </>
      ) : (
        <PendingDownload />
      )}
    </ScrollScreen>
  );
}
