import Big from 'big.js';

import { getRangeStart, listSampleDates, type ChartRange } from './chartRanges';
import { memoizeByReference } from './memoize';
import {
  findLatestRate,
  findRateOn,
  orientRate,
  type CurrencyPair,
  type RateHistory,
} from './rates';

export interface RatePoint {
  date: string;
  rate: string;
}

/** Its direction is the one in which the latest rate is at least 1. */
export interface RateSeries extends CurrencyPair {
  /** Evenly spaced and oldest first. The last one is the latest rate. */
  points: RatePoint[];
  /** Of every day in the range, including the days between `points`. */
  lowest: RatePoint;
  highest: RatePoint;
  /** From the first point to the last, as a decimal string with one decimal. */
  changePct: string;
}

/** Returns null if `history` has no rate. The range ends on the latest rate's date. */
export const getRateSeries = memoizeByReference(
  (history: RateHistory, range: ChartRange): RateSeries | null => {
    const latest = findLatestRate(history);
    if (!latest) return null;
    const { base, quote } = orientRate(latest);
    const toPoint = (date: string): RatePoint => {
      const { rate } = findRateOn(history, date)!;
      return { date, rate: base === history.base ? rate : new Big(1).div(rate).toFixed() };
    };

    const earliestDate = history.rates[0]!.rateDate;
    const rangeStart = getRangeStart(range, latest.rateDate, earliestDate);
    const startDate = rangeStart < earliestDate ? earliestDate : rangeStart;
    const points = [...listSampleDates(startDate, latest.rateDate), latest.rateDate].map(toPoint);
    const laterDates = history.rates
      .map(({ rateDate }) => rateDate)
      .filter((date) => date > startDate);
    const days = [startDate, ...laterDates].map(toPoint);
    const ratio = new Big(points.at(-1)!.rate).div(points[0]!.rate);
    return {
      base,
      quote,
      points,
      lowest: days.reduce((lowest, day) => (new Big(day.rate).lt(lowest.rate) ? day : lowest)),
      highest: days.reduce((highest, day) => (new Big(day.rate).gt(highest.rate) ? day : highest)),
      changePct: ratio.minus(1).times(100).toFixed(1),
    };
  },
);
