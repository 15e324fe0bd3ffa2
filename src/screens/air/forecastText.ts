import type { AirCategory, AirForecast, Pollutant } from '../../api/generated';
import { i18n } from '../../i18n/i18n';

/** The dot in "PM2.5" would read as a separator in a catalog key. */
const pollutantKeys = { Ozone: 'ozone', 'PM2.5': 'particles', Other: 'other' } as const;

/** At worse levels of ozone, no time of day is safe for sensitive groups. */
const MORNING_ADVICE_CATEGORIES: AirCategory[] = ['USG', 'Unhealthy'];

export function getPollutantName(pollutant: Pollutant): string {
  return i18n.t(`air.pollutants.${pollutantKeys[pollutant]}`);
}

export function formatMainPollutant(pollutant: Pollutant): string {
  return i18n.t('air.mainPollutant', { pollutant: getPollutantName(pollutant) });
}

export function getGuidance({
  category,
  pollutant,
}: Pick<AirForecast, 'category' | 'pollutant'>): string {
  const key = pollutantKeys[pollutant];
  const advice = i18n.t(`air.guidance.categories.${category}`, {
    cause: i18n.t(`air.guidance.causes.${key}`),
    groups: i18n.t(`air.guidance.groups.${key}`),
  });
  const hasMorningAdvice = pollutant === 'Ozone' && MORNING_ADVICE_CATEGORIES.includes(category);
  return hasMorningAdvice ? `${advice} ${i18n.t('air.guidance.ozoneTiming')}` : advice;
}

/** "AQI 112, Unhealthy for Sensitive Groups", or only the category when there is no number. */
export function formatSpokenLevel({ aqi, category }: AirForecast): string {
  const categoryName = i18n.t(`air.categories.${category}.full`);
  return aqi === null ? categoryName : `${i18n.t('air.aqi', { aqi })}, ${categoryName}`;
}

export function formatSpokenForecast(forecast: AirForecast, dateText: string): string {
  const sentences = [
    `${dateText}: ${formatSpokenLevel(forecast)}`,
    formatMainPollutant(forecast.pollutant),
    ...(forecast.actionDay ? [i18n.t('air.actionDay')] : []),
  ];
  return sentences.join('. ');
}
