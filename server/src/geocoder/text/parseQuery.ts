import { PENALTY } from '../penalties.ts';
import { DIRECTIONAL_BY_SPELLING, SUFFIX_BY_SPELLING } from './spellings.ts';
import { STATE_SPELLINGS } from './states.ts';
import { INTERSECTION_SEPARATOR, normalizeText, tokenize } from './tokenize.ts';

/** More than any address has. It bounds the work of one query. */
const MAX_TOKEN_COUNT = 14;
const MAX_LOCALITY_TOKEN_COUNT = 3;

/** `900`, `900B`, `900-904`, `900 1/2` or `900broad`, but not `9th`. */
const HOUSE_NUMBER =
  /^#?(\d{1,8})(?!\d|(?:st|nd|rd|th)\b)(?:[a-z]\b)?(?: ?- ?\d+\b)?(?: ?\d[/⁄]\d)?/;
/** `block of`, or the `b` of `900 b broad st`. Not a directional, and not the name of `900 b st`. */
const NUMBER_QUALIFIER = /^ (?:block(?: of)?|[a-df-m](?! (?:st|street|ave|avenue)\b)) (?=\S+ \S)/;
const UNIT =
  /(?<=\S)(?: ?# ?[\w-]*| (?:apt|apartment|unit|suite|bldg)\b\.? ?#? ?[\w-]*| (?:ste|fl|floor|rm|room)\b\.? ?(?:[a-z]?-?\d{1,4}[a-z]?|[a-z])\b)/g;
const ZIP_CODE_AND_COUNTRY = /(?<=\S)(?: \d{5}(?:-\d{4})?)?(?: usa| united states)?$/;

/** One reading of the query's words, with or without those that could be a city and a state. */
export interface Reading {
  /** The tokens of one name, or of the two streets of an intersection. */
  parts: string[][];
  /** A normalized city of the region, possibly unfinished, or else an empty string. */
  city: string;
  /** True if the last token ends the query, so that the rider may still be typing it. */
  isOpenEnded: boolean;
  penalty: number;
}

export interface ParsedQuery {
  /** The readings of the whole query as a name. */
  nameReadings: Reading[];
  /** If the query starts with a number, that number and the readings of the rest as a street. */
  address?: { houseNumber: number; streetReadings: Reading[] };
}

function removeState(tokens: string[]): string[] {
  const length = [3, 2, 1].find((count) => STATE_SPELLINGS.has(tokens.slice(-count).join(' ')));
  return length ? tokens.slice(0, -length) : tokens;
}

function getCity(localityTokens: string[], cities: string[]): string {
  const spellings = [localityTokens, removeState(localityTokens)].map((tokens) => tokens.join(' '));
  return spellings.find((spelling) => cities.some((city) => city.startsWith(spelling))) ?? '';
}

function endsWithSuffix(tokens: string[]): boolean {
  const suffixIndex = tokens.length - (DIRECTIONAL_BY_SPELLING.has(tokens.at(-1) ?? '') ? 2 : 1);
  return suffixIndex > 0 && SUFFIX_BY_SPELLING.has(tokens[suffixIndex]);
}

/** Returns the penalty for reading `tail` as a city and state, or undefined if it is none. */
function findLocalityPenalty(head: string[], tail: string[], cities: string[]): number | undefined {
  const cityTokens = removeState(tail);
  const city = cityTokens.join(' ');
  const hasState = cityTokens.length < tail.length;
  const isAfterSuffix = endsWithSuffix(head);
  if (
    city !== '' &&
    cities.some((each) => each === city || (isAfterSuffix && each.startsWith(city)))
  ) {
    return PENALTY.knownLocality;
  }
  const startsWithSuffix = city !== '' && SUFFIX_BY_SPELLING.has(tail[0]);
  const isPlausible =
    cityTokens.length <= MAX_LOCALITY_TOKEN_COUNT &&
    (isAfterSuffix || (hasState && !startsWithSuffix));
  return isPlausible
    ? PENALTY.unknownLocality + cityTokens.length * PENALTY.unknownLocalityWord
    : undefined;
}

function listReadings(text: string, cityAfterComma: string, cities: string[]): Reading[] {
  const parts = text
    .split(INTERSECTION_SEPARATOR, MAX_TOKEN_COUNT)
    .map((part) => tokenize(part).slice(0, MAX_TOKEN_COUNT));
  const readings: Reading[] = [{ parts, city: cityAfterComma, isOpenEnded: true, penalty: 0 }];
  const lastPart = parts[parts.length - 1];
  for (let length = lastPart.length - 1; length > 0; length--) {
    const [head, tail] = [lastPart.slice(0, length), lastPart.slice(length)];
    const penalty = findLocalityPenalty(head, tail, cities);
    if (penalty !== undefined) {
      readings.push({
        parts: parts.with(-1, head),
        city: cityAfterComma || getCity(tail, cities),
        isOpenEnded: false,
        penalty,
      });
    }
  }
  return readings;
}

/** `cities` are the region's normalized city names. */
export function parseQuery(query: string, cities: string[]): ParsedQuery {
  const [name = '', ...localities] = normalizeText(query)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(\d+),/, '$1 ')
    .replace(UNIT, '')
    .replace(ZIP_CODE_AND_COUNTRY, '')
    .split(',')
    .filter((segment) => segment.trim() !== '');
  const city = getCity(tokenize(localities[0] ?? ''), cities);

  const numberMatch = HOUSE_NUMBER.exec(name);
  const street = name.slice(numberMatch?.[0].length).replace(NUMBER_QUALIFIER, '');
  return {
    nameReadings: listReadings(name, city, cities),
    address: numberMatch
      ? { houseNumber: Number(numberMatch[1]), streetReadings: listReadings(street, city, cities) }
      : undefined,
  };
}
