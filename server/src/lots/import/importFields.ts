import { MEGABYTE } from '../../lib/formatNumbers.ts';
import type { TableLimits } from '../../tabular/table.ts';
import { LOT_FIELD_LABELS } from '../lotFields.ts';

export const LOT_FILE_LIMITS: TableLimits = {
  maxBytes: 10 * MEGABYTE,
  maxUnzippedBytes: 50 * MEGABYTE,
  maxRowCount: 5000,
};

/** What a column of a lot file can hold. A cross street is joined to the intersection column. */
export const IMPORT_FIELD_LABELS = {
  ...LOT_FIELD_LABELS,
  crossStreet: 'Cross street',
  id: 'Lot ID',
};

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];
export const REQUIRED_FIELDS: ImportField[] = ['name', 'intersection', 'lat', 'lng'];
export const YES_NO_FIELDS = ['lighted', 'bikeRacks', 'bikeLockers', 'active'] as const;

export type YesNoField = (typeof YES_NO_FIELDS)[number];
