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
