import { HOME, WORK } from '../../../server/dev/sample-region/landmarks.ts';
import {
  chooseTripPoint,
  chooseTripTime,
  goOffline,
  goOnline,
  openLot,
  openTab,
  OPTION_NAME,
  press,
  relaunchApp,
  setScenario,
} from '../steps.ts';
import type { Step, Tour } from '../tour.ts';

const OPTION_COUNT = /^\d options?$/;

const dropPin: Step = (phone) =>
  phone.getByRole('region', { name: 'Trip map' }).click({
    button: 'right',
    position: { x: 130, y: 260 },
  });

export const tripTours: Tour[] = [
  {
    name: 'commute',
    includesLargeText: true,
    scenes: [
      { name: 'start', steps: [openTab('Trip')], expectedText: 'Where to?' },
      { name: 'time', steps: [press('Depart now')], expectedText: 'When are you traveling?' },
      {
        name: 'options',
        steps: [
          press('Done'),
          ...chooseTripPoint('End', WORK.label),
          press('Park & ride', 'radio'),
          press('Plan'),
        ],
        expectedText: OPTION_COUNT,
      },
      { name: 'steps', steps: [press(OPTION_NAME)], expectedText: /^toward / },
      {
        name: 'stops',
        steps: [press('Expand panel'), press(/^\d+ stops/)],
        expectedText: 'Collapse panel',
      },
      {
        name: 'return',
        steps: [press('Plan trip back to my car')],
        expectedText: 'Last trip back leaves',
      },
      { name: 'return-steps', steps: [press(OPTION_NAME)], expectedText: 'Get your car at' },
      {
        name: 'parked',
        steps: [relaunchApp, openTab('Trip')],
        expectedText: 'Your car',
      },
    ],
  },
  {
    name: 'trip',
    scenes: [
      { name: 'dropped-pin', steps: [openTab('Trip'), dropPin], expectedText: 'Start here' },
      { name: 'missing-point', steps: [press('Start here'), press('Plan')], expectedText: 'both' },
      {
        name: 'same-point',
        steps: [...chooseTripPoint('Start', HOME.label), ...chooseTripPoint('End', HOME.label)],
        expectedText: 'Choose two different points',
      },
      { name: 'transit', steps: chooseTripPoint('End', 'Millbrook'), expectedText: OPTION_COUNT },
      { name: 'transfer', steps: [press(OPTION_NAME)], expectedText: /^toward / },
      {
        name: 'bike',
        steps: [
          press('Back to options'),
          ...chooseTripPoint('End', WORK.label),
          press('Bike & ride', 'radio'),
        ],
        expectedText: /Park at /,
      },
      {
        name: 'no-routes',
        steps: [press('Transit', 'radio'), ...chooseTripTime('Arrive by', '2027-01-17', '05:30')],
        expectedText: 'No routes found for this time',
      },
      {
        name: 'offline',
        steps: [goOffline, press('Plan')],
        expectedText: 'Trip planning needs a connection',
      },
      {
        name: 'location-unavailable',
        steps: [
          goOnline,
          press(/^Start, /),
          press('My location'),
          setScenario('GPS', 'Unavailable'),
          press('Plan'),
        ],
        expectedText: "We couldn't find your location",
      },
      {
        name: 'location-denied',
        steps: [setScenario('Location permission', 'Denied'), press('Plan')],
        expectedText: 'Location is off',
      },
    ],
  },
  {
    name: 'from-lot',
    scenes: [
      {
        name: 'directions',
        steps: [openLot('Northgate'), press('Directions')],
        expectedText: 'Drive there with maps app',
      },
      {
        name: 'ride',
        steps: [openTab('Lots'), openLot('Kingsbury'), press('Ride from this lot')],
        expectedText: 'Parking at Kingsbury',
      },
      {
        name: 'refused',
        steps: [
          ...chooseTripPoint('End', WORK.label),
          press('Bike & ride', 'radio'),
          press('Plan'),
        ],
        expectedText: "This lot won't work",
      },
    ],
  },
];
