import type { Geocoder, GeocoderSources } from './geocoder.ts';
import { ReverseGeocoder } from './search/ReverseGeocoder.ts';
import { searchPlaces } from './search/searchPlaces.ts';
import { EMPTY_ADDRESS_DATA } from './sources/addresses.ts';
import { Gazetteer } from './sources/Gazetteer.ts';
import { indexLots, indexStops } from './sources/landmarks.ts';

export function createGeocoder({ addresses, streets, stops }: GeocoderSources): Geocoder {
  const gazetteer = new Gazetteer(addresses ?? EMPTY_ADDRESS_DATA, streets);
  const reverseGeocoder = new ReverseGeocoder(gazetteer, streets);
  const indexes = { gazetteer, stops: indexStops(stops), lots: indexLots([]) };
  return {
    setLots(lots) {
      indexes.lots = indexLots(lots.filter(({ active }) => active));
    },
    search: (query, near) => searchPlaces(indexes, query, near),
    reverse: (coordinate) =>
      reverseGeocoder.findNearestPlace(coordinate, [indexes.stops, indexes.lots]),
  };
}
