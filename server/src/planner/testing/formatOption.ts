import { toZonedDateTime } from '../../lib/calendar.ts';
import type { RouteOption, RouteStep } from '../types.ts';
import { TEST_TIME_ZONE } from './createTestFeed.ts';

function formatTime(instant: string): string {
  const dateTime = toZonedDateTime(Date.parse(instant), TEST_TIME_ZONE);
  return dateTime.toPlainTime().toString({ smallestUnit: 'minute' });
}

function formatStep({ mode, transit, from, to, departAt, arriveAt, durationMin }: RouteStep) {
  if (mode === 'park') return `park ${to.lotId}`;
  if (!transit) return `${mode} ${durationMin} min`;
  const ride = `${from.stopId} ${formatTime(departAt)} ${to.stopId} ${formatTime(arriveAt)}`;
  return `${transit.isInSeatTransfer ? 'stay on ' : ''}${transit.tripId} ${ride}`;
}

/** For example `walk 5 min > red A 08:00 C 08:20`. */
export function formatOption(option: RouteOption): string {
  return option.steps.map(formatStep).join(' > ');
}
