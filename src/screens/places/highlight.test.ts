import { splitByMatches } from './highlight';

function markMatches(text: string, query: string): string {
  return splitByMatches(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['whole words in any case and order', '900 E Broad St', 'broad 900', '[900] E [Broad] St'],
  ['the typed start of a word', 'Broad + 9th', 'bro', '[Bro]ad + 9th'],
  ['nothing inside a word', 'Abroad Ln', 'broad', 'Abroad Ln'],
  ['no separator', 'Main St & 1st St', 'main &', '[Main] St & 1st St'],
  ['pattern characters literally', 'Main St', '(.*', 'Main St'],
])('highlights %s', (_title, text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});
