import { getScalePosition } from './aqiScale';

test('gives each band a sixth of the scale', () => {
  expect(getScalePosition({ aqi: 150, category: 'USG' })).toBeCloseTo(3 / 6);
});

test('puts a category-only forecast in the middle of its band', () => {
  expect(getScalePosition({ aqi: null, category: 'Moderate' })).toBeCloseTo(1.5 / 6);
});

test('puts a value above 500 at the end of the scale', () => {
  expect(getScalePosition({ aqi: 812, category: 'Hazardous' })).toBe(1);
});
