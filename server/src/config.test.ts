import { expect, test } from 'vitest';

import { readDevConfig } from '../dev/devConfig.ts';

test.each(['Eastern', 'PST', '-05:00'])('TIME_ZONE %s is refused', (timeZone) => {
  expect(() => readDevConfig({ TIME_ZONE: timeZone })).toThrow('TIME_ZONE must be an IANA zone');
});

test('an empty variable counts as unset', () => {
  const config = readDevConfig({ AIR_FORECAST_URL: '', TIME_ZONE: '', REQUESTS_PER_MINUTE: '' });

  expect(config).toEqual(readDevConfig({}));
});
