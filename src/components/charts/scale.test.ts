import { findNearestIndex, normalizeValues } from './scale';

test.each([
  ['negative values', [-300, -100, 100], [0, 0.5, 1]],
  ['equal values', [7, 7], [0.5, 0.5]],
  ['a single value', [0], [0.5]],
])('normalizeValues maps %s into the unit interval', (_name, values, expected) => {
  expect(normalizeValues(values)).toEqual(expected);
});

test('normalizeValues keeps a change below minSpanRatio near the midpoint', () => {
  expect(normalizeValues([990, 1010], 0.04)).toEqual([0.25, 0.75]);
});

test.each([
  [-20, 0],
  [49, 0],
  [51, 1],
  [900, 3],
])('position %d of 300 is nearest to index %d of four points', (x, expected) => {
  expect(findNearestIndex(x, 300, 4)).toBe(expected);
});
