// A date is a `YYYY-MM-DD` string in the device's calendar, and a month is a `YYYY-MM` string.
// Both compare correctly as strings.
import { formatISO, parseISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2099-12-31';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toDateString(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of a date, or of the first day of a month. */
export function toLocalDate(dateOrMonth: string): Date {
  return parseISO(dateOrMonth);
}

export function isSupportedDate(date: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(date) &&
    date >= MIN_DATE &&
    date <= MAX_DATE &&
    !Number.isNaN(toLocalDate(date).getTime())
  );
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function getLastDayOfMonth(month: string): string {
  return addMonthsToDate(`${getMonth(month)}-31`, 0);
}

// The arithmetic below uses UTC, where every day exists and has 24 hours. It is also several times
// faster than parsing and formatting local dates, which a chart or a schedule does for each point.

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** A day that the target month lacks becomes that month's last day. A month means its first day. */
export function addMonthsToDate(date: string, monthCount: number): string {
  const monthIndex = toMonthIndex(date) + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = Math.min(getDayOfMonth(date) || 1, lastDay);
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return getMonth(addMonthsToDate(month, monthCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Counts calendar months, so the days of the two dates do not matter. */
export function countMonthsBetween(startDate: string, endDate: string): number {
  return toMonthIndex(endDate) - toMonthIndex(startDate);
}

function toMonthIndex(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4)) * 12 + Number(dateOrMonth.slice(5, 7)) - 1;
}
