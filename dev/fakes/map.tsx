import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { Coordinate } from '../../src/lib/coordinate';
import type { MapCamera, MapService, MapViewProps } from '../../src/services/map';

export interface FakeMapService extends MapService {
  /** Every camera request of every map, oldest first. */
  cameraMoves: (MapCamera | { coordinates: Coordinate[] })[];
}

/**
 * A map that draws nothing. Markers are buttons. Tests find the map by its label, read its
 * `polylines` prop, and fire `longPress` and `cameraIdle` events on it.
 */
export function createFakeMap(): FakeMapService {
  const cameraMoves: FakeMapService['cameraMoves'] = [];

  function MapView({ ref, markers, onMarkerPress, ...viewProps }: MapViewProps) {
    useImperativeHandle(ref, () => ({
      moveCamera: (camera) => cameraMoves.push(camera),
      fitCoordinates: (coordinates) => cameraMoves.push({ coordinates }),
    }));

    return (
      <View {...viewProps}>
        {markers.map(({ id, accessibilityLabel }) => (
          <Pressable
            key={id}
            role="button"
            accessibilityLabel={accessibilityLabel}
            onPress={() => onMarkerPress?.(id)}
          />
        ))}
      </View>
    );
  }

  return { MapView, cameraMoves };
}
