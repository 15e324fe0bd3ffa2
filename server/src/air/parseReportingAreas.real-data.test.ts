import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { parseReportingAreas } from './parseReportingAreas.ts';

function readRecording(time: '1504Z' | '2121Z'): Promise<string> {
  return readFile(
    join(process.env.REAL_DATA_DIRECTORY!, `air/reportingarea-20230608T${time}.dat`),
    'utf8',
  );
}

function findForecast(text: string, name: string, stateCode: string) {
  const forecasts = parseReportingAreas(text, { name, stateCode });
  return forecasts.find((forecast) => forecast.forecastDate === '2023-06-09');
}

test.each([
  ['Richmond', 'VA', { aqi: 97, pollutant: 'PM2.5', category: 'Moderate', actionDay: false }],
  ['Northern Virginia', 'VA', { aqi: 122, category: 'USG', actionDay: true }],
  ['Ann Arbor', 'MI', { aqi: null, category: 'USG', actionDay: true }],
])('the afternoon file has the next day’s forecast for %s, %s', async (name, state, expected) => {
  expect(findForecast(await readRecording('2121Z'), name, state)).toMatchObject(expected);
});

test('the morning file has no forecast for Richmond’s next day', async () => {
  expect(findForecast(await readRecording('1504Z'), 'Richmond', 'VA')).toBeUndefined();
});

test.each(['1504Z', '2121Z'] as const)('every area’s forecasts in %s can be read', async (time) => {
  const lines = (await readRecording(time)).split('\n').filter((line) => line.includes('|F|'));
  expect(lines.length).toBeGreaterThan(1000);

  for (const line of lines) {
    const [name, stateCode] = line.split('|').slice(7, 9);
    expect(parseReportingAreas(line, { name, stateCode })).toHaveLength(1);
  }
});
