import Big from 'big.js';
import * as fc from 'fast-check';

import { convertAmount, divideAmount, parseAmount, toDecimalText } from './money';

describe.each(['.', ','] as const)('parseAmount with the decimal separator "%s"', (separator) => {
  test.each([
    ['12.5', 1250],
    ['12,5', 1250],
    ['12.50', 1250],
    [' 12,50 ', 1250],
    ['.5', 50],
    [',5', 50],
    ['12.', 1200],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
    ['1 234,50', 123450],
    ['1\u202f234,50', 123450],
    ["1'234.50", 123450],
    ['1,25,000', 12500000],
    ['1.250.000', 125000000],
    ['١٢٫٥', 1250],
    ['१२.५', 1250],
    ['0', 0],
    ['19.99', 1999],
  ])('reads %j as %d', (text, amountMinor) => {
    expect(parseAmount(text, separator)).toEqual({ ok: true, amountMinor });
  });

  test.each([
    '0,125',
    '1,2,3',
    '1e3',
    '-5',
    'abc',
    '.',
    '',
    '1 2',
    '1,234,5',
    '1.234.567.8',
    '9'.repeat(30),
  ])('refuses %j', (text) => {
    expect(parseAmount(text, separator).ok).toBe(false);
  });
});

test.each([
  ['1,275', '.', { ok: true, amountMinor: 127500 }],
  ['1.275', '.', { ok: false, error: 'tooManyDecimals' }],
  ['1.275', ',', { ok: true, amountMinor: 127500 }],
  ['1,275', ',', { ok: false, error: 'tooManyDecimals' }],
] as const)(
  'parseAmount lets the locale decide %j with the separator %j',
  (text, separator, expected) => {
    expect(parseAmount(text, separator)).toEqual(expected);
  },
);

test.each([
  [90_000_00, '0.011', 990_00],
  [1, '0.5', 1],
  [-1, '0.5', -1],
  [-1, '0.4', 0],
  [100, '1.005', 101],
  [2_000_000_00, '5E-7', 1_00],
])('convertAmount(%d, %j) is %d', (amountMinor, rate, expected) => {
  expect(convertAmount(amountMinor, rate)).toBe(expected);
});

test.each([
  [5, '0.05'],
  [-123450, '-1234.50'],
  [0, '0.00'],
])('toDecimalText(%d) is %j', (amountMinor, expected) => {
  expect(toDecimalText(amountMinor)).toBe(expected);
});

test('conversions agree with decimal arithmetic in both directions', () => {
  const amounts = fc.integer();
  const rates = fc.tuple(fc.integer({ min: 1 }), fc.integer({ min: 4, max: 12 }));

  fc.assert(
    fc.property(amounts, rates, (amountMinor, [digits, decimalCount]) => {
      const rate = `${digits}e-${decimalCount}`;
      const [product, quotient] = [
        new Big(amountMinor).times(rate),
        new Big(amountMinor).div(rate),
      ];

      expect(convertAmount(amountMinor, rate)).toBe(product.round().toNumber() + 0);
      expect(divideAmount(amountMinor, rate)).toBe(quotient.round().toNumber() + 0);
    }),
    { seed: 1 },
  );
});
