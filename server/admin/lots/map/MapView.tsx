import 'leaflet/dist/leaflet.css';

import { Box, type Theme } from '@mui/material';
import L from 'leaflet';
import { useCallback, useState, type ReactNode } from 'react';

import { BasemapLayer } from './BasemapLayer.tsx';
import { MAP_COLORS } from './mapColors.ts';
import { MapContext } from './mapContext.ts';

export interface MapPosition {
  lat: number;
  lng: number;
}

const CONTIGUOUS_US_CENTER = { lat: 39, lng: -96 };

function getMapStyles({ palette, typography }: Theme) {
  const { land, label } = MAP_COLORS[palette.mode];
  const surface = { background: palette.background.paper, color: palette.text.primary };
  return {
    isolation: 'isolate',
    '& .leaflet-container': { background: land, fontFamily: typography.fontFamily },
    '& .leaflet-container .leaflet-bar': {
      border: 1,
      borderColor: 'divider',
      borderRadius: 1,
      overflow: 'hidden',
    },
    '& .leaflet-container .leaflet-bar a': {
      ...surface,
      borderColor: palette.divider,
      width: 34,
      height: 34,
    },
    '& .leaflet-container .leaflet-control-attribution': {
      ...surface,
      color: palette.text.secondary,
      px: 1.5,
    },
    '& .leaflet-container .leaflet-tooltip': {
      ...surface,
      border: 0,
      borderRadius: '8px',
      fontWeight: 700,
    },
    '& .leaflet-container .leaflet-tooltip::before': { display: 'none' },
    '& .street-label span': {
      position: 'absolute',
      whiteSpace: 'nowrap',
      fontSize: 11,
      fontWeight: 600,
      color: label,
      paintOrder: 'stroke',
      WebkitTextStroke: `3px ${land}`,
    },
  };
}

interface MapViewProps {
  label: string;
  height: number;
  /** Layers, which reach the map through `useMap`. */
  children: ReactNode;
}

/** A map of the region's own streets, water and parks. It uses no tile service. */
export function MapView({ label, height, children }: MapViewProps) {
  const [map, setMap] = useState<L.Map>();

  const mountMap = useCallback((container: HTMLDivElement) => {
    const newMap = L.map(container, {
      center: CONTIGUOUS_US_CENTER,
      zoom: 4,
      minZoom: 3,
      maxZoom: 18,
      zoomSnap: 0.25,
      maxBounds: L.latLngBounds([-85, -180], [85, 180]),
      // The wheel scrolls the page that holds the map.
      scrollWheelZoom: false,
      // Leaflet throws if a map is removed during this animation.
      zoomAnimation: false,
    });
    newMap.attributionControl.setPrefix(false).addAttribution('© OpenStreetMap contributors');
    const resizeObserver = new ResizeObserver(() => newMap.invalidateSize());
    resizeObserver.observe(container);
    setMap(newMap);
    return () => {
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, []);

  return (
    // Leaflet sets the classes of its container, so the styles go on a parent.
    <Box sx={getMapStyles}>
      <div ref={mountMap} role="application" aria-label={label} style={{ height }} />
      {map && (
        <MapContext value={map}>
          <BasemapLayer />
          {children}
        </MapContext>
      )}
    </Box>
  );
}
