// A date is a `YYYY-MM-DD` string in the device's calendar, and a month is a `YYYY-MM` string.
// Both compare correctly as strings.
import { addDays, addMonths, endOfMonth, formatISO, parseISO } from 'date-fns';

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

export function getLastDayOfMonth(month: string): string {
  return toDateString(endOfMonth(toLocalDate(month)));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(toLocalDate(date), dayCount));
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return toDateString(addMonths(toLocalDate(date), monthCount));
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return getMonth(addMonthsToDate(month, monthCount));
}
