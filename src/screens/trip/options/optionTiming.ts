import { differenceInMinutes, minutesToMilliseconds, startOfMinute } from 'date-fns';

import type { RouteOption } from '../../../api/generated';
import type { TripTime } from '../../../store/trip/query';

const MINUTE_MS = minutesToMilliseconds(1);
const MAX_COUNTDOWN_MINUTES = 59;
const MIN_PAGE_MS = minutesToMilliseconds(30);

export type Countdown = { status: 'upcoming'; minutes: number } | { status: 'now' | 'departed' };

export function hasRide(option: RouteOption): boolean {
  return option.steps.some(({ transit }) => transit);
}

/** Counts whole clock minutes, so that a duration agrees with the two times shown beside it. */
export function getClockMinutes(from: number | string, to: number | string): number {
  return differenceInMinutes(startOfMinute(to), startOfMinute(from));
}

export function getDurationMinutes({ departAt, arriveAt }: RouteOption): number {
  return Math.max(getClockMinutes(departAt, arriveAt), 1);
}

/** Returns nothing for an option that is an hour or more away, or that has no ride to catch. */
export function findCountdown(option: RouteOption, nowMs: number): Countdown | undefined {
  const minutes = getClockMinutes(nowMs, option.departAt);
  if (!hasRide(option) || minutes > MAX_COUNTDOWN_MINUTES) {
    return undefined;
  }
  if (minutes > 0) {
    return { status: 'upcoming', minutes };
  }
  return { status: minutes === 0 ? 'now' : 'departed' };
}

/**
 * Returns the times that find the options before and after `options`, in the mode of `time`. In
 * the direction of the search the next page starts after the last option. In the other direction
 * it moves by the span of the options.
 */
export function getAdjacentTimes(
  time: TripTime,
  options: RouteOption[],
  nowMs: number,
): { earlier?: TripTime; later?: TripTime } {
  const rides = options.filter(hasRide);
  if (rides.length === 0) {
    return {};
  }
  const listTimesMs = (field: 'departAt' | 'arriveAt') =>
    rides.map((option) => startOfMinute(option[field]).getTime());
  const departuresMs = listTimesMs('departAt');
  const pageMs = Math.max(Math.max(...departuresMs) - Math.min(...departuresMs), MIN_PAGE_MS);

  if (time.mode === 'arrive') {
    const earlierMs = Math.min(...listTimesMs('arriveAt')) - MINUTE_MS;
    const canLeaveEarlier = Math.min(...departuresMs) > nowMs + MINUTE_MS;
    return {
      earlier: canLeaveEarlier ? { mode: 'arrive', timeMs: earlierMs } : undefined,
      later: { mode: 'arrive', timeMs: time.timeMs + pageMs },
    };
  }
  const canLeaveEarlier = time.mode === 'depart' && time.timeMs > nowMs;
  return {
    earlier: canLeaveEarlier ? { mode: 'depart', timeMs: time.timeMs - pageMs } : undefined,
    later: { mode: 'depart', timeMs: Math.max(...departuresMs) + MINUTE_MS },
  };
}
