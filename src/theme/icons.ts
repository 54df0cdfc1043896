import type Ionicons from '@expo/vector-icons/Ionicons';

import { CATEGORY_COLORS, type CategoryColorName } from './colors';
import type { AccountType, Category } from '../domain/records';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ACCOUNT_ICONS: Record<AccountType, IconName> = {
  bank: 'business-outline',
  cash: 'cash-outline',
  card: 'card-outline',
  savings: 'shield-checkmark-outline',
  investment: 'trending-up-outline',
  property: 'home-outline',
  other: 'wallet-outline',
};

export const CATEGORY_ICONS = [
  'cart',
  'restaurant',
  'cafe',
  'home',
  'flash',
  'wifi',
  'bus',
  'car',
  'airplane',
  'medkit',
  'barbell',
  'shirt',
  'gift',
  'school',
  'people',
  'film',
  'paw',
  'construct',
  'receipt',
  'card',
  'briefcase',
  'cash',
  'trending-up',
  'pricetag',
] as const satisfies IconName[];

export interface IconStyle {
  icon: IconName;
  color: string;
}

/** Without a category, returns the style of "Uncategorized". */
export function getCategoryIconStyle(category: Pick<Category, 'icon' | 'color'> | null): IconStyle {
  if (!category) return { icon: 'help', color: CATEGORY_COLORS.grey };
  return {
    icon: CATEGORY_ICONS.find((icon) => icon === category.icon) ?? 'pricetag',
    color: CATEGORY_COLORS[category.color as CategoryColorName] ?? CATEGORY_COLORS.blue,
  };
}
