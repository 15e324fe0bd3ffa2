import FlatQueue from 'flatqueue';

import type { ArcCosts } from './arcCosts.ts';
import type { StreetGraph } from './StreetGraph.ts';

export interface Cost {
  durationMs: number;
  distanceMeters: number;
}

/** A node at which the search starts, and the cost of reaching it. */
export interface Seed extends Cost {
  node: number;
}

export interface SearchGoal {
  /** Returns a consistent lower bound of the duration from `node` to the goal. */
  getRemainingMs(node: number): number;
  /** Returns the duration from `node` to the goal if the two are adjacent, else Infinity. */
  getFinalMs(node: number): number;
}

const NO_ARC = -1;

/**
 * Dijkstra's algorithm, or A* when given a goal. Each run reuses the arrays of the previous run,
 * so its results are valid only until the next.
 */
export class GraphSearch {
  readonly #graph: StreetGraph;
  readonly #durationsMs: Float64Array;
  readonly #distancesMeters: Float64Array;
  readonly #parentArcs: Int32Array;
  readonly #isSettled: Uint8Array;
  readonly #reachedNodes: Uint32Array;
  #reachedCount = 0;
  readonly #queue: FlatQueue<number>;

  constructor(graph: StreetGraph) {
    this.#graph = graph;
    this.#durationsMs = new Float64Array(graph.nodeCount).fill(Infinity);
    this.#distancesMeters = new Float64Array(graph.nodeCount);
    this.#parentArcs = new Int32Array(graph.nodeCount);
    this.#isSettled = new Uint8Array(graph.nodeCount);
    this.#reachedNodes = new Uint32Array(graph.nodeCount);
    // Each arc is relaxed once, and gives at most one seed.
    this.#queue = new FlatQueue(2 * graph.arcCount);
  }

  run(costs: ArcCosts, seeds: Seed[], maxDurationMs: number, goal?: SearchGoal): void {
    const { arcs, arcOffsets, heads } = this.#graph;
    const durationsMs = this.#durationsMs;
    const queue = this.#queue;
    this.#reset();
    for (const { node, durationMs, distanceMeters } of seeds) {
      if (durationMs < durationsMs[node]) {
        this.#reach(node, durationMs, distanceMeters, NO_ARC);
        queue.push(node, durationMs + (goal?.getRemainingMs(node) ?? 0));
      }
    }

    let boundMs = maxDurationMs;
    while (queue.length > 0 && queue.values[0] <= boundMs) {
      const node = queue.ids[0];
      queue.pop();
      if (this.#isSettled[node]) {
        continue;
      }
      this.#isSettled[node] = 1;
      if (goal) {
        boundMs = Math.min(boundMs, durationsMs[node] + goal.getFinalMs(node));
      }
      for (let offset = arcOffsets[node]; offset < arcOffsets[node + 1]; offset++) {
        const arc = arcs[offset];
        const head = heads[arc];
        const durationMs = durationsMs[node] + costs[arc];
        if (durationMs < durationsMs[head]) {
          this.#reach(
            head,
            durationMs,
            this.#distancesMeters[node] + this.#graph.getLengthMeters(arc),
            arc,
          );
          // No path continues through a dead end, which many driveways and cul-de-sacs are.
          if (goal || arcOffsets[head + 1] - arcOffsets[head] > 1) {
            queue.push(head, durationMs + (goal ? goal.getRemainingMs(head) : 0));
          }
        }
      }
    }
  }

  /** Returns Infinity for a node that the search did not reach. */
  getDurationMs(node: number): number {
    return this.#durationsMs[node];
  }

  getDistanceMeters(node: number): number {
    return this.#distancesMeters[node];
  }

  /** Returns the seed's node and the arcs of the shortest path to `endNode`. */
  tracePath(endNode: number): { startNode: number; arcs: number[] } {
    const arcs: number[] = [];
    let node = endNode;
    while (this.#parentArcs[node] !== NO_ARC) {
      arcs.push(this.#parentArcs[node]);
      node = this.#graph.getTail(this.#parentArcs[node]);
    }
    return { startNode: node, arcs: arcs.reverse() };
  }

  #reach(node: number, durationMs: number, distanceMeters: number, parentArc: number): void {
    if (this.#durationsMs[node] === Infinity) {
      this.#reachedNodes[this.#reachedCount++] = node;
    }
    this.#durationsMs[node] = durationMs;
    this.#distancesMeters[node] = distanceMeters;
    this.#parentArcs[node] = parentArc;
  }

  #reset(): void {
    for (let index = 0; index < this.#reachedCount; index++) {
      this.#durationsMs[this.#reachedNodes[index]] = Infinity;
      this.#isSettled[this.#reachedNodes[index]] = 0;
    }
    this.#reachedCount = 0;
    this.#queue.clear();
  }
}
