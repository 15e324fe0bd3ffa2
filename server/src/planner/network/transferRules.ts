import type { Feed, Stop, TransferRule } from '../../gtfs/feed.ts';
import { findMinimum, groupBy, memoize } from '../../lib/collections.ts';

/** What a rule of transfers.txt can name at one side of a transfer. Indexes refer to `feed`. */
export interface RuleScope {
  feed: Feed;
  stopIndex: number;
  routeIndex?: number;
  tripIndex?: number;
}

const getRuleIndex = memoize((feed: Feed) => {
  // A recommendation changes nothing, unless it is the exception to a prohibition.
  const hasProhibition = feed.transferRules.some((rule) => rule.type === 'prohibited');
  const types = ['timed', 'minimumTime', 'prohibited', ...(hasProhibition ? ['recommended'] : [])];
  const rules = feed.transferRules.filter((rule) => types.includes(rule.type));
  return {
    byFromStop: groupBy(rules, (rule) => rule.fromStopIndex),
    byToStop: groupBy(rules, (rule) => rule.toStopIndex),
    stopsByStation: groupBy(feed.stops, (stop) => stop.parentStopIndex),
  };
});

/** Returns the stop's index and its station's, because a rule on a station covers its stops. */
function listCoveringStopIndexes(feed: Feed, stopIndex: number): number[] {
  const { parentStopIndex } = feed.stops[stopIndex];
  return parentStopIndex === undefined ? [stopIndex] : [stopIndex, parentStopIndex];
}

export function listRulesFrom(feed: Feed, stopIndex: number): TransferRule[] {
  const { byFromStop } = getRuleIndex(feed);
  return listCoveringStopIndexes(feed, stopIndex).flatMap((index) => byFromStop.get(index) ?? []);
}

export function listRulesTo(feed: Feed, stopIndex: number): TransferRule[] {
  const { byToStop } = getRuleIndex(feed);
  return listCoveringStopIndexes(feed, stopIndex).flatMap((index) => byToStop.get(index) ?? []);
}

/** Returns the other stops that a rule names as the end of a transfer from the scope's stop. */
export function listLinkedStops({ feed, stopIndex }: RuleScope): Stop[] {
  const { stopsByStation } = getRuleIndex(feed);
  return listRulesFrom(feed, stopIndex)
    .flatMap(({ toStopIndex }) =>
      toStopIndex === undefined
        ? []
        : (stopsByStation.get(toStopIndex) ?? [feed.stops[toStopIndex]]),
    )
    .filter((stop) => stop !== feed.stops[stopIndex]);
}

function matchesLimit(limit: number | undefined, index: number | undefined): boolean {
  return limit === undefined || limit === index;
}

/** GTFS ranks trips above routes, and routes above stops. A stop ranks above its station. */
function getSpecificity(rule: TransferRule, from: RuleScope, to: RuleScope): number {
  const rankSide = (tripIndex?: number, routeIndex?: number) => {
    if (tripIndex !== undefined) return 9;
    return routeIndex === undefined ? 0 : 3;
  };
  return (
    rankSide(rule.fromTripIndex, rule.fromRouteIndex) +
    rankSide(rule.toTripIndex, rule.toRouteIndex) +
    Number(rule.fromStopIndex === from.stopIndex) +
    Number(rule.toStopIndex === to.stopIndex)
  );
}

/** Returns the most specific rule that covers the transfer. */
export function findTransferRule(from?: RuleScope, to?: RuleScope): TransferRule | undefined {
  if (!from || !to || from.feed !== to.feed) return undefined;

  const toStopIndexes = listCoveringStopIndexes(to.feed, to.stopIndex);
  const rules = listRulesFrom(from.feed, from.stopIndex).filter(
    (rule) =>
      toStopIndexes.some((stopIndex) => stopIndex === rule.toStopIndex) &&
      matchesLimit(rule.fromRouteIndex, from.routeIndex) &&
      matchesLimit(rule.fromTripIndex, from.tripIndex) &&
      matchesLimit(rule.toRouteIndex, to.routeIndex) &&
      matchesLimit(rule.toTripIndex, to.tripIndex),
  );
  return findMinimum(rules, (rule) => -getSpecificity(rule, from, to));
}
