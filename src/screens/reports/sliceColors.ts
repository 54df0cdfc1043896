import type { SpendingSlice } from '../../domain/spendingSlices';
import { CATEGORY_COLORS } from '../../theme/colors';
import { getCategoryIconStyle } from '../../theme/icons';

/** Gives each slice its category's color, or an unused one if "Other" or a larger slice has it. */
export function assignSliceColors(slices: readonly SpendingSlice[]): string[] {
  const preferredColors = slices.map(({ category }) =>
    category === 'other' ? CATEGORY_COLORS.grey : getCategoryIconStyle(category).color,
  );
  const unusedColors = Object.values(CATEGORY_COLORS).filter(
    (color) => !preferredColors.includes(color),
  );
  const otherIndex = slices.findIndex(({ category }) => category === 'other');
  return preferredColors.map((color, index) => {
    const ownerIndex =
      color === preferredColors[otherIndex] ? otherIndex : preferredColors.indexOf(color);
    return ownerIndex === index ? color : unusedColors.shift()!;
  });
}
