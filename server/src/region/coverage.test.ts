import { expect, test } from 'vitest';

import { listCoverage, listOverlaps } from './coverage.ts';
import { selectServedFiles } from './selectServedFiles.ts';
import type { RegionFile } from './tables.ts';

const TODAY = '2027-02-15';

function createFile(id: number, firstServiceDate: string, lastServiceDate: string): RegionFile {
  const report = { schedule: { firstServiceDate, lastServiceDate } };
  return { id, fileName: `${id}.zip`, report } as RegionFile;
}

function describeCoverage(...files: RegionFile[]): string[] {
  return listCoverage(files, TODAY).map(
    ({ firstDate, lastDate, file }) => `${firstDate} ${lastDate} ${file?.id ?? 'gap'}`,
  );
}

const winter = createFile(1, '2027-01-01', '2027-03-31');

test('consecutive schedules leave no gap', () => {
  expect(describeCoverage(winter, createFile(2, '2027-04-01', '2027-06-30'))).toEqual([
    '2027-02-15 2027-03-31 1',
    '2027-04-01 2027-06-30 2',
  ]);
});

test('dates between two schedules are a gap', () => {
  expect(describeCoverage(winter, createFile(2, '2027-04-05', '2027-06-30'))).toContain(
    '2027-04-01 2027-04-04 gap',
  );
});

test('a later activation takes over only the dates that it covers', () => {
  expect(describeCoverage(winter, createFile(2, '2027-03-01', '2027-03-07'))).toEqual([
    '2027-02-15 2027-02-28 1',
    '2027-03-01 2027-03-07 2',
    '2027-03-08 2027-03-31 1',
  ]);
});

test('an ended schedule covers nothing', () => {
  expect(describeCoverage(createFile(1, '2026-01-01', '2027-02-14'))).toEqual([]);
});

test('an overlap starts no earlier than today', () => {
  expect(listOverlaps(createFile(2, '2027-02-01', '2027-06-30'), [winter], TODAY)).toEqual([
    { firstDate: TODAY, lastDate: '2027-03-31', file: { id: 1, fileName: '1.zip' } },
  ]);
});

test('a schedule that ended long ago is not loaded beside a later one', () => {
  const files = [createFile(2, '2026-10-01', '2026-12-31'), winter];

  expect(selectServedFiles(files, TODAY)).toEqual([winter]);
});

test('the last schedule is loaded even after it has ended', () => {
  expect(selectServedFiles([winter], '2030-01-01')).toEqual([winter]);
});
