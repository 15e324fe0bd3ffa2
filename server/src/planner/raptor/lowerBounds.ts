import FlatQueue from 'flatqueue';

import { memoize } from '../../lib/collections.ts';
import {
  getArrivalTime,
  getDepartureTime,
  getLine,
  type Timetable,
} from '../timetable/timetable.ts';
import { UNREACHED } from './searchState.ts';

/** The edges into node `n` are the entries from `offsets[n]` up to `offsets[n + 1]`. */
interface InboundEdges {
  offsets: Int32Array;
  sources: Int32Array;
  durations: Int32Array;
}

/** The network without waiting: the quickest hop or transfer between each two nodes. */
const getInboundEdges = memoize((timetable: Timetable): InboundEdges => {
  const { nodeCount, lines, transfers, runContinuations } = timetable;
  const edgesByNode = Array.from({ length: nodeCount }, () => new Map<number, number>());
  function addEdge(from: number, to: number, duration: number): void {
    if (from !== to && duration < (edgesByNode[to].get(from) ?? Infinity)) {
      edgesByNode[to].set(from, duration);
    }
  }

  for (const line of lines) {
    for (let position = 1; position < line.nodes.length; position++) {
      let duration = Infinity;
      for (let run = line.firstRun; run < line.endRun; run++) {
        const departureTime = getDepartureTime(timetable, line, run, position - 1);
        duration = Math.min(
          duration,
          getArrivalTime(timetable, line, run, position) - departureTime,
        );
      }
      addEdge(line.nodes[position - 1], line.nodes[position], duration);
    }
  }
  runContinuations.forEach((nextRuns, run) => {
    const { nodes } = getLine(timetable, run);
    for (const nextRun of nextRuns ?? []) {
      addEdge(nodes[nodes.length - 1], getLine(timetable, nextRun).nodes[0], 0);
    }
  });
  for (let node = 0; node < nodeCount; node++) {
    for (let index = transfers.offsets[node]; index < transfers.offsets[node + 1]; index++) {
      addEdge(node, transfers.nodes[index], transfers.durations[index]);
    }
  }

  const offsets = new Int32Array(nodeCount + 1);
  edgesByNode.forEach((edges, node) => (offsets[node + 1] = offsets[node] + edges.size));
  return {
    offsets,
    sources: new Int32Array(edgesByNode.flatMap((edges) => [...edges.keys()])),
    durations: new Int32Array(edgesByNode.flatMap((edges) => [...edges.values()])),
  };
});

/** Lowers each entry of `seconds`, at first the egress time, to the least time without waiting. */
export function computeLowerBounds(timetable: Timetable, seconds: Int32Array): void {
  const { offsets, sources, durations } = getInboundEdges(timetable);
  const queue = new FlatQueue<number>();
  seconds.forEach((value, node) => {
    if (value < UNREACHED) queue.push(node, value);
  });

  while (queue.length > 0) {
    const value = queue.peekValue()!;
    const node = queue.pop()!;
    if (value > seconds[node]) continue;

    for (let index = offsets[node], end = offsets[node + 1]; index < end; index++) {
      const source = sources[index];
      if (value + durations[index] < seconds[source]) {
        seconds[source] = value + durations[index];
        queue.push(source, seconds[source]);
      }
    }
  }
}
