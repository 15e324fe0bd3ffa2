import { api } from '../api/generated';
import { i18n } from '../i18n/i18n';
import { type Coordinate, formatCoordinate } from '../lib/coordinate';
import type { Waypoint } from '../lib/waypoint';
import type { AppThunk } from './store';

/** Labels `coordinate` with the nearest place, or as a dropped pin if the lookup fails. */
export function labelCoordinate({ lat, lng }: Coordinate): AppThunk<Promise<Waypoint>> {
  return async (dispatch) => {
    const { data: place } = await dispatch(
      api.endpoints.reverseGeocode.initiate(
        { coordinate: formatCoordinate({ lat, lng }) },
        { subscribe: false },
      ),
    );
    return { label: place?.label ?? i18n.t('places.droppedPin'), lat, lng };
  };
}
