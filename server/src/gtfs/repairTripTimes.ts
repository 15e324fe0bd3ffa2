import { getDistanceMeters } from '../lib/coordinate.ts';
import type { Stop, StopTimes, Trip } from './feed.ts';

export const BLANK_TIME = -1;
const SECONDS_PER_DAY = 86_400;

/** Fills the times between two stop times in proportion to the distance traveled. */
function interpolateTimes(stopTimes: StopTimes, stops: Stop[], fromIndex: number, toIndex: number) {
  const { stopIndexes, arrivalTimes, departureTimes } = stopTimes;
  const traveledMeters = [0];
  for (let index = fromIndex + 1; index <= toIndex; index++) {
    const meters = getDistanceMeters(stops[stopIndexes[index - 1]], stops[stopIndexes[index]]);
    traveledMeters.push(traveledMeters[traveledMeters.length - 1] + Math.max(meters, 1));
  }
  const durationSeconds = arrivalTimes[toIndex] - departureTimes[fromIndex];
  for (let index = fromIndex + 1; index < toIndex; index++) {
    const fraction = traveledMeters[index - fromIndex] / traveledMeters[toIndex - fromIndex];
    arrivalTimes[index] = departureTimes[fromIndex] + Math.round(durationSeconds * fraction);
    departureTimes[index] = arrivalTimes[index];
  }
}

/** A time over half a day before the previous one is 00:10 written for 24:10. */
function advanceTime(time: number, previousTime: number): number {
  const hasPassedMidnight = previousTime - time > SECONDS_PER_DAY / 2;
  return Math.max(hasPassedMidnight ? time + SECONDS_PER_DAY : time, previousTime);
}

/** Makes the trip's times complete and nondecreasing. Its first and last must not be blank. */
export function repairTripTimes(trip: Trip, stopTimes: StopTimes, stops: Stop[]) {
  const { arrivalTimes, departureTimes } = stopTimes;
  const endIndex = trip.firstStopTimeIndex + trip.stopTimeCount;
  let previousIndex = trip.firstStopTimeIndex;
  let previousTime = 0;
  let hadDecreasingTime = false;

  for (let index = trip.firstStopTimeIndex; index < endIndex; index++) {
    if (arrivalTimes[index] === BLANK_TIME) {
      continue;
    }
    if (arrivalTimes[index] < previousTime || departureTimes[index] < arrivalTimes[index]) {
      hadDecreasingTime = true;
      arrivalTimes[index] = advanceTime(arrivalTimes[index], previousTime);
      departureTimes[index] = advanceTime(departureTimes[index], arrivalTimes[index]);
    }
    if (index > previousIndex + 1) {
      interpolateTimes(stopTimes, stops, previousIndex, index);
    }
    previousIndex = index;
    previousTime = departureTimes[index];
  }
  return { hadDecreasingTime };
}
