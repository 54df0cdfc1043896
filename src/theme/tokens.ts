import { K2D_400Regular } from '@expo-google-fonts/k2d/400Regular';
import { K2D_600SemiBold } from '@expo-google-fonts/k2d/600SemiBold';
import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 12, card: 16, sheet: 20, header: 24, accountCard: 28, round: 999 };

export const sizes = { touchTarget: 44, field: 52, tabBar: 72, addButton: 62 };

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.05)',
  header: '0 4px 12px rgba(0, 0, 0, 0.06)',
  disc: '1px 3px 6px rgba(0, 0, 0, 0.18)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.18)',
};

export const FONT_FILES = { K2D_400Regular, K2D_600SemiBold };

export const fonts = { figure: 'K2D_600SemiBold', figureLight: 'K2D_400Regular' };

export const typography = {
  brand: { fontFamily: fonts.figure, fontSize: 32 },
  tabTitle: { fontSize: 24, fontWeight: '600' },
  title: { fontSize: 20, fontWeight: '600' },
  accountName: { fontFamily: fonts.figure, fontSize: 16 },
  heading: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 15, fontWeight: '500' },
  body: { fontSize: 15 },
  section: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13 },
  small: { fontSize: 12 },
  badge: { fontSize: 11, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

export const NARROW_WINDOW_WIDTH = 360;
