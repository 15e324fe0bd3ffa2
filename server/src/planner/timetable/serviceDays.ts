import { Temporal } from 'temporal-polyfill';

import type { Feed, Service } from '../../gtfs/feed.ts';
import { type CalendarDate, getCalendarDate } from '../../lib/calendar.ts';
import { HOUR_SECONDS } from '../limits.ts';

export interface ServiceDay {
  feed: Feed;
  /** In epoch seconds. */
  startTime: number;
  /** Indexed like `feed.services`. */
  isServiceActive: boolean[];
}

export function getDate(epochSeconds: number, timeZone: string): CalendarDate {
  return getCalendarDate(epochSeconds * 1000, timeZone);
}

/** Returns the epoch seconds at which the clock shows `hour` on `date`. */
export function getTimeAtHour(date: CalendarDate, hour: number, timeZone: string): number {
  const dateTime = Temporal.PlainDate.from(date).toZonedDateTime({ timeZone, plainTime: { hour } });
  return dateTime.epochMilliseconds / 1000;
}

/** Returns the most recently imported feed whose service dates include `date`. */
export function findFeed(feeds: Feed[], date: CalendarDate): Feed | undefined {
  return feeds.findLast((feed) => feed.firstServiceDate <= date && date <= feed.lastServiceDate);
}

function isActive(service: Service, date: CalendarDate, weekdayIndex: number): boolean {
  const { weekly, addedDates, removedDates } = service;
  if (addedDates.has(date)) return true;
  if (removedDates.has(date) || !weekly) return false;
  return weekly.startDate <= date && date <= weekly.endDate && weekly.weekdays[weekdayIndex];
}

export function findServiceDay(feeds: Feed[], date: CalendarDate): ServiceDay | undefined {
  const feed = findFeed(feeds, date);
  if (!feed) return undefined;

  const weekdayIndex = Temporal.PlainDate.from(date).dayOfWeek - 1;
  return {
    feed,
    // GTFS counts from noon minus 12 h, which is not midnight on a daylight saving day.
    startTime: getTimeAtHour(date, 12, feed.timeZone) - 12 * HOUR_SECONDS,
    isServiceActive: feed.services.map((service) => isActive(service, date, weekdayIndex)),
  };
}
