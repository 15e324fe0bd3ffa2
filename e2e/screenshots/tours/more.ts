import {
  fillField,
  goBack,
  goOffline,
  goOnline,
  openTab,
  press,
  scrollToText,
  setScenario,
} from '../steps.ts';
import type { Tour } from '../tour.ts';

export const moreTours: Tour[] = [
  {
    name: 'more',
    includesLargeText: true,
    scenes: [
      { name: 'menu', steps: [openTab('More')], expectedText: 'vanpools have room' },
      { name: 'vanpools', steps: [press(/^Vanpool openings/)], expectedText: 'seats open' },
      { name: 'about', steps: [goBack, press(/^About/)], expectedText: 'Contact' },
      { name: 'credits', steps: [scrollToText(/AirNow/)], expectedText: 'Data credits' },
      {
        name: 'notifications',
        steps: [goBack, press(/^Notifications/)],
        expectedText: 'Tell me about',
      },
      {
        name: 'notifications-denied',
        steps: [press('News', 'switch'), press('Don’t Allow')],
        expectedText: 'Open Settings',
      },
      {
        name: 'notifications-offline',
        steps: [
          goOffline,
          setScenario('Notification permission', 'Allowed'),
          press('Air quality', 'switch'),
        ],
        expectedText: 'Will sync when online',
      },
      {
        name: 'vanpools-offline',
        steps: [goBack, press(/^Vanpool openings/)],
        expectedText: "You're offline. Last updated",
      },
    ],
  },
  {
    name: 'feedback',
    settings: { api: 'fixture' },
    includesLargeText: true,
    scenes: [
      { name: 'form', steps: [openTab('More'), press(/^Feedback/)], expectedText: 'Category' },
      {
        name: 'invalid',
        steps: [fillField('Reply email (optional)', 'rider@'), fillField('Message', 'Slow')],
        expectedText: 'Enter an address',
      },
      {
        name: 'queued',
        steps: [
          goOffline,
          fillField('Reply email (optional)', ''),
          fillField('Message', 'Map is slow to load'),
          press('Send'),
        ],
        expectedText: "Will send when you're back online",
      },
      { name: 'sent', steps: [goOnline], expectedText: 'Your message has reached us.' },
      {
        name: 'rate-limited',
        steps: [
          setScenario('Fixture behavior', '429 on feedback'),
          press('Write another message'),
          fillField('Message', 'Please add a shelter at the Eastfield lot.'),
          press('Send'),
        ],
        expectedText: 'Please try later',
      },
    ],
  },
];
