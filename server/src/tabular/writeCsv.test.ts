import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROPERTY_OPTIONS } from './testing/fileArbitraries.ts';
import { readRows } from './testing/readRows.ts';
import { writeCsv } from './writeCsv.ts';

test('writes a byte order mark, CRLF, and an empty cell for null', () => {
  expect(writeCsv(['a', 'b'], [['x, y', null]])).toBe('\uFEFFa,b\r\n"x, y",\r\n');
});

test.each(['=SUM(A1)', '+1', '-1', '@A1', '=1\n2'])('escapes the text %j', (text) => {
  expect(writeCsv(['a'], [[text]])).toContain(`"'${text}"`);
});

test('leaves a negative number as a number', () => {
  expect(writeCsv(['a'], [[-78.5]])).toContain('\r\n-78.5\r\n');
});

test('any trimmed text reads back unchanged', async () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`'=+-@",;\n a1`) });
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const { cells } = await readRows(writeCsv(['name', 'lat'], [[text.trim(), 39]]));
      expect(cells).toEqual([[text.trim(), '39']]);
    }),
    PROPERTY_OPTIONS,
  );
});
