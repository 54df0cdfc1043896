import { assessExchange, calculateTransferCost } from './transfers';

const referenceRate = {
  base: 'AED',
  quote: 'INR',
  rate: '23',
  rateDate: '2027-01-10',
  isEstimate: false,
};
const exchange = {
  amountMinor: 1_000_00,
  currency: 'AED',
  toAmountMinor: 22_770_00,
  toCurrency: 'INR',
};

test.each([
  [22_770_00, 10_00],
  [23_000_00, 0],
  [23_230_00, -10_00],
])('receiving %d for 1,000.00 at 23 costs %d', (toAmountMinor, expected) => {
  expect(calculateTransferCost({ amountMinor: 1_000_00, toAmountMinor, exchangeRate: '23' })).toBe(
    expected,
  );
});

test('an exchange has an obtained rate and a cost', () => {
  expect(assessExchange(exchange, referenceRate)).toEqual({
    obtainedRate: { base: 'AED', quote: 'INR', rate: '22.77' },
    costMinor: 10_00,
    costPct: '1.0',
    isImplausible: false,
  });
});

test('an exchange against the direction of the rate costs the sent currency', () => {
  const reverse = {
    amountMinor: 2_400_00,
    currency: 'INR',
    toAmountMinor: 100_00,
    toCurrency: 'AED',
  };

  expect(assessExchange(reverse, referenceRate)).toMatchObject({
    obtainedRate: { base: 'AED', rate: '24' },
    costMinor: 100_00,
    costPct: '4.2',
  });
});

test('without a reference rate the cost is unknown', () => {
  expect(assessExchange(exchange, null)).toMatchObject({
    costMinor: null,
    costPct: null,
    isImplausible: false,
  });
});

test.each([
  [2_277_00, true],
  [18_399_00, true],
  [18_400_00, false],
  [27_600_00, false],
  [27_601_00, true],
])('receiving %d in place of 23,000.00 has isImplausible %j', (toAmountMinor, expected) => {
  expect(assessExchange({ ...exchange, toAmountMinor }, referenceRate).isImplausible).toBe(
    expected,
  );
});
