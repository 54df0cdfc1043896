import type { SpendingSlice } from '../../domain/spendingSlices';
import { CATEGORY_COLORS } from '../../theme/colors';
import { getCategoryIconStyle } from '../../theme/icons';

/** Gives each slice its category's colour, or an unused one if a larger slice has taken it. */
export function assignSliceColors(slices: readonly SpendingSlice[]): string[] {
  const preferredColors = slices.map(({ category }) =>
    category === 'other' ? CATEGORY_COLORS.grey : getCategoryIconStyle(category).color,
  );
  const unusedColors = Object.values(CATEGORY_COLORS).filter(
    (color) => !preferredColors.includes(color),
  );
  return preferredColors.map((color, index) =>
    preferredColors.indexOf(color) === index ? color : unusedColors.shift()!,
  );
}
