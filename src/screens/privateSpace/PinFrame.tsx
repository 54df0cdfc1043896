import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/Button';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

/** Keeps the button under the e-mailed code above the keyboard too. */
const KEYBOARD_CLEARANCE = 90;

/** An opaque screen with a back button, which also covers a form sheet. */
export function PinFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={closeScreen} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  backButton: { position: 'absolute', left: spacing.sm },
}));
