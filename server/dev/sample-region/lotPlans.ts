import type { Intersection } from './map/StreetNetwork.ts';

/** An omitted field is unknown to the program. */
export interface LotPlan {
  name: string;
  intersection: Intersection;
  spaces?: number;
  lighted?: boolean;
  bikeRacks?: boolean;
  bikeLockers?: boolean;
  bikeNotes?: string;
  notes?: string;
  isInactive?: boolean;
}

export const LOT_PLANS = {
  ashgrove: {
    name: 'Ashgrove',
    intersection: ['Ashgrove Pike', 'Ferry Rd'],
    spaces: 410,
    lighted: true,
    bikeRacks: true,
    bikeLockers: true,
    bikeNotes: '12 lockers beside the shelter. Call the program office to rent one.',
    notes: 'Free parking. Rows A–C usually fill by 7:45 AM; overflow is behind the library.',
  },
  northgate: {
    name: 'Northgate',
    intersection: ['Northgate Ave', 'County Line Rd'],
    spaces: 525,
    lighted: true,
    bikeRacks: true,
    bikeLockers: false,
    bikeNotes: 'Covered racks at the bus loop.',
    notes:
      'Enter from County Line Rd. Four EV chargers, 10-hour limit. Vanpools may park overnight with a permit.',
  },
  'lakemont-station': {
    name: 'Lakemont Station',
    intersection: ['Old Stage Rd', 'County Line Rd'],
    spaces: 860,
    lighted: true,
    bikeRacks: true,
    bikeLockers: true,
    bikeNotes: 'Secure bike room on level 1, open during rail service hours.',
    notes: 'Garage clearance is 7 ft. Parking is limited to 72 hours.',
  },
  'westover-station': {
    name: 'Westover Station',
    intersection: ['Westover Tpke', 'Ferry Rd'],
    spaces: 640,
    lighted: true,
    bikeRacks: true,
    bikeLockers: true,
    bikeNotes: '20 lockers at the north end of the platform.',
    notes: 'Accessible spaces are next to the platform ramp. Drop-off lane on Ferry Rd.',
  },
  millbrook: {
    name: 'Millbrook',
    intersection: ['Millbrook Rd', 'Eastfield Rd'],
    spaces: 185,
    lighted: true,
    bikeRacks: true,
    bikeLockers: false,
    bikeNotes: 'By the shelter.',
    notes: 'Free parking. No overnight parking or trailers.',
  },
  stonebridge: {
    name: 'Stonebridge',
    intersection: ['Stonebridge Rd', 'Brookhaven Pkwy'],
    spaces: 298,
    lighted: true,
    bikeRacks: false,
    bikeLockers: true,
    bikeNotes: '8 lockers, first come, first served. Bring your own lock.',
    notes: 'Heated waiting room open weekdays 5:30 AM to 7 PM.',
  },
  'fairmont-commons': {
    name: 'Fairmont Commons',
    intersection: ['Fairmont Ave', 'Highland Blvd'],
    spaces: 74,
    lighted: true,
    bikeRacks: false,
    bikeLockers: false,
    notes: 'Shared with the shopping center. Park only in spaces with green lines.',
  },
  eastfield: {
    name: 'Eastfield',
    intersection: ['Eastfield Rd', 'Prospect Ave'],
    spaces: 142,
    lighted: false,
    bikeRacks: true,
    bikeLockers: false,
    bikeNotes: 'One rack near the entrance.',
    notes: 'Free parking. The back row is closed for snow storage after winter storms.',
  },
  kingsbury: {
    name: 'Kingsbury',
    intersection: ['County Line Rd', 'Fairmont Ave'],
    spaces: 230,
    lighted: true,
    bikeRacks: false,
    bikeLockers: false,
    notes:
      'Express buses board on the Fairmont Ave side. Ten spaces are reserved for vanpools until 8 AM.',
  },
  'belmont-station': {
    name: 'Belmont Station',
    intersection: ['Westover Tpke', 'Belmont Ave'],
    spaces: 96,
    lighted: true,
    bikeRacks: true,
    bikeLockers: false,
    bikeNotes: 'Racks and a repair stand at the station entrance.',
    notes: 'Often full by 7:30 AM. Try Westover Station, which usually has room.',
  },
  'highland-square': {
    name: 'Highland Square',
    intersection: ['Northgate Ave', 'Highland Blvd'],
    spaces: 48,
    lighted: true,
    bikeRacks: true,
    bikeLockers: false,
    notes: 'Weekdays only. The farmers market uses this lot on Saturday mornings.',
  },
  'brookhaven-college': {
    name: 'Brookhaven Community College and Regional Recreation Center',
    intersection: ['Brookhaven Pkwy', 'University Dr'],
    spaces: 120,
    lighted: true,
    bikeRacks: true,
    bikeLockers: false,
    bikeNotes: 'Outside the recreation center.',
    notes: 'Commuters use Lot F only. A college permit is required in all other lots.',
  },
  'cedar-hollow': {
    name: 'Cedar Hollow',
    intersection: ['Ferry Rd', 'Belmont Ave'],
    spaces: 36,
    lighted: false,
    bikeRacks: false,
    bikeLockers: false,
    notes: 'Gravel lot for carpools and vanpools. No bus service.',
  },
  'glenmoor-church': {
    name: 'Glenmoor Church',
    intersection: ['Eastfield Rd', 'Highland Blvd'],
  },
  fairgrounds: {
    name: 'Fairgrounds',
    intersection: ['Stonebridge Rd', 'Belmont Ave'],
    spaces: 150,
    lighted: false,
    bikeRacks: false,
    bikeLockers: false,
    notes: 'Closed permanently. Please use the Stonebridge lot.',
    isInactive: true,
  },
} satisfies Record<string, LotPlan>;
