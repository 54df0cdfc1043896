import { assignSliceColors } from './sliceColors';
import { buildCategory } from '../../testing/factories';
import { CATEGORY_COLORS } from '../../theme/colors';

test('a repeated color is replaced by one that no other slice uses', () => {
  const slices = ['red', 'red', 'blue'].map((color) => ({
    category: buildCategory({ color }),
    amountMinor: 100,
  }));

  const { red, orange, blue } = CATEGORY_COLORS;
  expect(assignSliceColors(slices)).toEqual([red, orange, blue]);
});

test('"Other" keeps grey when a larger slice is grey too', () => {
  const colors = assignSliceColors([
    { category: null, amountMinor: 200 },
    { category: 'other', amountMinor: 100 },
  ]);

  expect(colors).toEqual([CATEGORY_COLORS.blue, CATEGORY_COLORS.grey]);
});
