export const about = {
  title: 'About',
  appName: 'Lotline',
  version: 'Version {{version}}',
  loading: 'Loading program details',
  failure: {
    offline: "You're offline. Program details need a connection.",
    server: "Couldn't load the program details.",
  },
  contact: { title: 'Contact', phone: 'Call', email: 'Email', website: 'Website' },
  privacy: {
    title: 'Your privacy',
    account: {
      title: 'No account, no ads',
      text: "Lotline knows your phone only by a random ID. It's stored with your alert choices and your feedback.",
    },
    location: {
      title: 'Location only while you use the app',
      text: "Nearby lots are worked out on your phone. Searches and trips send the places involved, including your position, to our server, which doesn't keep them. Google supplies the map and sees the area on your screen.",
    },
    device: {
      title: 'Your places are saved on this phone',
      text: 'Home, Work, your last trip and where you parked are not stored anywhere else.',
    },
    feedback: {
      title: 'Feedback goes to program staff',
      text: 'They see your message, your app version, your type of phone and any email you add. To limit spam, our server also keeps a scrambled form of your network address for 30 days.',
    },
  },
  credits: {
    title: 'Data credits',
    streets: { title: 'Streets and paths', source: '© OpenStreetMap contributors' },
    map: { title: 'Map', source: 'Google Maps' },
    schedules: { title: 'Transit schedules' },
    air: {
      title: 'Air quality forecasts',
      source: '{{agency}}, through the US EPA AirNow program',
      defaultAgency: 'The state environmental agency',
    },
  },
} as const;
