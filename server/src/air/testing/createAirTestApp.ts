import { FakeForecastSource } from '../../../dev/FakeForecastSource.ts';
import { createTestApp } from '../../../test/createTestApp.ts';
import { registerDevice } from '../../alerts/testing/registerDevice.ts';
import { getCategory } from '../category.ts';
import { checkForecastsOnSchedule } from '../checkForecasts.ts';
import type { IssuedForecast } from '../ForecastSource.ts';
import { listForecasts } from '../queries.ts';

export const YESTERDAY = '2026-07-13';
/** A Tuesday. */
export const TODAY = '2026-07-14';
export const TOMORROW = '2026-07-15';

/** Tomorrow's forecast from today's issue, except as `fields` says. */
export function createForecast(fields: Partial<IssuedForecast> = {}): IssuedForecast {
  const { aqi = 84 } = fields;
  return {
    issueDate: TODAY,
    forecastDate: TOMORROW,
    region: 'Alder Falls',
    aqi,
    category: getCategory(aqi ?? 0),
    pollutant: 'Ozone',
    actionDay: false,
    agency: 'Valley Air District',
    ...fields,
  };
}

/** Starts at 13:00 today in New York, with one device that is subscribed to air quality. */
export async function createAirTestApp() {
  const source = new FakeForecastSource();
  const testApp = await createTestApp({ now: `${TODAY}T13:00:00-04:00`, forecastSource: source });
  const device = await registerDevice(testApp, { airQuality: true });

  /** Runs the scheduled check at today's `time`, with the source returning or throwing `result`. */
  async function checkAt(time: string, result: IssuedForecast[] | Error): Promise<void> {
    source.listForecasts = () => {
      if (result instanceof Error) throw result;
      return result;
    };
    testApp.clock.set(`${TODAY}T${time}:00-04:00`);
    await checkForecastsOnSchedule(testApp.dependencies);
  }

  const listStoredForecasts = () => listForecasts(testApp.database, 10);
  return { ...testApp, source, device, checkAt, listStoredForecasts };
}
