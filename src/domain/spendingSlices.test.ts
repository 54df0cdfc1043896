import { listSpendingSlices } from './spendingSlices';

function buildSpending(amounts: (number | null)[]) {
  return amounts.map((hostMinor) => ({ category: null, hostMinor, homeMinor: null, totals: [] }));
}

test.each([
  ['five categories keep their slices', [50, 40, 30, 20, 10], [50, 40, 30, 20, 10]],
  ['a sixth category merges with the fifth', [50, 40, 30, 20, 10, 5], [50, 40, 30, 20, 15]],
  ['an amount that converts to zero has no slice', [50, 0], [50]],
])('%s', (_name, amounts, expected) => {
  const slices = listSpendingSlices(buildSpending(amounts));

  expect(slices?.map(({ amountMinor }) => amountMinor)).toEqual(expected);
});

test('a missing rate gives no slices rather than some of them', () => {
  expect(listSpendingSlices(buildSpending([50, null]))).toBeNull();
});
