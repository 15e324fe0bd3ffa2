import type { BoundingBox } from '../../streets/streetData.ts';
import type { RegionFileKind, RegionFileReport } from './regionFile.ts';

/** Imports its reader when called, because each file's new thread needs only one of the three. */
type Parser = (
  bytes: Buffer,
  fileName: string,
) => Promise<{ data: unknown; report: RegionFileReport }>;

/** The center is the median, which a few misplaced points do not move. */
function describeExtent(lats: ArrayLike<number>, lngs: ArrayLike<number>) {
  const sortedLats = Float64Array.from(lats).sort();
  const sortedLngs = Float64Array.from(lngs).sort();
  const lastIndex = sortedLats.length - 1;
  const middleIndex = Math.floor(lastIndex / 2);
  const bounds: BoundingBox = [
    sortedLngs[0],
    sortedLats[0],
    sortedLngs[lastIndex],
    sortedLats[lastIndex],
  ];
  return { center: { lat: sortedLats[middleIndex], lng: sortedLngs[middleIndex] }, bounds };
}

const parseSchedule: Parser = async (bytes, fileName) => {
  const { readFeed } = await import('../../gtfs/readFeed.ts');
  const feed = await readFeed(bytes, fileName);
  const { agencyNames, timeZone, firstServiceDate, lastServiceDate, stops } = feed;
  const report: RegionFileReport = {
    counts: [
      { name: 'routes', count: feed.routes.length },
      { name: 'stops', count: stops.length },
      { name: 'trips', count: feed.trips.length },
      { name: 'stopTimes', count: feed.stopTimes.stopIndexes.length },
    ],
    ...describeExtent(
      stops.map((stop) => stop.lat),
      stops.map((stop) => stop.lng),
    ),
    schedule: { agencyNames, timeZone, firstServiceDate, lastServiceDate },
    warnings: feed.warnings,
  };
  return { data: feed, report };
};

const parseStreets: Parser = async (bytes, fileName) => {
  const { readStreets } = await import('../../streets/readStreets.ts');
  const streets = await readStreets(bytes, fileName);
  const [west, south, east, north] = streets.bounds;
  const report: RegionFileReport = {
    counts: [
      { name: 'streets', count: streets.streetCount },
      { name: 'areas', count: streets.areaCount },
    ],
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    bounds: streets.bounds,
    warnings: streets.warnings,
  };
  return { data: streets, report };
};

const parseAddresses: Parser = async (bytes, fileName) => {
  const { readAddresses } = await import('../../addresses/readAddresses.ts');
  const addresses = await readAddresses(bytes, fileName);
  const { intersections } = addresses;
  const report: RegionFileReport = {
    counts: [
      { name: 'addresses', count: addresses.addressCount },
      { name: 'intersections', count: intersections.length },
      { name: 'skippedRows', count: addresses.skippedRowCount },
    ],
    ...describeExtent(
      [...addresses.lats, ...intersections.map(({ lat }) => lat)],
      [...addresses.lngs, ...intersections.map(({ lng }) => lng)],
    ),
    warnings: addresses.warnings,
  };
  return { data: addresses, report };
};

const PARSERS: Record<RegionFileKind, Parser> = {
  schedule: parseSchedule,
  streets: parseStreets,
  addresses: parseAddresses,
};

export function parseRegionFile(kind: RegionFileKind, bytes: Buffer, fileName: string) {
  return PARSERS[kind](bytes, fileName);
}
