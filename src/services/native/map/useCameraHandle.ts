import { type Ref, type RefObject, useEffect, useImperativeHandle, useState } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate } from '../../../lib/coordinate';
import type { MapCamera, MapHandle } from '../../map';
import { toLatLng, toNativeCamera } from './conversions';

const SINGLE_COORDINATE_ZOOM = 15;

/** Keeps a marker at the edge of the fitted area whole. The map adds it to its own padding. */
const FIT_MARGIN = { top: 36, right: 36, bottom: 36, left: 36 };

type CameraRequest = { camera: MapCamera } | { coordinates: Coordinate[] };

function applyRequest(map: MapView, request: CameraRequest, isAnimated: boolean) {
  if ('coordinates' in request) {
    map.fitToCoordinates(request.coordinates.map(toLatLng), {
      edgePadding: FIT_MARGIN,
      animated: isAnimated,
    });
  } else if (isAnimated) {
    map.animateCamera(toNativeCamera(request.camera));
  } else {
    map.setCamera(toNativeCamera(request.camera));
  }
}

/** Exposes a `MapHandle` on `handleRef`, and holds its latest request until `isMapReady`. */
export function useCameraHandle(
  handleRef: Ref<MapHandle> | undefined,
  mapRef: RefObject<MapView | null>,
  isMapReady: boolean,
) {
  const [request, setRequest] = useState<CameraRequest>();
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(
    handleRef,
    () => ({
      moveCamera: (camera) => setRequest({ camera }),
      fitCoordinates(coordinates) {
        const [first] = coordinates;
        if (!first) {
          return;
        }
        // Fitting bounds with no area would zoom in to the maximum.
        const isSinglePoint = coordinates.every(
          ({ lat, lng }) => lat === first.lat && lng === first.lng,
        );
        setRequest(
          isSinglePoint
            ? { camera: { center: first, zoom: SINGLE_COORDINATE_ZOOM } }
            : { coordinates },
        );
      },
    }),
    [],
  );

  useEffect(() => {
    if (!request || !isMapReady) {
      return;
    }
    // On Android a padding change cancels a camera animation, so the same render's goes first.
    const frameId = requestAnimationFrame(() => {
      if (mapRef.current) {
        applyRequest(mapRef.current, request, !isMotionReduced);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [request, isMapReady, isMotionReduced, mapRef]);
}
