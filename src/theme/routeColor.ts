import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { darkColors, fixedColors, lightColors, routePalette } from './colors';

extend([a11yPlugin]);

const MIN_BACKGROUND_CONTRAST = 1.3;
const HASH_MULTIPLIER = 31;

function isVisibleInBothThemes(color: string): boolean {
  return [lightColors.card, darkColors.card].every(
    (background) => colord(color).contrast(background) >= MIN_BACKGROUND_CONTRAST,
  );
}

function getPaletteColor(routeName: string): string {
  const index = [...routeName].reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % routePalette.length,
    0,
  );
  return routePalette[index];
}

/** Returns `feedColor` (`#RRGGBB`) if it is visible, else a palette color fixed by `routeName`. */
export function getRouteColor(routeName: string, feedColor: string | null | undefined): string {
  return feedColor && isVisibleInBothThemes(feedColor) ? feedColor : getPaletteColor(routeName);
}

/** Returns white or black, whichever has the higher contrast on `background`. */
export function getContrastingTextColor(background: string): string {
  const { white, black } = fixedColors;
  return colord(background).contrast(white) >= colord(background).contrast(black) ? white : black;
}
