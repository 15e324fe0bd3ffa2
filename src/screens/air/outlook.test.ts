import { createForecast } from '../../../dev/fixtures/air';
import { findOutlook } from './outlook';

const TIME_ZONE = 'America/Los_Angeles';

function describeOutlook(dates: string[], now: string) {
  const forecasts = dates.map((date) => createForecast(date, 42));
  const outlook = findOutlook(forecasts, Date.parse(now), TIME_ZONE);
  return outlook && `${outlook.forecast.forecastDate} ${outlook.tomorrowStatus}`;
}

test("leads with tomorrow's forecast once it is posted", () => {
  expect(describeOutlook(['2026-07-15', '2026-07-14'], '2026-07-14T19:00:00-07:00')).toBe(
    '2026-07-15 posted',
  );
});

test("still expects tomorrow's forecast just before 6 pm in the program's time zone", () => {
  expect(describeOutlook(['2026-07-14'], '2026-07-14T17:59:59-07:00')).toBe('2026-07-14 expected');
});

test("considers tomorrow's forecast overdue from 6 pm", () => {
  expect(describeOutlook(['2026-07-14'], '2026-07-14T18:00:00-07:00')).toBe('2026-07-14 overdue');
});

test("takes tomorrow from the program's time zone when the phone is already past midnight", () => {
  expect(describeOutlook(['2026-07-15'], '2026-07-14T23:30:00-07:00')).toBe('2026-07-15 posted');
});

test('finds tomorrow on the eve of a 23-hour day', () => {
  expect(describeOutlook(['2026-03-08'], '2026-03-07T23:30:00-08:00')).toBe('2026-03-08 posted');
});

test('does not lead with a forecast for a date after tomorrow', () => {
  expect(describeOutlook(['2026-07-16', '2026-07-15'], '2026-07-14T12:00:00-07:00')).toBe(
    '2026-07-15 posted',
  );
});
