// The admin tool imports this module too, so it must not import server code.

export const NEWS_CATEGORIES = ['Program', 'Event', 'Website', 'General'] as const;
export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

export const NEWS_STATUSES = ['draft', 'scheduled', 'published'] as const;
export type NewsStatus = (typeof NEWS_STATUSES)[number];

export const NEWS_MAX_LENGTHS = { title: 120, summary: 300, body: 10_000, link: 2000 };

export const LINK_ERROR = 'Enter a web address that starts with https:// or http://';

export function isWebAddress(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text) && URL.canParse(text);
}
