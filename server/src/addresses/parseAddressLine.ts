export interface HouseNumberRange {
  houseNumber: number;
  lastHouseNumber: number;
}

export type ParsedAddress =
  | ({ kind: 'address'; street: string } & HouseNumberRange)
  | { kind: 'intersection'; streets: [string, string] };

/** `900`, `3319B`, `700-1400`, `511 - 513`, `2813/2817` or `1400 1/2`, but not `14th`. */
const HOUSE_NUMBER = /^#?(\d{1,8})[a-z]?(?: ?[-/&] ?(\d{1,8})[a-z]?)*(?: \d\/\d|½)?(?![a-z\d])/i;

/** What can follow a street name. Words that also occur in names (`Lot`, `Ste`) need a unit id. */
const STREET_TRAILERS = [
  / (#|(apt|apartment|unit|suite|bldg)\b).*/i,
  / (ste|building|fl|floor|rm|room|lot|spc|tr|trlr)\.? ([a-z]?-?\d|[a-z]\b).*/i,
  / (rear|frnt|bsmt|side|\d{5})$/i,
];

const BLOCK_PREFIX = /^block (of )?(?=\S+ \S)/i;

/** The `A` of `738 A Goodes St`. Not a directional, and not the name of `2501 Q St`. */
const DETACHED_NUMBER_SUFFIX = /^[a-df-hj-m] (?!(st|street|ave|avenue)\b)(?=\S+ \S)/i;

/** A spreadsheet can format the house number 2653 as `2,653`. */
const THOUSANDS_SEPARATOR = /(?<=^\d{1,3})[,.\s'’](?=\d{3}([,.]0+)?$)/;

const INTERSECTION_SEPARATOR = / ?[@&] ?| (?:and|at) /i;

/** Reads the start of `text`. In `227-1`, the lower second number is a unit, not a range. */
export function parseHouseNumber(text: string): HouseNumberRange | undefined {
  const match = HOUSE_NUMBER.exec(text.replace(THOUSANDS_SEPARATOR, ''));
  return match ? toRange(match) : undefined;
}

/**
 * Reads `900 E Broad St Apt 4, Richmond` or `Broad St @ 9th St`. `line` must have single spaces.
 * Returns nothing for a line with neither a house number nor two streets.
 */
export function parseAddressLine(line: string): ParsedAddress | undefined {
  const [text] = line.split(',');
  const match = text.includes('@') ? null : HOUSE_NUMBER.exec(text);
  if (!match) {
    return parseIntersection(text);
  }
  const street = extractStreetName(text.slice(match[0].length));
  return street === '' ? undefined : { kind: 'address', street, ...toRange(match) };
}

function extractStreetName(textAfterNumber: string): string {
  const text = textAfterNumber.replace(/^[ -]+/, '').replace(BLOCK_PREFIX, '');
  return STREET_TRAILERS.reduce((name, trailer) => name.replace(trailer, ''), text)
    .replace(DETACHED_NUMBER_SUFFIX, '')
    .trim();
}

function parseIntersection(text: string): ParsedAddress | undefined {
  const [first, second] = text.split(text.includes('@') ? '@' : INTERSECTION_SEPARATOR);
  const streets: [string, string] = [first.trim(), second?.trim() ?? ''];
  return streets.includes('') ? undefined : { kind: 'intersection', streets };
}

function toRange([, first, last = first]: RegExpExecArray): HouseNumberRange {
  return { houseNumber: Number(first), lastHouseNumber: Math.max(Number(first), Number(last)) };
}
