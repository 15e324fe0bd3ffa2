export const vanpools = {
  title: 'Vanpool openings',
  loading: 'Loading vanpool openings',
  offlineTitle: 'Openings unavailable offline',
  empty: {
    title: 'No openings now',
    message: 'Seats open up as riders move or change shifts. We can tell you when one does.',
    action: 'Get vanpool alerts',
  },
  seats_one: '{{count}} seat open',
  seats_other: '{{count}} seats open',
  spokenOpening: '{{origin}} to {{destination}}, {{seats}}. {{schedule}}',
  actions: { phone: 'Call', email: 'Email', website: 'Visit' },
} as const;
