import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLeaveLink } from './useLeaveLink';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSession } from '../../context/AppContext';
import type { FamilyLink } from '../../database/sharedCache';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales';

export function InvitationCard({ link }: { link: FamilyLink }): ReactElement {
  const { family } = useSession();
  const accept = useAsyncAction(() => family.acceptInvitation(link.id));
  const decline = useLeaveLink(link);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconDisc icon="mail-open-outline" />
        <Column fill gap="xs">
          <Text role="heading" variant="heading">
            {t('shared.invitationTitle')}
          </Text>
          <Text color="textSecondary">
            {t('shared.invitationMessage', { email: link.ownerEmail })}
          </Text>
        </Column>
      </Row>
      <Row gap="md">
        <Button
          label={t('shared.decline')}
          variant="secondary"
          disabled={accept.isRunning || decline.isRunning}
          onPress={decline.run}
          style={styles.button}
        />
        <Button
          label={t('shared.accept')}
          disabled={decline.isRunning}
          isLoading={accept.isRunning}
          onPress={accept.run}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
