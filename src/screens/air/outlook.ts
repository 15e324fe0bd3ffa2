import { tz } from '@date-fns/tz';
import { addDays, format, getHours } from 'date-fns';

import type { AirForecast } from '../../api/generated';

/** The hour, in the program's time zone, from which a missing forecast for tomorrow is late. */
const OVERDUE_HOUR = 18;

export interface Outlook {
  /** Tomorrow's forecast, or else the latest one before it. */
  forecast: AirForecast;
  tomorrowStatus: 'posted' | 'expected' | 'overdue';
}

/** `forecasts` is ordered newest first. Returns undefined if none is for tomorrow or earlier. */
export function findOutlook(
  forecasts: AirForecast[],
  nowMs: number,
  timeZone: string,
): Outlook | undefined {
  const now = tz(timeZone)(nowMs);
  const tomorrow = format(addDays(now, 1), 'yyyy-MM-dd');
  const forecast = forecasts.find(({ forecastDate }) => forecastDate <= tomorrow);

  if (!forecast) {
    return undefined;
  }
  if (forecast.forecastDate === tomorrow) {
    return { forecast, tomorrowStatus: 'posted' };
  }
  return { forecast, tomorrowStatus: getHours(now) >= OVERDUE_HOUR ? 'overdue' : 'expected' };
}
