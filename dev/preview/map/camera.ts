import L from 'leaflet';

import type { Coordinate } from '../../../src/lib/coordinate';
import type { MapCamera, MapPadding } from '../../../src/services/map';

const FIT_MARGIN = 32;
const MAX_FIT_ZOOM = 16;

/** Returns the offset from the center of the map to the center of the area inside `padding`. */
function getCenterOffset({ top, right, bottom, left }: MapPadding): L.Point {
  return L.point((left - right) / 2, (top - bottom) / 2);
}

export function moveCamera(map: L.Map, { center, zoom }: MapCamera, padding: MapPadding) {
  const mapCenter = map.project(center, zoom).subtract(getCenterOffset(padding));
  map.setView(map.unproject(mapCenter, zoom), zoom, { animate: false });
}

export function fitCoordinates(map: L.Map, coordinates: Coordinate[], padding: MapPadding) {
  map.fitBounds(L.latLngBounds(coordinates), {
    paddingTopLeft: [padding.left + FIT_MARGIN, padding.top + FIT_MARGIN],
    paddingBottomRight: [padding.right + FIT_MARGIN, padding.bottom + FIT_MARGIN],
    maxZoom: MAX_FIT_ZOOM,
    animate: false,
  });
}

export function toCoordinate({ lat, lng }: L.LatLng): Coordinate {
  return { lat, lng };
}

export function getCamera(map: L.Map, padding: MapPadding): MapCamera {
  const centerPoint = map.getSize().divideBy(2).add(getCenterOffset(padding));
  return { center: toCoordinate(map.containerPointToLatLng(centerPoint)), zoom: map.getZoom() };
}
