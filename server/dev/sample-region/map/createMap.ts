import type { Random } from '../random.ts';
import { addArterials } from './arterials.ts';
import { addMotorways } from './motorways.ts';
import { createNameGenerator } from './names.ts';
import { addCollectors, addResidentialStreets } from './neighborhoods.ts';
import { addNeighborhoodParks, addRiverTrail } from './parks.ts';
import { StreetNetwork } from './StreetNetwork.ts';
import { createTerrain } from './terrain.ts';
import type { Site } from './traceStreet.ts';

/** Builds the map from the largest features to the smallest; each layer avoids the earlier ones. */
export function createMap(random: Random): Site {
  const site = { network: new StreetNetwork(), terrain: createTerrain(random), random };
  const createName = createNameGenerator(random);
  addArterials(site.network);
  addMotorways(site.network);
  addCollectors(site, createName);
  addNeighborhoodParks(site, createName);
  addResidentialStreets(site, createName);
  addRiverTrail(site.network);
  return site;
}
