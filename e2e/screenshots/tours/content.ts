import type { AirForecast } from '../../../src/api/generated.ts';
import { goBack, goOffline, openTab, press, scrollToText } from '../steps.ts';
import { stubNotFound, transformResponse } from '../stubs.ts';
import type { Tour } from '../tour.ts';

const LAST_UPDATED = "You're offline. Last updated";

function createForecastTour(name: string, changes: Partial<AirForecast>, expectedText: string) {
  return {
    name: `air-${name}`,
    stubResponses: (context) =>
      transformResponse(context, '/air', ([latest, ...earlier]: AirForecast[]) => [
        { ...latest, ...changes },
        ...earlier,
      ]),
    scenes: [{ name: 'forecast', steps: [openTab('Air')], expectedText }],
  } satisfies Tour;
}

export const contentTours: Tour[] = [
  {
    name: 'air',
    includesLargeText: true,
    scenes: [
      { name: 'forecast', steps: [openTab('Air')], expectedText: 'What to do' },
      { name: 'source', steps: [scrollToText('Hazardous')], expectedText: 'Source' },
      { name: 'offline', steps: [goOffline, scrollToText(LAST_UPDATED)], expectedText: 'Source' },
    ],
  },
  createForecastTour('action-day', { aqi: 112, category: 'USG', actionDay: true }, 'Action day'),
  createForecastTour('no-number', { aqi: null, category: 'VeryUnhealthy' }, 'No AQI number'),
  {
    name: 'air-morning',
    settings: { now: '2027-01-14T07:00:00-05:00' },
    scenes: [{ name: 'today', steps: [openTab('Air')], expectedText: 'due later today' }],
  },
  {
    name: 'air-evening',
    settings: { now: '2027-01-14T19:00:00-05:00' },
    scenes: [{ name: 'not-posted', steps: [openTab('Air')], expectedText: 'not yet posted' }],
  },
  {
    name: 'news',
    includesLargeText: true,
    scenes: [
      { name: 'list', steps: [openTab('News')], expectedText: /, posted / },
      { name: 'detail', steps: [press(/\. Event, posted /)], expectedText: 'Share' },
      { name: 'offline', steps: [goBack, goOffline], expectedText: LAST_UPDATED },
    ],
  },
  {
    name: 'news-removed',
    stubResponses: (context) => stubNotFound(context, '**/api/news/*'),
    scenes: [
      {
        name: 'detail',
        steps: [openTab('News'), press(/, posted /)],
        expectedText: 'no longer available',
      },
    ],
  },
];
