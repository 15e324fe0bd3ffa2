import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from '../../map';
import { toCoordinate, toNativeCamera } from './conversions';
import { mapStyles } from './mapStyles';
import { RouteLine } from './RouteLine';
import { StaticMarker } from './StaticMarker';
import { useCameraHandle } from './useCameraHandle';

export function GoogleMapView({
  ref,
  accessibilityLabel,
  initialCamera,
  colorScheme,
  padding,
  markers,
  polylines = [],
  onMarkerPress,
  onLongPress,
  onCameraIdle,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const [camera, setCamera] = useState(initialCamera);

  // Android throws when it fits coordinates into a map that has no size yet.
  useCameraHandle(ref, mapRef, isReady && hasLayout);

  async function reportCamera() {
    const map = mapRef.current;
    if (!map) {
      return;
    }
    const [{ center, zoom = camera.zoom }, { southWest, northEast }] = await Promise.all([
      map.getCamera(),
      map.getMapBoundaries(),
    ]);
    const idleCamera = { center: toCoordinate(center), zoom };
    setCamera(idleCamera);
    onCameraIdle?.(idleCamera, {
      southWest: toCoordinate(southWest),
      northEast: toCoordinate(northEast),
    });
  }

  function handleCameraIdle() {
    reportCamera().catch((error: unknown) => console.warn('Reading the map camera failed.', error));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialCamera={toNativeCamera(initialCamera)}
      customMapStyle={mapStyles[colorScheme]}
      // `customMapStyle` draws both themes; Google's own dark scheme would compete with it.
      userInterfaceStyle="light"
      mapPadding={padding}
      // `padding` already includes the safe area.
      paddingAdjustmentBehavior="never"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onLayout={({ nativeEvent }) => setHasLayout(nativeEvent.layout.height > 0)}
      onMapReady={() => setIsReady(true)}
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinate(nativeEvent.coordinate))}
      onRegionChangeComplete={handleCameraIdle}
    >
      {polylines.map((polyline, index) => (
        <RouteLine key={polyline.id} polyline={polyline} camera={camera} zIndex={index} />
      ))}
      {markers.map((marker) => (
        <StaticMarker key={`${colorScheme}:${marker.id}`} marker={marker} />
      ))}
    </MapView>
  );
}
