import { useTheme } from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import L from 'leaflet';
import { useEffect, useState } from 'react';

import { groupBy } from '../../../src/lib/collections.ts';
import { api, getData, type Schemas } from '../../api/client.ts';
import { MAP_COLORS } from './mapColors.ts';
import { useMap } from './mapContext.ts';
import { createStreetLabels } from './streetLabels.ts';

type Feature = Schemas['Basemap']['features'][number];

/** In pixels at `REFERENCE_ZOOM`. */
const LINE_WIDTHS = { water: 5, park: 1, highway: 6, major: 5, minor: 2.4, path: 1 };
const REFERENCE_ZOOM = 14;
const WIDTH_GROWTH_PER_ZOOM = 1.45;

/** The share of the view that is also drawn beyond each edge, so that a short drag shows streets. */
const VIEW_PADDING = 0.3;

function getViewQuery(map: L.Map) {
  const bounds = map.getBounds().pad(VIEW_PADDING);
  const edges = [
    Math.max(bounds.getWest(), -180),
    Math.max(bounds.getSouth(), -90),
    Math.min(bounds.getEast(), 180),
    Math.min(bounds.getNorth(), 90),
  ];
  return { bbox: edges.map((edge) => edge.toFixed(5)).join(','), zoom: map.getZoom() };
}

/** Draws all lines of one kind as one SVG path, because a view can hold thousands of streets. */
function createShapes(features: Feature[], options: L.PathOptions): L.Path[] {
  const geometries = features.map((feature) => feature.geometry);
  const areas = geometries.filter((geometry) => geometry.type === 'Polygon');
  const lines = geometries.filter((geometry) => geometry.type === 'LineString');
  const toLatLngs = (positions: number[][]) => positions.map(([lng, lat]) => L.latLng(lat, lng));
  return [
    ...areas.map((area) =>
      L.polygon(area.coordinates.map(toLatLngs), { ...options, stroke: false }),
    ),
    L.polyline(
      lines.map((line) => toLatLngs(line.coordinates)),
      options,
    ),
  ];
}

export function BasemapLayer() {
  const map = useMap();
  const colors = MAP_COLORS[useTheme().palette.mode];
  const [query, setQuery] = useState(() => getViewQuery(map));
  const { data: basemap } = useQuery({
    queryKey: ['basemap', query],
    queryFn: ({ signal }) => getData(api.GET('/geo/basemap', { params: { query }, signal })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useEffect(() => {
    const updateQuery = () => setQuery(getViewQuery(map));
    map.on('moveend', updateQuery);
    return () => void map.off('moveend', updateQuery);
  }, [map]);

  useEffect(() => {
    if (!basemap) {
      return;
    }
    const renderer = L.svg({ pane: 'tilePane', padding: VIEW_PADDING });
    const widthScale = WIDTH_GROWTH_PER_ZOOM ** (map.getZoom() - REFERENCE_ZOOM);
    const featuresByKind = groupBy(basemap.features, (feature) => feature.properties.kind);
    const shapes = [...featuresByKind].flatMap(([kind, features]) =>
      createShapes(features, {
        renderer,
        color: colors[kind],
        weight: LINE_WIDTHS[kind] * widthScale,
        fillOpacity: 1,
        interactive: false,
      }),
    );
    const labels = createStreetLabels(map, basemap.features);
    const layers = L.layerGroup([...shapes, ...labels]).addTo(map);
    return () => {
      layers.remove();
      renderer.remove();
    };
  }, [map, basemap, colors]);

  return null;
}
