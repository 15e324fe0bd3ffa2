import type { ForecastSource, IssuedForecast } from '../src/air/ForecastSource.ts';

/** Answers with whatever `listForecasts` returns or throws. */
export class FakeForecastSource implements ForecastSource {
  listForecasts: () => IssuedForecast[];
  fetchCount = 0;

  constructor(listForecasts: () => IssuedForecast[] = () => []) {
    this.listForecasts = listForecasts;
  }

  async fetchForecasts(): Promise<IssuedForecast[]> {
    this.fetchCount += 1;
    return this.listForecasts();
  }
}
