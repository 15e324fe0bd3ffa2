import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { formatCount } from '../lib/formatNumbers.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { MAX_LINE_LENGTH, TABLE_LIMITS, type TableLimits } from './limits.ts';
import { cleanField, type Column, Row } from './Row.ts';

export interface Table<ColumnName extends string> {
  name: string;
  requiredColumns: readonly ColumnName[];
  optionalColumns?: readonly ColumnName[];
  limits?: TableLimits;
}

export type RowHandler<ColumnName extends string> = (
  row: Row,
  columns: Record<ColumnName, Column>,
) => void;

function matchColumns<ColumnName extends string>(header: Row, table: Table<ColumnName>) {
  const names = header.fields.map((field) => cleanField(field).toLowerCase());
  const missingNames = table.requiredColumns.filter((name) => !names.includes(name));
  if (missingNames.length > 0) {
    throw header.createError(`the header has no column named ${missingNames.join(' or ')}.`);
  }
  const entries = [...table.requiredColumns, ...(table.optionalColumns ?? [])].map((name) => [
    name,
    { name, index: names.indexOf(name) },
  ]);
  return Object.fromEntries(entries) as Record<ColumnName, Column>;
}

function isBlank(field: string): boolean {
  return field.trim() === '';
}

function countLineBreaks(text: string): number {
  let count = 0;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    count += 1;
  }
  return count;
}

/** Streams CSV text and calls `handleRow` for each row below the header that is not blank. */
export function parseTable<ColumnName extends string>(
  stream: Readable,
  fileName: string,
  table: Table<ColumnName>,
  handleRow: RowHandler<ColumnName>,
): Promise<void> {
  const { maxLineCount } = table.limits ?? TABLE_LIMITS;
  const row = new Row(fileName);
  let columns: Record<ColumnName, Column> | undefined;
  let receivedLength = 0;
  let receivedLineCount = 0;
  let parsedLineCount = 0;

  function handleChunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    // An error beyond the chunk's rows belongs to an incomplete row, which is parsed again.
    const quoteErrorIndex = errors.find((error) => error.type === 'Quotes')?.row;
    // Searching the fields for line breaks is slow, so only a surplus of lines starts it.
    const mayHaveMultilineField = receivedLineCount > parsedLineCount + data.length;
    if (parsedLineCount + data.length > maxLineCount) {
      const limit = formatCount(maxLineCount);
      throw new InputFileError(fileName, `the file has more than the limit of ${limit} lines.`);
    }
    for (let index = 0; index < data.length; index++) {
      const fields = data[index];
      row.fields = fields;
      row.lineNumber = parsedLineCount + 1;
      parsedLineCount += mayHaveMultilineField ? 1 + countLineBreaks(fields.join('')) : 1;
      if (index === quoteErrorIndex) {
        throw row.createError('a quotation mark is not closed, or is followed by more text.');
      }
      if (fields.every(isBlank)) {
        continue;
      }
      if (columns) {
        handleRow(row, columns);
      } else {
        columns = matchColumns(row, table);
      }
    }
    if (receivedLength - meta.cursor > MAX_LINE_LENGTH) {
      const limit = formatCount(MAX_LINE_LENGTH);
      const cause = `the line is longer than ${limit} characters, or a quotation mark is not closed.`;
      throw new InputFileError(fileName, cause, parsedLineCount + 1);
    }
  }

  async function* readText() {
    for await (const text of stream.setEncoding('utf8')) {
      receivedLength += text.length;
      receivedLineCount += countLineBreaks(text);
      yield text;
    }
    // The parser accepts a CR after a closing quotation mark only if a LF follows.
    yield '\n';
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(Readable.from(readText()).on('error', reject), {
      delimiter: ',',
      // Trimming a field removes the CR of a CRLF, so a file may mix both line endings.
      newline: '\n',
      beforeFirstChunk: (text) => text.replace(/^\uFEFF/, ''),
      chunk: handleChunk,
      complete: () => resolve(),
      error: reject,
    });
  });
}
