import type { Feature } from 'geojson';

import { readAddresses } from '../../addresses/readAddresses.ts';
import { createTestStreets, toCoordinate } from '../../streets/testing/testMap.ts';
import { createGeocoder } from '../createGeocoder.ts';
import type { GeocoderLot, GeocoderStop } from '../geocoder.ts';

/** An address line, its position in meters from the origin, and its city. */
export type TestAddress = [line: string, x: number, y: number, city?: string];

interface TestSources {
  addresses?: TestAddress[];
  streets?: Feature[];
  stops?: GeocoderStop[];
  lots?: GeocoderLot[];
}

export function toAddressFileBytes(addresses: TestAddress[]): Buffer {
  const rows = addresses.map(([line, x, y, city = 'Richmond']) => {
    const { lat, lng } = toCoordinate(x, y);
    return [lat, lng, line, city].join(',');
  });
  return Buffer.from(['lat,lon,address,city', ...rows].join('\n'));
}

export async function createTestGeocoder({
  addresses,
  streets,
  stops = [],
  lots = [],
}: TestSources) {
  const geocoder = createGeocoder({
    addresses: addresses && (await readAddresses(toAddressFileBytes(addresses), 'addresses.csv')),
    streets: streets && (await createTestStreets(...streets)),
    stops,
  });
  geocoder.setLots(lots);
  return geocoder;
}
