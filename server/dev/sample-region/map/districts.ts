import { getClamped, getDistance, parseKilometerPoint, type Point } from '../geometry.ts';

export interface District {
  name: string;
  center: Point;
  postcode: string;
  /** The orientation of an older district's street grid. Suburbs have none, and their streets curve. */
  gridRadians?: number;
}

const PLAN: [name: string, center: string, gridRadians?: number][] = [
  ['Downtown', '0,0.2', 0],
  ['Old Town', '2.4,-0.6', -0.62],
  ['University Heights', '-2.6,0.4', -0.33],
  ['Foundry Hill', '2.4,2.2', 0.72],
  ['Highland Square', '-0.5,3.2', 0.08],
  ['Southbank', '0.8,-2.8', 0.2],
  ['Belmont', '-2.3,-2.9', 0.62],
  ['Garfield Park', '-4.9,1.9', -0.4],
  ['Fairmont', '-5.2,4.6'],
  ['Oakhurst', '2.2,5.6'],
  ['Prospect Hill', '5.4,1.2'],
  ['Ferry Landing', '5.6,-2.6'],
  ['Fairgrounds', '1.6,-5.6'],
  ['Hawthorne', '-4.6,-4.4'],
  ['Riverside', '-6.2,0'],
  ['Northgate', '0.4,9.4'],
  ['Ashgrove', '-9.4,3.6'],
  ['Lakemont', '7.4,7'],
  ['Millbrook', '9.6,-5.2', -0.5],
  ['Stonebridge', '1.4,-9.6'],
  ['Cedar Hollow', '-10,-3.4'],
  ['Westover', '-8.4,-7', 0.52],
  ['Brookhaven', '-3.8,-9'],
  ['Eastfield', '10,0'],
  ['Kingsbury', '-7,8.6'],
  ['Glenmoor', '9.6,4'],
];

const FIRST_POSTCODE = 22501;

const DISTRICTS: District[] = PLAN.map(([name, center, gridRadians], index) => ({
  name,
  center: parseKilometerPoint(center),
  postcode: String(FIRST_POSTCODE + index),
  gridRadians,
}));

export function getDistrict(point: Point): District {
  let nearest = getClamped(DISTRICTS, 0);
  let nearestMeters = Infinity;
  for (const district of DISTRICTS) {
    const meters = getDistance(district.center, point);
    if (meters < nearestMeters) {
      nearest = district;
      nearestMeters = meters;
    }
  }
  return nearest;
}
