import type { AppDependencies } from '../dependencies.ts';
import { type CalendarDate, getCalendarDate } from '../lib/calendar.ts';

/** Returns today's date in the program's time zone. */
export function getProgramDate({
  clock,
  config,
}: Pick<AppDependencies, 'clock' | 'config'>): CalendarDate {
  return getCalendarDate(clock.now(), config.timeZone);
}
