import { expect, test } from 'vitest';

import { parseAddressLine, parseHouseNumber } from './parseAddressLine.ts';

test.each([
  ['900 E Market St', 900, 'E Market St'],
  ['900 Market St, Alder Falls, VA', 900, 'Market St'],
  ['900 Market St 22601', 900, 'Market St'],
  ['900 Market St Apt 4B', 900, 'Market St'],
  ['900 Market St #4', 900, 'Market St'],
  ['900 Market St Ste 125', 900, 'Market St'],
  ['900 Market St Rear', 900, 'Market St'],
  ['900B Market St', 900, 'Market St'],
  ['900 B Market St', 900, 'Market St'],
  ['900 1/2 Market St', 900, 'Market St'],
  ['900 Block of Market St', 900, 'Market St'],
  ['12 8th St', 12, '8th St'],
  ['12 B St', 12, 'B St'],
  ['12 A St NW', 12, 'A St NW'],
  ['12 W Ste Anne Ave', 12, 'W Ste Anne Ave'],
  ['12 Old Lot Rd', 12, 'Old Lot Rd'],
  ['12 Lewis and Clark Dr', 12, 'Lewis and Clark Dr'],
])('reads %j as number %i on %j', (line, houseNumber, street) => {
  expect(parseAddressLine(line)).toEqual({
    kind: 'address',
    street,
    houseNumber,
    lastHouseNumber: houseNumber,
  });
});

test.each(['700-798 Elm St', '700 - 798 Elm St', '700/750/798 Elm St'])(
  'reads the range in %j',
  (line) => {
    expect(parseAddressLine(line)).toMatchObject({ houseNumber: 700, lastHouseNumber: 798 });
  },
);

test.each(['8th St @ Elm St', '8th St & Elm St', '8th St and Elm St'])(
  'reads the intersection %j',
  (line) => {
    expect(parseAddressLine(line)).toEqual({ kind: 'intersection', streets: ['8th St', 'Elm St'] });
  },
);

test.each(['', '8th St', 'Elm St', '900', 'Elm St @'])('finds no address in %j', (line) => {
  expect(parseAddressLine(line)).toBeUndefined();
});

test.each([
  ['227-1', 227],
  ['4208-L', 4208],
  ['2,653', 2653],
  ['2.653', 2653],
  ['2653.0', 2653],
])('reads the number cell %j as %i', (text, houseNumber) => {
  expect(parseHouseNumber(text)).toEqual({ houseNumber, lastHouseNumber: houseNumber });
});
