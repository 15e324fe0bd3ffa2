import type { Lot } from '../../../src/api/generated.ts';
import { fillField, goBack, goOffline, openLot, press, searchPlace } from '../steps.ts';
import { stubNotFound, transformResponse } from '../stubs.ts';
import type { Tour } from '../tour.ts';

const SEARCH_BUTTON = 'Find lots near a place';
const CLOSURE = { startDate: '2027-01-11', endDate: '2027-01-22', reason: 'Repaving' };
const COPIES_PER_LOT = 12;

function closeAshgrove(lot: Lot): Lot {
  return lot.id === 'ashgrove' ? { ...lot, closure: CLOSURE } : lot;
}

/** Returns copies of `lot` on a spiral around it. */
function scatterLot(lot: Lot): Lot[] {
  return Array.from({ length: COPIES_PER_LOT }, (_, index) => ({
    ...lot,
    id: `${lot.id}-${index}`,
    lat: lot.lat + 0.002 * index * Math.sin(index),
    lng: lot.lng + 0.002 * index * Math.cos(index),
  }));
}

export const lotTours: Tour[] = [
  {
    name: 'lots',
    includesLargeText: true,
    scenes: [
      { name: 'list', expectedText: /\d+ nearby/ },
      { name: 'detail', steps: [openLot('Ashgrove')], expectedText: /^\d+ min$/ },
      { name: 'departures', steps: [press('More departures')], expectedText: /^\d+ min$/ },
      { name: 'long-name', steps: [goBack, openLot('Brookhaven')], expectedText: /^\d+ min$/ },
      { name: 'not-listed', steps: [goBack, openLot('Glenmoor')], expectedText: 'Not listed' },
      { name: 'carpool', steps: [goBack, openLot('Cedar Hollow')], expectedText: 'No bus or' },
      {
        name: 'filtered',
        steps: [goBack, press('Lit', 'checkbox'), press('Expand panel')],
        expectedText: 'Collapse panel',
      },
      { name: 'offline', steps: [goOffline], expectedText: "You're offline. Last updated" },
      { name: 'detail-offline', steps: [openLot('Northgate')], expectedText: 'Departures need' },
    ],
  },
  {
    name: 'places',
    includesLargeText: true,
    scenes: [
      { name: 'start', steps: [press(SEARCH_BUTTON)], expectedText: 'Saved places' },
      {
        name: 'results',
        steps: [fillField('Search for a place', 'market')],
        expectedText: /^Market St/,
      },
      {
        name: 'no-results',
        steps: [fillField('Search for a place', 'zzyzx')],
        expectedText: 'No places found',
      },
      { name: 'picker', steps: [press('Choose on map')], expectedText: /^\d+ \w+/ },
      { name: 'lots-near-place', steps: [press('Use this spot')], expectedText: 'Clear place' },
      {
        name: 'saved',
        steps: [press(/^Lots near /), press(/^Add Work/), ...searchPlace('1112 Market St')],
        expectedText: 'Work saved',
      },
      { name: 'remove', steps: [press('Remove Work')], expectedText: 'Remove Work?' },
      {
        name: 'offline',
        steps: [press('Cancel'), goOffline, fillField('Search for a place', 'main')],
        expectedText: 'Search needs a connection',
      },
    ],
  },
  {
    name: 'location',
    settings: { locationPermission: 'undetermined' },
    scenes: [
      { name: 'prompt', expectedText: 'to use your location?' },
      { name: 'denied', steps: [press('Don’t Allow')], expectedText: 'Location off' },
      { name: 'settings', steps: [press('Turn on')], expectedText: 'Location is off' },
    ],
  },
  {
    name: 'distant',
    settings: { location: '39.3,-77.4' },
    scenes: [{ name: 'lots', expectedText: 'None within 25 miles' }],
  },
  {
    name: 'changed-lots',
    stubResponses: async (context) => {
      await transformResponse(context, '/lots', (lots: Lot[]) =>
        lots.map(closeAshgrove).map((lot) => ({ ...lot, spaces: 40 })),
      );
      await transformResponse(context, '/lots/ashgrove', closeAshgrove);
      await stubNotFound(context, '**/api/lots/northgate');
    },
    scenes: [
      { name: 'closed-row', expectedText: 'Closed through' },
      { name: 'closed', steps: [openLot('Ashgrove')], expectedText: 'Repaving' },
      { name: 'removed', steps: [goBack, openLot('Northgate')], expectedText: 'no longer listed' },
      {
        name: 'no-match',
        steps: [press('See other lots'), press('50 or more spaces', 'checkbox')],
        expectedText: 'No lots match',
      },
    ],
  },
  {
    name: 'many-lots',
    stubResponses: (context) =>
      transformResponse(context, '/lots', (lots: Lot[]) => lots.flatMap(scatterLot)),
    settings: { locationPermission: 'denied' },
    scenes: [{ name: 'clusters', expectedText: 'lots. Zoom in' }],
  },
];
