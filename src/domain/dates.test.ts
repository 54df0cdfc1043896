import {
  addDaysToDate,
  addMonthsToDate,
  addMonthsToMonth,
  countDaysBetween,
  getLastDayOfMonth,
  isSupportedDate,
  toDateString,
  toLocalDate,
} from './dates';
import { setTimeZone, TIME_ZONES } from '../testing/timeZones';

test.each([
  ['America/Toronto', '2027-02-01T02:00:00Z', '2027-01-31'],
  ['Asia/Kolkata', '2027-01-31T19:00:00Z', '2027-02-01'],
])('in %s the instant %s is on %s', (timeZone, instant, expected) => {
  setTimeZone(timeZone);

  expect(toDateString(new Date(instant))).toBe(expected);
});

test.each([
  ['1970-01-01', true],
  ['2099-12-31', true],
  ['2028-02-29', true],
  ['1969-12-31', false],
  ['2100-01-01', false],
  ['2027-02-29', false],
  ['2027-1-5', false],
])('isSupportedDate(%j) is %j', (date, expected) => {
  expect(isSupportedDate(date)).toBe(expected);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a date survives the conversion to local midnight', () => {
    expect(toDateString(toLocalDate('2018-11-04'))).toBe('2018-11-04');
  });

  test('days are counted across clock changes', () => {
    expect(addDaysToDate('2011-12-29', 1)).toBe('2011-12-30');
    expect(addDaysToDate('2027-01-01', -1)).toBe('2026-12-31');
    expect(countDaysBetween('2027-01-01', '2027-07-01')).toBe(181);
  });

  test('adding months keeps to the end of a shorter month', () => {
    expect(addMonthsToDate('2028-01-31', 1)).toBe('2028-02-29');
    expect(addMonthsToDate('2027-03-31', -13)).toBe('2026-02-28');
  });

  test('a month is accepted in place of a date', () => {
    expect(addMonthsToDate('2027-01', -1)).toBe('2026-12-01');
    expect(addMonthsToMonth('2026-12', 1)).toBe('2027-01');
    expect(getLastDayOfMonth('2028-02')).toBe('2028-02-29');
  });
});
