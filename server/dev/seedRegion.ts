import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { readInvocationDirectory } from '../src/config.ts';
import { connectClient } from '../src/db/connectClient.ts';
import { publishEvent } from '../src/db/events.ts';
import type { AppDependencies } from '../src/dependencies.ts';
import { lots } from '../src/lots/tables.ts';
import { changeFiles, listActiveFiles } from '../src/region/files/queries.ts';
import { importRegionDirectory } from '../src/region/importRegionDirectory.ts';
import {
  listRegionDirectory,
  type RegionDirectoryEntry,
} from '../src/region/listRegionDirectory.ts';
import { regionFiles } from '../src/region/tables.ts';
import { writeSampleRegion } from './sample-region/writeSampleRegion.ts';

const SAMPLE_SOURCE = 'sample';

async function replaceRegion(dependencies: AppDependencies, entries: RegionDirectoryEntry[]) {
  await changeFiles(dependencies.database, async (transaction) => {
    await transaction.delete(regionFiles);
    await transaction.delete(lots);
    await publishEvent(transaction, 'lotsChanged');
  });
  await importRegionDirectory(dependencies, entries);
}

async function replaceWithSampleRegion(dependencies: AppDependencies): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'lotline-sample-'));
  try {
    await writeSampleRegion(directory);
    await replaceRegion(dependencies, await listRegionDirectory(directory));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/**
 * Imports `regionDirectory`, or the sample region without one, in place of the region and lots in
 * the database. It does so once for each source, so that edits and uploads survive a restart.
 */
export async function seedRegion(dependencies: AppDependencies, regionDirectory?: string) {
  const entries = regionDirectory
    ? await listRegionDirectory(resolve(readInvocationDirectory(), regionDirectory))
    : undefined;
  const source = entries ? JSON.stringify(entries) : SAMPLE_SOURCE;

  const client = await connectClient(dependencies.config.databaseUrl);
  try {
    await client.query("select pg_advisory_lock(hashtext('dev region seed'))");
    await client.query('create table if not exists dev_region_seed (source text not null)');
    const { rows } = await client.query<{ source: string }>('select source from dev_region_seed');
    const hasOwnRegion =
      rows.length === 0 && !entries && (await listActiveFiles(dependencies.database)).length > 0;
    if (rows.at(0)?.source !== source && !hasOwnRegion) {
      // An interrupted seed leaves an empty source, which differs from every real one.
      await client.query("delete from dev_region_seed; insert into dev_region_seed values ('')");
      await (entries
        ? replaceRegion(dependencies, entries)
        : replaceWithSampleRegion(dependencies));
      await client.query('update dev_region_seed set source = $1', [source]);
    }
  } finally {
    await client.end();
  }
  await dependencies.region.refresh();
}
