import type { Feed } from '../feed.ts';
import { readFeed } from '../readFeed.ts';
import { createFeedZip, SMALL_FEED_FILES } from './createFeedZip.ts';

export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

export type FeedOverrides = Record<string, string[] | undefined>;

/** Zips the small feed with some files replaced by lines, or removed by `undefined`. */
export function createSmallFeedZip(overrides: FeedOverrides = {}): Promise<Buffer> {
  const files: Record<string, string> = { ...SMALL_FEED_FILES };
  for (const [name, lines] of Object.entries(overrides)) {
    if (lines) {
      files[name] = lines.join('\n');
    } else {
      delete files[name];
    }
  }
  return createFeedZip(files);
}

export async function readSmallFeed(overrides?: FeedOverrides): Promise<Feed> {
  return readFeed(await createSmallFeedZip(overrides), 'gtfs.zip');
}
