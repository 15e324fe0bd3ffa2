import { colord } from 'colord';

import { type ColorName, darkColors, lightColors, routePalette } from './colors';
import { getContrastingTextColor, getRouteColor } from './routeColor';

const AA_CONTRAST = 4.5;

test('keeps a visible feed color', () => {
  expect(getRouteColor('19', '#C2410C')).toBe('#C2410C');
});

test.each([null, '#FFFFFF', '#111827'])('replaces the feed color %s from the palette', (color) => {
  expect(routePalette).toContain(getRouteColor('19', color));
});

test('gives consecutive route numbers different palette colors', () => {
  expect(new Set(['1', '2', '3', '4', '5'].map((name) => getRouteColor(name, null))).size).toBe(5);
});

test.each([...routePalette, '#FFD200'])('chooses readable text for %s', (color) => {
  expect(colord(color).contrast(getContrastingTextColor(color))).toBeGreaterThanOrEqual(
    AA_CONTRAST,
  );
});

test.each<[ColorName, ColorName]>([
  ['textMuted', 'fill'],
  ['textMuted', 'accentTint'],
  ['onPrimary', 'accent'],
  ['onPrimary', 'error'],
  ['accent', 'accentTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['error', 'errorTint'],
])('%s on %s meets AA contrast in both themes', (foreground, background) => {
  for (const colors of [lightColors, darkColors]) {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(
      AA_CONTRAST,
    );
  }
});
