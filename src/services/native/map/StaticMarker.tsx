import { memo, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker as NativeMarker, Marker } from 'react-native-maps';

import type { MapMarker } from '../../map';
import { toLatLng } from './conversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface StaticMarkerProps {
  marker: MapMarker;
}

/** `content` is a new element on every render; `contentKey` stands for it. */
function arePropsEqual(
  { marker: previous }: StaticMarkerProps,
  { marker: next }: StaticMarkerProps,
): boolean {
  return (
    previous.contentKey === next.contentKey &&
    previous.coordinate.lat === next.coordinate.lat &&
    previous.coordinate.lng === next.coordinate.lng &&
    previous.zIndex === next.zIndex &&
    previous.accessibilityLabel === next.accessibilityLabel
  );
}

/**
 * With `tracksViewChanges` off the map shows a snapshot of the content instead of redrawing it on
 * every frame. The snapshot is retaken after layout, and the key remounts it for new content.
 */
export const StaticMarker = memo(function StaticMarkerView({ marker }: StaticMarkerProps) {
  const markerRef = useRef<NativeMarker>(null);

  return (
    <Marker
      key={marker.contentKey}
      ref={markerRef}
      identifier={marker.id}
      accessibilityLabel={marker.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      coordinate={toLatLng(marker.coordinate)}
      tracksViewChanges={false}
      zIndex={marker.zIndex}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {marker.content}
      </View>
    </Marker>
  );
}, arePropsEqual);
