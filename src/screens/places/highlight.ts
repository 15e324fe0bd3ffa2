export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Capturing, so that `split` keeps the separators. */
const SEPARATOR_PATTERN = /([\s,.&@+·/-]+)/;

/** Splits `text` so that the start of each word that a word of `query` begins is a match. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const queryWords = query
    .toLowerCase()
    .split(SEPARATOR_PATTERN)
    .filter((word) => !SEPARATOR_PATTERN.test(word));

  return text
    .split(SEPARATOR_PATTERN)
    .flatMap((word) => {
      const prefixes = queryWords.filter((queryWord) => word.toLowerCase().startsWith(queryWord));
      const matchLength = Math.max(0, ...prefixes.map((prefix) => prefix.length));
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter((segment) => segment.text !== '');
}
