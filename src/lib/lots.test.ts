import { createLot, getOffsetCoordinate } from '../../dev/fixtures/lots';
import { FIXTURE_DEVICE_LOCATION } from '../../dev/fixtures/program';
import type { Lot } from '../api/generated';
import { filterLots, getClosureStatus, type LotFilter, rankLots } from './lots';

function createLotAt(distanceKilometers: number, fields: Partial<Lot> = {}): Lot {
  return createLot({
    name: `${distanceKilometers} km`,
    ...getOffsetCoordinate(distanceKilometers),
    ...fields,
  });
}

function listNearbyNames(lots: Lot[]): string[] {
  return rankLots(lots, FIXTURE_DEVICE_LOCATION).rankedLots.map(({ lot }) => lot.name);
}

describe('rankLots', () => {
  test('keeps the lots within 40 km, nearest first', () => {
    expect(listNearbyNames([createLotAt(40.1), createLotAt(39.9), createLotAt(2)])).toEqual([
      '2 km',
      '39.9 km',
    ]);
  });

  test('widens to all lots when none is within 40 km', () => {
    expect(listNearbyNames([createLotAt(300), createLotAt(41)])).toEqual(['41 km', '300 km']);
  });

  test('ignores an inactive lot, also when deciding to widen', () => {
    expect(listNearbyNames([createLotAt(1, { active: false }), createLotAt(50)])).toEqual([
      '50 km',
    ]);
  });

  test('sorts by name, with numbers by value, when there is no origin', () => {
    const lots = ['Exit 10', 'exit 9', 'Belmont'].map((name) => createLot({ name }));

    expect(rankLots(lots, null).rankedLots.map(({ lot }) => lot.name)).toEqual([
      'Belmont',
      'exit 9',
      'Exit 10',
    ]);
  });
});

describe('filterLots', () => {
  test.each<[LotFilter[], Partial<Lot>, boolean]>([
    [['lit'], { lighted: true }, true],
    [['lit'], { lighted: null }, false],
    [['bike'], { bikeRacks: true }, true],
    [['bike'], { bikeLockers: true }, true],
    [['bike'], { bikeRacks: null, bikeLockers: null }, false],
    [['large'], { spaces: 50 }, true],
    [['large'], { spaces: 49 }, false],
    [['large'], { spaces: null }, false],
    [['lit', 'large'], { lighted: true, spaces: 10 }, false],
  ])('filters %j keep a lot with %j: %s', (filters, fields, isKept) => {
    expect(filterLots([{ lot: createLotAt(1, fields) }], filters)).toHaveLength(isKept ? 1 : 0);
  });
});

describe('getClosureStatus', () => {
  const closure = { startDate: '2026-10-19', endDate: '2026-10-23', reason: 'Repaving' };

  test.each([
    ['2026-10-18', 'closing'],
    ['2026-10-19', 'closed'],
    ['2026-10-23', 'closed'],
    ['2026-10-24', 'open'],
  ])('on %s, a lot closed from October 19 through 23 is %s', (today, expected) => {
    expect(getClosureStatus(createLotAt(1, { closure }), today)).toBe(expected);
  });
});
