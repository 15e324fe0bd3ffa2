export { type ColorName, fixedColors } from './colors';
export { getContrastingTextColor, getRouteColor } from './routeColor';
export { type ColorScheme, createThemedStyles, type Theme, useTheme } from './theme';
export * from './tokens';
