import type { RouteStep } from '../../api/generated';
import { getRouteColor, type Theme } from '../../theme';

/** Returns the color of `step` on both the map and the timeline. */
export function getStepColor({ mode, transit }: RouteStep, { colors }: Theme): string {
  if (transit) {
    return getRouteColor(transit.routeName, transit.routeColor);
  }
  return mode === 'drive' || mode === 'bike' ? colors.primary : colors.textMuted;
}
