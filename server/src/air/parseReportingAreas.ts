import Papa from 'papaparse';
import { z } from 'zod';

import type { CalendarDate } from '../lib/calendar.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import {
  AIR_CATEGORIES,
  CATEGORY_NAMES,
  compareCategories,
  getCategory,
  type AirCategory,
  type Pollutant,
} from './category.ts';
import type { IssuedForecast } from './ForecastSource.ts';

export interface ReportingArea {
  name: string;
  stateCode: string;
}

type ForecastRow = IssuedForecast & { isPrimary: boolean };

const FILE_NAME = 'reportingarea.dat';
const FIELD_COUNT = 17;
const FIELD_INDEX = {
  issueDate: 0,
  validDate: 1,
  type: 5,
  primary: 6,
  area: 7,
  state: 8,
  pollutant: 11,
  aqi: 12,
  category: 13,
  actionDay: 14,
  agency: 16,
};
const POLLUTANTS_BY_CODE = new Map<string, Pollutant>([
  ['OZONE', 'Ozone'],
  ['PM2.5', 'PM2.5'],
]);

/**
 * Returns one forecast per date for `area` from AirNow's reporting area file. Other areas' rows
 * are not validated, so a fault in one of them cannot block this area's forecast.
 */
export function parseReportingAreas(text: string, area: ReportingArea): IssuedForecast[] {
  // PostgreSQL cannot store the NUL character, in a forecast or in an error message.
  const storableText = text.replaceAll('\0', '');
  // fastMode disables quote handling: discussions contain unpaired quotation marks.
  const { data } = Papa.parse<string[]>(storableText, {
    delimiter: '|',
    newline: '\n',
    fastMode: true,
  });
  const areaLines = data
    .map((fields, index) => ({ fields, lineNumber: index + 1 }))
    .filter(({ fields }) => fields[FIELD_INDEX.area] === area.name)
    .filter(({ fields }) => fields[FIELD_INDEX.state] === area.stateCode);
  if (areaLines.length === 0) {
    throw new InputFileError(FILE_NAME, `no row is for the area "${area.name}, ${area.stateCode}"`);
  }

  const rows = areaLines
    .filter(({ fields }) => fields[FIELD_INDEX.type] === 'F')
    .map(({ fields, lineNumber }) => parseRow(fields, lineNumber));
  const forecastDates = [...new Set(rows.map((row) => row.forecastDate))].sort();
  return forecastDates.map((date) => mergeRows(rows.filter((row) => row.forecastDate === date)));
}

function parseRow(fields: string[], lineNumber: number): ForecastRow {
  if (fields.length !== FIELD_COUNT) {
    const cause = `expected ${FIELD_COUNT} fields, found ${fields.length}`;
    throw new InputFileError(FILE_NAME, cause, lineNumber);
  }
  const aqi = parseAqi(fields[FIELD_INDEX.aqi], lineNumber);
  return {
    issueDate: parseDate(fields[FIELD_INDEX.issueDate], lineNumber),
    forecastDate: parseDate(fields[FIELD_INDEX.validDate], lineNumber),
    region: fields[FIELD_INDEX.area],
    aqi,
    category:
      aqi === null ? parseCategory(fields[FIELD_INDEX.category], lineNumber) : getCategory(aqi),
    pollutant: POLLUTANTS_BY_CODE.get(fields[FIELD_INDEX.pollutant]) ?? 'Other',
    actionDay: fields[FIELD_INDEX.actionDay] === 'Yes',
    agency: fields[FIELD_INDEX.agency].trim(),
    isPrimary: fields[FIELD_INDEX.primary] === 'Y',
  };
}

function parseDate(text: string, lineNumber: number): CalendarDate {
  const date = text.replace(/^(\d\d)\/(\d\d)\/(\d\d)$/, '20$3-$1-$2');
  if (!z.iso.date().safeParse(date).success) {
    throw new InputFileError(FILE_NAME, `"${text}" is not a date in MM/DD/YY form`, lineNumber);
  }
  return date;
}

function parseAqi(text: string, lineNumber: number): number | null {
  if (text === '') return null;
  if (!/^\d{1,4}$/.test(text)) {
    throw new InputFileError(FILE_NAME, `the AQI "${text}" is not a whole number`, lineNumber);
  }
  return Number(text);
}

function parseCategory(text: string, lineNumber: number): AirCategory {
  const category = AIR_CATEGORIES.find((candidate) => CATEGORY_NAMES[candidate] === text);
  if (!category) {
    throw new InputFileError(FILE_NAME, `"${text}" is not an AQI category`, lineNumber);
  }
  return category;
}

/** Reduces one date's rows, which are one per pollutant and issue, to its main pollutant's row. */
function mergeRows(rows: ForecastRow[]): IssuedForecast {
  const [{ isPrimary, ...forecast }] = rows.toSorted(
    (first, second) =>
      second.issueDate.localeCompare(first.issueDate) ||
      Number(second.isPrimary) - Number(first.isPrimary) ||
      compareCategories(second.category, first.category) ||
      (second.aqi ?? -1) - (first.aqi ?? -1),
  );
  return { ...forecast, actionDay: rows.some((row) => row.actionDay) };
}
