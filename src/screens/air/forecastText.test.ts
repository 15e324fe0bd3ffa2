import { AQI_BANDS } from './aqiScale';
import { getGuidance } from './forecastText';

test('each category has its own guidance', () => {
  const texts = AQI_BANDS.map(({ category }) => getGuidance({ category, pollutant: 'Other' }));

  expect(new Set(texts).size).toBe(AQI_BANDS.length);
});

test('particle guidance names people with heart disease', () => {
  expect(getGuidance({ category: 'USG', pollutant: 'PM2.5' })).toBe(
    'Children, older adults and people with heart or lung disease: keep outdoor activity short and easy.',
  );
});

test('ozone guidance recommends the morning', () => {
  expect(getGuidance({ category: 'USG', pollutant: 'Ozone' })).toMatch(/lower in the morning/);
});

test('hazardous ozone guidance recommends no time of day', () => {
  expect(getGuidance({ category: 'Hazardous', pollutant: 'Ozone' })).not.toMatch(/morning/);
});
