/** Shown in Android's notification settings for the app. */
export const notificationChannels = {
  air: 'Air quality',
  news: 'News',
  vanpool: 'Vanpool availability',
};
