import type { Config } from '../config.ts';
import { AirNowForecastSource } from './AirNowForecastSource.ts';
import type { ForecastSource } from './ForecastSource.ts';

/** Returns undefined if no reporting area is configured. Staff then enter forecasts by hand. */
export function createForecastSource({ airForecast }: Config): ForecastSource | undefined {
  return airForecast && new AirNowForecastSource(airForecast.url, airForecast.area);
}
