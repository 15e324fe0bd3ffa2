import { getOffsetCoordinate } from '../../../dev/fixtures/lots';
import { createLotQuery } from './lotQuery';
import { areEndsDistinct, initialQuery, reverseQuery } from './query';

const home = { label: 'Home', ...getOffsetCoordinate(0) };
const lot = { label: 'Willow Lawn', lotId: 'willow-lawn', ...getOffsetCoordinate(3) };

test.each([
  [99, false],
  [101, true],
])('ends that are %i m apart are distinct: %s', (distanceMeters, expected) => {
  const end = { label: 'End', ...getOffsetCoordinate(distanceMeters / 1000) };

  expect(areEndsDistinct({ start: home, end })).toBe(expected);
});

test('the reverse of a trip through a chosen lot returns to that lot', () => {
  const query = createLotQuery(initialQuery, { intent: 'ride', lot }, true);

  expect(reverseQuery(query).via).toMatchObject({ role: 'return', lotId: 'willow-lawn' });
});

test('a ride from a lot starts at the lot when the device cannot be located', () => {
  expect(createLotQuery(initialQuery, { intent: 'ride', lot }, false).start).toBe(lot);
});

test('a ride from a lot does not keep that lot as its end', () => {
  const directions = createLotQuery(initialQuery, { intent: 'directions', lot }, true);

  expect(createLotQuery(directions, { intent: 'ride', lot }, true).end).toBeNull();
});
