import { Temporal } from 'temporal-polyfill';

/** Formats a `YYYY-MM-DD` date, which belongs to no time zone, as `Jan 13, 2027`. */
export function formatDate(date: string): string {
  return Temporal.PlainDate.from(date).toLocaleString('en-US', { dateStyle: 'medium' });
}

/** Formats a `YYYY-MM-DD` date as `Wed, Jan 13, 2027`. */
export function formatDateWithWeekday(date: string): string {
  return Temporal.PlainDate.from(date).toLocaleString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}

export function formatDateRange(firstDate: string, lastDate: string): string {
  return firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} to ${formatDate(lastDate)}`;
}

export function formatFileSize(byteCount: number): string {
  const [unit, unitBytes] = byteCount < 1e6 ? ['kilobyte', 1e3] : ['megabyte', 1e6];
  return (byteCount / unitBytes).toLocaleString('en-US', {
    style: 'unit',
    unit,
    maximumFractionDigits: 1,
  });
}
