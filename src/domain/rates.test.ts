import { convertCurrency, findLatestRate, findRateOn, orientRate, toCurrencyPair } from './rates';
import { buildRateHistory } from '../testing/factories';

const history = buildRateHistory({ '2027-01-04': '90', '2027-01-08': '95', '2027-01-11': '100' });

test.each([
  ['2027-01-01', '90', true],
  ['2027-01-04', '90', false],
  ['2027-01-10', '95', false],
  ['2027-06-01', '100', false],
])('the rate on %s is %s, with isEstimate %j', (date, rate, isEstimate) => {
  expect(findRateOn(history, date)).toMatchObject({ rate, isEstimate });
});

test.each([null, buildRateHistory({})])('the history %j has no rate', (emptyHistory) => {
  expect(findRateOn(emptyHistory, '2027-01-10')).toBeNull();
  expect(findLatestRate(emptyHistory)).toBeNull();
});

test('a large rate converts without losing digits', () => {
  const rate = { base: 'EUR', quote: 'VND', rate: '27350' };

  expect(convertCurrency(50_000_000_00, 'VND', 'EUR', rate)).toBe(1_828_15);
});

test.each([null, { base: 'EUR', quote: 'USD', rate: '1.1' }])(
  'the rate %j does not convert INR',
  (rate) => {
    expect(convertCurrency(100_00, 'INR', 'EUR', rate)).toBeNull();
  },
);

test('a rate below 1 is shown in the other direction', () => {
  expect(orientRate({ base: 'INR', quote: 'EUR', rate: '0.01' })).toEqual({
    base: 'EUR',
    quote: 'INR',
    rate: '100',
  });
});

test.each([
  ['EUR', 'AED'],
  ['AED', 'INR'],
])('the pair %s/%s is the same in both orders', (base, quote) => {
  expect(toCurrencyPair(base, quote)).toEqual({ base, quote });
  expect(toCurrencyPair(quote, base)).toEqual({ base, quote });
});
