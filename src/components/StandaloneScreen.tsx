import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** Keeps the button under a focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 110;

/** A screen without a header or navigation, whose content is centred and scrolls if it must. */
export function StandaloneScreen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
}));
