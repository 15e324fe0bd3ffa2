export const news = {
  title: 'News',
  loading: 'Loading news',
  offlineTitle: 'News unavailable offline',
  empty: { title: 'No news yet', message: 'Program updates and events will appear here.' },
  categories: { Program: 'Program', Event: 'Event', Website: 'Website', General: 'General' },
  spokenPost: '{{title}}. {{category}}, posted {{date}}. {{summary}}',
  spokenEvent: '{{post}} Takes place {{date}}.',
  older: {
    loading: 'Loading older posts',
    offline: "You're offline. Older posts need a connection.",
    server: "Couldn't load older posts.",
    end: "You're all caught up",
  },
  detail: {
    loading: 'Loading the post',
    offlineTitle: 'Post unavailable offline',
    share: 'Share',
    openLink: 'Open link',
    linkHost: 'Opens {{host}} in your browser',
    removed: {
      title: 'This post is no longer available',
      message: 'The program has taken it down.',
      action: 'See the latest news',
    },
  },
} as const;
