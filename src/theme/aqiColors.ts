import type { AirCategory } from '../api/generated';
import { fixedColors } from './colors';

const { black, white } = fixedColors;

/** EPA's standard colors, which are the same in both themes. */
export const aqiColors: Record<AirCategory, { background: string; foreground: string }> = {
  Good: { background: '#00E400', foreground: black },
  Moderate: { background: '#FFFF00', foreground: black },
  USG: { background: '#FF7E00', foreground: black },
  Unhealthy: { background: '#FF0000', foreground: black },
  VeryUnhealthy: { background: '#8F3F97', foreground: white },
  Hazardous: { background: '#7E0023', foreground: white },
};

/** The forecast card is navy to blue in both themes. */
export const forecastCardColors = {
  gradientStart: '#152D5E',
  gradientEnd: '#2563EB',
  text: white,
  bandOutline: 'rgba(255, 255, 255, 0.35)',
};
