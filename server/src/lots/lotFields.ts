/** The fields that staff edit, import and export, with the labels that they see. */
export const LOT_FIELD_LABELS = {
  name: 'Name',
  intersection: 'Nearest intersection',
  lat: 'Latitude',
  lng: 'Longitude',
  spaces: 'Spaces',
  lighted: 'Lighted',
  bikeRacks: 'Bike racks',
  bikeLockers: 'Bike lockers',
  bikeNotes: 'Bike notes',
  notes: 'Notes',
  active: 'Active',
};

export type LotField = keyof typeof LOT_FIELD_LABELS;

export const LOT_FIELDS = Object.keys(LOT_FIELD_LABELS) as LotField[];

export const LOT_TEXT_MAX_LENGTHS = {
  id: 100,
  name: 120,
  intersection: 200,
  bikeNotes: 500,
  notes: 2000,
};

export const MAX_SPACES = 20_000;
export const CLOSURE_REASON_MAX_LENGTH = 200;

/** Six decimals are 0.1 m, and survive a spreadsheet's 15 significant digits. */
const COORDINATE_DECIMALS = 6;

export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

export const NEW_LOT_DEFAULTS = {
  spaces: null,
  lighted: null,
  bikeRacks: null,
  bikeLockers: null,
  bikeNotes: null,
  notes: null,
  active: true,
};
