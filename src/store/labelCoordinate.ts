import { createAction } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { readResponse } from '../api/readResponse';
import { i18n } from '../i18n/i18n';
import { type Coordinate, formatCoordinate } from '../lib/coordinate';
import type { Waypoint } from '../lib/waypoint';
import type { AppThunk } from './store';

/** The rider can choose a point before its address arrives. Slices that store one handle this. */
export const coordinateLabeled = createAction<Waypoint>('places/coordinateLabeled');

/** For reducers: gives `waypoint` the label of `labeled` if it is the dropped pin at that point. */
export function applyLabel(waypoint: Waypoint | null | undefined, labeled: Waypoint) {
  const isDroppedPin = waypoint?.label === i18n.t('places.droppedPin');
  if (isDroppedPin && waypoint.lat === labeled.lat && waypoint.lng === labeled.lng) {
    waypoint.label = labeled.label;
  }
}

/** Labels `coordinate` with the nearest place, or as a dropped pin if the lookup fails. */
export function labelCoordinate({ lat, lng }: Coordinate): AppThunk<Promise<Waypoint>> {
  return async (dispatch) => {
    const coordinate = formatCoordinate({ lat, lng });
    try {
      const request = dispatch(api.endpoints.reverseGeocode.initiate({ coordinate }));
      const waypoint = { label: (await readResponse(request)).label, lat, lng };
      dispatch(coordinateLabeled(waypoint));
      return waypoint;
    } catch {
      return { label: i18n.t('places.droppedPin'), lat, lng };
    }
  };
}
