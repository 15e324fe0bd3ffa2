import { useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapCamera, MapPolyline } from '../../map';
import { toLatLng } from './conversions';

/** At the equator, at zoom level 0. */
const METERS_PER_POINT = 156_543;

interface RouteLineProps {
  polyline: MapPolyline;
  camera: MapCamera;
  zIndex: number;
}

/** Google Maps measures a dash pattern in pixels on Android and in meters on iOS. */
function getDotPattern(widthPoints: number, { center, zoom }: MapCamera): number[] {
  const unitsPerPoint =
    Platform.OS === 'android'
      ? PixelRatio.get()
      : (METERS_PER_POINT * Math.cos((center.lat * Math.PI) / 180)) / 2 ** zoom;
  const length = widthPoints * unitsPerPoint;
  return [length, length];
}

export function RouteLine({ polyline, camera, zIndex }: RouteLineProps) {
  const coordinates = useMemo(() => polyline.coordinates.map(toLatLng), [polyline.coordinates]);

  return (
    <Polyline
      coordinates={coordinates}
      lineCap="round"
      lineDashPattern={polyline.isDotted ? getDotPattern(polyline.width, camera) : undefined}
      lineJoin="round"
      strokeColor={polyline.color}
      strokeWidth={polyline.width}
      zIndex={zIndex}
    />
  );
}
