/**
 * Results are ranked by the sum of their penalties, lowest first. About 0.1 only breaks a tie, and
 * about 1 means that the rider may have meant something else.
 */
export const PENALTY = {
  // A token of the query against a word of a name.
  unfinishedLastWord: 0.3,
  suffixAsUnfinishedWord: 0.9,
  shortenedWord: 0.6,
  letterForCompassWord: 0.3,
  typo: 1.2,
  differentSpacing: 0.3,

  // A word of the name that the query lacks.
  omittedBaseWord: 0.45,
  omittedFirstWord: 0.1,
  omittedDirectional: 0.05,
  omittedSuffix: 0.02,

  // A modifier of the query that the name lacks, or has in another value.
  extraModifier: 0.4,
  conflictingModifier: 1.2,

  // Trailing words read as a city and a state.
  knownLocality: 0.1,
  unknownLocality: 0.5,
  unknownLocalityWord: 0.2,
  otherCity: 0.6,

  // How a house number was located.
  numberInRange: 0.1,
  interpolatedNumber: 0.35,
  missingNumber: 0.9,

  // The kind of result. Lots come first because the app is about them.
  lot: -0.4,
  lotByIntersection: 0.3,
  intersection: 0.05,
  intersectionWithoutSeparator: 0.2,
  stop: 0.2,
  /** Divided among a street's points, so that a long street precedes a misspelled stray address. */
  smallStreet: 0.3,
};

/** Names whose penalties differ by less than this match equally well. */
export const TIE_PENALTY = 0.2;
/** Results that are this much worse than the best are noise. */
export const MAX_PENALTY_GAP = 1.05;
/** Allows one typo, but not three. */
export const MAX_NAME_PENALTY = 2.7;

/** Grows by the same amount with each doubling of the distance, and stays below a typo's penalty. */
export function getDistancePenalty(distanceMeters: number): number {
  return 0.12 * Math.log2(1 + Math.min(distanceMeters, 200_000) / 2000);
}
