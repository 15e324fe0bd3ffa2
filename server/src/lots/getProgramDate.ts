import type { AppDependencies } from '../dependencies.ts';
import { type CalendarDate, getCalendarDate } from '../lib/calendar.ts';

/** Returns today's date in the program's time zone, which closures are dated in. */
export function getProgramDate({ clock, config }: AppDependencies): CalendarDate {
  return getCalendarDate(clock.now(), config.timeZone);
}
