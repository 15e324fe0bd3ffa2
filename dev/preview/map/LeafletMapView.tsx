import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { MapViewProps } from '../../../src/services/map';
import { BasemapLayer } from './basemapLayer';
import { basemapColors } from './basemapStyle';
import { fitCoordinates, getCamera, moveCamera, toCoordinate } from './camera';
import { LeafletMarker } from './LeafletMarker';
import { addLongPressListener } from './longPress';

const containerStyle = { position: 'absolute', inset: 0, zIndex: 0 } as const;

/** The preview's stand-in for the Google map. */
export function LeafletMapView({
  ref,
  accessibilityLabel,
  initialCamera,
  colorScheme,
  padding,
  markers,
  polylines,
  onMarkerPress,
  onLongPress,
  onCameraIdle,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const [map, setMap] = useState<L.Map>();
  /** A camera move that waits for the map to have a size, which it lacks on a hidden screen. */
  const pendingMoveRef = useRef<((map: L.Map) => void) | null>((target) =>
    moveCamera(target, initialCamera, padding),
  );

  function applyPendingMove() {
    if (mapRef.current && containerRef.current?.clientHeight) {
      mapRef.current.invalidateSize({ pan: false });
      pendingMoveRef.current?.(mapRef.current);
      pendingMoveRef.current = null;
    }
  }

  function requestMove(move: (map: L.Map) => void) {
    pendingMoveRef.current = move;
    applyPendingMove();
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => requestMove((target) => moveCamera(target, camera, padding)),
    fitCoordinates: (coordinates) =>
      requestMove((target) => fitCoordinates(target, coordinates, padding)),
  }));

  const handleLongPress = useEffectEvent((position: L.LatLng) => {
    onLongPress?.(toCoordinate(position));
  });
  const handleMoveEnd = useEffectEvent((target: L.Map) => {
    const bounds = target.getBounds();
    onCameraIdle?.(getCamera(target, padding), {
      southWest: toCoordinate(bounds.getSouthWest()),
      northEast: toCoordinate(bounds.getNorthEast()),
    });
  });

  useLayoutEffect(() => {
    const container = containerRef.current!;
    const createdMap = L.map(container, {
      center: [0, 0],
      zoom: 3,
      minZoom: 3,
      maxZoom: 18,
      zoomSnap: 0.25,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
    });
    createdMap.on('moveend', () => handleMoveEnd(createdMap));
    addLongPressListener(createdMap, (position) => handleLongPress(position));
    const resizeObserver = new ResizeObserver(applyPendingMove);
    resizeObserver.observe(container);
    mapRef.current = createdMap;
    setMap(createdMap);

    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, []);

  useEffect(() => {
    const layer = map && new BasemapLayer(colorScheme).addTo(map);
    return () => {
      layer?.remove();
    };
  }, [map, colorScheme]);

  useEffect(() => {
    const lines = (polylines ?? []).map(({ coordinates, color, width, isDotted }) =>
      L.polyline(coordinates, {
        color,
        weight: width,
        dashArray: isDotted ? [0, width * 2] : undefined,
        interactive: false,
      }),
    );
    const layer = map && L.layerGroup(lines).addTo(map);
    return () => {
      layer?.remove();
    };
  }, [map, polylines]);

  return (
    <div
      ref={containerRef}
      role="region"
      aria-label={accessibilityLabel}
      style={{ ...containerStyle, background: basemapColors[colorScheme].land }}
    >
      {map &&
        markers.map((marker) => (
          <LeafletMarker key={marker.id} map={map} marker={marker} onPress={onMarkerPress} />
        ))}
    </div>
  );
}
