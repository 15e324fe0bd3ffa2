export const notifications = {
  title: 'Notifications',
  shortcut: 'Alerts',
  section: 'Tell me about',
  switches: {
    vanpool: { title: 'Vanpool availability', description: 'When a seat opens' },
    airQuality: { title: 'Air quality', description: "Tomorrow's forecast, once a day" },
    news: { title: 'News', description: 'Program updates and events' },
  },
  pendingSync: 'Will sync when online',
  blocked: {
    title: 'Notifications are off for Lotline',
    message: "Allow them in your phone's settings, then turn on the alerts you want.",
  },
  timing: {
    android:
      'While Lotline is closed, your phone decides when to check, so an alert can arrive late.',
    ios: 'While Lotline is closed, your phone decides when to check, so an alert can arrive late. If you swipe Lotline away, alerts wait until you open it again.',
  },
} as const;
