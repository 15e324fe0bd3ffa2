import { NUMBER_BY_SPELLING, TERM_BY_SPELLING } from './spellings.ts';

const ORDINAL = /^(\d+)(?:st|nd|rd|th)$/;
const TENS_AND_UNITS = /\b([a-z]+ty)[ -]?([a-z]+)\b/g;

/** What separates the two streets of an intersection, in text of any case. */
export const INTERSECTION_SEPARATOR = /[&@+/]|\s(?:and|at)(?:\s|$)/i;

/** Returns `text` in lower case, without accents, apostrophes or the periods of `N.W.`. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, '')
    .replace(/\b([ns])\.([ew])\b/g, '$1$2');
}

/** Rewrites `twenty-first` as `21`, and leaves any other pair of words as it is. */
function joinTensAndUnits(pair: string, tensWord: string, unitsWord: string): string {
  const tens = Number(NUMBER_BY_SPELLING.get(tensWord));
  const units = Number(NUMBER_BY_SPELLING.get(unitsWord));
  return tens >= 20 && units < 10 ? String(tens + units) : pair;
}

export function tokenize(text: string): string[] {
  return (
    normalizeText(text)
      .replace(TENS_AND_UNITS, joinTensAndUnits)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns the form that all spellings of `token` share: `9` for `9th` and `ninth`. */
export function toTerm(token: string): string {
  return TERM_BY_SPELLING.get(token) ?? token.replace(ORDINAL, '$1');
}
