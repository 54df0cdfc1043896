import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RejectedWriteCard } from './RejectedWriteCard';
import { isLostInRestore } from './formRoute';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import {
  selectHidesPrivateEntries,
  selectNotSavedCount,
  selectRejectedEntries,
  selectUnreadableCount,
} from '../../store/outboxSelectors';
import { spacing } from '../../theme/tokens';

export function RejectedWritesScreen({ navigation }: ScreenProps<'RejectedWrites'>): ReactElement {
  const entries = useUserState(selectRejectedEntries);
  const isEmpty = useUserState(selectNotSavedCount) === 0;
  const isLocked = useUserState(selectHidesPrivateEntries);
  const { contentContainerStyle, ...scrollProps } = useScrollProps();

  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      color="success"
      title={t('rejectedWrites.emptyTitle')}
      message={t(isLocked ? 'rejectedWrites.lockedHint' : 'rejectedWrites.emptyMessage')}
    >
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </EmptyState>
  );
  return (
    <Screen title={t('rejectedWrites.title')}>
      {isEmpty ? (
        emptyState
      ) : (
        <FlashList
          {...scrollProps}
          contentContainerStyle={{ ...styles.list, ...contentContainerStyle }}
          data={entries}
          keyExtractor={({ sequence }) => String(sequence)}
          renderItem={({ item }) => <RejectedWriteCard entry={item} />}
          ListHeaderComponent={
            <Column gap="md">
              <Text variant="caption" color="textSecondary">
                {t('rejectedWrites.intro')} {isLocked && t('rejectedWrites.lockedHint')}
              </Text>
              <RestoreNotice />
              <UnreadableNotice />
            </Column>
          }
        />
      )}
    </Screen>
  );
}

function RestoreNotice(): ReactElement | null {
  const { sync } = useSession();
  const sequences = useUserState(selectRejectedEntries)
    .filter(isLostInRestore)
    .map(({ sequence }) => sequence);
  const retryAll = useAsyncAction(() => sync.retryRejectedWrites(sequences));
  if (sequences.length === 0) return null;
  return (
    <Notice title={t('rejectedWrites.restoredTitle')} message={t('rejectedWrites.restoredMessage')}>
      <Button
        label={t('rejectedWrites.saveAllAgain', { count: sequences.length })}
        isLoading={retryAll.isRunning}
        onPress={retryAll.run}
      />
    </Notice>
  );
}

function UnreadableNotice(): ReactElement | null {
  const { sync } = useSession();
  const confirm = useConfirm();
  const count = useUserState(selectUnreadableCount);
  const discard = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('rejectedWrites.discardUnreadableTitle'),
      message: t('rejectedWrites.discardMessage'),
      confirmLabel: t('rejectedWrites.discard'),
    });
    if (isConfirmed) await sync.discardUnreadableEntries();
  });
  if (count === 0) return null;
  return (
    <Notice
      title={t('rejectedWrites.unreadableTitle', { count })}
      message={t('rejectedWrites.unreadableMessage')}
    >
      <Button label={t('rejectedWrites.discard')} variant="secondary" onPress={discard.run} />
    </Notice>
  );
}

function Notice({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
