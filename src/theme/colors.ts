export const lightColors = {
  primary: '#152D5E',
  onPrimary: '#FFFFFF',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  background: '#FFFFFF',
  sheet: '#FFFFFF',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  text: '#111827',
  textMuted: '#5B6472',
  border: '#E5E7EB',
  /** Handles, dotted lines and outlines that must stand out from `border`. */
  borderStrong: '#C3CAD5',
  /** Outlines views above the map where their shadow is not visible. */
  floatingBorder: '#FFFFFF',
  success: '#15803D',
  successTint: '#ECFDF5',
  error: '#DC2626',
  errorTint: '#FFF8F8',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  backdrop: 'rgba(11, 19, 32, 0.36)',
  illustrationGlass: '#BFDBFE',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  primary: '#60A5FA',
  onPrimary: '#0B1320',
  accent: '#60A5FA',
  accentTint: '#172A4D',
  background: '#0B1320',
  sheet: '#111B2D',
  card: '#1A2438',
  fill: '#243149',
  text: '#FFFFFF',
  textMuted: '#94A3B8',
  border: '#2E3B52',
  borderStrong: '#55647E',
  floatingBorder: '#2E3B52',
  success: '#34D399',
  successTint: '#0B2F26',
  error: '#F87171',
  errorTint: '#3B1418',
  warning: '#FBBF24',
  warningTint: '#451A03',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  illustrationGlass: '#152D5E',
};

/** Colors that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  amber: '#F59E0B',
  destination: '#DC2626',
  deviceLocation: '#2563EB',
  deviceLocationHalo: 'rgba(37, 99, 235, 0.2)',
};

/** For routes without a usable color. Each is visible in both themes and carries white text. */
export const routePalette = [
  '#0F766E',
  '#C2410C',
  '#BE185D',
  '#7C3AED',
  '#0369A1',
  '#4D7C0F',
  '#A21CAF',
  '#A16207',
  '#4F46E5',
  '#B91C1C',
  '#0E7490',
] as const;
