import type { Feed, Stop } from '../../gtfs/feed.ts';
import { getOrInsert } from '../../lib/collections.ts';
import { listRulesFrom, listRulesTo, type RuleScope } from './transferRules.ts';

/**
 * A vertex of the search: normally a stop, shared by all feeds that define it identically. A stop
 * has an additional node for each route or trip that transfers.txt names there, so that a transfer's
 * duration depends on its two nodes alone.
 */
export interface StopNode {
  stop: Stop;
  /** Present if transfers.txt has a rule for the stop. */
  scope?: RuleScope;
}

export interface NodeRegistry {
  nodes: StopNode[];
  indexesByKey: Map<string, number>;
}

type NodeResolver = (tripIndex: number) => number;

function registerNode(registry: NodeRegistry, key: unknown[], node: StopNode): number {
  return getOrInsert(registry.indexesByKey, key.join('|'), () => registry.nodes.push(node) - 1);
}

function createStopResolver(
  registry: NodeRegistry,
  feed: Feed,
  feedIndex: number,
  stopIndex: number,
): NodeResolver {
  const stop = feed.stops[stopIndex];
  const ruleSides = [
    ...listRulesFrom(feed, stopIndex).map((rule) => [rule.fromRouteIndex, rule.fromTripIndex]),
    ...listRulesTo(feed, stopIndex).map((rule) => [rule.toRouteIndex, rule.toTripIndex]),
  ];
  if (ruleSides.length === 0) {
    const key = [stop.id, stop.name, stop.lat, stop.lng, stop.allowsWheelchair];
    const node = registerNode(registry, key, { stop });
    return () => node;
  }

  const namedRouteIndexes = new Set(ruleSides.map(([routeIndex]) => routeIndex));
  const namedTripIndexes = new Set(ruleSides.map(([, tripIndex]) => tripIndex));
  return (tripIndex) => {
    const { routeIndex } = feed.trips[tripIndex];
    const isTripNamed = namedTripIndexes.has(tripIndex);
    const scope = {
      feed,
      stopIndex,
      routeIndex: isTripNamed || namedRouteIndexes.has(routeIndex) ? routeIndex : undefined,
      tripIndex: isTripNamed ? tripIndex : undefined,
    };
    const key = [feedIndex, stopIndex, scope.routeIndex, scope.tripIndex];
    return registerNode(registry, key, { stop, scope });
  };
}

/** Returns a function that gives the node at which a trip serves a stop, adding it on first use. */
export function createNodeLookup(registry: NodeRegistry, feed: Feed, feedIndex: number) {
  const resolvers = new Array<NodeResolver | undefined>(feed.stops.length);
  return (stopIndex: number, tripIndex: number): number => {
    resolvers[stopIndex] ??= createStopResolver(registry, feed, feedIndex, stopIndex);
    return resolvers[stopIndex](tripIndex);
  };
}
