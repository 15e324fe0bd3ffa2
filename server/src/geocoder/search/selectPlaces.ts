import FlatQueue from 'flatqueue';

import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import type { Place } from '../contract.ts';
import { getDistancePenalty, MAX_PENALTY_GAP } from '../penalties.ts';
import type { Word } from '../text/parseStreetName.ts';
import type { Candidate } from './candidate.ts';

/** Results with the same words that are nearer to each other than this are one place. */
const MAX_DUPLICATE_METERS = { address: 150, street: 3000, intersection: 300 };
/** Within this distance, a rider could not tell two rows with the same text apart. */
const MAX_SAME_TEXT_METERS = 10_000;

interface Result {
  place: Place;
  words: Word[];
}

/** True for `W Franklin` and `W Franklin St`, but not for `E Broad St` and `W Broad St`. */
function isShortFormOf(shortWords: Word[], fullWords: Word[]): boolean {
  const isIn = (words: Word[], { term, role }: Word) =>
    words.some((word) => word.term === term && word.role === role);
  return (
    shortWords.every((word) => isIn(fullWords, word)) &&
    fullWords.every((word) => word.role !== 'base' || isIn(shortWords, word))
  );
}

function isDuplicate(first: Result, second: Result): boolean {
  const { kind, label, detail } = first.place;
  if (kind !== second.place.kind || kind === 'stop' || kind === 'lot') {
    return first.place === second.place;
  }
  const distanceMeters = getDistanceMeters(first.place, second.place);
  if (label === second.place.label && detail === second.place.detail) {
    return distanceMeters < MAX_SAME_TEXT_METERS;
  }
  const isSameName =
    isShortFormOf(first.words, second.words) || isShortFormOf(second.words, first.words);
  return isSameName && distanceMeters < MAX_DUPLICATE_METERS[kind];
}

/** Returns the best distinct candidates. Of two spellings of a place, the fuller one is kept. */
export function selectPlaces(
  candidates: Candidate[],
  near: Coordinate | undefined,
  maxCount: number,
): Place[] {
  const maxPenalty = getMinPenalty(candidates) + MAX_PENALTY_GAP;
  const queue = new FlatQueue<Candidate>();
  for (const candidate of candidates.filter(({ penalty }) => penalty <= maxPenalty)) {
    const distancePenalty = near ? getDistancePenalty(getDistanceMeters(near, candidate.point)) : 0;
    queue.push(candidate, candidate.penalty + distancePenalty);
  }

  const results: Result[] = [];
  for (let next = queue.pop(); next && results.length < maxCount; next = queue.pop()) {
    const result = { place: next.createPlace(), words: next.words };
    const index = results.findIndex((each) => isDuplicate(each, result));
    if (index === -1) {
      results.push(result);
    } else if (result.words.length > results[index].words.length) {
      results[index] = result;
    }
  }
  return results.map(({ place }) => place);
}

export function getMinPenalty(candidates: Candidate[]): number {
  return candidates.reduce((min, { penalty }) => Math.min(min, penalty), Infinity);
}
