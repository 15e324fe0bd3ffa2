import type { AddressData } from '../../addresses/addressData.ts';
import { createBasemap } from '../../basemap/createBasemap.ts';
import { createGeocoder } from '../../geocoder/createGeocoder.ts';
import type { GeocoderStop } from '../../geocoder/geocoder.ts';
import type { Coordinate } from '../../lib/coordinate.ts';
import type { BoundingBox, StreetData } from '../../streets/streetData.ts';
import type { RegionLot } from './indexTask.ts';
import { readSharedValue, type SharedValue } from './sharedValue.ts';

export interface PlaceSources {
  stops: SharedValue<GeocoderStop[]>;
  streets?: SharedValue<StreetData>;
  addresses?: SharedValue<AddressData>;
}

export function buildPlaceIndex(sources: PlaceSources) {
  const streets = sources.streets && readSharedValue(sources.streets);
  const addresses = sources.addresses && readSharedValue(sources.addresses);
  const geocoder = createGeocoder({ addresses, streets, stops: readSharedValue(sources.stops) });
  const basemap = createBasemap(streets);
  return {
    setLots: (lots: RegionLot[]) => geocoder.setLots(lots),
    queries: {
      searchPlaces: (query: string, near?: Coordinate) => geocoder.search(query, near),
      reverseGeocode: (coordinate: Coordinate) => geocoder.reverse(coordinate),
      getBasemapJson: (bbox: BoundingBox, zoom: number) =>
        JSON.stringify(basemap.getFeatures(bbox, zoom)),
    },
  };
}

export type PlaceQueries = ReturnType<typeof buildPlaceIndex>['queries'];
