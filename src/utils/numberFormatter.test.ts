import { NumberFormatter } from './numberFormatter';

test.each([
  ['en-US', '1990.00', '1,990.00'],
  ['en-IN', '125000.00', '1,25,000.00'],
  ['de-DE', '1234.50', '1.234,50'],
  ['fr-FR', '1234.50', '1\u00a0234,50'],
  ['ar-EG', '12.05', '١٢٫٠٥'],
  ['en-US', '-0.50', '−0.50'],
  ['en-US', '-0.00', '0.00'],
])('%s formats %s as %s', (locale, decimalText, expected) => {
  expect(new NumberFormatter(locale).formatDecimal(decimalText)).toBe(expected);
});

test.each([
  ['4200.00', '+4,200.00'],
  ['0.00', '0.00'],
])('%s with a forced sign is %s', (decimalText, expected) => {
  expect(new NumberFormatter('en-US').formatDecimal(decimalText, 'always')).toBe(expected);
});
