import { createSpline, parseKilometerPoints, type Point } from '../geometry.ts';
import type { Highway, StreetNetwork } from './StreetNetwork.ts';

export const DOWNTOWN_BLOCK_METERS = 120;
const DOWNTOWN_HALF_WIDTH_METERS = 840;
const DOWNTOWN_HALF_HEIGHT_METERS = 600;

/** West to east. */
const NUMBERED_STREETS = '1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th 11th 12th 13th 14th 15th';
/** South to north. */
const NAMED_STREETS =
  'Water Canal Commerce Franklin Main Market Grace Court Jefferson Liberty Union';
const DOWNTOWN_THROUGH_STREETS = ['Market', '8th', '2nd', 'Union'];
const ONEWAY_STREETS = ['Main', 'Court', '5th', '11th'];
const REVERSE_ONEWAY_STREETS = ['Franklin', 'Grace', '6th', '10th'];

const ARTERIALS: [name: string, highway: Highway, controlPoints: string][] = [
  [
    'Ashgrove Pike',
    'primary',
    '-0.84,0 -1.8,0.1 -3.4,0.7 -5.4,1.3 -7.4,2.2 -9.6,3.6 -12,4.4 -16,6.4',
  ],
  ['Millbrook Rd', 'primary', '0.84,0 1.7,-0.2 3,-1.2 5,-2.1 7,-3.4 9.4,-5.2 12.5,-6.4 16,-8.4'],
  ['Northgate Ave', 'primary', '0,0.6 0,1.6 0.2,3.4 -0.3,5.4 0.1,7.6 0.8,10 0.5,12.6 1.2,16'],
  ['Old Stage Rd', 'primary', '0.84,0.6 1.7,1.6 3.2,2.8 4.8,4.6 7,6.2 9,8.6 11.2,10 13,12.6'],
  ['Fairmont Ave', 'secondary', '-0.84,0.6 -2,1.1 -3.8,2.4 -5.9,3.9 -8.2,6.4 -10.4,8 -13.6,9.6'],
  [
    'Stonebridge Rd',
    'primary',
    '0,-0.6 0,-1.6 0.2,-3.2 0.9,-5.2 0.8,-7.6 1.6,-10 1.4,-12.8 2.4,-16',
  ],
  [
    'Westover Tpke',
    'trunk',
    '-0.72,-0.6 -0.8,-1.5 -2,-2.7 -4,-4 -6,-5.6 -8.4,-7 -11.4,-9 -14.4,-10',
  ],
  [
    'Highland Blvd',
    'secondary',
    '-6.3,1.2 -5.6,2.6 -4.4,3.6 -2,4.3 0.8,4.2 3.4,4.2 5.6,3.7 8,3.9 10.4,3.2 14.6,3.8',
  ],
  [
    'University Dr',
    'secondary',
    '-2.4,-11.8 -2.6,-8.6 -2.5,-5.6 -3.9,-3.4 -4.3,-1.8 -4.2,0.8 -3.2,2.2 -2.1,3.6 -1.7,6 -1.9,8.6 -2.8,12.4',
  ],
  [
    'Foundry Ave',
    'secondary',
    '2.6,6 3,4.2 3.8,2 4.3,-0.3 4,-2.2 3.4,-3.5 2.7,-5 2.5,-7.4 3,-10 5.2,-12.6',
  ],
  [
    'Belmont Ave',
    'secondary',
    '-13.6,-3.4 -10.4,-4.2 -7.8,-4.1 -5.2,-3.1 -2.6,-3.5 0.3,-3.9 2.4,-4.1 4.4,-4.9',
  ],
  [
    'County Line Rd',
    'secondary',
    '-12.8,6.6 -9.6,7.2 -7,8.5 -4.2,9.6 0,9.4 3.8,9.9 6.4,9 8.2,7.4 11,6.4 13.6,6.6',
  ],
  [
    'Eastfield Rd',
    'secondary',
    '7.6,11.6 8.6,9.4 9.6,5.8 9.5,3 10.2,0.4 10.1,-2.6 9.5,-5.2 8.6,-7.2',
  ],
  [
    'Ferry Rd',
    'secondary',
    '-8.6,10.6 -9.7,8.4 -9.9,5.8 -9.5,3.4 -9.7,1.2 -10.4,-0.8 -10.1,-3.6 -8.8,-6.4 -7.6,-8.6 -7.4,-12',
  ],
  [
    'Brookhaven Pkwy',
    'secondary',
    '-11.6,-6.2 -9.2,-7.9 -6.4,-8.5 -3.6,-9.2 -0.6,-9 2,-9.6 5,-9.9 8.4,-11.4',
  ],
  ['Prospect Ave', 'secondary', '1.6,2.4 2.8,1.6 5,1.1 7.4,1.2 10,0.4 13.8,0.6'],
];

export function addArterials(network: StreetNetwork): void {
  NAMED_STREETS.split(' ').forEach((name, index) => {
    const y = index * DOWNTOWN_BLOCK_METERS - DOWNTOWN_HALF_HEIGHT_METERS;
    addDowntownStreet(
      network,
      name,
      [-DOWNTOWN_HALF_WIDTH_METERS, y],
      [DOWNTOWN_HALF_WIDTH_METERS, y],
    );
  });
  NUMBERED_STREETS.split(' ').forEach((name, index) => {
    const x = index * DOWNTOWN_BLOCK_METERS - DOWNTOWN_HALF_WIDTH_METERS;
    addDowntownStreet(
      network,
      name,
      [x, -DOWNTOWN_HALF_HEIGHT_METERS],
      [x, DOWNTOWN_HALF_HEIGHT_METERS],
    );
  });
  for (const [name, highway, controlPoints] of ARTERIALS) {
    const points = createSpline(parseKilometerPoints(controlPoints));
    network.addConnectedWay({ name, highway, points });
  }
}

export function isDowntown([x, y]: Point): boolean {
  return (
    Math.abs(x) < DOWNTOWN_HALF_WIDTH_METERS + 1 && Math.abs(y) < DOWNTOWN_HALF_HEIGHT_METERS + 1
  );
}

function addDowntownStreet(network: StreetNetwork, name: string, start: Point, end: Point): void {
  const isReversed = REVERSE_ONEWAY_STREETS.includes(name);
  network.addConnectedWay({
    name: `${name} St`,
    highway: DOWNTOWN_THROUGH_STREETS.includes(name) ? 'primary' : 'residential',
    isOneway: isReversed || ONEWAY_STREETS.includes(name),
    points: createSpline(isReversed ? [end, start] : [start, end], DOWNTOWN_BLOCK_METERS),
  });
}
