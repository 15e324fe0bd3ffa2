import type { Coordinate } from '../../lib/coordinate.ts';
import type { StreetName } from '../text/parseStreetName.ts';

/** One named street in one locality, merged from the address file and the street graph. */
export interface Street extends StreetName {
  /** The known point nearest to the street's middle. */
  center: Coordinate;
  /** The number of its addresses and map points, as a measure of importance. */
  pointCount: number;
  /** Indexes into `AddressData`, ordered by house number. */
  addressIndexes: Uint32Array;
  /** The house number of each of `addressIndexes`. */
  houseNumbers: Uint32Array;
  intersections: Intersection[];
}

export interface Intersection extends Coordinate {
  firstStreet: Street;
  secondStreet: Street;
}

export interface StreetDirectory {
  streets: Street[];
  intersections: Intersection[];
  streetByAddressIndex: Street[];
  /** Undefined for a motorway or a way without a name. */
  streetByWayIndex: (Street | undefined)[];
}

export function getCrossStreet(
  { firstStreet, secondStreet }: Intersection,
  street: Street,
): Street {
  return firstStreet === street ? secondStreet : firstStreet;
}
