import { memoize } from '../../lib/collections.ts';
import { MAX_DETOUR_SECONDS, MINUTE_SECONDS } from '../limits.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { IndexSet } from './IndexSet.ts';
import { type Journey, traceJourney } from './journey.ts';
import { computeLowerBounds } from './lowerBounds.ts';
import { scanLines } from './scanLines.ts';
import {
  createSearchState,
  isTooLate,
  NONE,
  resetSearchState,
  type Round,
  type SearchState,
} from './searchState.ts';

/** A node, and the time between it and the origin or the destination. */
export interface NodeLink {
  node: number;
  durationSeconds: number;
}

/** Times are in the timetable's seconds. A node occurs at most once in each list. */
export interface RangeRequest {
  access: NodeLink[];
  egress: NodeLink[];
  firstStartTime: number;
  lastStartTime: number;
  maxEndTime: number;
}

const getSearchState = memoize(createSearchState);

/** Successive searches for one trip reuse the bounds, which hold for any subset of their links. */
function prepareLowerBounds(state: SearchState, request: RangeRequest): void {
  if (request.egress.every((link) => state.boundedLinks.has(link))) return;

  if (request.firstStartTime === request.lastStartTime) {
    // A single iteration does not repay the cost of computing the bounds.
    for (const round of state.rounds) {
      round.remainingOnBoardSeconds.fill(0);
      round.remainingAlightedSeconds.fill(0);
    }
    state.boundedLinks.clear();
  } else {
    computeLowerBounds(state);
    state.boundedLinks = new Set(request.egress);
  }
}

function reachAccessNodes(state: SearchState, access: NodeLink[], startTime: number): void {
  const [round] = state.rounds;
  for (const { node, durationSeconds } of access) {
    const time = startTime + durationSeconds;
    if (!isTooLate(round, node, time)) {
      round.readyTimes[node] = time;
      state.readyNodes.add(node);
    }
  }
}

function relaxTransfers(state: SearchState, round: Round, nextRound: Round): void {
  const { arrivedNodes, readyNodes } = state;
  const { offsets, nodes, durations } = state.timetable.transfers;
  const { readyTimes, readySources } = nextRound;
  for (let rank = 0; rank < arrivedNodes.size; rank++) {
    const fromNode = arrivedNodes.values[rank];
    const arrivalTime = round.arrivalTimes[fromNode];
    if (arrivalTime + round.remainingAlightedSeconds[fromNode] >= nextRound.endTimeLimit) continue;

    for (let index = offsets[fromNode], end = offsets[fromNode + 1]; index < end; index++) {
      const node = nodes[index];
      const time = arrivalTime + durations[index];
      if (time < readyTimes[node] && !isTooLate(nextRound, node, time)) {
        readyTimes[node] = time;
        readySources[node] = fromNode;
        readyNodes.add(node);
      }
    }
  }
}

function copyEarlierTimes(nodes: IndexSet, source: Int32Array, target: Int32Array): void {
  for (let rank = 0; rank < nodes.size; rank++) {
    const node = nodes.values[rank];
    if (source[node] < target[node]) target[node] = source[node];
  }
}

/** A time that `round` achieves also bounds every round that allows more rides. */
function propagateTimes(state: SearchState, round: Round): void {
  for (let index = round.rideCount; index < state.rounds.length; index++) {
    const laterRound = state.rounds[index];
    copyEarlierTimes(state.readyNodes, round.readyTimes, laterRound.readyTimes);
    copyEarlierTimes(state.arrivedNodes, round.arrivalTimes, laterRound.arrivalTimes);
  }
}

function tightenEndTimeLimits(state: SearchState, round: Round): void {
  const endTime = round.endTimeLimit;
  for (const other of state.rounds) {
    const allowanceSeconds = other.rideCount < round.rideCount ? MAX_DETOUR_SECONDS : 0;
    other.endTimeLimit = Math.min(other.endTimeLimit, endTime + allowanceSeconds);
  }
}

/** Runs RAPTOR from `state.readyNodes`, and appends each improved journey to `journeys`. */
function runRounds(state: SearchState, journeys: Journey[]): void {
  for (const round of state.rounds) {
    if (state.readyNodes.size === 0) return;

    scanLines(state, round);
    if (round.endNode !== NONE) {
      journeys.push(traceJourney(state, round));
      tightenEndTimeLimits(state, round);
      round.endNode = NONE;
    }
    propagateTimes(state, round);
    state.readyNodes.clear();
    const nextRound = state.rounds.at(round.rideCount);
    if (nextRound) relaxTransfers(state, round, nextRound);
    state.arrivedNodes.clear();
  }
}

/**
 * Range RAPTOR (Delling, Pajor and Werneck, 2012). Returns the journeys that are Pareto-optimal in
 * start minute, end time and ride count. The best journeys from `lastStartTime` are included,
 * however much later they start.
 */
export function searchRange(timetable: Timetable, request: RangeRequest): Journey[] {
  const { access, egress, firstStartTime, lastStartTime } = request;
  if (access.length === 0 || egress.length === 0) return [];

  const state = getSearchState(timetable);
  resetSearchState(state, request.maxEndTime);
  for (const { node, durationSeconds } of egress) {
    state.egressSeconds[node] = durationSeconds;
  }
  prepareLowerBounds(state, request);

  // Each iteration starts earlier and keeps the times of the previous ones as upper bounds.
  const journeys: Journey[] = [];
  for (let time = lastStartTime; time > firstStartTime - MINUTE_SECONDS; time -= MINUTE_SECONDS) {
    reachAccessNodes(state, access, Math.max(time, firstStartTime));
    runRounds(state, journeys);
  }
  return journeys;
}
