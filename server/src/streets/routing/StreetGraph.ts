import { getPointCount } from '../geometry.ts';
import { getEdgeCount, type StreetData } from '../streetData.ts';

/** An arc is an edge in one direction: `2 * edgeIndex` forward, `2 * edgeIndex + 1` backward. */
export function getArc(edgeIndex: number, isForward: boolean): number {
  return 2 * edgeIndex + (isForward ? 0 : 1);
}

export function getEdgeIndex(arc: number): number {
  return arc >> 1;
}

export function isForwardArc(arc: number): boolean {
  return (arc & 1) === 0;
}

export function getOppositeArc(arc: number): number {
  return arc ^ 1;
}

/** The adjacency lists of the streets. Every edge has both arcs; costs tell which are allowed. */
export class StreetGraph {
  readonly streets: StreetData;
  readonly nodeCount: number;
  readonly arcCount: number;
  /** The node at which each arc ends. */
  readonly heads: Uint32Array;
  /** The arcs that leave node `i` are `arcs[arcOffsets[i]]` up to `arcs[arcOffsets[i + 1] - 1]`. */
  readonly arcs: Uint32Array;
  readonly arcOffsets: Uint32Array;

  constructor(streets: StreetData) {
    const { startNodes, endNodes } = streets.edges;
    this.streets = streets;
    this.nodeCount = getPointCount(streets.nodes);
    this.arcCount = 2 * getEdgeCount(streets);
    this.heads = new Uint32Array(this.arcCount).map(
      (_, arc) => (isForwardArc(arc) ? endNodes : startNodes)[getEdgeIndex(arc)],
    );

    this.arcOffsets = new Uint32Array(this.nodeCount + 1);
    for (let arc = 0; arc < this.arcCount; arc++) {
      this.arcOffsets[this.getTail(arc) + 1]++;
    }
    for (let node = 0; node < this.nodeCount; node++) {
      this.arcOffsets[node + 1] += this.arcOffsets[node];
    }
    this.arcs = new Uint32Array(this.arcCount);
    const nextOffsets = this.arcOffsets.slice();
    for (let arc = 0; arc < this.arcCount; arc++) {
      this.arcs[nextOffsets[this.getTail(arc)]++] = arc;
    }
  }

  /** Returns the node at which `arc` starts. */
  getTail(arc: number): number {
    return this.heads[getOppositeArc(arc)];
  }

  getLengthMeters(arc: number): number {
    return this.streets.edges.lengthsMeters[getEdgeIndex(arc)];
  }
}
