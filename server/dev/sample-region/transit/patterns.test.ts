import { expect, test } from 'vitest';
import { getDistanceMeters, type Coordinate } from '../../../src/lib/coordinate.ts';
import { HOME, WORK } from '../landmarks.ts';
import { listLotRows } from '../lots.ts';
import { createMap } from '../map/createMap.ts';
import { projectPoint } from '../projection.ts';
import { createRandom, SEED } from '../random.ts';
import { createPatterns, type Pattern } from './patterns.ts';
import { createTrips } from './trips.ts';

const { network } = createMap(createRandom(SEED));
const { patterns } = createPatterns(network);

function getVisitIndex({ visits }: Pattern, coordinate: Coordinate, radiusMeters: number): number {
  return visits.findIndex(
    ({ stop }) => getDistanceMeters(projectPoint(stop.point), coordinate) < radiusMeters,
  );
}

test('every lot but the carpool lot has a stop within 300 m', () => {
  const unservedLots = listLotRows(network).filter(
    (lot) => lot.active && patterns.every((pattern) => getVisitIndex(pattern, lot, 300) === -1),
  );

  expect(unservedLots.map((lot) => lot.id)).toEqual(['cedar-hollow']);
});

test.each([7.5, 23])(
  'a weekday bus runs from home to work within 30 minutes of hour %d',
  (hour) => {
    const directPatterns = patterns.filter((pattern) => {
      const homeIndex = getVisitIndex(pattern, HOME, 600);
      return homeIndex >= 0 && homeIndex < getVisitIndex(pattern, WORK, 600);
    });

    const trips = createTrips(patterns).filter(({ pattern, serviceId, startSeconds }) => {
      const waitSeconds = startSeconds - hour * 3600;
      return (
        directPatterns.includes(pattern) &&
        serviceId === 'weekday' &&
        waitSeconds >= 0 &&
        waitSeconds <= 1800
      );
    });

    expect(trips).not.toEqual([]);
  },
);
