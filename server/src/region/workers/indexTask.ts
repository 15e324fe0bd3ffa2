import type { GeocoderLot } from '../../geocoder/geocoder.ts';
import type { PlannerLot } from '../../planner/types.ts';
import { readSharedValue, type SharedValue } from './sharedValue.ts';

export type RegionLot = PlannerLot & GeocoderLot;

export interface LotSnapshot {
  version: number;
  lots: SharedValue<RegionLot[]>;
}

export type IndexQueries = Record<string, (...parameters: never[]) => unknown>;

/** In-memory structures that are built once per thread, and the queries that they answer. */
export interface Index<Queries extends IndexQueries> {
  setLots(lots: RegionLot[]): void;
  queries: Queries;
}

/** Every task carries the lots, so that no thread, even a replacement, can miss a change. */
export interface IndexTask {
  lotSnapshot: LotSnapshot;
  /** Absent if the task only builds the index. */
  query?: { name: string; parameters: unknown[] };
}

/** Returns a function that runs tasks. The first task builds the index. */
export function createTaskRunner(buildIndex: () => Index<IndexQueries>) {
  let index: Index<IndexQueries> | undefined;
  let lotsVersion: number | undefined;

  return function runTask({ lotSnapshot, query }: IndexTask): unknown {
    index ??= buildIndex();
    if (lotSnapshot.version !== lotsVersion) {
      index.setLots(readSharedValue(lotSnapshot.lots));
      lotsVersion = lotSnapshot.version;
    }
    return query && index.queries[query.name](...(query.parameters as never[]));
  };
}
