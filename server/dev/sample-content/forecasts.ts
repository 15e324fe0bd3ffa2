import { Temporal } from 'temporal-polyfill';

import { getCategory } from '../../src/air/category.ts';
import type { IssuedForecast } from '../../src/air/ForecastSource.ts';
import { addDays, getCalendarDate, type CalendarDate } from '../../src/lib/calendar.ts';
import type { Clock } from '../../src/lib/clock.ts';
import { FakeForecastSource } from '../FakeForecastSource.ts';
import { CITY_NAME } from '../sample-region/landmarks.ts';

const SAMPLE_AGENCY = 'Tamarack Valley Air Quality District';

/** A cycle of episodes that build and then clear, so that any week shows several categories. */
const DAILY_AQIS = [38, 47, 61, 84, 112, 72, 42, 35, 55, 93, 104, 66, 44];

/** Returns the same forecast for the same `forecastDate`, issued on the day before it. */
export function createSampleForecast(forecastDate: CalendarDate): IssuedForecast {
  const { dayOfYear, month } = Temporal.PlainDate.from(forecastDate);
  const aqi = DAILY_AQIS[dayOfYear % DAILY_AQIS.length];
  const isOzoneSeason = month >= 4 && month <= 9;
  return {
    issueDate: addDays(forecastDate, -1),
    forecastDate,
    region: CITY_NAME,
    aqi,
    category: getCategory(aqi),
    pollutant: isOzoneSeason && aqi > 45 ? 'Ozone' : 'PM2.5',
    actionDay: aqi > 100,
    agency: SAMPLE_AGENCY,
  };
}

/** Always has today's and tomorrow's forecasts, as the agency's afternoon issue does. */
export function createSampleForecastSource(clock: Clock, timeZone: string): FakeForecastSource {
  return new FakeForecastSource(() => {
    const today = getCalendarDate(clock.now(), timeZone);
    return [today, addDays(today, 1)].map(createSampleForecast);
  });
}
