// Phones run these polyfills. Every other test runs on Node's own Intl.
import './intlPolyfills';

import { createFormatter } from './formatter';
import { i18n } from './i18n';

test.each([
  ['America/New_York', '2026-11-01T05:59:00Z', '1:59 AM'],
  ['America/New_York', '2026-11-01T06:00:00Z', '1:00 AM'],
  ['America/Chicago', '2026-10-26T12:00:00Z', '7:00 AM CDT'],
  ['America/Phoenix', '2040-07-01T12:00:00Z', '5:00 AM MST'],
  ['America/Los_Angeles', '2040-07-01T12:00:00Z', '5:00 AM PDT'],
])('in %s, formats %s as "%s"', (timeZone, instant, expected) => {
  expect(createFormatter(timeZone, '2026-10-26').formatTime(instant)).toBe(expected);
});

test.each([
  [1, '1 space'],
  [1200, '1,200 spaces'],
])('formats the count %i as "%s"', (count, expected) => {
  expect(i18n.t('lots.spaces', { count })).toBe(expected);
});
