import { isDeepStrictEqual } from 'node:util';

import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { listRegionLots } from '../lots/queries.ts';
import { getProgramDate } from '../program/getProgramDate.ts';
import { coalesceRuns } from './coalesceRuns.ts';
import { listActiveFiles } from './files/queries.ts';
import { closeIndexes, type Indexes, loadIndexes } from './loadIndexes.ts';
import type { Region } from './region.ts';
import { selectServedFiles, summarizeFiles } from './selectServedFiles.ts';
import type { RegionFile } from './tables.ts';
import type { LotSnapshot } from './workers/indexTask.ts';
import { shareValue } from './workers/sharedValue.ts';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type RegionDependencies = Pick<
  AppDependencies,
  'clock' | 'config' | 'database' | 'events' | 'fileParser' | 'logger'
>;

function listIds(files: RegionFile[]): number[] {
  return files.map((file) => file.id);
}

/** Starts to load the active files and the lots, and follows every later change to them. */
export function openRegion(dependencies: RegionDependencies): Region {
  const { database, events, logger } = dependencies;
  const closing = new AbortController();
  const listeners: (() => void)[] = [];
  let lotSnapshot: LotSnapshot = { version: 0, lots: shareValue([]) };
  let indexes: Indexes | undefined;
  let retryTimer: NodeJS.Timeout | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const refreshLots = coalesceRuns(async () => {
    closing.signal.throwIfAborted();
    const lots = shareValue(await listRegionLots(database));
    if (!Buffer.from(lots).equals(Buffer.from(lotSnapshot.lots))) {
      lotSnapshot = { version: lotSnapshot.version + 1, lots };
      listeners.forEach((listener) => listener());
    }
  });

  const refreshFiles = coalesceRuns(async () => {
    closing.signal.throwIfAborted();
    const today = getProgramDate(dependencies);
    const files = selectServedFiles(await listActiveFiles(database), today);
    if (indexes && isDeepStrictEqual(listIds(files), listIds(indexes.files))) {
      return;
    }
    const context = { ...dependencies, getLotSnapshot: () => lotSnapshot, signal: closing.signal };
    const previousIndexes = indexes;
    indexes = await loadIndexes(context, files, previousIndexes);
    listeners.forEach((listener) => listener());
    logger.info({ fileIds: listIds(files) }, 'Region loaded');
    await closeIndexes(previousIndexes);
  });

  async function refresh(): Promise<void> {
    await refreshLots();
    await refreshFiles();
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  function refreshInBackground(): void {
    refresh().catch((error: unknown) => {
      if (!closing.signal.aborted) {
        logger.error({ err: error, retryDelayMs }, 'Region failed to load');
        clearTimeout(retryTimer);
        retryTimer = setTimeout(refreshInBackground, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    });
  }

  function getIndexes(): Indexes {
    if (!indexes) {
      throw new ApiError(503, 'starting', 'The server is loading its data.');
    }
    return indexes;
  }

  events.subscribe('regionChanged', refreshInBackground);
  events.subscribe('lotsChanged', refreshInBackground);
  refreshInBackground();

  return {
    planTrip: async (query) => getIndexes().tripPool.run('planTrip', query),
    listLotRoutes: async (nowMs) => getIndexes().tripPool.run('listLotRoutes', nowMs),
    listLotDepartures: async (lotId, nowMs) =>
      getIndexes().tripPool.run('listLotDepartures', lotId, nowMs),
    searchPlaces: async (query, near) => getIndexes().placePool.run('searchPlaces', query, near),
    reverseGeocode: async (coordinate) => getIndexes().placePool.run('reverseGeocode', coordinate),
    getBasemapJson: async (bbox, zoom) => getIndexes().placePool.run('getBasemapJson', bbox, zoom),
    getSummary: () => summarizeFiles(indexes?.files ?? []),
    isLoaded: () => indexes !== undefined,
    onChange: (listener) => void listeners.push(listener),
    refresh,
    async close() {
      closing.abort();
      clearTimeout(retryTimer);
      // Each waits for the run in progress, then rejects because the region is closing.
      await Promise.allSettled([refreshLots(), refreshFiles()]);
      await closeIndexes(indexes);
    },
  };
}
