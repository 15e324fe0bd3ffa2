import { Temporal } from 'temporal-polyfill';

/** A date without a time or zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

export function toZonedDateTime(epochMs: number, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(timeZone);
}

export function getCalendarDate(epochMs: number, timeZone: string): CalendarDate {
  return toZonedDateTime(epochMs, timeZone).toPlainDate().toString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return Temporal.PlainDate.from(date).add({ days: dayCount }).toString();
}

/** True for an IANA name. Intl alone would accept `PST`, and Temporal alone `-05:00`. */
export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return !/^[+-]/.test(toZonedDateTime(0, name).timeZoneId);
  } catch {
    return false;
  }
}
