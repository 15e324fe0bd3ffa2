import type { StoredLot } from '../lotValues.ts';

export const ASHGROVE_LOT: StoredLot = {
  id: 'ashgrove',
  name: 'Ashgrove',
  intersection: 'Ash St & 1st St',
  lat: 39.1,
  lng: -78.1,
  spaces: 120,
  lighted: true,
  bikeRacks: true,
  bikeLockers: false,
  bikeNotes: 'By the shelter',
  notes: 'No overnight parking.',
  active: true,
};

export const REQUIRED_HEADER = 'name,intersection,lat,lng';
export const ASHGROVE_ROW = 'Ashgrove,Ash St & 1st St,39.1,-78.1';
export const ELM_ROW = 'Elm Park,Elm St & 2nd St,39.2,-78.2';

export function createCsv(...lines: string[]): Buffer {
  return Buffer.from(lines.join('\n'));
}
