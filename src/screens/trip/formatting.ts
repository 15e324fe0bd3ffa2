import { subHours } from 'date-fns';

import {
  formatDistance,
  formatDuration,
  formatSpokenDistance,
  formatSpokenDuration,
  type Formatter,
  type Instant,
} from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';

/** Riders count the hours before this one as part of the previous night. */
const NIGHT_END_HOUR = 3;

type Part = string | false | undefined;

/** Lets one function describe a thing both on screen and for screen readers. */
export interface Notation {
  formatDuration(durationMinutes: number): string;
  formatDistance(distanceMeters: number): string;
  /** Joins the `parts` that are present. */
  join(parts: Part[]): string;
}

export const writtenNotation: Notation = {
  formatDuration,
  formatDistance,
  join: (parts) => parts.filter(Boolean).join(' · '),
};

export const spokenNotation: Notation = {
  formatDuration: formatSpokenDuration,
  formatDistance: formatSpokenDistance,
  join: (parts) => parts.filter(Boolean).join(', '),
};

export function getInstantDayOffset(instant: Instant, formatter: Formatter): number {
  return formatter.getDayOffset(formatter.getCalendarDate(instant));
}

/** "at 5:32 PM" today, else "tonight at 1:10 AM", "tomorrow at 5:32 AM" or with the date. */
export function formatWhen(instant: Instant, formatter: Formatter): string {
  const time = formatter.formatTime(instant);
  if (getInstantDayOffset(instant, formatter) === 0) {
    return i18n.t('trip.at', { time });
  }
  const isTonight =
    getInstantDayOffset(subHours(instant, NIGHT_END_HOUR).getTime(), formatter) === 0;
  return isTonight ? i18n.t('trip.tonightAt', { time }) : formatter.formatDayAndTime(instant);
}
