import type { Coordinate } from '../../lib/coordinate.ts';
import type { Place } from '../contract.ts';
import type { Word } from '../text/parseStreetName.ts';

/** A possible result. Most are never shown, so the text of a `Place` is written on demand. */
export interface Candidate {
  point: Coordinate;
  penalty: number;
  /** The words of its street or streets, by which spellings of one place are recognized. */
  words: Word[];
  createPlace(): Place;
}
