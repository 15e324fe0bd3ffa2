import L from 'leaflet';

import type { Basemap } from '../../../src/api/generated';
import type { ColorScheme } from '../../../src/theme';
import { basemapColors, type BasemapColors, type Feature, getLineWidth } from './basemapStyle';
import { drawStreetNames, type NamedStreet, STREET_NAME_FONT } from './streetNames';

const TILE_SIZE = 512;
const PIXEL_RATIO = 2;

async function fetchFeatures(bounds: L.LatLngBounds, zoom: number): Promise<Feature[]> {
  const query = new URLSearchParams({ bbox: bounds.toBBoxString(), zoom: `${zoom}` });
  const response = await fetch(`/api/geo/basemap?${query}`);
  return response.ok ? ((await response.json()) as Basemap).features : [];
}

/** Returns the lines or rings of `feature` in pixels from the top left corner of `tile`. */
function projectFeature({ geometry }: Feature, tile: L.Coords): L.Point[][] {
  const lines = geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];
  const tileOrigin = tile.multiplyBy(TILE_SIZE);
  return lines.map((line) =>
    line.map(([lng, lat]) =>
      L.CRS.EPSG3857.latLngToPoint(L.latLng(lat, lng), tile.z).subtract(tileOrigin),
    ),
  );
}

function drawTile(
  context: CanvasRenderingContext2D,
  features: Feature[],
  tile: L.Coords,
  colors: BasemapColors,
) {
  const streets: NamedStreet[] = [];
  for (const feature of features) {
    const { kind, name } = feature.properties;
    const lines = projectFeature(feature, tile);
    const path = new Path2D();
    for (const line of lines) {
      line.forEach(({ x, y }, index) => path[index === 0 ? 'moveTo' : 'lineTo'](x, y));
    }

    if (feature.geometry.type === 'Polygon') {
      context.fillStyle = colors[kind];
      context.fill(path, 'evenodd');
    } else {
      context.strokeStyle = colors[kind];
      context.lineWidth = getLineWidth(kind, tile.z);
      context.stroke(path);
      if (name) {
        streets.push({ name, points: lines[0] });
      }
    }
  }
  // The largest roads are painted last, and are named first.
  drawStreetNames(context, streets.reverse(), TILE_SIZE, colors);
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

    Promise.all([fetchFeatures(bounds, tile.z), document.fonts.load(STREET_NAME_FONT)]).then(
      ([features]) => {
        drawTile(context, features, tile, basemapColors[this.colorScheme]);
        done(undefined, canvas);
      },
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }
}
