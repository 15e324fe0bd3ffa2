import { type CsvValue, writeCsv } from '../tabular/writeCsv.ts';
import { IMPORT_FIELD_LABELS } from './import/importFields.ts';
import { LOT_FIELDS } from './lotFields.ts';
import type { StoredLot } from './lotValues.ts';

const EXPORT_FIELDS = ['id', ...LOT_FIELDS] as const;

function toCsvValue(value: CsvValue): CsvValue {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return value;
}

/** Returns a CSV file that imports again without changing anything. */
export function exportLots(storedLots: StoredLot[]): string {
  return writeCsv(
    EXPORT_FIELDS.map((field) => IMPORT_FIELD_LABELS[field]),
    storedLots.map((lot) => EXPORT_FIELDS.map((field) => toCsvValue(lot[field]))),
  );
}
