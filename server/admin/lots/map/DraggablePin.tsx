import { useTheme } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import L from 'leaflet';
import { useEffect } from 'react';

import { api, getData } from '../../api/client.ts';
import { useMap } from './mapContext.ts';
import type { MapPosition } from './MapView.tsx';

const REGION_ZOOM = 12;
const STREET_ZOOM = 16;

function createPinIcon(fill: string, detail: string): L.DivIcon {
  const html = `<svg viewBox="0 0 32 42" aria-hidden="true">
    <path d="M16 41C12 33 1 26 1 16a15 15 0 0 1 30 0c0 10-11 17-15 25Z" fill="${fill}" stroke="${detail}" stroke-width="2"/>
    <path d="M12.5 23V10h4.5a4 4 0 0 1 0 8h-4.5" fill="none" stroke="${detail}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return L.divIcon({ html, className: '', iconSize: [32, 42], iconAnchor: [16, 41] });
}

interface DraggablePinProps extends Partial<MapPosition> {
  onMove: (position: MapPosition) => void;
}

/** A pin that a click on the map or a drag moves. Without a position, the map shows the region. */
export function DraggablePin({ lat, lng, onMove }: DraggablePinProps) {
  const map = useMap();
  const { main, contrastText } = useTheme().palette.primary;
  const hasPosition = lat !== undefined && lng !== undefined;
  const { data: regionCenter } = useQuery({
    queryKey: ['regionCenter'],
    queryFn: async () => (await getData(api.GET('/program'))).mapCenter,
  });

  useEffect(() => {
    if (!hasPosition && regionCenter) {
      map.setView(regionCenter, REGION_ZOOM, { animate: false });
    }
  }, [map, hasPosition, regionCenter]);

  useEffect(() => {
    const movePin = (event: L.LeafletMouseEvent) => onMove(event.latlng.wrap());
    map.on('click', movePin);
    return () => void map.off('click', movePin);
  }, [map, onMove]);

  useEffect(() => {
    if (!hasPosition) {
      return;
    }
    const position = { lat, lng };
    if (map.getZoom() <= REGION_ZOOM || !map.getBounds().contains(position)) {
      map.setView(position, STREET_ZOOM, { animate: false });
    }
    const icon = createPinIcon(main, contrastText);
    const pin = L.marker(position, { icon, draggable: true, keyboard: false, title: 'Lot pin' });
    pin.on('dragend', () => onMove(pin.getLatLng().wrap())).addTo(map);
    return () => void pin.remove();
  }, [map, hasPosition, lat, lng, main, contrastText, onMove]);

  return null;
}
