import polylineCodec from '@googlemaps/polyline-codec';

import type { Feed } from '../../gtfs/feed.ts';
import { getDistanceMeters } from '../../lib/coordinate.ts';
import { MAX_OPTION_COUNT, MIN_STEP_METERS } from '../limits.ts';
import type { RouteOption, RouteStep, TripPlan, TripQuery } from '../types.ts';

function isRideInFeed(feed: Feed, { transit, from, to, departAt, arriveAt }: RouteStep): boolean {
  const trip = feed.trips.find(({ id }) => id === transit?.tripId);
  if (!trip || !transit) return false;

  const { stopIndexes, arrivalTimes, departureTimes } = feed.stopTimes;
  const hopCount = transit.stops.length + 1;
  const durationSeconds = (Date.parse(arriveAt) - Date.parse(departAt)) / 1000;
  return Array.from({ length: trip.stopTimeCount - hopCount }).some((_, position) => {
    const index = trip.firstStopTimeIndex + position;
    return (
      feed.stops[stopIndexes[index]].id === from.stopId &&
      feed.stops[stopIndexes[index + hopCount]].id === to.stopId &&
      arrivalTimes[index + hopCount] - departureTimes[index] === durationSeconds
    );
  });
}

function listFailedChecks(checks: Record<string, boolean>): string[] {
  return Object.keys(checks).filter((name) => !checks[name]);
}

function listOptionFaults(feed: Feed, query: TripQuery, option: RouteOption): string[] {
  const { steps } = option;
  const stepFaults = steps.flatMap((step, index) => {
    const previous = steps[index - 1] ?? { to: query.from, arriveAt: option.departAt };
    const [lat, lng] = polylineCodec.decode(step.polyline)[0];
    return listFailedChecks({
      startsAfterPreviousStep: step.departAt >= previous.arriveAt,
      startsAtPreviousEnd: getDistanceMeters(previous.to, step.from) <= MIN_STEP_METERS,
      lineStartsAtStart: getDistanceMeters({ lat, lng }, step.from) <= MIN_STEP_METERS,
      rideIsInFeed: !step.transit || isRideInFeed(feed, step),
      walkHasLength: step.mode !== 'walk' || step.distanceMeters > 0,
    });
  });
  const optionFaults = listFailedChecks({
    endsAtDestination: getDistanceMeters(steps[steps.length - 1].to, query.to) <= MIN_STEP_METERS,
    keepsRequestedTime:
      query.mode === 'depart'
        ? Date.parse(option.departAt) >= query.timeMs
        : Date.parse(option.arriveAt) <= query.timeMs,
  });
  return [...stepFaults, ...optionFaults];
}

/** Returns the names of the checks that the plan fails. */
export function listPlanFaults(feed: Feed, query: TripQuery, { options }: TripPlan): string[] {
  return [
    ...options.flatMap((option) => listOptionFaults(feed, query, option)),
    ...listFailedChecks({ hasFewOptions: options.length <= MAX_OPTION_COUNT }),
  ];
}
