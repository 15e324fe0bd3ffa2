import { createFormatter, formatDistance, formatDuration, formatSpokenDuration } from './formatter';

// The device is in New York.
const TODAY = '2026-10-26';
const newYork = createFormatter('America/New_York', TODAY);

test('formats a distance in miles with one decimal', () => {
  expect(formatDistance(3000)).toBe('1.9 mi');
});

test.each([
  [1, '1 min', '1 minute'],
  [60, '1 hr', '1 hour'],
  [125, '2 hr 5 min', '2 hours 5 minutes'],
])('formats %i minutes as "%s" and speaks them as "%s"', (minutes, text, spokenText) => {
  expect([formatDuration(minutes), formatSpokenDuration(minutes)]).toEqual([text, spokenText]);
});

test("names the program's zone when the device is in another", () => {
  const chicago = createFormatter('America/Chicago', TODAY);

  expect(chicago.formatTime('2026-10-26T12:00:00Z')).toBe('7:00 AM CDT');
});

test('follows the name of the zone across the end of daylight saving time', () => {
  const { formatTime } = createFormatter('America/Denver', TODAY);

  expect(['2026-11-01T07:30:00Z', '2026-11-01T08:30:00Z'].map(formatTime)).toEqual([
    '1:30 AM MDT',
    '1:30 AM MST',
  ]);
});

test.each([
  ['2026-10-26T23:45:00-04:00', '11:45 PM'],
  ['2026-10-27T00:15:00-04:00', 'tomorrow at 12:15 AM'],
  ['2026-10-25T06:12:00-04:00', 'yesterday at 6:12 AM'],
  ['2026-11-02T11:00:00Z', 'Mon, Nov 2 at 6:00 AM'],
])('formats %s as "%s"', (instant, expected) => {
  expect(newYork.formatDayAndTime(instant)).toBe(expected);
});

test('does not shift a calendar date by the time zone', () => {
  expect(createFormatter('Pacific/Honolulu', TODAY).formatDate('2026-11-01', 'long')).toBe(
    'Sunday, November 1',
  );
});

test('names the year of a date in another year', () => {
  expect(newYork.formatRelativeDate('2027-01-08')).toBe('Jan 8, 2027');
});
