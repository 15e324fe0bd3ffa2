import type { Coordinate } from '../../lib/coordinate.ts';
import { BoxIndex } from '../BoxIndex.ts';
import {
  getBounds,
  getBoundsAround,
  getLengthMeters,
  projectPoint,
  type Projection,
} from '../geometry.ts';
import {
  getEdgeCount,
  getEdgePoints,
  getRoadClass,
  hasWayFlag,
  WayFlag,
  type StreetData,
} from '../streetData.ts';
import type { BarrierIndex } from './BarrierIndex.ts';

/** Street data does not cover a point that is farther than this from every usable street. */
const MAX_SNAP_METERS = 400;
const SEARCH_RADII_METERS = [60, 160, MAX_SNAP_METERS];
/** Within this distance of its center line, a point is on the street itself. */
const STREET_HALF_WIDTH_METERS = 15;
/** The nearest edge can be a dead-end parking aisle, so edges almost as near also count. */
const ANCHOR_TOLERANCE_METERS = 25;
const MAX_ANCHOR_COUNT = 4;

/** A position on an edge at which a trip can enter or leave the streets. */
export interface Anchor extends Projection {
  edgeIndex: number;
  /** Along the edge, from its start. */
  offsetMeters: number;
}

export interface SnappedPoint {
  coordinate: Coordinate;
  /** Nearest first. Empty if no usable street can be reached from the point. */
  anchors: Anchor[];
  /** True if usable streets are near, but water or a motorway separates the point from all. */
  isEnclosed: boolean;
}

type Candidate = Projection & { edgeIndex: number };

/** Finds where a point joins the streets. */
export class Snapper {
  readonly #streets: StreetData;
  readonly #barriers: BarrierIndex;
  readonly #edgeIndex: BoxIndex;

  constructor(streets: StreetData, barriers: BarrierIndex) {
    this.#streets = streets;
    this.#barriers = barriers;
    this.#edgeIndex = new BoxIndex(getEdgeCount(streets), (edge) =>
      getBounds(getEdgePoints(streets, edge)),
    );
  }

  snapPoint(coordinate: Coordinate, isUsable: (edgeIndex: number) => boolean): SnappedPoint {
    let candidates: Candidate[] = [];
    let anchors: Anchor[] = [];
    for (const radiusMeters of SEARCH_RADII_METERS) {
      candidates = this.#listCandidates(coordinate, radiusMeters, isUsable);
      anchors = this.#selectAnchors(
        coordinate,
        candidates.filter(({ edgeIndex }) => !this.#isMotorway(edgeIndex)),
      );
      if (
        anchors.length > 0 &&
        anchors[0].distanceMeters + ANCHOR_TOLERANCE_METERS <= radiusMeters
      ) {
        break;
      }
    }
    // Starting or ending on a motorway forces a long detour, so it is the last resort.
    if (anchors.length === 0) {
      anchors = this.#selectAnchors(coordinate, candidates);
    }
    return { coordinate, anchors, isEnclosed: candidates.length > 0 && anchors.length === 0 };
  }

  /** Returns the nearest position of each usable edge within the radius, nearest first. */
  #listCandidates(
    point: Coordinate,
    radiusMeters: number,
    isUsable: (edgeIndex: number) => boolean,
  ): Candidate[] {
    return this.#edgeIndex
      .search(getBoundsAround(point, radiusMeters))
      .filter(isUsable)
      .map((edgeIndex) => ({
        edgeIndex,
        ...projectPoint(getEdgePoints(this.#streets, edgeIndex), point),
      }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort((first, second) => first.distanceMeters - second.distanceMeters);
  }

  #selectAnchors(point: Coordinate, candidates: Candidate[]): Anchor[] {
    const anchors: Anchor[] = [];
    for (const candidate of candidates) {
      const maxMeters = (anchors[0]?.distanceMeters ?? Infinity) + ANCHOR_TOLERANCE_METERS;
      if (anchors.length === MAX_ANCHOR_COUNT || candidate.distanceMeters > maxMeters) {
        break;
      }
      if (this.#isAccessible(point, candidate)) {
        anchors.push({ offsetMeters: this.#getOffsetMeters(candidate), ...candidate });
      }
    }
    return anchors;
  }

  #isMotorway(edgeIndex: number): boolean {
    const roadClass = getRoadClass(this.#streets, this.#streets.edges.wayIndexes[edgeIndex]);
    return roadClass === 'motorway' || roadClass === 'ramp';
  }

  /** Nobody enters a motorway, a bridge or a tunnel from beside it. */
  #isAccessible(point: Coordinate, { edgeIndex, coordinate, distanceMeters }: Candidate): boolean {
    const wayIndex = this.#streets.edges.wayIndexes[edgeIndex];
    const hasLimitedAccess =
      this.#isMotorway(edgeIndex) || hasWayFlag(this.#streets, wayIndex, WayFlag.gradeSeparated);
    return (
      distanceMeters <= STREET_HALF_WIDTH_METERS ||
      (!hasLimitedAccess && !this.#barriers.isObstructed(point, coordinate))
    );
  }

  #getOffsetMeters({ edgeIndex, pointIndex, fraction }: Candidate): number {
    const points = getEdgePoints(this.#streets, edgeIndex);
    const segmentMeters = getLengthMeters(points.subarray(2 * pointIndex), 1);
    const offsetMeters = getLengthMeters(points, pointIndex) + fraction * segmentMeters;
    return Math.min(offsetMeters, this.#streets.edges.lengthsMeters[edgeIndex]);
  }
}
