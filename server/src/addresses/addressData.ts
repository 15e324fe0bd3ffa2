import type { Coordinate } from '../lib/coordinate.ts';

export interface AddressIntersection extends Coordinate {
  /** Indexes into `AddressData.streetNames`. */
  streetIndexes: [number, number];
  /** Index into `AddressData.cityNames`. */
  cityIndex: number;
}

/**
 * The contents of an address file. Address `i` is element `i` of each typed array, in file order.
 * Units and number suffixes (`Apt 4`, `1/2`, `B`) are dropped, so a house number can repeat.
 */
export interface AddressData {
  /** Distinct names as the file spells them: `E Broad St`, `SW 11TH AVE`. */
  streetNames: string[];
  /** Distinct names as the file spells them; `''` stands for a row without a city. */
  cityNames: string[];

  addressCount: number;
  streetIndexes: Uint32Array;
  cityIndexes: Uint32Array;
  /** The house number, or the first number of a range such as `700-1400`. */
  houseNumbers: Uint32Array;
  /** The last number of a range; equal to the house number for a single address. */
  lastHouseNumbers: Uint32Array;
  lats: Float64Array;
  lngs: Float64Array;

  intersections: AddressIntersection[];

  /** Data rows in the file: addresses, intersections and skipped rows. */
  rowCount: number;
  skippedRowCount: number;
  /** One sentence for each cause of skipped rows. */
  warnings: string[];
}
