import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { spacing } from '../../theme/tokens';

interface BottomSheetProps extends SheetFrameProps {
  /** The time to focus a field. `autoFocus` runs before Android's modal window accepts a keyboard. */
  onShow?: () => void;
}

/** A sheet above the current screen or form, open for as long as it is mounted. */
export function BottomSheet({ children, onShow, ...frameProps }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onShow={onShow}
      onRequestClose={frameProps.onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <SheetFrame {...frameProps}>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
              {children}
            </View>
          </SheetFrame>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
