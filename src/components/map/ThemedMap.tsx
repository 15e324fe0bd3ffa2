import { useEffect, useEffectEvent, useRef } from 'react';

import { useProgram } from '../../hooks/useProgram';
import type { Coordinate } from '../../lib/coordinate';
import type { MapCamera, MapHandle, MapViewProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';

export type CameraTarget = MapCamera | { coordinates: Coordinate[] };

const REGION_ZOOM = 10;
/** The contiguous United States, shown only until the program has loaded once. */
const COUNTRY_CAMERA: MapCamera = { center: { lat: 39.8, lng: -98.6 }, zoom: 3 };

export interface ThemedMapProps extends Omit<
  MapViewProps,
  'ref' | 'initialCamera' | 'colorScheme'
> {
  /**
   * The camera moves whenever this object's identity changes, so memoize it. Without a target the
   * map shows the program's region.
   */
  cameraTarget?: CameraTarget;
  /** The camera also returns to `cameraTarget` whenever this value changes. */
  cameraResetKey?: string;
}

export function ThemedMap({ cameraTarget, cameraResetKey, ...mapProps }: ThemedMapProps) {
  const { MapView } = useServices().map;
  const { colorScheme } = useTheme();
  const programCenter = useProgram()?.mapCenter;
  const mapRef = useRef<MapHandle>(null);

  const regionCamera = programCenter
    ? { center: programCenter, zoom: REGION_ZOOM }
    : COUNTRY_CAMERA;
  const target = cameraTarget ?? regionCamera;
  const isShowingRegion = !cameraTarget && Boolean(programCenter);

  const moveToTarget = useEffectEvent(() => {
    if ('coordinates' in target) {
      mapRef.current?.fitCoordinates(target.coordinates);
    } else {
      mapRef.current?.moveCamera(target);
    }
  });
  useEffect(() => moveToTarget(), [cameraTarget, cameraResetKey, isShowingRegion]);

  return (
    <MapView
      {...mapProps}
      ref={mapRef}
      colorScheme={colorScheme}
      initialCamera={'center' in target ? target : regionCamera}
    />
  );
}
