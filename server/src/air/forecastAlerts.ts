import { eq } from 'drizzle-orm';
import { Temporal } from 'temporal-polyfill';

import { createAlert, type AlertDraft } from '../alerts/outbox.ts';
import type { Queryable } from '../db/database.ts';
import { CATEGORY_NAMES, type Pollutant } from './category.ts';
import { selectForecasts, type AirForecast } from './queries.ts';
import { getLocalTime, isAlertDue } from './schedule.ts';
import { airForecasts } from './tables.ts';

const POLLUTANT_SENTENCES: Record<Pollutant, string> = {
  Ozone: 'The main pollutant is ozone.',
  'PM2.5': 'The main pollutant is fine particles (PM2.5).',
  Other: '',
};

/** Names the weekday, since a phone that was offline shows the alert after "tomorrow" is wrong. */
export function draftForecastAlert(forecast: AirForecast, timeZone: string): AlertDraft {
  const { aqi, category, alertedCategory } = forecast;
  const date = Temporal.PlainDate.from(forecast.forecastDate);
  const weekday = date.toLocaleString('en-US', { weekday: 'long' });
  const isCorrection = alertedCategory !== null;
  const sentences = [
    forecast.actionDay && 'Air Quality Action Day.',
    aqi !== null && `AQI ${aqi}.`,
    POLLUTANT_SENTENCES[forecast.pollutant],
    category === 'Good' ? 'A good day to be outside.' : 'Tap for health advice.',
  ];
  return {
    type: 'air',
    contentId: forecast.forecastDate,
    title: isCorrection
      ? `Correction: ${weekday}’s air is ${CATEGORY_NAMES[category]}`
      : `${weekday}’s air: ${CATEGORY_NAMES[category]}`,
    body: sentences.filter(Boolean).join(' '),
    airCategory: category,
    expiresAt: new Date(date.add({ days: 1 }).toZonedDateTime(timeZone).epochMilliseconds),
  };
}

/** Creates the first alert about tomorrow's forecast, if its time has come. */
export async function alertForecastIfDue(transaction: Queryable, nowMs: number, timeZone: string) {
  const time = getLocalTime(nowMs, timeZone);
  const [forecast] = await selectForecasts(transaction)
    .where(eq(airForecasts.forecastDate, time.tomorrow))
    .for('update');
  if (forecast && isAlertDue(forecast, time)) {
    await createAlert(transaction, draftForecastAlert(forecast, timeZone), nowMs);
  }
}
