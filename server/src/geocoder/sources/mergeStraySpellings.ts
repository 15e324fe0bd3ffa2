import { groupBy } from '../../lib/collections.ts';
import { PointIndex } from '../../streets/PointIndex.ts';
import { getBaseKey } from '../text/parseStreetName.ts';
import { Vocabulary } from '../text/Vocabulary.ts';
import type { NameGroup, StreetPoint } from './groupByStreetName.ts';

const MAX_STRAY_ADDRESS_COUNT = 5;
const MAX_MERGE_METERS = 150;
/** Shorter names that differ by one letter are often two streets: Oak and Oaks, P and Q. */
const MIN_MISSPELLED_LENGTH = 5;
/** How many times more points a name must have to count as the correct spelling. */
const MIN_CORRECT_SPELLING_RATIO = 10;

type PointFinder = (group: NameGroup) => StreetPoint[];

function isStray({ name, addressIndexes, wayIndexes }: NameGroup): boolean {
  const hasSuffix = name.words.some(({ role }) => role === 'suffix');
  return (
    wayIndexes.length === 0 && (!hasSuffix || addressIndexes.length <= MAX_STRAY_ADDRESS_COUNT)
  );
}

function countRecords({ addressIndexes, intersectionIndexes, wayIndexes }: NameGroup): number {
  return addressIndexes.length + intersectionIndexes.length + wayIndexes.length;
}

/** True if `group` spells out, or corrects, the name of `stray`. */
function isBetterSpelling(group: NameGroup, stray: NameGroup): boolean {
  const hasAllModifiers = stray.name.words.every(
    ({ term, role }) => role === 'base' || group.name.words.some((word) => word.term === term),
  );
  const isBetter =
    getBaseKey(group.name.words) === getBaseKey(stray.name.words)
      ? group.name.words.length > stray.name.words.length
      : countRecords(group) >= MIN_CORRECT_SPELLING_RATIO * countRecords(stray);
  return hasAllModifiers && isBetter && !isStray(group);
}

/** Moves each record of `stray` to the nearest of `groups`, if that is beside the record. */
function moveRecords(stray: NameGroup, groups: NameGroup[], listPoints: PointFinder): void {
  const targets = groups.flatMap((group) => listPoints(group).map((point) => ({ group, point })));
  const index = new PointIndex(targets.length, (targetIndex) => targets[targetIndex].point);
  const points = listPoints(stray);
  stray.addressIndexes = [];
  stray.intersectionIndexes = [];
  for (const point of points) {
    const targetIndex = index.listNearest(point, MAX_MERGE_METERS, 1).at(0);
    const group = targetIndex === undefined ? stray : targets[targetIndex].group;
    (point.source === 'address' ? group.addressIndexes : group.intersectionIndexes).push(
      point.index,
    );
  }
}

/**
 * Address files that were typed by hand have `W Franklin` and `E Braod St` among the addresses of
 * W Franklin St and E Broad St. This moves such records to the street on which they lie.
 */
export function mergeStraySpellings(groups: NameGroup[], listPoints: PointFinder): void {
  const groupsByBase = groupBy(groups, ({ name }) => getBaseKey(name.words));
  const vocabulary = new Vocabulary();
  groupsByBase.forEach((_, base) => vocabulary.addTerm(base));

  for (const stray of groups.filter(isStray)) {
    const base = getBaseKey(stray.name.words);
    const canBeMisspelled = base.length >= MIN_MISSPELLED_LENGTH && !/\d/.test(base);
    const betterGroups = [
      ...new Set([base, ...(canBeMisspelled ? vocabulary.listSimilarTerms(base) : [])]),
    ]
      .flatMap((each) => groupsByBase.get(each) ?? [])
      .filter((group) => isBetterSpelling(group, stray));
    if (betterGroups.length > 0) {
      moveRecords(stray, betterGroups, listPoints);
    }
  }
}
