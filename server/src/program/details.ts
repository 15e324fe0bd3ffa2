import type { Queryable } from '../db/database.ts';
import { programDetails } from './tables.ts';

export const DEFAULT_DETAILS: typeof programDetails.$inferSelect = {
  id: 'details',
  name: 'Park Ride Transit',
  description:
    'We help commuters leave the car behind for part of the way, with Park and Ride lots, transit, carpools and vanpools.',
  phone: null,
  email: null,
  website: null,
  version: 1,
};

export async function getProgramDetails(database: Queryable) {
  const [details = DEFAULT_DETAILS] = await database.select().from(programDetails);
  return details;
}
