import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeWrite } from './describeWrite';
import { buildFormRoute, isLostInRestore } from './formRoute';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSession } from '../../context/AppContext';
import type { OutboxEntry } from '../../database/outbox';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ApiErrorCode } from '../../services/api/client';
import { spacing } from '../../theme/tokens';
import { describeErrorCode } from '../../utils/feedback';

export function RejectedWriteCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const navigation = useNavigation();
  const { sync } = useSession();
  const ledger = useLedger();
  const confirm = useConfirm();
  const { title, details, money } = describeWrite(entry.write, ledger, useToday());
  const formRoute = buildFormRoute(entry, ledger);

  const retry = useAsyncAction(() => sync.retryRejectedWrites([entry.sequence]));
  const discard = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('rejectedWrites.discardTitle'),
      message: t('rejectedWrites.discardMessage'),
      confirmLabel: t('rejectedWrites.discard'),
    });
    if (isConfirmed) await sync.discardRejectedWrite(entry.sequence);
  });
  const retryLabel = t(isLostInRestore(entry) ? 'rejectedWrites.saveAgain' : 'common.retry');
  const label = formRoute ? t('rejectedWrites.reopen') : retryLabel;

  return (
    <Card style={styles.card}>
      <Column gap="xxs">
        <Row gap="md" align="flex-start">
          <Text variant="heading" style={styles.fill}>
            {title}
          </Text>
          {money && <Amount {...money} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </Column>
      <Row align="flex-start">
        <Icon icon="alert-circle-outline" color="danger" size={18} />
        <Text variant="caption" color="danger" style={styles.fill}>
          {describeErrorCode(entry.rejection?.code as ApiErrorCode)}
        </Text>
      </Row>
      <Divider />
      <Row justify="flex-end" wrap>
        <Button
          label={t('rejectedWrites.discard')}
          accessibilityLabel={`${t('rejectedWrites.discard')}: ${title}`}
          variant="quiet"
          isCompact
          onPress={discard.run}
        />
        <Button
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          isCompact
          isLoading={retry.isRunning}
          onPress={
            formRoute
              ? () => navigation.dispatch(CommonActions.navigate(formRoute.name, formRoute.params))
              : retry.run
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md }, fill: { flex: 1 } });
