import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { InputFileError } from '../lib/InputFileError.ts';
import { airForecastSchema } from './contract.ts';
import { parseReportingAreas } from './parseReportingAreas.ts';
import {
  createReportingAreaLine,
  TEST_AREA,
  type ReportingAreaFields,
} from './testing/createReportingAreaLine.ts';

function parseRows(...rows: ReportingAreaFields[]) {
  return parseReportingAreas(rows.map(createReportingAreaLine).join('\n'), TEST_AREA);
}

describe('values', () => {
  test('reads a forecast row', () => {
    expect(parseRows({})).toEqual([
      {
        issueDate: '2026-07-14',
        forecastDate: '2026-07-15',
        region: 'Alder Falls',
        aqi: 84,
        category: 'Moderate',
        pollutant: 'Ozone',
        actionDay: false,
        agency: 'Valley Air District',
      },
    ]);
  });

  test('derives the category from the AQI when the two disagree', () => {
    expect(parseRows({ aqi: '112', category: 'Good' })).toMatchObject([{ category: 'USG' }]);
  });

  test('reads an empty AQI as a category-only forecast', () => {
    const forecasts = parseRows({ aqi: '', category: 'Very Unhealthy' });
    expect(forecasts).toMatchObject([{ aqi: null, category: 'VeryUnhealthy' }]);
  });

  test('keeps an AQI above 500', () => {
    expect(parseRows({ aqi: '742' })).toMatchObject([{ aqi: 742, category: 'Hazardous' }]);
  });

  test('reads any other pollutant as Other', () => {
    expect(parseRows({ pollutant: 'PM10' })).toMatchObject([{ pollutant: 'Other' }]);
  });

  test('accepts a BOM and CRLF', () => {
    const text = `\uFEFF${createReportingAreaLine()}\r\n`;
    expect(parseReportingAreas(text, TEST_AREA)).toEqual(parseRows({}));
  });

  test('does not join rows at an unpaired quotation mark', () => {
    expect(parseRows({ discussion: '"Smoke arrives' }, { validDate: '07/16/26' })).toHaveLength(2);
  });
});

describe('row selection', () => {
  test('ignores observations', () => {
    expect(parseRows({ type: 'O' }, { type: 'Y' })).toEqual([]);
  });

  test('ignores an area of the same name in another state', () => {
    expect(parseRows({ state: 'KY', aqi: '160' }, { aqi: '40' })).toMatchObject([{ aqi: 40 }]);
  });

  test('ignores a malformed row of another area', () => {
    expect(parseRows({ area: 'Elsewhere', aqi: 'n/a' }, {})).toHaveLength(1);
  });

  test('takes the primary row even when another is worse', () => {
    const forecasts = parseRows({ primary: 'N', aqi: '99' }, { pollutant: 'PM2.5', aqi: '60' });
    expect(forecasts).toMatchObject([{ pollutant: 'PM2.5', aqi: 60 }]);
  });

  test('takes the worst category when no row is primary', () => {
    const forecasts = parseRows(
      { primary: 'N', aqi: '99' },
      { primary: 'N', aqi: '', category: 'Unhealthy' },
    );
    expect(forecasts).toMatchObject([{ category: 'Unhealthy' }]);
  });

  test('takes the highest AQI within a category when no row is primary', () => {
    const forecasts = parseRows({ primary: 'N', aqi: '60' }, { primary: 'N', aqi: '90' });
    expect(forecasts).toMatchObject([{ aqi: 90 }]);
  });

  test('takes the newest issue of a date', () => {
    const forecasts = parseRows({ issueDate: '07/13/26', aqi: '150' }, { aqi: '45' });
    expect(forecasts).toMatchObject([{ issueDate: '2026-07-14', aqi: 45 }]);
  });

  test('marks an action day that only a secondary row declares', () => {
    expect(parseRows({}, { primary: 'N', actionDay: 'Yes' })).toMatchObject([{ actionDay: true }]);
  });
});

describe('malformed files', () => {
  test.each([
    [{ aqi: 'high' }, 'line 2: the AQI "high" is not a whole number'],
    [{ validDate: '02/30/26' }, 'line 2: "02/30/26" is not a date'],
    [{ aqi: '', category: 'Bad' }, 'line 2: "Bad" is not an AQI category'],
    [{ discussion: 'a|b' }, 'line 2: expected 17 fields, found 18'],
  ])('names the line and cause for %j', (fields, expectedMessage) => {
    expect(() => parseRows({}, fields)).toThrow(expectedMessage);
  });

  test('drops the NUL character, which PostgreSQL cannot store', () => {
    expect(parseRows({ agency: 'Valley\0 Air' })[0].agency).toBe('Valley Air');
  });

  test('names the area when the file has no row for it', () => {
    expect(() => parseReportingAreas('<html>Maintenance</html>', TEST_AREA)).toThrow(
      'no row is for the area "Alder Falls, VA"',
    );
  });

  test('returns valid forecasts or throws InputFileError for any field values', () => {
    const fieldValue = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.integer({ min: -10, max: 20_000 }).map(String),
      fc.stringMatching(/^[01]\d\/[0-3]\d\/\d\d$/),
      fc.constantFrom('', '"', '|', '\n', '\0', 'Y', 'Yes', 'Good', 'constructor'),
    );
    const fieldNames = ['issueDate', 'validDate', 'pollutant', 'aqi', 'category', 'agency'];
    const row = fc.dictionary(fc.constantFrom(...fieldNames), fieldValue, { maxKeys: 2 });
    const forecastsSchema = airForecastSchema.omit({ id: true, fetchedAt: true }).array();

    const property = fc.property(fc.array(row, { maxLength: 3 }), (rows) => {
      try {
        return forecastsSchema.safeParse(parseRows(...rows)).success;
      } catch (error) {
        return error instanceof InputFileError;
      }
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
