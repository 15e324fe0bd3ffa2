import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinate } from '../lib/coordinate';

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Centered on `coordinate`. */
  content: ReactNode;
  /** The native map draws `content` again only when this value or the color scheme changes. */
  contentKey: string;
  zIndex?: number;
}

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDotted?: boolean;
}

/** The area at each edge of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  center: Coordinate;
  /** Web Mercator zoom level with 256-point tiles. */
  zoom: number;
}

export interface MapBounds {
  southWest: Coordinate;
  northEast: Coordinate;
}

/** Both methods target the area inside `padding`. A call before the map is ready is deferred. */
export interface MapHandle {
  moveCamera(camera: MapCamera): void;
  fitCoordinates(coordinates: Coordinate[]): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  padding: MapPadding;
  markers: MapMarker[];
  /** A later line is drawn above an earlier one. */
  polylines?: MapPolyline[];
  onMarkerPress?: (markerId: string) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called when the camera stops. `camera.center` is the center of the area inside `padding`. */
  onCameraIdle?: (camera: MapCamera, bounds: MapBounds) => void;
}

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
