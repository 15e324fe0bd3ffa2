import { PENALTY, TIE_PENALTY } from '../penalties.ts';
import {
  hasHouseNumber,
  locateAddress,
  locateHouseNumber,
  type HouseLocation,
} from '../sources/addresses.ts';
import type { Gazetteer } from '../sources/Gazetteer.ts';
import type { Landmarks } from '../sources/landmarks.ts';
import { getCrossStreet, type Street } from '../sources/street.ts';
import type { Reading } from '../text/parseQuery.ts';
import { findDirectionalTerm } from '../text/parseStreetName.ts';
import type { NameScore } from '../text/scoreName.ts';
import type { Candidate } from './candidate.ts';

/** If more streets than this match, as for `900 b`, a loose match must have the very number. */
const MAX_INEXACT_STREET_COUNT = 300;

const PENALTY_BY_PRECISION: Record<HouseLocation['precision'], number> = {
  exact: 0,
  range: PENALTY.numberInRange,
  interpolated: PENALTY.interpolatedNumber,
};

function createStreetCandidate(
  gazetteer: Gazetteer,
  street: Street,
  city: string,
  penalty: number,
  note?: string,
): Candidate {
  const middleAddress = street.addressIndexes.at(street.addressIndexes.length >> 1);
  return {
    point: street.center,
    penalty: penalty + gazetteer.getCityPenalty(middleAddress, city),
    words: street.words,
    createPlace: () => gazetteer.createStreetPlace(street, street.center, note),
  };
}

function createAddressCandidate(
  gazetteer: Gazetteer,
  houseNumber: number,
  location: HouseLocation,
  city: string,
  score: NameScore,
): Candidate {
  const street = gazetteer.directory.streetByAddressIndex[location.addressIndex];
  const note = score.isCorrected ? 'Similar street name' : undefined;
  return {
    point: location,
    penalty:
      score.penalty +
      PENALTY_BY_PRECISION[location.precision] +
      gazetteer.getCityPenalty(location.addressIndex, city),
    words: street.words,
    createPlace: () => gazetteer.createAddressPlace(street, houseNumber, location, note),
  };
}

export function listStreets(
  gazetteer: Gazetteer,
  { parts, city, isOpenEnded }: Reading,
): Candidate[] {
  return Array.from(
    gazetteer.streetNames.search(parts.flat(), isOpenEnded),
    ([street, { penalty }]) => createStreetCandidate(gazetteer, street, city, penalty),
  );
}

/** Serves a query that has no street name yet: `900`, or `900 e`. */
function listAddressesByNumber(
  gazetteer: Gazetteer,
  houseNumber: number,
  tokens: string[],
  city: string,
): Candidate[] {
  const { addresses, directory } = gazetteer;
  const directionals = tokens.map(findDirectionalTerm);
  if (directionals.includes(undefined)) {
    return [];
  }
  const score = { penalty: PENALTY.omittedBaseWord, isCorrected: false };
  const candidates: Candidate[] = [];
  const findNext = (start: number) => addresses.houseNumbers.indexOf(houseNumber, start);
  for (let index = findNext(0); index !== -1; index = findNext(index + 1)) {
    const { words } = directory.streetByAddressIndex[index];
    if (directionals.every((directional) => words.some(({ term }) => term === directional))) {
      candidates.push(
        createAddressCandidate(
          gazetteer,
          houseNumber,
          locateAddress(addresses, index, 'exact'),
          city,
          score,
        ),
      );
    }
  }
  return candidates;
}

/**
 * A street on which the number cannot be located is offered as a street, if it matches better than
 * every street that has the number, or if the address file does not cover it.
 */
export function listAddresses(
  gazetteer: Gazetteer,
  houseNumber: number,
  { parts, city, isOpenEnded }: Reading,
): Candidate[] {
  const candidates = listAddressesByNumber(gazetteer, houseNumber, parts.flat(), city);
  const unlocated: [Street, NameScore][] = [];
  let minLocatedPenalty = Infinity;
  const scores = gazetteer.streetNames.search(parts.flat(), isOpenEnded);
  for (const [street, score] of scores) {
    if (
      scores.size > MAX_INEXACT_STREET_COUNT &&
      score.penalty >= TIE_PENALTY &&
      !hasHouseNumber(street, houseNumber)
    ) {
      continue;
    }
    const locations = locateHouseNumber(gazetteer.addresses, street, houseNumber);
    for (const location of locations) {
      candidates.push(createAddressCandidate(gazetteer, houseNumber, location, city, score));
      minLocatedPenalty = Math.min(minLocatedPenalty, score.penalty);
    }
    if (locations.length === 0) {
      unlocated.push([street, score]);
    }
  }

  const note = `Number ${houseNumber} not found`;
  for (const [street, { penalty }] of unlocated) {
    const margin = street.addressIndexes.length === 0 ? -TIE_PENALTY : TIE_PENALTY;
    if (penalty + margin < minLocatedPenalty) {
      candidates.push(
        createStreetCandidate(gazetteer, street, city, penalty + PENALTY.missingNumber, note),
      );
    }
  }
  return candidates;
}

/** An empty `secondTokens` matches every cross street, as the rider has yet to type it. */
export function listIntersections(
  gazetteer: Gazetteer,
  [firstTokens, secondTokens]: string[][],
  isOpenEnded: boolean,
): Candidate[] {
  const firstScores = gazetteer.streetNames.search(firstTokens, false);
  const secondScores = gazetteer.streetNames.search(
    firstScores.size > 0 ? secondTokens : [],
    isOpenEnded,
  );
  const candidates: Candidate[] = [];
  for (const [street, { penalty }] of firstScores) {
    for (const intersection of street.intersections) {
      const crossStreet = getCrossStreet(intersection, street);
      const crossPenalty =
        secondTokens.length === 0
          ? PENALTY.omittedBaseWord
          : secondScores.get(crossStreet)?.penalty;
      if (crossPenalty !== undefined) {
        candidates.push({
          point: intersection,
          penalty: penalty + crossPenalty + PENALTY.intersection,
          words: [...street.words, ...crossStreet.words],
          createPlace: () => gazetteer.createIntersectionPlace(street, crossStreet, intersection),
        });
      }
    }
  }
  return candidates;
}

export function listLandmarks({ names }: Landmarks, { parts, isOpenEnded }: Reading): Candidate[] {
  return Array.from(names.search(parts.flat(), isOpenEnded), ([place, { penalty }]) => ({
    point: place,
    penalty,
    words: [],
    createPlace: () => place,
  }));
}
