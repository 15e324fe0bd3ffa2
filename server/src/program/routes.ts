import { avg, eq } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createResponseCache } from '../http/responseCache.ts';
import { createRouter } from '../http/router.ts';
import type { Coordinate } from '../lib/coordinate.ts';
import { lots } from '../lots/tables.ts';
import { getProgramRoute } from './contract.ts';
import { getProgramDetails } from './details.ts';

async function findCenterOfLots(database: Queryable): Promise<Coordinate | null> {
  const [{ lat, lng }] = await database
    .select({ lat: avg(lots.lat), lng: avg(lots.lng) })
    .from(lots)
    .where(eq(lots.active, true));
  return lat === null ? null : { lat: Number(lat), lng: Number(lng) };
}

export function createProgramRoutes(dependencies: AppDependencies) {
  const { config, database, region } = dependencies;
  const cache = createResponseCache(dependencies, ['programChanged', 'lotsChanged']);
  region.onChange(cache.clear);

  async function loadProgram() {
    const { name, description, phone, email, website } = await getProgramDetails(database);
    const { mapCenter, transitAgencies } = region.getSummary();
    return {
      value: {
        name,
        description,
        contact: { phone, email, website },
        timeZone: config.timeZone,
        mapCenter: mapCenter ?? (await findCenterOfLots(database)),
        transitAgencies,
      },
    };
  }

  return createRouter().openapi(getProgramRoute, (context) => cache.respond(context, loadProgram));
}
