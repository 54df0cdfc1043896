/**
 * Maps `values` linearly onto 0 to 1. Values that span less than `minSpanRatio` of their magnitude
 * fill only part of that interval, around its midpoint.
 */
export function normalizeValues(values: readonly number[], minSpanRatio = 0): number[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const midpoint = (minimum + maximum) / 2;
  const span = Math.max(maximum - minimum, Math.abs(midpoint) * minSpanRatio);
  return values.map((value) => (span === 0 ? 0.5 : 0.5 + (value - midpoint) / span));
}

/** Returns the index of the point nearest to `x`, of `pointCount` points spread over `width`. */
export function findNearestIndex(x: number, width: number, pointCount: number): number {
  const lastIndex = pointCount - 1;
  return Math.max(0, Math.min(Math.round((x / width) * lastIndex), lastIndex));
}
