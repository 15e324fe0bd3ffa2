import type { AddressData } from '../addresses/addressData.ts';
import type { VehicleMode } from '../gtfs/feed.ts';
import type { Coordinate } from '../lib/coordinate.ts';
import type { StreetData } from '../streets/streetData.ts';
import type { Place } from './contract.ts';

export interface GeocoderStop extends Coordinate {
  name: string;
  mode: VehicleMode;
  routeNames: string[];
}

export interface GeocoderLot extends Coordinate {
  id: string;
  name: string;
  intersection: string;
  active: boolean;
}

export interface GeocoderSources {
  addresses?: AddressData;
  streets?: StreetData;
  stops: GeocoderStop[];
}

export interface Geocoder {
  /** Replaces the searchable lots with the active ones of `lots`. */
  setLots(lots: GeocoderLot[]): void;
  /** Returns at most 8 places, best first. */
  search(query: string, near?: Coordinate): Place[];
  /** Returns the nearest place, or undefined if none is near. */
  reverse(coordinate: Coordinate): Place | undefined;
}
