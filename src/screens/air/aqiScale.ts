import type { AirCategory, AirForecast } from '../../api/generated';

export const MAX_SCALE_AQI = 500;

interface AqiBand {
  category: AirCategory;
  minAqi: number;
  maxAqi: number;
}

export const AQI_BANDS: AqiBand[] = [
  { category: 'Good', minAqi: 0, maxAqi: 50 },
  { category: 'Moderate', minAqi: 51, maxAqi: 100 },
  { category: 'USG', minAqi: 101, maxAqi: 150 },
  { category: 'Unhealthy', minAqi: 151, maxAqi: 200 },
  { category: 'VeryUnhealthy', minAqi: 201, maxAqi: 300 },
  { category: 'Hazardous', minAqi: 301, maxAqi: MAX_SCALE_AQI },
];

/**
 * Returns a position from 0 to 1 on a scale whose bands have equal widths. A category-only
 * forecast is in the middle of its band.
 */
export function getScalePosition({ aqi, category }: Pick<AirForecast, 'aqi' | 'category'>): number {
  const bandIndex = AQI_BANDS.findIndex((band) => band.category === category);
  const { minAqi, maxAqi } = AQI_BANDS[bandIndex];
  const bandPosition = aqi === null ? 0.5 : Math.min((aqi - minAqi) / (maxAqi - minAqi), 1);
  return (bandIndex + bandPosition) / AQI_BANDS.length;
}
