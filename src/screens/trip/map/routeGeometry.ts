import { decode } from '@googlemaps/polyline-codec';

import type { RouteOption, RouteStep } from '../../../api/generated';
import type { Coordinate } from '../../../lib/coordinate';
import type { MapPolyline } from '../../../services/map';
import { fixedColors, type Theme } from '../../../theme';
import { getStepColor } from '../stepColor';
import type { TimelineRow } from '../steps/timeline';

const LINE_WIDTH = 5;
const CASING_WIDTH = 7;

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

function createStepLines(step: RouteStep, stepIndex: number, theme: Theme): MapPolyline[] {
  const line: MapPolyline = {
    id: `step-${stepIndex}`,
    coordinates: decodePolyline(step.polyline),
    color: getStepColor(step, theme),
    width: LINE_WIDTH,
  };
  if (step.mode === 'park') {
    return [];
  }
  if (step.mode === 'walk') {
    return [{ ...line, isDotted: true }];
  }
  // A route keeps its color in both themes, and the casing separates it from either map.
  const casing = { ...line, id: `casing-${stepIndex}`, color: fixedColors.white };
  return step.transit ? [{ ...casing, width: CASING_WIDTH }, line] : [line];
}

/** Returns the lines of `option`, lowest first. */
export function createRouteLines({ steps }: RouteOption, theme: Theme): MapPolyline[] {
  return steps.flatMap((step, stepIndex) => createStepLines(step, stepIndex, theme));
}

/** Returns the positions that the camera fits when `row` is focused. */
export function listRowCoordinates({ kind, step, walk }: TimelineRow): Coordinate[] {
  if (kind === 'transfer' || kind === 'arrival') {
    return [{ lat: step.to.lat, lng: step.to.lng }];
  }
  return decodePolyline((walk ?? step).polyline);
}
