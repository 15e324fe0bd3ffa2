import Supercluster from 'supercluster';

import type { Lot } from '../../../api/generated';
import type { Coordinate } from '../../../lib/coordinate';
import type { MapBounds, MapCamera } from '../../../services/map';

/** Up to this many lots are always separate pins. */
const MAX_UNCLUSTERED_LOT_COUNT = 60;
const CLUSTER_RADIUS_POINTS = 64;
const TILE_SIZE_POINTS = 256;

export interface Viewport {
  zoom: number;
  bounds: MapBounds;
}

export interface LotCluster {
  id: string;
  coordinate: Coordinate;
  lotCount: number;
  /** The camera at which the cluster splits. */
  expandedCamera: MapCamera;
}

interface MapPins {
  lots: Lot[];
  clusters: LotCluster[];
}

/** Indexes `lots`, and returns a function that lists a bounded number of pins for a viewport. */
export function createPinIndex(lots: Lot[]): (viewport: Viewport | undefined) => MapPins {
  const firstPins = { lots: lots.slice(0, MAX_UNCLUSTERED_LOT_COUNT), clusters: [] };
  if (lots.length <= MAX_UNCLUSTERED_LOT_COUNT) {
    return () => firstPins;
  }

  const index = new Supercluster<{ lot: Lot }>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
  }).load(
    lots.map((lot) => ({
      type: 'Feature',
      properties: { lot },
      geometry: { type: 'Point', coordinates: [lot.lng, lot.lat] },
    })),
  );

  return function listPins(viewport) {
    if (!viewport) {
      return firstPins;
    }
    const { southWest, northEast } = viewport.bounds;
    const features = index.getClusters(
      [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
      Math.floor(viewport.zoom),
    );

    const pins: MapPins = { lots: [], clusters: [] };
    for (const { properties, geometry } of features) {
      if ('cluster_id' in properties) {
        const [lng, lat] = geometry.coordinates;
        const zoom = index.getClusterExpansionZoom(properties.cluster_id);
        pins.clusters.push({
          id: `cluster:${properties.cluster_id}`,
          coordinate: { lat, lng },
          lotCount: properties.point_count,
          expandedCamera: { center: { lat, lng }, zoom },
        });
      } else {
        pins.lots.push(properties.lot);
      }
    }
    return pins;
  };
}
