import { expect, test } from 'vitest';

import { readDevConfig } from '../../dev/devConfig.ts';
import { createForecastSource } from './createForecastSource.ts';

test('there is no source until a reporting area is configured', () => {
  expect(createForecastSource(readDevConfig({}))).toBeUndefined();
});

test('a reporting area without a state code is a configuration error', () => {
  expect(() => readDevConfig({ AIR_REPORTING_AREA: 'Alder Falls' })).toThrow('AIR_STATE_CODE');
});
