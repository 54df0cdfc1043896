import { getRateSeries } from './rateSeries';
import { buildRateHistory } from '../testing/factories';

test('a range starts at the rate in force on its first day', () => {
  const history = buildRateHistory({ '2026-01-05': '80', '2026-02-01': '90', '2026-03-10': '99' });

  const series = getRateSeries(history, '1M');

  expect(series?.points[0]).toEqual({ date: '2026-02-10', rate: '90' });
  expect(series?.points.at(-1)).toEqual({ date: '2026-03-10', rate: '99' });
  expect(series?.changePct).toBe('10.0');
});

test('the extremes include days between the sampled points', () => {
  const history = buildRateHistory({
    '2020-01-01': '90',
    '2020-01-02': '120',
    '2020-01-03': '70',
    '2020-01-04': '90',
    '2026-01-01': '90',
  });

  const series = getRateSeries(history, 'All');

  expect(series?.points).toHaveLength(54);
  expect(series?.highest).toEqual({ date: '2020-01-02', rate: '120' });
  expect(series?.lowest).toEqual({ date: '2020-01-03', rate: '70' });
});

test('a series that crosses parity keeps the direction of the latest rate', () => {
  const history = buildRateHistory({ '2026-01-01': '1.25', '2026-01-02': '0.8' }, 'CHF');

  expect(getRateSeries(history, '1Y')).toMatchObject({
    base: 'CHF',
    quote: 'EUR',
    points: [
      { date: '2026-01-01', rate: '0.8' },
      { date: '2026-01-02', rate: '1.25' },
    ],
  });
});

test('a single rate gives a single point', () => {
  expect(getRateSeries(buildRateHistory({ '2026-01-01': '90' }), '1Y')).toMatchObject({
    points: [{ date: '2026-01-01', rate: '90' }],
    changePct: '0.0',
  });
});

test('an empty history gives no series', () => {
  expect(getRateSeries(buildRateHistory({}), '1Y')).toBeNull();
});
