export const AIR_CATEGORIES = [
  'Good',
  'Moderate',
  'USG',
  'Unhealthy',
  'VeryUnhealthy',
  'Hazardous',
] as const;
export type AirCategory = (typeof AIR_CATEGORIES)[number];

export const POLLUTANTS = ['Ozone', 'PM2.5', 'Other'] as const;
export type Pollutant = (typeof POLLUTANTS)[number];

/** EPA's full names, which AirNow's file and the alerts use. */
export const CATEGORY_NAMES: Record<AirCategory, string> = {
  Good: 'Good',
  Moderate: 'Moderate',
  USG: 'Unhealthy for Sensitive Groups',
  Unhealthy: 'Unhealthy',
  VeryUnhealthy: 'Very Unhealthy',
  Hazardous: 'Hazardous',
};

/** AirNow reports values above the 500 at which EPA's scale ends. */
export const MAX_AQI = 9999;

export function getCategory(aqi: number): AirCategory {
  if (aqi <= 50) return 'Good';
  if (aqi <= 100) return 'Moderate';
  if (aqi <= 150) return 'USG';
  if (aqi <= 200) return 'Unhealthy';
  if (aqi <= 300) return 'VeryUnhealthy';
  return 'Hazardous';
}

/** Returns a positive number if `first` is worse than `second`. */
export function compareCategories(first: AirCategory, second: AirCategory): number {
  return AIR_CATEGORIES.indexOf(first) - AIR_CATEGORIES.indexOf(second);
}

export function describeLevel({ aqi, category }: { aqi: number | null; category: AirCategory }) {
  return aqi === null ? CATEGORY_NAMES[category] : `${CATEGORY_NAMES[category]}, AQI ${aqi}`;
}
