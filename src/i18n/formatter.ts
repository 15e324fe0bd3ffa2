import { tz, tzName, tzOffset } from '@date-fns/tz';
import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

import { i18n } from './i18n';

const METERS_PER_MILE = 1609.344;
const MINUTES_PER_HOUR = 60;

/** Milliseconds since the Unix epoch, or an ISO 8601 string with an offset. */
export type Instant = number | string;

/** `yyyy-MM-dd`, without a time or a zone. */
type CalendarDate = string;

const datePatterns = {
  short: { sameYear: 'MMM d', otherYear: 'MMM d, yyyy' },
  weekday: { sameYear: 'EEE, MMM d', otherYear: 'EEE, MMM d, yyyy' },
  long: { sameYear: 'EEEE, MMMM d', otherYear: 'EEEE, MMMM d, yyyy' },
  withYear: { sameYear: 'MMM d, yyyy', otherYear: 'MMM d, yyyy' },
};

const relativeDayKeys: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

type DateStyle = keyof typeof datePatterns;

function formatMiles(distanceMeters: number): string {
  return (distanceMeters / METERS_PER_MILE).toFixed(1);
}

/** "1.9 mi" */
export function formatDistance(distanceMeters: number): string {
  return i18n.t('common.units.miles', { miles: formatMiles(distanceMeters) });
}

/** "1.9 miles" */
export function formatSpokenDistance(distanceMeters: number): string {
  return i18n.t('common.units.spokenMiles', { miles: formatMiles(distanceMeters) });
}

function joinDuration(
  durationMinutes: number,
  hourKey: 'hours' | 'spokenHours',
  minuteKey: 'minutes' | 'spokenMinutes',
): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  const hourText = i18n.t(`common.units.${hourKey}`, { count: hours });
  const minuteText = i18n.t(`common.units.${minuteKey}`, { count: minutes });
  if (hours === 0) {
    return minuteText;
  }
  return minutes === 0 ? hourText : `${hourText} ${minuteText}`;
}

/** "1 hr 5 min" */
export function formatDuration(durationMinutes: number): string {
  return joinDuration(durationMinutes, 'hours', 'minutes');
}

/** "1 hour 5 minutes" */
export function formatSpokenDuration(durationMinutes: number): string {
  return joinDuration(durationMinutes, 'spokenHours', 'spokenMinutes');
}

export function formatInZone(instant: Instant, pattern: string, timeZone: string): string {
  return format(new Date(instant), pattern, { in: tz(timeZone) });
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return formatInZone(instant, 'yyyy-MM-dd', timeZone);
}

/** Returns date and time functions that work in `timeZone`, whatever the device's zone. */
export function createFormatter(timeZone: string, today: CalendarDate) {
  // `tzName` builds an `Intl.DateTimeFormat`, which takes the polyfill several milliseconds.
  const zoneNamesByOffset: Partial<Record<number, string>> = {};

  /** Applies a date-fns `pattern`. */
  function formatInstant(instant: Instant, pattern: string): string {
    return formatInZone(instant, pattern, timeZone);
  }

  /** Returns 0 for today, 1 for tomorrow and -1 for yesterday. */
  function getDayOffset(date: CalendarDate): number {
    return differenceInCalendarDays(parseISO(date), parseISO(today));
  }

  /** "6:52 AM", or "6:52 AM EDT" when the device's offset differs. */
  function formatTime(instant: Instant): string {
    const date = new Date(instant);
    const time = formatInstant(instant, 'h:mm a');
    const offsetMinutes = tzOffset(timeZone, date);
    if (offsetMinutes === -date.getTimezoneOffset()) {
      return time;
    }
    zoneNamesByOffset[offsetMinutes] ??= tzName(timeZone, date, 'short');
    return `${time} ${zoneNamesByOffset[offsetMinutes]}`;
  }

  /** "Jan 8", "Fri, Jan 8", "Friday, January 8" or "Jan 8, 2027". Another year is always named. */
  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const { sameYear, otherYear } = datePatterns[style];
    return format(
      parseISO(date),
      isSameYear(parseISO(date), parseISO(today)) ? sameYear : otherYear,
    );
  }

  /** "Today", "Tomorrow", "Yesterday", or else the date in `style`. */
  function formatRelativeDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const key = relativeDayKeys[getDayOffset(date)];
    return key ? i18n.t(`common.time.${key}`) : formatDate(date, style);
  }

  /** "6:12 AM" today, else "tomorrow at 6:12 AM" or "Fri, Jan 8 at 6:12 AM". */
  function formatDayAndTime(instant: Instant): string {
    const date = getCalendarDate(instant, timeZone);
    const time = formatTime(instant);
    const key = relativeDayKeys[getDayOffset(date)];
    if (key === 'today') {
      return time;
    }
    return key
      ? i18n.t(`common.time.${key}At`, { time })
      : i18n.t('common.time.dateAt', { date: formatDate(date, 'weekday'), time });
  }

  return {
    timeZone,
    today,
    formatDate,
    formatDayAndTime,
    formatInstant,
    formatRelativeDate,
    formatTime,
    getCalendarDate: (instant: Instant) => getCalendarDate(instant, timeZone),
    getDayOffset,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
