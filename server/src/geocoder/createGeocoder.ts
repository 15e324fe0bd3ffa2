import type { Geocoder, GeocoderSources } from './geocoder.ts';

export function createGeocoder(_sources: GeocoderSources): Geocoder {
  return { setLots: () => {}, search: () => [], reverse: () => undefined };
}
