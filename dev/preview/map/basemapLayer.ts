import L from 'leaflet';

import type { Basemap } from '../../../src/api/generated';
import type { ColorScheme } from '../../../src/theme';

type Feature = Basemap['features'][number];
type FeatureKind = Feature['properties']['kind'];

const TILE_SIZE = 512;
const PIXEL_RATIO = 2;

export const basemapColors: Record<ColorScheme, Record<FeatureKind | 'land', string>> = {
  light: {
    land: '#EBEFF4',
    water: '#B5D3F0',
    park: '#D5EBD5',
    highway: '#C9D2E0',
    major: '#FFFFFF',
    minor: '#FFFFFF',
    path: '#F8FAFC',
  },
  dark: {
    land: '#172133',
    water: '#0B1626',
    park: '#173A2A',
    highway: '#3A4E6E',
    major: '#2C3B57',
    minor: '#222F46',
    path: '#1E2A3F',
  },
};

/** Line widths in pixels at zoom 12. */
const lineWidths: Record<FeatureKind, number> = {
  water: 2,
  park: 1,
  highway: 3,
  major: 2.2,
  minor: 0.9,
  path: 0.4,
};

async function fetchFeatures(bounds: L.LatLngBounds, zoom: number): Promise<Feature[]> {
  const query = new URLSearchParams({ bbox: bounds.toBBoxString(), zoom: `${zoom}` });
  const response = await fetch(`/api/geo/basemap?${query}`);
  return response.ok ? ((await response.json()) as Basemap).features : [];
}

function drawFeature(
  context: CanvasRenderingContext2D,
  { geometry, properties }: Feature,
  zoom: number,
  colorScheme: ColorScheme,
  tileOrigin: L.Point,
) {
  const path = new Path2D();
  const lines = geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];
  for (const line of lines) {
    line.forEach(([lng, lat], index) => {
      const { x, y } = L.CRS.EPSG3857.latLngToPoint(L.latLng(lat, lng), zoom).subtract(tileOrigin);
      path[index === 0 ? 'moveTo' : 'lineTo'](x, y);
    });
  }

  const color = basemapColors[colorScheme][properties.kind];
  if (geometry.type === 'Polygon') {
    context.fillStyle = color;
    context.fill(path, 'evenodd');
  } else {
    context.strokeStyle = color;
    context.lineWidth = lineWidths[properties.kind] * 1.5 ** (zoom - 12);
    context.stroke(path);
  }
}

/** Draws the server's streets, water and parks on canvas tiles. */
export class BasemapLayer extends L.GridLayer {
  private readonly colorScheme: ColorScheme;

  constructor(colorScheme: ColorScheme) {
    super({ tileSize: TILE_SIZE, noWrap: true, minZoom: 7 });
    this.colorScheme = colorScheme;
  }

  protected createTile(tile: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * PIXEL_RATIO;
    const context = canvas.getContext('2d')!;
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.lineCap = context.lineJoin = 'round';

    const tileOrigin = L.point(tile.x, tile.y).multiplyBy(TILE_SIZE);
    const bounds = L.latLngBounds(
      L.CRS.EPSG3857.pointToLatLng(tileOrigin, tile.z),
      L.CRS.EPSG3857.pointToLatLng(tileOrigin.add([TILE_SIZE, TILE_SIZE]), tile.z),
    );

    fetchFeatures(bounds, tile.z).then(
      (features) => {
        for (const feature of features) {
          drawFeature(context, feature, tile.z, this.colorScheme, tileOrigin);
        }
        done(undefined, canvas);
      },
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }
}
