import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getDistanceMeters } from '../lib/coordinate.ts';
import { createStreet, toCoordinate } from '../streets/testing/testMap.ts';
import type { Geocoder } from './geocoder.ts';
import { createTestGeocoder, type TestAddress } from './testing/createTestGeocoder.ts';

const WILLOW_LAWN = {
  id: 'willow-lawn',
  name: 'Willow Lawn',
  intersection: 'W Broad St & Willow Lawn Dr',
  active: true,
  ...toCoordinate(-5000, 0),
};

const city = await createTestGeocoder({
  addresses: [
    ['900 E Broad St', 900, 10],
    ['900 W Broad St', -900, 10],
    ['900 Broad Rock Blvd', 0, -4000],
    ['12 N 9th St', 810, 100],
    ['300 21st St', 2100, 300],
    ['2500 S St', 2500, 900],
    ['2600 M St', 2600, 400],
    ['2500 South St', 0, -2000],
    ['17 N Boulevard', -3000, 50],
    ['40 Peña Blvd', 0, 3000],
    ['55 Meadowbridge Road', 0, 4000],
    ['8 MCGUIRE DR', 0, 5000, 'BON AIR'],
    ['Hanover Ave @ Sauer Ave', -4000, -500],
  ],
  streets: [
    createStreet('0,0 800,0 1000,0', { name: 'East Broad Street' }),
    createStreet('0,0 -1000,0', { name: 'West Broad Street' }),
    createStreet('800,0 800,200', { name: 'North 9th Street' }),
  ],
  stops: [
    { name: 'Broad + 9th', mode: 'bus', routeNames: ['82', '29'], ...toCoordinate(790, 10) },
    { name: 'Broad + 9th', mode: 'bus', routeNames: ['64', '29'], ...toCoordinate(810, -10) },
    { name: 'Staples Mill', mode: 'rail', routeNames: ['Regional'], ...toCoordinate(-6000, 4000) },
  ],
  lots: [WILLOW_LAWN],
});

function listLabels(geocoder: Geocoder, query: string, near?: [number, number]): string[] {
  return geocoder.search(query, near && toCoordinate(...near)).map(({ label }) => label);
}

function testFirstResults(cases: [query: string, label: string][]) {
  test.each(cases)('"%s" finds %s first', (query, label) => {
    expect(listLabels(city, query)[0]).toBe(label);
  });
}

function createAddressGeocoder(...addresses: TestAddress[]) {
  return createTestGeocoder({ addresses });
}

describe('directionals, suffixes and ordinals', () => {
  testFirstResults([
    ['900 East Broad Street', '900 E Broad St'],
    ['900 w. broad', '900 W Broad St'],
    ['n 9 st', 'N 9th St'],
    ['12 north ninth street', '12 N 9th St'],
    ['300 twenty-first', '300 21st St'],
    ['2500 S St', '2500 S St'],
    ['2600 M St Richmond VA', '2600 M St'],
    ['2500 South Street', '2500 South St'],
    ['17 north blvd', '17 N Boulevard'],
  ]);

  test('an address without modifiers lists each street, then its stop and its lot', () => {
    expect(listLabels(city, '900 broad', [500, 0])).toEqual([
      '900 E Broad St',
      '900 W Broad St',
      '900 Broad Rock Blvd',
      'Broad + 9th',
      'Willow Lawn',
    ]);
  });
});

describe('unfinished queries', () => {
  testFirstResults([
    ['900 e', '900 E Broad St'],
    ['900 e bro', '900 E Broad St'],
    ['900 E Broad Stre', '900 E Broad St'],
    ['900 E Broad St Rich', '900 E Broad St'],
    ['n 9t', 'N 9th St'],
    ['broad &', 'E Broad St & N 9th St'],
    ['will', 'Willow Lawn'],
  ]);

  test('a house number alone lists the addresses that have it', () => {
    expect(listLabels(city, '2500').sort()).toEqual(['2500 S St', '2500 South St']);
  });
});

describe('intersections', () => {
  testFirstResults([
    ['broad st & 9th st', 'E Broad St & N 9th St'],
    ['broad st and 9th st', 'E Broad St & N 9th St'],
    ['broad st at 9th st', 'E Broad St & N 9th St'],
    ['broad st@9th st', 'E Broad St & N 9th St'],
    ['ninth street & east broad', 'N 9th St & E Broad St'],
    ['sauer and hanover', 'Sauer Ave & Hanover Ave'],
    ['hanover sauer', 'Hanover Ave & Sauer Ave'],
  ]);

  test('two streets that do not meet have no intersection', () => {
    expect(listLabels(city, 'hanover & 9th')).toEqual([]);
  });
});

describe('typos and extra words', () => {
  testFirstResults([
    ['e braod st', 'E Broad St'],
    ['900 e brod st', '900 E Broad St'],
    ['900 e broax st', '900 E Broad St'],
    ['900 e brroad st', '900 E Broad St'],
    ['900 e broad stret', '900 E Broad St'],
    ['900 E BROAD ST', '900 E Broad St'],
    ['40 pena blvd', '40 Peña Blvd'],
    ['900 é broad', '900 E Broad St'],
    ['55 meadow bridge rd', '55 Meadowbridge Rd'],
    ['55 medow bridge rd', '55 Meadowbridge Rd'],
    ['900 block of e broad', '900 E Broad St'],
    ['900 broadrock', '900 Broad Rock Blvd'],
    ['900B E Broad St', '900 E Broad St'],
    ['900 E Broad St Apt 4', '900 E Broad St'],
    ['900 E Broad St #12, Richmond, VA 23219-1234', '900 E Broad St'],
    ['900 e broad richmond virginia', '900 E Broad St'],
    ['900 E Broad St Glen Allen VA', '900 E Broad St'],
  ]);

  test('an exact name hides the names that are one typo away', async () => {
    const geocoder = await createAddressGeocoder(['5 Main St', 0, 0], ['5 Mann St', 0, 900]);

    expect(listLabels(geocoder, '5 mann st', [0, 0])).toEqual(['5 Mann St']);
  });

  test('a city in the query outranks distance', async () => {
    const geocoder = await createAddressGeocoder(
      ['5 Oak St', 0, 0],
      ['5 Oak St', 20_000, 0, 'Ashland'],
    );

    expect(geocoder.search('5 oak st ashland', toCoordinate(0, 0))[0].detail).toBe('Ashland');
  });

  test('an unknown name finds nothing', () => {
    expect(listLabels(city, '900 zanzibar way')).toEqual([]);
  });
});

describe('house numbers that the file lacks', () => {
  const OAK_STREET: TestAddress[] = [
    ['100 Oak St', 0, 10],
    ['151 Oak St', 400, -10],
    ['200 Oak St', 1000, 10],
  ];

  test('a number is interpolated between its neighbors on the same side', async () => {
    const [place] = (await createAddressGeocoder(...OAK_STREET)).search('150 oak st');

    expect(place).toMatchObject({ label: '150 Oak St', detail: 'Richmond · Approximate location' });
    expect(getDistanceMeters(place, toCoordinate(500, 10))).toBeLessThan(1);
  });

  test('a number inside a range is found at that range', async () => {
    const [place] = (await createAddressGeocoder(['700-720 Oak St', 0, 0])).search('710 oak st');

    expect(place).toMatchObject({ label: '710 Oak St', detail: 'Richmond', ...toCoordinate(0, 0) });
  });

  test('a number far past the last one falls back to the street, not to a similar street', async () => {
    const [place] = (await createAddressGeocoder(...OAK_STREET, ['9000 Oak Ave', 0, 900])).search(
      '9000 oak st',
    );

    expect(place).toMatchObject({
      kind: 'street',
      label: 'Oak St',
      detail: 'Richmond · Number 9000 not found',
    });
  });

  test('a number is not interpolated between two towns', async () => {
    const geocoder = await createAddressGeocoder(
      ['100 Oak St', 0, 0],
      ['900 Oak St', 20_000, 0, 'Ashland'],
    );

    expect(geocoder.search('500 oak st').map(({ kind }) => kind)).toEqual(['street', 'street']);
  });

  test('an address on a street other than the typed one says so', async () => {
    const [place] = (await createAddressGeocoder(...OAK_STREET)).search('100 oak ave');

    expect(place).toMatchObject({ label: '100 Oak St', detail: 'Richmond · Similar street name' });
  });
});

describe('duplicates and ranking', () => {
  test('the units and spellings of one address collapse', async () => {
    const geocoder = await createAddressGeocoder(
      ['5 Oak Road Apt 1', 0, 0],
      ['5 OAK RD Apt 2', 5, 0],
      ['5 Oak', 9, 0],
    );

    expect(listLabels(geocoder, '5 oak')).toEqual(['5 Oak Rd']);
  });

  test('a misspelled row of the address file joins the street that it lies on', async () => {
    const rows = Array.from({ length: 10 }, (_, index): TestAddress => [
      `${index + 1} Broad St`,
      index * 10,
      0,
    ]);
    const geocoder = await createAddressGeocoder(...rows, ['11 Braod St', 100, 0]);

    expect(listLabels(geocoder, 'braod st')).toEqual(['Broad St']);
  });

  test('a crossing of a divided street is one intersection', async () => {
    const streets = [
      createStreet('0,0 100,0', { name: 'Monument Avenue' }),
      createStreet('0,20 100,20', { name: 'Monument Avenue' }),
      createStreet('0,0 0,20', { name: 'Elm Street' }),
    ];

    expect(listLabels(await createTestGeocoder({ streets }), 'monument & elm')).toHaveLength(1);
  });

  test.each([
    [900, '900 E Broad St'],
    [-900, '900 W Broad St'],
  ])('near x = %i m, %s ranks first', (x, label) => {
    expect(listLabels(city, '900 broad st', [x, 0])[0]).toBe(label);
  });

  test('at most 8 results are returned', async () => {
    const rows = [...'abcdefghijkl'].map((letter, index): TestAddress => [
      `5 Oak${letter} St`,
      0,
      index * 500,
    ]);

    expect((await createAddressGeocoder(...rows)).search('5 oak')).toHaveLength(8);
  });
});

describe('labels and details', () => {
  test('an upper-case address is shown in title case with its city', () => {
    expect(city.search('8 mcguire')[0]).toMatchObject({ label: '8 McGuire Dr', detail: 'Bon Air' });
  });

  test('the stops on both sides of a street are one result with all their routes', () => {
    const stops = city.search('broad + 9th').filter(({ kind }) => kind === 'stop');

    expect(stops).toMatchObject([{ label: 'Broad + 9th', detail: 'Bus stop · 29, 64, 82' }]);
  });

  test('a rail stop is called a station', () => {
    expect(city.search('staples mill')[0].detail).toBe('Train station · Regional');
  });

  test('a lot has its intersection and its id', () => {
    expect(city.search('willow lawn park and ride')).toMatchObject([
      { kind: 'lot', lotId: 'willow-lawn', detail: 'Park and Ride · W Broad St & Willow Lawn Dr' },
    ]);
  });

  test('a lot that becomes inactive is no longer found', async () => {
    const geocoder = await createTestGeocoder({ lots: [WILLOW_LAWN] });

    geocoder.setLots([{ ...WILLOW_LAWN, active: false }]);

    expect(geocoder.search('willow lawn')).toEqual([]);
  });
});

describe('arbitrary text', () => {
  const word = fc.oneof(
    fc.constantFrom(
      '900',
      '9th',
      'e',
      'broad',
      'st',
      '&',
      'and',
      ',',
      '#',
      'apt',
      'va',
      '23219',
      '1/2',
      'constructor',
    ),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  const text = fc.array(word, { maxLength: 20 }).map((words) => words.join(' '));

  test('any query gives results with finite coordinates', () => {
    const property = fc.property(text, (query) =>
      city.search(query).every(({ lat, lng }) => Number.isFinite(lat + lng)),
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test('any street, stop and lot name can be indexed and searched', async () => {
    const property = fc.asyncProperty(text, async (name) => {
      const geocoder = await createTestGeocoder({
        streets: [createStreet('0,0 100,0', { name })],
        stops: [{ name, mode: 'bus', routeNames: [], ...toCoordinate(0, 0) }],
        lots: [{ ...WILLOW_LAWN, name, intersection: name }],
      });
      expect(geocoder.search(name).length).toBeLessThanOrEqual(8);
    });

    await fc.assert(property, { seed: 2, numRuns: 200 });
  });
});
