import { t } from '../../locales';
import { formatDate } from '../../utils/format';

export interface SeriesPoint {
  date: string;
  value: number;
}

/** Returns the text equivalent of a line chart. `points` is not empty. */
export function describeSeries<Point extends SeriesPoint>(
  title: string,
  points: readonly Point[],
  today: string,
  formatPoint: (point: Point) => string,
): string {
  const first = points[0]!;
  const last = points.at(-1)!;
  const ascending = [...points].sort((left, right) => left.value - right.value);
  return t('charts.series', {
    title,
    first: formatPoint(first),
    startDate: formatDate(first.date, today, 'long'),
    last: formatPoint(last),
    endDate: formatDate(last.date, today, 'long'),
    lowest: formatPoint(ascending[0]!),
    highest: formatPoint(ascending.at(-1)!),
  });
}
