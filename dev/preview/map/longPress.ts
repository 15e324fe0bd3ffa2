import type L from 'leaflet';

const LONG_PRESS_DELAY_MS = 500;

/** Calls `listener` after a held mouse button, a right click or a long touch. */
export function addLongPressListener(map: L.Map, listener: (position: L.LatLng) => void) {
  let timer: number | undefined;
  const cancelTimer = () => window.clearTimeout(timer);

  map.on('mousedown', ({ latlng, originalEvent }) => {
    if (originalEvent.button === 0) {
      timer = window.setTimeout(() => listener(latlng), LONG_PRESS_DELAY_MS);
    }
  });
  map.on('mouseup mouseout movestart unload', cancelTimer);
  map.on('contextmenu', ({ latlng }) => listener(latlng));
}
