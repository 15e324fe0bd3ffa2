import { type Coordinate, getDistanceMeters } from '../lib/coordinate.ts';
import { quoteCell } from './cells.ts';
import { getCell, type Table, type TableRow } from './table.ts';

export const COORDINATE_ALIASES = {
  lat: ['geometrylatitude', 'lat', 'latitude', 'latdd', 'pointy', 'ycoord', 'ycoordinate', 'y'],
  lng: [
    'geometrylongitude',
    'lng',
    'lon',
    'long',
    'longitude',
    'longdd',
    'pointx',
    'xcoord',
    'xcoordinate',
    'x',
  ],
};

/** No town lies outside these latitudes, while the longitudes of the eastern Americas do. */
const MIN_INHABITED_LAT = -56;
const MAX_INHABITED_LAT = 72;

/** Wider than any state, and less than the error from swapped values or a lost minus sign. */
const MAX_REGION_RADIUS_METERS = 2_500_000;

export interface CoordinateFault {
  kind: 'missing' | 'malformed' | 'projected' | 'swapped' | 'distant';
  cause: string;
}

interface CoordinateColumns {
  lat: number | null;
  lng: number | null;
}

/**
 * Returns a function that reads a row's coordinate or says what is wrong with it. A coordinate
 * must be near the file's others, and must not be `regionCenter`'s area with the values swapped.
 */
export function createCoordinateReader(
  table: Table,
  columns: CoordinateColumns,
  regionCenter?: Coordinate,
) {
  const parseRow = (row: TableRow) =>
    parseCoordinate(getCell(row, columns.lat), getCell(row, columns.lng), regionCenter);
  const fileCenter = findMedianCoordinate(
    table.sampleRows.map(parseRow).filter((result) => 'lat' in result),
  );

  return (row: TableRow): Coordinate | CoordinateFault => {
    const result = parseRow(row);
    if ('cause' in result || !fileCenter || isInRegion(result, fileCenter)) {
      return result;
    }
    if (isInRegion(swapAxes(result), fileCenter)) {
      return createSwappedFault(result);
    }
    const cause = `${describeCoordinate(result)} are far from the rest of the file. Check for a missing minus sign.`;
    return { kind: 'distant', cause };
  };
}

/** Returns the element of median longitude, which a few outliers cannot move. */
export function findMedianCoordinate(coordinates: Coordinate[]): Coordinate | undefined {
  return coordinates.toSorted((a, b) => a.lng - b.lng)[Math.floor(coordinates.length / 2)];
}

export function isInRegion(coordinate: Coordinate, center: Coordinate): boolean {
  return getDistanceMeters(coordinate, center) <= MAX_REGION_RADIUS_METERS;
}

function parseCoordinate(
  latText: string,
  lngText: string,
  regionCenter: Coordinate | undefined,
): Coordinate | CoordinateFault {
  const coordinate = { lat: parseDegrees(latText), lng: parseDegrees(lngText) };
  const { lat, lng } = coordinate;
  if (latText === '' || lngText === '' || (lat === 0 && lng === 0)) {
    return { kind: 'missing', cause: 'The latitude or longitude is missing.' };
  }
  if (Number.isNaN(lat) || Number.isNaN(lng)) {
    const subject = Number.isNaN(lat)
      ? `Latitude ${quoteCell(latText)}`
      : `Longitude ${quoteCell(lngText)}`;
    return { kind: 'malformed', cause: `${subject} is not in decimal degrees, such as -77.4360.` };
  }
  if (Math.abs(lat) > 180 || Math.abs(lng) > 180) {
    const cause = `${describeCoordinate(coordinate)} are not degrees and look projected. Export the file in WGS 84 (EPSG:4326).`;
    return { kind: 'projected', cause };
  }
  const isInhabited = lat >= MIN_INHABITED_LAT && lat <= MAX_INHABITED_LAT;
  const isMirrorOfRegion =
    regionCenter &&
    !isInRegion(coordinate, regionCenter) &&
    isInRegion(swapAxes(coordinate), regionCenter);
  return isInhabited && !isMirrorOfRegion ? coordinate : createSwappedFault(coordinate);
}

/** Accepts a decimal comma, a typographic minus sign and a degree sign. Otherwise returns NaN. */
function parseDegrees(text: string): number {
  const normalized = text.replace(',', '.').replace(/^[−–]/, '-').replace(/°$/, '');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(normalized) ? Number(normalized) : NaN;
}

function swapAxes({ lat, lng }: Coordinate): Coordinate {
  return { lat: lng, lng: lat };
}

function createSwappedFault(coordinate: Coordinate): CoordinateFault {
  return { kind: 'swapped', cause: `${describeCoordinate(coordinate)} look swapped.` };
}

function describeCoordinate({ lat, lng }: Coordinate): string {
  return `Latitude ${lat} and longitude ${lng}`;
}
