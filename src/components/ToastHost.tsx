import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { IconDisc } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { createStylesHook } from '../theme/theme';
import { radius, shadows, spacing } from '../theme/tokens';
import type { ToastType } from '../utils/feedback';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard type="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
  // iOS presents sheets above the app's root view, which would hide the toast.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

function ToastCard({ type, message }: { type: ToastType; message?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" testID="toast" style={styles.card}>
      <IconDisc
        icon={type === 'error' ? 'alert' : 'checkmark'}
        color={type === 'error' ? 'danger' : 'success'}
        size={32}
      />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
