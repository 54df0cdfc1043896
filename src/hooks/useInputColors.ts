import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/theme';

const SELECTION_ALPHA = '55';

/** Returns the color props of a TextInput. */
export function useInputColors(): TextInputProps {
  const { colors } = useTheme();
  return {
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // iOS makes the highlight translucent itself. An opaque one on Android hides the selected text.
    selectionColor: Platform.OS === 'android' ? colors.accent + SELECTION_ALPHA : colors.accent,
  };
}
