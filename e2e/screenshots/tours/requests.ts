import { chooseTripPoint, fillField, openTab, press, setScenario } from '../steps.ts';
import { transformResponse } from '../stubs.ts';
import type { Scene, Tour } from '../tour.ts';

const SERVER_FAILURE = "We couldn't load this";

/** Visits each screen that lists server content. */
function listContentScenes([lots, air, news, vanpools]: string[]): Scene[] {
  return [
    { name: 'lots', expectedText: lots },
    { name: 'air', steps: [openTab('Air')], expectedText: air },
    { name: 'news', steps: [openTab('News')], expectedText: news },
    {
      name: 'vanpools',
      steps: [openTab('More'), press(/^Vanpool openings/)],
      expectedText: vanpools,
    },
  ];
}

export const requestTours: Tour[] = [
  {
    name: 'loading',
    settings: { api: 'fixture', apiBehavior: 'timeout' },
    scenes: listContentScenes([
      'Loading lots',
      'Loading the forecast',
      'Loading news',
      'Loading vanpool openings',
    ]),
  },
  {
    name: 'empty',
    settings: { api: 'fixture', apiBehavior: 'empty' },
    scenes: listContentScenes(['No lots yet', 'No forecast yet', 'No news yet', 'No openings now']),
  },
  {
    name: 'server-failure',
    settings: { api: 'fixture', apiBehavior: 'fail' },
    scenes: listContentScenes(Array(4).fill(SERVER_FAILURE)),
  },
  {
    name: 'no-cache',
    settings: { network: 'offline' },
    includesLargeText: true,
    scenes: listContentScenes([
      'Lots unavailable offline',
      'Forecast unavailable offline',
      'News unavailable offline',
      'Openings unavailable offline',
    ]),
  },
  {
    name: 'refresh',
    settings: { api: 'fixture' },
    scenes: [
      { name: 'idle', steps: [press('Expand panel')], expectedText: 'Collapse panel' },
      {
        name: 'pending',
        steps: [setScenario('Fixture behavior', 'Never responds'), press('Refresh lots')],
        expectedText: 'Refresh lots',
      },
      { name: 'failed', expectedText: "Couldn't refresh. Last updated" },
    ],
  },
  {
    name: 'slow-planner',
    settings: { api: 'fixture' },
    scenes: [
      {
        name: 'loading',
        steps: [
          openTab('Trip'),
          ...chooseTripPoint('End', '900 E Broad St'),
          setScenario('Fixture behavior', 'Never responds'),
          press('Plan'),
        ],
        expectedText: 'Finding trips',
      },
      { name: 'timeout', expectedText: 'This is taking too long' },
      {
        name: 'failure',
        steps: [setScenario('Fixture behavior', 'Fails with 500'), press('Retry')],
        expectedText: "We couldn't plan this trip",
      },
    ],
  },
];

/** A search result without fields causes a render error. */
export const recoveryTour: Tour = {
  name: 'recovery',
  stubResponses: (context) => transformResponse(context, '/geo/search', () => [{}]),
  scenes: [
    {
      name: 'screen',
      steps: [press('Find lots near a place'), fillField('Search for a place', 'market')],
      expectedText: 'Something went wrong',
    },
  ],
};
