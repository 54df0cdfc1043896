import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableImage } from './ZoomableImage';
import { useReceiptUri, type ReceiptReference } from '../../hooks/useReceipt';
import { t } from '../../locales';
import { createStylesHook, useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { describeError } from '../../utils/feedback';
import { Button, IconButton } from '../Button';
import { EmptyState, ErrorState } from '../EmptyState';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { FieldError } from '../fields/FieldFrame';

interface ReceiptViewerProps {
  receipt: ReceiptReference;
  isPending: boolean;
  error: string | undefined;
  /** Marks a refused photo to be sent again on Save. */
  onRetry: () => void;
  onReplace: () => void;
  onRemove: () => void;
  onClose: () => void;
}

/** The full-screen view of a receipt, open for as long as it is mounted. */
export function ReceiptViewer({
  receipt,
  isPending,
  error,
  onRetry,
  onReplace,
  onRemove,
  onClose,
}: ReceiptViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.bar}>
          <Text role="heading" variant="title">
            {t('receipts.title')}
          </Text>
          <IconButton icon="close" label={t('common.close')} fill="card" onPress={onClose} />
        </Row>
        <ReceiptPhoto key={receipt.receiptId} receipt={receipt} />
        <Column gap="md" style={styles.bar}>
          {error && (
            <>
              <FieldError message={error} />
              <Button label={t('receipts.retry')} onPress={onRetry} />
            </>
          )}
          {isPending && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('receipts.pending')}
            </Text>
          )}
          <Row gap="md">
            <Button
              label={t('receipts.remove')}
              icon="trash-outline"
              variant="danger"
              onPress={onRemove}
              style={styles.fill}
            />
            <Button
              label={t('receipts.replace')}
              icon="camera-outline"
              variant="outline"
              onPress={onReplace}
              style={styles.fill}
            />
          </Row>
        </Column>
      </GestureHandlerRootView>
    </Modal>
  );
}

function ReceiptPhoto({ receipt }: { receipt: ReceiptReference }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, error, isFetching, refetch } = useReceiptUri(receipt, 'full');
  const [isUnreadable, setIsUnreadable] = useState(false);
  const title = t('receipts.loadFailedTitle');

  if (isUnreadable) {
    return (
      <EmptyState
        icon="image-outline"
        color="warning"
        title={title}
        message={t('receipts.unreadable')}
      />
    );
  }
  if (uri) {
    return (
      <ZoomableImage uri={uri} label={t('receipts.photo')} onError={() => setIsUnreadable(true)} />
    );
  }
  if (isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
        style={styles.fill}
      />
    );
  }
  return <ErrorState title={title} message={describeError(error)} onRetry={() => void refetch()} />;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fill: { flex: 1 },
}));
