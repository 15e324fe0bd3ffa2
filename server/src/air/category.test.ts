import { expect, test } from 'vitest';

import { getCategory } from './category.ts';

test.each([
  ['Good', 0, 50],
  ['Moderate', 51, 100],
  ['USG', 101, 150],
  ['Unhealthy', 151, 200],
  ['VeryUnhealthy', 201, 300],
  ['Hazardous', 301, 999],
])('%s covers AQI %i to %i', (expectedCategory, minAqi, maxAqi) => {
  expect([getCategory(minAqi), getCategory(maxAqi)]).toEqual([expectedCategory, expectedCategory]);
});
