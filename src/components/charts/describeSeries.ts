import { t } from '../../locales';
import { formatDate } from '../../utils/format';

/** Returns the text equivalent of a line chart. */
export function describeSeries<Point extends { date: string }>(
  title: string,
  { first, last, lowest, highest }: Record<'first' | 'last' | 'lowest' | 'highest', Point>,
  today: string,
  formatPoint: (point: Point) => string,
): string {
  return t('charts.series', {
    title,
    first: formatPoint(first),
    startDate: formatDate(first.date, today, 'long'),
    last: formatPoint(last),
    endDate: formatDate(last.date, today, 'long'),
    lowest: formatPoint(lowest),
    highest: formatPoint(highest),
  });
}
