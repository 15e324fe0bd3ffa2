import SearchableMap from 'minisearch/SearchableMap';

import { PENALTY } from '../penalties.ts';
import { findDirectionalTerm, type WordRole } from './parseStreetName.ts';
import { DIRECTIONAL_BY_SPELLING, SUFFIX_BY_SPELLING, TERM_BY_SPELLING } from './spellings.ts';
import { toTerm } from './tokenize.ts';

const MIN_TYPO_TOKEN_LENGTH = 3;
const MIN_SHORTENED_WORD_LENGTH = 3;

/** A token of a query, and the terms that it could mean. */
export interface QueryWord {
  penaltyByTerm: Map<string, number>;
  /** Set if the token is a directional or a suffix, which a matching name need not have. */
  modifierRole?: WordRole;
  /** False if the token could match a modifier, and so cannot be used to find names. */
  isBaseOnly: boolean;
}

function isModifierTerm(term: string): boolean {
  return SUFFIX_BY_SPELLING.has(term) || findDirectionalTerm(term.toLowerCase()) === term;
}

function listTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) => token.slice(0, index) + token[index + 1] + token[index] + token.slice(index + 2),
  );
}

/** The spellings of the terms of a set of names. */
export class Vocabulary {
  readonly #termsBySpelling = new SearchableMap<string[]>();

  constructor() {
    TERM_BY_SPELLING.forEach((term, spelling) => this.#addSpelling(spelling, term));
    DIRECTIONAL_BY_SPELLING.forEach((abbreviation, spelling) =>
      this.#addSpelling(spelling, abbreviation.toUpperCase()),
    );
  }

  addTerm(term: string): void {
    this.#addSpelling(term, term);
  }

  hasSpelling(token: string): boolean {
    return this.#termsBySpelling.has(token);
  }

  /** Returns the terms within one insertion, deletion, substitution or transposition of `token`. */
  listSimilarTerms(token: string): string[] {
    return [
      ...Array.from(this.#termsBySpelling.fuzzyGet(token, 1).values(), ([terms]) => terms),
      ...listTranspositions(token).map((spelling) => this.#termsBySpelling.get(spelling) ?? []),
    ].flat();
  }

  /** `isPrefix` tells that the rider may still be typing `token`. */
  matchToken(token: string, isPrefix: boolean): QueryWord {
    const penaltyByTerm = new Map<string, number>();
    const addTerms = (terms: string[] | undefined, penalty: number) => {
      for (const term of terms ?? []) {
        penaltyByTerm.set(term, Math.min(penalty, penaltyByTerm.get(term) ?? Infinity));
      }
    };
    const isNumeric = /^\d/.test(token);
    const isSuffix = SUFFIX_BY_SPELLING.has(token);

    addTerms(this.#termsBySpelling.get(isNumeric ? toTerm(token) : token), 0);
    addTerms(this.#listCompassSpellings(token), PENALTY.letterForCompassWord);
    if (isPrefix || (token.length >= MIN_SHORTENED_WORD_LENGTH && !isNumeric)) {
      const prefixPenalty = isSuffix ? PENALTY.suffixAsUnfinishedWord : PENALTY.unfinishedLastWord;
      for (const terms of this.#termsBySpelling.atPrefix(token).values()) {
        addTerms(terms, isPrefix ? prefixPenalty : PENALTY.shortenedWord);
      }
    }
    if (isNumeric) {
      // `9t` is an unfinished `9th`, and `9ht` a mistyped one.
      addTerms(
        this.#termsBySpelling.get(token.replace(/\D{1,2}$/, '')),
        PENALTY.unfinishedLastWord,
      );
    } else if (token.length >= MIN_TYPO_TOKEN_LENGTH) {
      addTerms(this.listSimilarTerms(token), PENALTY.typo);
    }

    const suffixRole = isSuffix ? 'suffix' : undefined;
    return {
      penaltyByTerm,
      modifierRole: DIRECTIONAL_BY_SPELLING.has(token) ? 'directional' : suffixRole,
      isBaseOnly: ![...penaltyByTerm.keys()].some(isModifierTerm),
    };
  }

  /** Returns `n` and `north` for either, so that `n ave` finds North Ave. */
  #listCompassSpellings(token: string): string[] {
    const abbreviation = DIRECTIONAL_BY_SPELLING.get(token);
    return [...DIRECTIONAL_BY_SPELLING]
      .filter((entry) => entry[1] === abbreviation)
      .map(([spelling]) => spelling);
  }

  #addSpelling(spelling: string, term: string): void {
    const terms = this.#termsBySpelling.get(spelling) ?? [];
    if (!terms.includes(term)) {
      this.#termsBySpelling.set(spelling, terms.concat(term));
    }
  }
}
