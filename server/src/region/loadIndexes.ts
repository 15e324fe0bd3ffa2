import type { AddressData } from '../addresses/addressData.ts';
import type { AppDependencies } from '../dependencies.ts';
import type { Feed } from '../gtfs/feed.ts';
import type { StreetData } from '../streets/streetData.ts';
import { readFileBytes } from './files/queries.ts';
import type { RegionFileKind } from './files/regionFile.ts';
import type { RegionFile } from './tables.ts';
import { buildPlaceIndex, type PlaceQueries } from './workers/buildPlaceIndex.ts';
import { buildTripIndex, type TripQueries } from './workers/buildTripIndex.ts';
import { createInlinePool, type IndexPool, startThreadedPool } from './workers/indexPool.ts';
import type { LotSnapshot } from './workers/indexTask.ts';
import type { SharedValue } from './workers/sharedValue.ts';

export interface LoadContext extends Pick<
  AppDependencies,
  'config' | 'database' | 'fileParser' | 'logger'
> {
  getLotSnapshot: () => LotSnapshot;
  signal: AbortSignal;
}

/** Trips and places have separate threads, so that a burst of trips does not delay a search. */
export interface Indexes {
  files: RegionFile[];
  dataByFileId: Map<number, SharedValue<unknown>>;
  tripPool: IndexPool<TripQueries>;
  placePool: IndexPool<PlaceQueries>;
}

export async function loadIndexes(
  { config, database, fileParser, logger, getLotSnapshot, signal }: LoadContext,
  files: RegionFile[],
  previousIndexes: Indexes | undefined,
): Promise<Indexes> {
  const dataByFileId = new Map<number, SharedValue<unknown>>();
  for (const file of files) {
    const data =
      previousIndexes?.dataByFileId.get(file.id) ??
      (await fileParser.parse(file, () => readFileBytes(database, file))).data;
    dataByFileId.set(file.id, data);
  }
  const listData = <Data>(kind: RegionFileKind) =>
    files
      .filter((file) => file.kind === kind)
      .map((file) => dataByFileId.get(file.id) as SharedValue<Data>);
  const streets = listData<StreetData>('streets').at(0);
  const onThreadError = (error: Error) => logger.error({ err: error }, 'Region thread failed');
  const poolOptions = { getLotSnapshot, onThreadError, signal };

  const tripSources = { feeds: listData<Feed>('schedule'), streets };
  const tripPool =
    tripSources.feeds.length === 0 && !streets
      ? createInlinePool(() => buildTripIndex(tripSources), getLotSnapshot)
      : await startThreadedPool<TripQueries>({
          ...poolOptions,
          workerUrl: new URL('workers/tripWorker', import.meta.url),
          sources: tripSources,
          threadCount: config.plannerThreadCount,
          slowQueryNames: ['planTrip'],
        });

  try {
    const stops = await tripPool.run('shareServedStops');
    const placeSources = { stops, streets, addresses: listData<AddressData>('addresses').at(0) };
    const placePool =
      files.length === 0
        ? createInlinePool(() => buildPlaceIndex(placeSources), getLotSnapshot)
        : await startThreadedPool<PlaceQueries>({
            ...poolOptions,
            workerUrl: new URL('workers/placeWorker', import.meta.url),
            sources: placeSources,
            threadCount: 1,
            slowQueryNames: ['getBasemapJson'],
          });
    return { files, dataByFileId, tripPool, placePool };
  } catch (error) {
    await tripPool.close();
    throw error;
  }
}

export async function closeIndexes(indexes: Indexes | undefined): Promise<void> {
  await Promise.all([indexes?.tripPool.close(), indexes?.placePool.close()]);
}
