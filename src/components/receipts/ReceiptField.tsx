import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, Keyboard, StyleSheet } from 'react-native';

import { ReceiptViewer } from './ReceiptViewer';
import { usePickReceipt } from './usePickReceipt';
import type { ReceiptFieldState } from './useReceiptField';
import { useReceiptUri, type ReceiptReference } from '../../hooks/useReceipt';
import { t } from '../../locales';
import { createStylesHook, useTheme } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A camera button that becomes the photo's thumbnail. The form shows `error` itself. */
export function ReceiptField({
  receipt,
  isPending,
  error,
  ...control
}: ReceiptFieldState): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const pickAction = usePickReceipt(control);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  const handlePress = (): void => {
    Keyboard.dismiss();
    if (receipt) setIsViewerOpen(true);
    else pickAction.run();
  };
  const closeViewerWith = (receiptId: string | null): void => {
    setIsViewerOpen(false);
    control.onChange({ receiptId });
  };
  return (
    <>
      <Touchable
        aria-label={t(receipt ? 'receipts.view' : 'receipts.add')}
        onPress={handlePress}
        style={[styles.button, error !== undefined && styles.invalid]}
      >
        {pickAction.isRunning ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon icon={receipt ? 'receipt-outline' : 'camera-outline'} color="accent" />
        )}
        {receipt && <Thumbnail receipt={receipt} />}
      </Touchable>
      {receipt && isViewerOpen && (
        <ReceiptViewer
          receipt={receipt}
          isPending={isPending}
          error={error}
          onReplace={pickAction.run}
          onRetry={() => closeViewerWith(receipt.receiptId)}
          onRemove={() => closeViewerWith(null)}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** Covers the button's icon once the photo has loaded. */
function Thumbnail({ receipt }: { receipt: ReceiptReference }): ReactElement | null {
  const { data: uri } = useReceiptUri(receipt, 'thumbnail');
  if (!uri) return null;
  return (
    <Image
      testID="receipt-thumbnail"
      source={{ uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}

const BUTTON_SIZE = sizes.field + spacing.xs;

const useStyles = createStylesHook((colors) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
  invalid: { borderWidth: 1.5, borderColor: colors.danger },
}));
