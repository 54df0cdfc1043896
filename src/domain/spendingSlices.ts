import { sumAmounts } from './money';
import type { CategorySpending } from './monthSummary';
import type { Category } from './records';

const MAX_SLICE_COUNT = 5;

export interface SpendingSlice {
  /** Null is "Uncategorized", and `other` is the sum of the smallest categories. */
  category: Category | null | 'other';
  /** In the host currency, and positive. */
  amountMinor: number;
}

/** Returns at most five slices of `spending`, which descends. Null if one needs a missing rate. */
export function listSpendingSlices(spending: readonly CategorySpending[]): SpendingSlice[] | null {
  if (spending.some(({ hostMinor }) => hostMinor === null)) return null;
  const slices = spending.flatMap(({ category, hostMinor }) =>
    hostMinor ? { category, amountMinor: hostMinor } : [],
  );
  if (slices.length <= MAX_SLICE_COUNT) return slices;
  const otherMinor = sumAmounts(slices.slice(MAX_SLICE_COUNT - 1), (slice) => slice.amountMinor);
  return [...slices.slice(0, MAX_SLICE_COUNT - 1), { category: 'other', amountMinor: otherMinor }];
}
