import { crc32 } from 'node:zlib';

/** Each has a contrast of at least 4.5 with white text, and stands out on a dark map too. */
const PALETTE = [
  '#2563EB',
  '#0F766E',
  '#C2410C',
  '#7C3AED',
  '#BE185D',
  '#15803D',
  '#0E7490',
  '#B45309',
  '#DC2626',
  '#4F46E5',
  '#4D7C0F',
  '#A21CAF',
];
const NEAR_WHITE_CHANNEL = 190;
const NEAR_BLACK_CHANNEL = 70;

function isVisible(hexColor: string): boolean {
  const channels = Buffer.from(hexColor, 'hex');
  return Math.min(...channels) < NEAR_WHITE_CHANNEL && Math.max(...channels) > NEAR_BLACK_CHANNEL;
}

/** A palette color depends on `routeName` alone, so a route keeps it from feed to feed. */
export function chooseRouteColor(feedColor: string, routeName: string): string {
  const hexColor = feedColor.replace(/^#/, '').toUpperCase();
  return /^[0-9A-F]{6}$/.test(hexColor) && isVisible(hexColor)
    ? `#${hexColor}`
    : PALETTE[crc32(routeName) % PALETTE.length];
}
