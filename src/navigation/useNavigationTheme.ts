import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { useTheme } from '../theme/theme';

export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.accent },
  };
}
