import {
  formatDistance,
  formatDuration,
  formatSpokenDistance,
  formatSpokenDuration,
  type Formatter,
  type Instant,
} from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';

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

/** "at 5:32 AM" today, else "tomorrow at 5:32 AM" or "Fri, Jan 8 at 5:32 AM". */
export function formatWhen(instant: Instant, formatter: Formatter): string {
  const time = formatter.formatDayAndTime(instant);
  return getInstantDayOffset(instant, formatter) === 0 ? i18n.t('trip.at', { time }) : time;
}
