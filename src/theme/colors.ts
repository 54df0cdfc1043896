// Text colors reach a contrast of 4.5:1 on both `background` and `card`.
export const LIGHT_COLORS = {
  background: '#F0F0F0',
  card: '#FFFFFF',
  tabBar: '#FFFFFF',
  text: '#15171A',
  textSecondary: '#5F6368',
  accent: '#1F66D6',
  onAccent: '#FFFFFF',
  homeCurrency: '#0B7570',
  success: '#26732B',
  danger: '#C62828',
  warning: '#8A5200',
  warningBar: '#E59400',
  border: '#E4E4E6',
  backdrop: '#00000080',
  switchThumb: '#FFFFFF',
  switchTrack: '#8E9196',
  addButtonStart: '#4287F5',
  addButtonEnd: '#1F66D6',
  addButtonRing: '#FFFFFF4D',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#141414',
  card: '#232323',
  tabBar: '#2C2C2E',
  text: '#FFFFFF',
  textSecondary: '#A5A5AB',
  accent: '#FF7A1F',
  onAccent: '#1A1A1A',
  homeCurrency: '#3CCBC0',
  success: '#5FCB66',
  danger: '#FF7B72',
  warning: '#FFC247',
  warningBar: '#FFC247',
  border: '#38383A',
  backdrop: '#000000B3',
  switchThumb: '#FFFFFF',
  switchTrack: '#6B6B70',
  addButtonStart: '#FF9A2E',
  addButtonEnd: '#FF6800',
  addButtonRing: '#FFFFFF4D',
};

/** The logo keeps these colors in both themes. */
export const BRAND_COLORS = { sea: '#1F66D6', hostShore: '#FFFFFF', homeShore: '#6FE3D8' };

/** A category stores one of these names. Each reaches 3:1 on the card of both themes. */
export const CATEGORY_COLORS = {
  blue: '#3F74DE',
  red: '#E0523F',
  orange: '#CC7A00',
  green: '#3A9A40',
  teal: '#14969F',
  purple: '#A655C9',
  pink: '#D9508F',
  brown: '#A0714F',
  grey: '#7C828A',
};

export type CategoryColorName = keyof typeof CATEGORY_COLORS;

/** Returns a `#RRGGBB` color at the opacity of icon discs. */
export function toTint(color: string): string {
  return `${color}24`;
}

/** Lighter than toTint, so that text in `color` keeps its contrast on it. */
export function toTextTint(color: string): string {
  return `${color}1A`;
}
