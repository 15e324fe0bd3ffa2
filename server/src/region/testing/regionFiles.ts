import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { SMALL_FEED_FILES } from '../../gtfs/testing/createFeedZip.ts';
import { createSmallFeedZip } from '../../gtfs/testing/readSmallFeed.ts';
import type { RegionFileInput } from '../files/regionFile.ts';

export const LOTS_CSV = 'id,name,intersection,lat,lng\nash,Ash Lot,Ash St & 1st St,39.0005,-78';

/** The small feed, with its one route named `routeName`. Dates are YYYYMMDD. */
export async function createSchedule(
  routeName: string,
  startDate = '20270101',
  endDate = '20270331',
): Promise<RegionFileInput> {
  const bytes = await createSmallFeedZip({
    'routes.txt': ['route_id,route_short_name,route_type', `R,${routeName},3`],
    'calendar.txt': [
      SMALL_FEED_FILES['calendar.txt'].replace('20260101,20261231', `${startDate},${endDate}`),
    ],
  });
  return { kind: 'schedule', fileName: `${routeName}.zip`, bytes };
}

/** Two addresses on `streetName`, by default beside the small feed's stops. */
export function createAddresses(streetName: string, lat = 39.02): RegionFileInput {
  const text = `number,street,lat,lon\n10,${streetName},${lat},-78.001\n20,${streetName},${lat},-77.999`;
  return { kind: 'addresses', fileName: `${streetName}.csv`, bytes: Buffer.from(text) };
}

/** Returns a directory that is removed when the test finishes. */
export async function writeRegionDirectory(files: Record<string, string | Uint8Array>) {
  const directory = await mkdtemp(join(tmpdir(), 'lotline-region-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, contents] of Object.entries(files)) {
    await writeFile(join(directory, fileName), contents);
  }
  return directory;
}
