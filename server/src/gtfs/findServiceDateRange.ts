import { Temporal } from 'temporal-polyfill';

import type { CalendarDate } from '../lib/calendar.ts';
import type { Service } from './feed.ts';

/** Returns the first (`step` 1) or last (`step` -1) date on which the weekly pattern runs. */
function findWeeklyBound({ weekly, removedDates }: Service, step: 1 | -1): CalendarDate[] {
  if (!weekly?.weekdays.includes(true)) {
    return [];
  }
  const dayCount = Temporal.PlainDate.from(weekly.startDate).until(weekly.endDate).days + 1;
  let date = Temporal.PlainDate.from(step === 1 ? weekly.startDate : weekly.endDate);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    if (weekly.weekdays[date.dayOfWeek - 1] && !removedDates.has(date.toString())) {
      return [date.toString()];
    }
    date = date.add({ days: step });
  }
  return [];
}

/** Returns the first and last dates on which one of `services` runs. */
export function findServiceDateRange(services: Service[]) {
  const dates = services
    .flatMap((service) => [
      ...service.addedDates,
      ...findWeeklyBound(service, 1),
      ...findWeeklyBound(service, -1),
    ])
    .sort();
  return dates.length > 0
    ? { firstServiceDate: dates[0], lastServiceDate: dates[dates.length - 1] }
    : undefined;
}
