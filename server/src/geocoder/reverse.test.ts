import { expect, test } from 'vitest';

import { createStreet, toCoordinate } from '../streets/testing/testMap.ts';
import { createTestGeocoder } from './testing/createTestGeocoder.ts';

const geocoder = await createTestGeocoder({
  addresses: [
    ['100 Oak St', 200, 25],
    ['400 Oak St', 2020, 25],
  ],
  streets: [
    createStreet('0,0 3000,0', { name: 'Oak Street' }),
    createStreet('0,0 0,500', { name: 'Elm Street' }),
  ],
  stops: [{ name: 'Library', mode: 'bus', routeNames: ['5'], ...toCoordinate(500, 5) }],
  lots: [{ id: 'a', name: 'Oak Lot', intersection: '', active: true, ...toCoordinate(2000, 80) }],
});

test.each([
  { position: 'in the street before a house', x: 210, y: 0, label: '100 Oak St' },
  { position: 'at a corner', x: 5, y: 5, label: 'Oak St & Elm St' },
  { position: 'at a stop', x: 505, y: 0, label: 'Library' },
  { position: 'at the edge of a lot', x: 2000, y: 40, label: 'Oak Lot' },
  { position: 'far from any house', x: 1200, y: 30, label: 'Oak St' },
])('a point $position is $label', ({ x, y, label }) => {
  expect(geocoder.reverse(toCoordinate(x, y))?.label).toBe(label);
});

test('a point more than 1 km from every place has no result', () => {
  expect(geocoder.reverse(toCoordinate(1500, -1200))).toBeUndefined();
});
