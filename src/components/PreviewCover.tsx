import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from './Logo';
import { useSession } from '../context/AppContext';
import { createStylesHook } from '../theme/theme';

/**
 * Covers the whole window if the app leaves the screen while the private space is unlocked. The
 * blur of `setPreviewCovered` lies on iOS's root view only, under any open form or picker.
 */
export function PreviewCover(): ReactElement | null {
  const styles = useStyles();
  const { store } = useSession();
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setIsCovered(false);
      else if (store.getState().isUnlocked) setIsCovered(true);
    });
    return () => subscription.remove();
  }, [store]);

  if (!isCovered) return null;
  return (
    <FullWindowOverlay>
      <View testID="preview-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
        <Logo />
      </View>
    </FullWindowOverlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
