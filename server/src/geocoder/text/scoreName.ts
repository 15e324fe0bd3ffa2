import { PENALTY } from '../penalties.ts';
import type { Word, WordRole } from './parseStreetName.ts';
import type { QueryWord } from './Vocabulary.ts';

export interface NameScore {
  penalty: number;
  /** True if the name differs from the query by a typo, a directional or a suffix. */
  isCorrected: boolean;
}

const OMISSION_PENALTY: Record<WordRole, number> = {
  base: PENALTY.omittedBaseWord,
  directional: PENALTY.omittedDirectional,
  suffix: PENALTY.omittedSuffix,
};

function addPenalty(score: NameScore, penalty: number): void {
  score.penalty += penalty;
  score.isCorrected ||= penalty >= Math.min(PENALTY.typo, PENALTY.conflictingModifier);
}

/** Pairs each query word with its best unused word of the name, in any order. */
export function scoreName(queryWords: QueryWord[], words: Word[]): NameScore | undefined {
  const unusedWords = words.slice();
  const extraRoles: WordRole[] = [];
  const score: NameScore = { penalty: 0, isCorrected: false };
  let hasBaseMatch = false;

  for (const { penaltyByTerm, modifierRole } of queryWords) {
    let bestIndex = -1;
    let bestPenalty = Infinity;
    for (let index = 0; index < unusedWords.length; index++) {
      const penalty = penaltyByTerm.get(unusedWords[index].term) ?? Infinity;
      if (penalty < bestPenalty) {
        bestIndex = index;
        bestPenalty = penalty;
      }
    }
    if (bestIndex !== -1) {
      const [word] = unusedWords.splice(bestIndex, 1);
      hasBaseMatch ||= word.role === 'base';
      addPenalty(score, bestPenalty);
    } else if (modifierRole) {
      extraRoles.push(modifierRole);
    } else {
      return undefined;
    }
  }

  for (const role of extraRoles) {
    const isConflict = unusedWords.some((word) => word.role === role);
    addPenalty(score, isConflict ? PENALTY.conflictingModifier : PENALTY.extraModifier);
  }
  for (const word of unusedWords) {
    addPenalty(
      score,
      OMISSION_PENALTY[word.role] + (word === words[0] ? PENALTY.omittedFirstWord : 0),
    );
  }
  return hasBaseMatch ? score : undefined;
}
