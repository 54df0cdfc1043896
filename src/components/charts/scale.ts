/** Maps `values` linearly onto 0 to 1. Equal values all map to the midpoint. */
export function normalizeValues(values: readonly number[]): number[] {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return values.map((value) => (span === 0 ? 0.5 : (value - minimum) / span));
}

/** Returns the index of the point nearest to `x`, of `pointCount` points spread over `width`. */
export function findNearestIndex(x: number, width: number, pointCount: number): number {
  const lastIndex = pointCount - 1;
  return Math.max(0, Math.min(Math.round((x / width) * lastIndex), lastIndex));
}
