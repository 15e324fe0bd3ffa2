import { getDistanceMeters } from '../../lib/coordinate.ts';
import { quoteCell } from '../../tabular/cells.ts';
import { createLotId } from '../createLotId.ts';
import { LOT_FIELDS, NEW_LOT_DEFAULTS, roundDegrees } from '../lotFields.ts';
import type { LotValues, StoredLot } from '../lotValues.ts';
import { matchLots } from './matchLots.ts';
import type { FileLot } from './parseLotRow.ts';
import type { LotImportPlan } from './schemas.ts';

export type LotComparison = Pick<
  LotImportPlan,
  'added' | 'changed' | 'rejected' | 'unchangedCount'
>;

/** Beyond this, a row with a stored lot's id and another name is another agency's lot. */
const MAX_RENAMED_LOT_DISTANCE_METERS = 1000;

/** Sorts the rows of a file by what importing each would do. A lot that the file omits is kept. */
export function compareLots(
  fileLots: FileLot[],
  storedLots: StoredLot[],
  rowNoun: string,
): LotComparison {
  const comparison: LotComparison = { added: [], changed: [], rejected: [], unchangedCount: 0 };
  const matches = matchLots(fileLots, storedLots);
  const usedIds = new Set([...storedLots, ...fileLots].map((lot) => lot.id.toLowerCase()));
  const findRepetition = createRepetitionFinder(rowNoun);

  for (const fileLot of fileLots) {
    const { rowNumber, values } = fileLot;
    const storedLot = matches.get(fileLot);
    const cause = findRepetition(fileLot) ?? (storedLot && findIdConflict(fileLot, storedLot));
    if (cause) {
      comparison.rejected.push({ rowNumber, name: values.name, causes: [cause] });
    } else if (storedLot) {
      const previousValues = getReplacedValues(storedLot, values);
      if (Object.keys(previousValues).length > 0) {
        comparison.changed.push({ rowNumber, lot: { ...storedLot, ...values }, previousValues });
      } else {
        comparison.unchangedCount += 1;
      }
    } else {
      const id = fileLot.id || createLotId(values.name, usedIds);
      usedIds.add(id.toLowerCase());
      comparison.added.push({ rowNumber, lot: { id, ...NEW_LOT_DEFAULTS, ...values } });
    }
  }
  return comparison;
}

function createRepetitionFinder(rowNoun: string) {
  const firstRowNumberByKey = new Map<string, number>();
  return ({ rowNumber, id, values }: FileLot): string | undefined => {
    const identity = id === '' ? [values.name, values.intersection, values.lat, values.lng] : [id];
    const key = identity.join('\n').toLowerCase();
    const firstRowNumber = firstRowNumberByKey.get(key);
    if (firstRowNumber === undefined) {
      firstRowNumberByKey.set(key, rowNumber);
      return undefined;
    }
    const subject = id === '' ? 'The same lot' : `Lot ID ${quoteCell(id)}`;
    return `${subject} is already in ${rowNoun} ${firstRowNumber}.`;
  };
}

function findIdConflict({ id, values }: FileLot, storedLot: StoredLot): string | undefined {
  const isOtherLot =
    values.name.toLowerCase() !== storedLot.name.toLowerCase() &&
    getDistanceMeters(values, storedLot) > MAX_RENAMED_LOT_DISTANCE_METERS;
  return isOtherLot
    ? `Lot ID ${quoteCell(id)} belongs to ${quoteCell(storedLot.name)}, which is somewhere else. Change the ID or leave it out.`
    : undefined;
}

function getReplacedValues(storedLot: StoredLot, values: FileLot['values']): Partial<LotValues> {
  const current = {
    ...storedLot,
    lat: roundDegrees(storedLot.lat),
    lng: roundDegrees(storedLot.lng),
  };
  const fields = LOT_FIELDS.filter((field) => field in values && values[field] !== current[field]);
  return Object.fromEntries(fields.map((field) => [field, current[field]]));
}
