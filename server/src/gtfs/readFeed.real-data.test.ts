import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { readFeed } from './readFeed.ts';
import { expectConsistentFeed } from './testing/expectConsistentFeed.ts';

test.each([
  ['richmond/gtfs.zip', 1596, '2026-10-28'],
  ['portland/gtfs.zip', 7314, '2009-09-23'],
  ['gtfs/grtc_2026-07-12.zip', 1596, '2026-07-22'],
  ['gtfs/wmata.zip', 10_419, '2018-04-25'],
  ['gtfs/sao_paulo_sptrans.zip', 20_922, '2019-05-08'],
  ['gtfs/barta.zip', 911, '2021-05-05'],
  ['gtfs/amtrak.zip', 672, '2022-01-12'],
  ['gtfs/kanawha_valley.zip', 788, '2023-02-22'],
])('reads %s, with %i stops and service on %s', async (fileName, stopCount, serviceDate) => {
  const bytes = await readFile(join(process.env.REAL_DATA_DIRECTORY!, fileName));

  const feed = await readFeed(bytes, fileName);

  expectConsistentFeed(feed);
  expect(feed.stops).toHaveLength(stopCount);
  expect(feed.firstServiceDate <= serviceDate && serviceDate <= feed.lastServiceDate).toBe(true);
});
