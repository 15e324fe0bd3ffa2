import { getDistanceMeters, type Coordinate } from '../../lib/coordinate.ts';
import type { Place } from '../contract.ts';
import { PENALTY } from '../penalties.ts';
import type { Gazetteer } from '../sources/Gazetteer.ts';
import type { Landmarks } from '../sources/landmarks.ts';
import { parseQuery, type Reading } from '../text/parseQuery.ts';
import type { Candidate } from './candidate.ts';
import { listAddresses, listIntersections, listLandmarks, listStreets } from './listCandidates.ts';
import { getMinPenalty, selectPlaces } from './selectPlaces.ts';

const MAX_RESULT_COUNT = 8;
/** `e broad st n 9th st` has the most tokens that an intersection needs. */
const MAX_UNSEPARATED_TOKEN_COUNT = 6;
const MAX_RELATED_STOP_METERS = 400;
/** Admits a name that adds a cross street and lacks the modifiers, but not one with a typo. */
const MAX_RELATED_PENALTY = 1.6;

export interface SearchIndexes {
  gazetteer: Gazetteer;
  stops: Landmarks;
  lots: Landmarks;
}

function addPenalty(candidates: Candidate[], penalty: number): Candidate[] {
  candidates.forEach((candidate) => (candidate.penalty += penalty));
  return candidates;
}

function collectCandidates(
  readings: Reading[],
  list: (reading: Reading) => Candidate[],
): Candidate[] {
  return readings.flatMap((reading) => addPenalty(list(reading), reading.penalty));
}

/** Two parts can also be one street's name, such as Town and Country Dr. */
function listStreetsAndIntersections(gazetteer: Gazetteer, reading: Reading): Candidate[] {
  const { parts } = reading;
  const streets = parts.every((tokens) => tokens.length > 0) ? listStreets(gazetteer, reading) : [];
  return parts.length === 2
    ? streets.concat(listIntersections(gazetteer, parts, reading.isOpenEnded))
    : streets;
}

/** Reads `broad 9th` as an intersection by trying each position for the separator. */
function listUnseparatedIntersections(gazetteer: Gazetteer, { parts }: Reading): Candidate[] {
  const [tokens] = parts;
  if (parts.length > 1 || tokens.length > MAX_UNSEPARATED_TOKEN_COUNT) {
    return [];
  }
  const candidates = tokens
    .slice(1)
    .flatMap((_, index) =>
      listIntersections(gazetteer, [tokens.slice(0, index + 1), tokens.slice(index + 1)], true),
    );
  return addPenalty(candidates, PENALTY.intersectionWithoutSeparator);
}

/** Returns the stop beside `address` and the nearest lot, if they are named after its street. */
function listRelatedPlaces(
  { stops, lots }: SearchIndexes,
  address: Place,
  readings: Reading[],
): Place[] {
  const listOnStreet = (landmarks: Landmarks) =>
    collectCandidates(readings, (reading) => listLandmarks(landmarks, reading)).filter(
      ({ penalty }) => penalty <= MAX_RELATED_PENALTY,
    );
  const nearbyStops = listOnStreet(stops).filter(
    ({ point }) => getDistanceMeters(point, address) <= MAX_RELATED_STOP_METERS,
  );
  return [
    ...selectPlaces(nearbyStops, address, 1),
    ...selectPlaces(listOnStreet(lots), address, 1),
  ];
}

export function searchPlaces(
  indexes: SearchIndexes,
  query: string,
  near: Coordinate | undefined,
): Place[] {
  const { gazetteer, stops, lots } = indexes;
  const { nameReadings, address } = parseQuery(query, gazetteer.cityKeys);
  let candidates = collectCandidates(nameReadings, (reading) =>
    listStreetsAndIntersections(gazetteer, reading),
  );
  if (address) {
    const { houseNumber, streetReadings } = address;
    candidates = candidates.concat(
      collectCandidates(streetReadings, (reading) =>
        listAddresses(gazetteer, houseNumber, reading),
      ),
    );
  }
  if (getMinPenalty(candidates) >= PENALTY.typo) {
    candidates = candidates.concat(listUnseparatedIntersections(gazetteer, nameReadings[0]));
  }
  for (const landmarks of [stops, lots]) {
    candidates = candidates.concat(
      collectCandidates(nameReadings, (reading) => listLandmarks(landmarks, reading)),
    );
  }

  const places = selectPlaces(candidates, near, MAX_RESULT_COUNT);
  if (address && places[0]?.kind === 'address' && places.length < MAX_RESULT_COUNT) {
    const relatedPlaces = listRelatedPlaces(indexes, places[0], address.streetReadings);
    return [...new Set([...places, ...relatedPlaces])].slice(0, MAX_RESULT_COUNT);
  }
  return places;
}
