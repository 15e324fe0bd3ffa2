import { useTheme } from '@mui/material';
import L from 'leaflet';
import { useEffect } from 'react';

import type { Schemas } from '../../api/client.ts';
import { getToneColor } from '../../components/StatusChip.tsx';
import { LOT_STATUSES } from '../lotStatuses.ts';
import { createTextElement, useMap } from './mapContext.ts';

interface LotDotsProps {
  /** The map fits itself to the lots whenever this array changes. */
  lots: Schemas['LotMarker'][];
  onSelect?: (id: string) => void;
}

export function LotDots({ lots, onSelect }: LotDotsProps) {
  const map = useMap();
  const { palette } = useTheme();

  useEffect(() => {
    if (lots.length > 0) {
      map.fitBounds(L.latLngBounds(lots), { padding: [20, 20], maxZoom: 15, animate: false });
    }
  }, [map, lots]);

  useEffect(() => {
    const dots = lots.map((lot) =>
      L.circleMarker(lot, {
        radius: 7,
        weight: 2,
        color: palette.background.paper,
        fillColor: getToneColor(LOT_STATUSES[lot.status].tone, palette),
        fillOpacity: 1,
      })
        .bindTooltip(createTextElement(lot.name), { direction: 'top', offset: [0, -4] })
        .on('click', () => onSelect?.(lot.id)),
    );
    const layer = L.layerGroup(dots).addTo(map);
    return () => void layer.remove();
  }, [map, lots, palette, onSelect]);

  return null;
}
