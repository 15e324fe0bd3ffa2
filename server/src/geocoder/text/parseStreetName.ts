import { formatName } from '../../gtfs/formatName.ts';
import { DIRECTIONAL_BY_SPELLING, SUFFIX_BY_SPELLING } from './spellings.ts';
import { INTERSECTION_SEPARATOR, tokenize, toTerm } from './tokenize.ts';

/** A query must have a `base` word of a name. It can leave out the modifiers. */
export type WordRole = 'base' | 'directional' | 'suffix';

export interface Word {
  /** A directional's term is in upper case, which keeps it apart from the base word of `S St`. */
  term: string;
  role: WordRole;
}

export interface StreetName {
  /** With postal abbreviations: `E Broad St`. */
  label: string;
  words: Word[];
}

const LETTERED_STREET_SUFFIXES = new Set(['st', 'ave']);

export function findDirectionalTerm(token: string): string | undefined {
  return DIRECTIONAL_BY_SPELLING.get(token)?.toUpperCase();
}

/** Assigns modifiers from the ends inward, and always leaves a base word. */
function assignRoles(tokens: string[]): WordRole[] {
  const roles = tokens.map((): WordRole => 'base');
  const hasLetteredSuffix = (index: number) => LETTERED_STREET_SUFFIXES.has(toTerm(tokens[index]));
  const isDirectional = (index: number) => DIRECTIONAL_BY_SPELLING.has(tokens[index]);
  let last = tokens.length - 1;

  // The letter is the base in `Avenue S` and `S St`, but a directional in `S Boulevard`.
  if (last > 0 && isDirectional(last) && !(last === 1 && hasLetteredSuffix(0))) {
    roles[last--] = 'directional';
  }
  const isSuffixTheBase =
    last === 1 && tokens[0].length === 1 && isDirectional(0) && !hasLetteredSuffix(1);
  if (last > 0 && SUFFIX_BY_SPELLING.has(tokens[last]) && !isSuffixTheBase) {
    roles[last--] = 'suffix';
  }
  if (last > 0 && isDirectional(0)) {
    roles[0] = 'directional';
  }
  return roles;
}

function parseWord(text: string, token: string, role: WordRole): StreetName {
  if (role === 'base') {
    return { label: text, words: [] };
  }
  const term = role === 'directional' ? (findDirectionalTerm(token) ?? token) : toTerm(token);
  return { label: term[0].toUpperCase() + term.slice(1), words: [{ term, role }] };
}

export function parseStreetName(name: string): StreetName {
  const texts = formatName(name).split(' ').filter(Boolean);
  const tokens = texts.map((text) => tokenize(text).join(''));
  const roles = assignRoles(tokens);
  const parts = texts.map((text, index) => parseWord(text, tokens[index], roles[index]));
  const baseTokens = tokenize(texts.filter((_, index) => roles[index] === 'base').join(' '));
  return {
    label: parts.map(({ label }) => label).join(' '),
    words: [
      ...baseTokens.map((token): Word => ({ term: toTerm(token), role: 'base' })),
      ...parts.flatMap(({ words }) => words),
    ],
  };
}

/** Returns the words of a stop's or a lot's name, which is often two street names. */
export function parsePlaceName(name: string): Word[] {
  return name.split(INTERSECTION_SEPARATOR).flatMap((part) => parseStreetName(part).words);
}

/** Returns text that E Broad St and W Broad St share, as do McGuire Dr and Mc Guire Dr. */
export function getBaseKey(words: Word[]): string {
  return words
    .filter(({ role }) => role === 'base')
    .map(({ term }) => term)
    .join('');
}
