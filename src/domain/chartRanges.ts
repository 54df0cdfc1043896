import { addDaysToDate, addMonthsToDate, countDaysBetween } from './dates';

export const CHART_RANGES = ['1M', '3M', '6M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_MONTH_COUNTS = { '1M': 1, '3M': 3, '6M': 6, '1Y': 12 };
const MAX_INTERVAL_COUNT = 53;

/** Returns the first date of a range that ends on `endDate`. "All" starts on `earliestDate`. */
export function getRangeStart(range: ChartRange, endDate: string, earliestDate: string): string {
  return range === 'All' ? earliestDate : addMonthsToDate(endDate, -RANGE_MONTH_COUNTS[range]);
}

/** Returns evenly spaced dates from `startDate` up to, but not including, `endDate`. */
export function listSampleDates(startDate: string, endDate: string): string[] {
  const dayCount = countDaysBetween(startDate, endDate);
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);
  return Array.from({ length: intervalCount }, (_, index) =>
    addDaysToDate(startDate, Math.round((index * dayCount) / intervalCount)),
  );
}
