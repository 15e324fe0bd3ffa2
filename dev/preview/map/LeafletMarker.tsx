import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/services/map';

interface LeafletMarkerProps {
  map: L.Map;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export function LeafletMarker({ map, marker, onPress }: LeafletMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = marker.coordinate;
  const { zIndex = 0 } = marker;

  useEffect(() => {
    element.className = 'map-marker';
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    const layer = L.marker([lat, lng], { icon, keyboard: false, zIndexOffset: zIndex * 1000 });
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lng, zIndex]);

  return createPortal(
    <div role="button" aria-label={marker.accessibilityLabel} onClick={() => onPress?.(marker.id)}>
      {marker.content}
    </div>,
    element,
  );
}
