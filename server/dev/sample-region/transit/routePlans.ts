import { LOT_PLANS } from '../lotPlans.ts';
import type { Intersection } from '../map/StreetNetwork.ts';
import {
  CROSSTOWN_SERVICE,
  LATE_NIGHT_SERVICE,
  LOCAL_SERVICE,
  RAIL_SERVICE,
  type ServicePlan,
} from './servicePlans.ts';

/** An intersection that a route serves. Its stop takes `name` instead of the street names. */
export interface Waypoint {
  name?: string;
  intersection: Intersection;
}

interface BaseRoutePlan {
  shortName: string;
  longName: string;
  color: string;
  /** In outbound order. Expresses and trains stop only at these. */
  waypoints: Waypoint[];
  headsigns: [outbound: string, inbound: string];
}

export type RoutePlan = BaseRoutePlan &
  ({ kind: 'local' | 'rail'; service: ServicePlan } | { kind: 'express' });

const createWaypoint = (street: string, crossStreet: string, name?: string): Waypoint => ({
  name,
  intersection: [street, crossStreet],
});

function createLotWaypoint(lotId: keyof typeof LOT_PLANS): Waypoint {
  const { name, intersection } = LOT_PLANS[lotId];
  return { name: `${name} Park & Ride`, intersection };
}

const TRANSIT_CENTER = createWaypoint('Market St', '8th St', 'Downtown Transit Center');
const UNIVERSITY = createWaypoint('Ashgrove Pike', 'University Dr', 'Alder Falls University');
const COLLEGE = {
  ...createLotWaypoint('brookhaven-college'),
  name: 'Brookhaven Community College',
};

export const ROUTE_PLANS: RoutePlan[] = [
  {
    kind: 'rail',
    shortName: 'Blue',
    longName: 'Blue Line',
    color: '1D4ED8',
    service: RAIL_SERVICE,
    headsigns: ['Lakemont', 'Westover'],
    waypoints: [
      LOT_PLANS['westover-station'],
      LOT_PLANS['belmont-station'],
      createWaypoint('Water St', '2nd St', 'Riverfront Station'),
      createWaypoint('Market St', '8th St', 'Transit Center Station'),
      createWaypoint('Union St', '15th St', 'Union Station'),
      createWaypoint('Old Stage Rd', 'Prospect Ave', 'Foundry Hill Station'),
      createWaypoint('Old Stage Rd', 'Highland Blvd', 'Oakhurst Station'),
      LOT_PLANS['lakemont-station'],
    ],
  },
  {
    kind: 'local',
    shortName: '1',
    longName: 'Ashgrove Pike',
    color: '0F766E',
    service: LATE_NIGHT_SERVICE,
    headsigns: ['Ashgrove', 'Downtown'],
    waypoints: [TRANSIT_CENTER, UNIVERSITY, createLotWaypoint('ashgrove')],
  },
  {
    kind: 'local',
    shortName: '2',
    longName: 'Northgate Avenue',
    color: 'BE185D',
    service: LOCAL_SERVICE,
    headsigns: ['Northgate', 'Downtown'],
    waypoints: [
      TRANSIT_CENTER,
      createLotWaypoint('highland-square'),
      createLotWaypoint('northgate'),
    ],
  },
  {
    kind: 'local',
    shortName: '3',
    longName: 'Millbrook Road',
    color: 'C2410C',
    service: LOCAL_SERVICE,
    headsigns: ['Millbrook', 'Downtown'],
    waypoints: [
      TRANSIT_CENTER,
      createWaypoint('Millbrook Rd', 'Foundry Ave'),
      createLotWaypoint('millbrook'),
    ],
  },
  {
    kind: 'local',
    shortName: '4',
    longName: 'Stonebridge Road',
    color: '7C3AED',
    service: LOCAL_SERVICE,
    headsigns: ['Stonebridge', 'Downtown'],
    waypoints: [TRANSIT_CENTER, createLotWaypoint('stonebridge')],
  },
  {
    kind: 'local',
    shortName: '5',
    longName: 'Fairmont Avenue',
    color: '15803D',
    service: LOCAL_SERVICE,
    headsigns: ['Kingsbury', 'Downtown'],
    waypoints: [
      TRANSIT_CENTER,
      createWaypoint('Union St', '1st St'),
      createLotWaypoint('fairmont-commons'),
      createLotWaypoint('kingsbury'),
    ],
  },
  {
    kind: 'local',
    shortName: '7',
    longName: 'Prospect Avenue',
    color: 'A16207',
    service: LOCAL_SERVICE,
    headsigns: ['Eastfield', 'Downtown'],
    waypoints: [
      TRANSIT_CENTER,
      createWaypoint('Old Stage Rd', 'Prospect Ave'),
      createLotWaypoint('eastfield'),
    ],
  },
  {
    kind: 'local',
    shortName: '20',
    longName: 'University Crosstown',
    color: '0369A1',
    service: CROSSTOWN_SERVICE,
    headsigns: ['Northgate', 'Brookhaven College'],
    waypoints: [
      COLLEGE,
      UNIVERSITY,
      createWaypoint('University Dr', 'County Line Rd'),
      createLotWaypoint('northgate'),
    ],
  },
  {
    kind: 'local',
    shortName: '22',
    longName: 'Highland Crosstown',
    color: '9F1239',
    service: CROSSTOWN_SERVICE,
    headsigns: ['Glenmoor', 'Garfield Park'],
    waypoints: [
      createWaypoint('Highland Blvd', 'Ashgrove Pike'),
      createLotWaypoint('fairmont-commons'),
      createLotWaypoint('highland-square'),
      createLotWaypoint('glenmoor-church'),
    ],
  },
  {
    kind: 'local',
    shortName: '24',
    longName: 'Southside Connector',
    color: '4D7C0F',
    service: CROSSTOWN_SERVICE,
    headsigns: ['Foundry Hill', 'Westover Station'],
    waypoints: [
      LOT_PLANS['westover-station'],
      COLLEGE,
      createLotWaypoint('stonebridge'),
      createWaypoint('Foundry Ave', 'Brookhaven Pkwy'),
      createWaypoint('Foundry Ave', 'Old Stage Rd'),
    ],
  },
  {
    kind: 'express',
    shortName: '61X',
    longName: 'Ashgrove Express',
    color: 'B91C1C',
    headsigns: ['Ashgrove Express', 'Downtown Express'],
    waypoints: [
      TRANSIT_CENTER,
      createWaypoint('Union St', '8th St'),
      createLotWaypoint('ashgrove'),
    ],
  },
  {
    kind: 'express',
    shortName: '62X',
    longName: 'Kingsbury Express',
    color: '86198F',
    headsigns: ['Kingsbury Express', 'Downtown Express'],
    waypoints: [
      TRANSIT_CENTER,
      createWaypoint('Union St', '8th St'),
      createLotWaypoint('kingsbury'),
    ],
  },
  {
    kind: 'express',
    shortName: '63X',
    longName: 'Millbrook Express',
    color: '334155',
    headsigns: ['Millbrook Express', 'Downtown Express'],
    waypoints: [
      TRANSIT_CENTER,
      createWaypoint('Union St', '15th St'),
      createLotWaypoint('millbrook'),
    ],
  },
];
