import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useAppState } from './AppContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppState((state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
