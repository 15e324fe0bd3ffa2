import { MAX_NAME_PENALTY, PENALTY } from '../penalties.ts';
import type { Word } from './parseStreetName.ts';
import { scoreName, type NameScore } from './scoreName.ts';
import { Vocabulary, type QueryWord } from './Vocabulary.ts';

interface Entry<Item> {
  item: Item;
  words: Word[];
  penalty: number;
}

/** A number or a directional's letter is a word of its own. */
function canJoin(first: string, second: string): boolean {
  return [first, second].every((word) => /^\D{2,}$/.test(word));
}

/** Returns the name with its two base words as one, as `meadowbridge` for Meadow Bridge Rd. */
function findJoinedName(words: Word[]): Word[] | undefined {
  const [first, second, ...modifiers] = words;
  const isJoinable =
    second?.role === 'base' &&
    modifiers.every(({ role }) => role !== 'base') &&
    canJoin(first.term, second.term);
  return isJoinable ? [{ term: first.term + second.term, role: 'base' }, ...modifiers] : undefined;
}

/** Finds items by name, tolerating abbreviations, omitted words, unfinished words and typos. */
export class NameIndex<Item> {
  readonly #vocabulary = new Vocabulary();
  readonly #entriesByBaseTerm = new Map<string, Entry<Item>[]>();

  /** An item can have several names. `penalty` is added to each match of this one. */
  add(item: Item, words: Word[], penalty = 0): void {
    this.#addEntry({ item, words, penalty });
    const joinedName = findJoinedName(words);
    if (joinedName) {
      this.#addEntry({ item, words: joinedName, penalty: penalty + PENALTY.differentSpacing });
    }
  }

  /** Returns the best score of each matching item. If `isOpenEnded`, the last token is a prefix. */
  search(tokens: string[], isOpenEnded: boolean): Map<Item, NameScore> {
    const scores = new Map<Item, NameScore>();
    this.#addMatches(scores, tokens, isOpenEnded, 0);
    for (let index = 1; index < tokens.length; index++) {
      const joinedToken = tokens[index - 1] + tokens[index];
      const isWorthTrying = scores.size === 0 || this.#vocabulary.hasSpelling(joinedToken);
      if (isWorthTrying && canJoin(tokens[index - 1], tokens[index])) {
        this.#addMatches(
          scores,
          tokens.toSpliced(index - 1, 2, joinedToken),
          isOpenEnded,
          PENALTY.differentSpacing,
        );
      }
    }
    return scores;
  }

  #addEntry(entry: Entry<Item>): void {
    for (const { term } of entry.words.filter(({ role }) => role === 'base')) {
      const entries = this.#entriesByBaseTerm.get(term);
      if (entries) {
        entries.push(entry);
      } else {
        this.#entriesByBaseTerm.set(term, [entry]);
        this.#vocabulary.addTerm(term);
      }
    }
  }

  #addMatches(
    scores: Map<Item, NameScore>,
    tokens: string[],
    isOpenEnded: boolean,
    queryPenalty: number,
  ): void {
    const queryWords: QueryWord[] = [];
    for (const [index, token] of tokens.entries()) {
      const queryWord = this.#vocabulary.matchToken(
        token,
        isOpenEnded && index === tokens.length - 1,
      );
      if (queryWord.penaltyByTerm.size === 0) {
        return;
      }
      queryWords.push(queryWord);
    }
    for (const { item, words, penalty } of this.#listCandidates(queryWords)) {
      const score = scoreName(queryWords, words);
      if (score && score.penalty <= MAX_NAME_PENALTY) {
        score.penalty += penalty + queryPenalty;
        if (score.penalty < (scores.get(item)?.penalty ?? Infinity)) {
          scores.set(item, score);
        }
      }
    }
  }

  /** A match must contain every base-only word, so one such word is enough to find them all. */
  #listCandidates(queryWords: QueryWord[]): Entry<Item>[] {
    const requiredWord = queryWords.find(({ isBaseOnly }) => isBaseOnly);
    const candidates: Entry<Item>[] = [];
    for (const { penaltyByTerm } of requiredWord ? [requiredWord] : queryWords) {
      for (const term of penaltyByTerm.keys()) {
        this.#entriesByBaseTerm.get(term)?.forEach((entry) => candidates.push(entry));
      }
    }
    return candidates;
  }
}
