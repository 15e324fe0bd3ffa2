import type { CalendarDate } from '../lib/calendar.ts';
import type { AirCategory, Pollutant } from './category.ts';

/** An agency's forecast for one date. */
export interface IssuedForecast {
  issueDate: CalendarDate;
  forecastDate: CalendarDate;
  region: string;
  /** Null for a category-only forecast. */
  aqi: number | null;
  category: AirCategory;
  pollutant: Pollutant;
  actionDay: boolean;
  agency: string;
}

export interface ForecastSource {
  /**
   * Returns the newest issue for each date that the agency currently forecasts. Rejects, with a
   * message that staff can read, if the source is unreachable or malformed.
   */
  fetchForecasts(signal?: AbortSignal): Promise<IssuedForecast[]>;
}
