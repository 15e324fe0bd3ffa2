import { expect, test } from 'vitest';

import { formatHeadsign, formatName } from './formatName.ts';

test.each([
  ['BROAD + 9TH', 'Broad + 9th'],
  ['18TH ST NW & ELM RD NW', '18th St NW & Elm Rd NW'],
  ['THE MALL VIA U.S. 1', 'The Mall via U.S. 1'],
  ['VCU MAIN CAMPUS/GATE 2B', 'VCU Main Campus/Gate 2B'],
  ["MCLEAN & O'BRIEN AT ST MARY'S", "McLean & O'Brien at St Mary's"],
  ['PRAÇA SÃO JOÃO', 'Praça São João'],
  ['LaSalle at the VA  center', 'LaSalle at the VA center'],
])('formats the name %s as %s', (name, expectedName) => {
  expect(formatName(name)).toBe(expectedName);
});

test.each([
  ['1        DOWNTOWN TRANSFER STATION', 'Downtown Transfer Station'],
  ['95X     EXPRESS', 'Express'],
  ['1 CITY PLAZA', '1 City Plaza'],
  ['CITY   HALL', 'City Hall'],
])("formats route 1's headsign %s as %s", (headsign, expectedHeadsign) => {
  expect(formatHeadsign(headsign, '1')).toBe(expectedHeadsign);
});
