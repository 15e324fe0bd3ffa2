import type { Feed } from '../../gtfs/feed.ts';
import { HOUR_SECONDS } from '../limits.ts';
import { createNodeLookup, type NodeRegistry, type StopNode } from './nodes.ts';
import { buildPatterns, type Pattern } from './patterns.ts';

/** A journey may take this much longer than the network's longest trip. */
const JOURNEY_ALLOWANCE_SECONDS = 4 * HOUR_SECONDS;

/** The part of the schedule that does not depend on the date. */
export interface Network {
  /** Oldest import first. */
  feeds: Feed[];
  timeZone: string;
  nodes: StopNode[];
  patterns: Pattern[];
  /** The latest arrival of any trip, in seconds from the start of its service day. */
  maxServiceTime: number;
  maxJourneySeconds: number;
}

export function buildNetwork(feeds: Feed[]): Network {
  const registry: NodeRegistry = { nodes: [], indexesByKey: new Map() };
  const patterns = feeds.flatMap((feed, feedIndex) =>
    buildPatterns(feed, createNodeLookup(registry, feed, feedIndex)),
  );

  let maxServiceTime = 0;
  let maxTripSeconds = 0;
  for (const { trip, startTime, durationSeconds } of patterns.flatMap(({ trips }) => trips)) {
    const startTimes = trip.frequencies?.map(({ endTime }) => endTime) ?? [startTime];
    maxServiceTime = Math.max(maxServiceTime, Math.max(...startTimes) + durationSeconds);
    maxTripSeconds = Math.max(maxTripSeconds, durationSeconds);
  }
  return {
    feeds,
    timeZone: feeds.at(-1)?.timeZone ?? 'UTC',
    nodes: registry.nodes,
    patterns,
    maxServiceTime,
    maxJourneySeconds: maxTripSeconds + JOURNEY_ALLOWANCE_SECONDS,
  };
}
