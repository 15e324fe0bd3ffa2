import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';
import { getClamped, type Point } from './geometry.ts';

/** The landmarks are addresses that this seed generates. */
export const SEED = 1907;

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const getFraction = randomLcg(seed);
  const noise = createNoise2D(getFraction);
  return {
    getBetween: (minimum: number, maximum: number) => minimum + getFraction() * (maximum - minimum),
    hasChance: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      getClamped(items, Math.floor(getFraction() * items.length)),
    /** Returns a value from -1 to 1 that varies smoothly over about `scaleMeters`. */
    getNoise: ([x, y]: Point, scaleMeters: number) => noise(x / scaleMeters, y / scaleMeters),
  };
}
