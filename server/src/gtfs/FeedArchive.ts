import path from 'node:path/posix';
import type { Readable } from 'node:stream';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { formatCount, formatMegabytes } from '../lib/formatNumbers.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { MAX_ZIP_ENTRY_COUNT, TABLE_LIMITS } from './limits.ts';
import { parseTable, type RowHandler, type Table } from './parseTable.ts';
import type { Column, Row } from './Row.ts';

const REQUIRED_TABLE_NAMES = [
  'agency.txt',
  'stops.txt',
  'routes.txt',
  'trips.txt',
  'stop_times.txt',
];

function toInputFileError(error: unknown, fileName: string, cause: string): InputFileError {
  if (error instanceof InputFileError) {
    return error;
  }
  const fileError = new InputFileError(fileName, `${cause} (${(error as Error).message}).`);
  fileError.cause = error;
  return fileError;
}

/** Returns the entries of the one directory that holds a feed, by lower-case file name. */
async function findFeedEntries(zipFile: ZipFile, fileName: string): Promise<Map<string, Entry>> {
  if (zipFile.entryCount > MAX_ZIP_ENTRY_COUNT) {
    throw new InputFileError(fileName, `the zip holds more than ${MAX_ZIP_ENTRY_COUNT} files.`);
  }
  const entriesByDirectory = new Map<string, Map<string, Entry>>();
  for await (const entry of zipFile.eachEntry()) {
    const { dir: directory, base: name } = path.parse(entry.fileName);
    if (!directory.split('/').includes('__MACOSX')) {
      const entries = entriesByDirectory.get(directory) ?? new Map<string, Entry>();
      entriesByDirectory.set(directory, entries.set(name.toLowerCase(), entry));
    }
  }
  const feeds = [...entriesByDirectory].filter(([, entries]) =>
    REQUIRED_TABLE_NAMES.some((name) => entries.has(name)),
  );
  const topLevelFeed = feeds.find(([directory]) => directory === '');
  if (!topLevelFeed && feeds.length > 1) {
    throw new InputFileError(fileName, `the zip holds ${feeds.length} feeds. Zip each by itself.`);
  }
  const entries = (topLevelFeed ?? feeds.at(0))?.[1] ?? new Map<string, Entry>();
  const missingNames = REQUIRED_TABLE_NAMES.filter((name) => !entries.has(name));
  if (!entries.has('calendar.txt') && !entries.has('calendar_dates.txt')) {
    missingNames.push('calendar.txt or calendar_dates.txt');
  }
  if (missingNames.length > 0) {
    throw new InputFileError(fileName, `the zip lacks the GTFS files ${missingNames.join(', ')}.`);
  }
  return entries;
}

/** The tables of a zipped feed, and the warnings that reading them has raised. */
export class FeedArchive {
  private readonly zipFile: ZipFile;
  private readonly fileName: string;
  private readonly entries: Map<string, Entry>;
  private readonly warningsByCause = new Map<string, { firstExample: string; count: number }>();

  private constructor(zipFile: ZipFile, fileName: string, entries: Map<string, Entry>) {
    this.zipFile = zipFile;
    this.fileName = fileName;
    this.entries = entries;
  }

  static async open(bytes: Buffer, fileName: string): Promise<FeedArchive> {
    try {
      const zipFile = await yauzl.fromBufferPromise(bytes);
      return new FeedArchive(zipFile, fileName, await findFeedEntries(zipFile, fileName));
    } catch (error) {
      throw toInputFileError(error, fileName, 'the file is not a complete zip file');
    }
  }

  /** An absent table has no rows. */
  async readTable<const ColumnName extends string>(
    table: Table<ColumnName>,
    handleRow: RowHandler<ColumnName>,
  ): Promise<void> {
    const entry = this.entries.get(table.name);
    if (!entry) {
      return;
    }
    // yauzl fails a stream that outgrows the declared size, so the declared size can be trusted.
    const { maxUnzippedBytes } = table.limits ?? TABLE_LIMITS;
    if (entry.uncompressedSize > maxUnzippedBytes) {
      const limit = formatMegabytes(maxUnzippedBytes);
      throw this.createError(table.name, `the file unzips to more than the limit of ${limit}.`);
    }
    const tablePath = this.getTablePath(table.name);
    let stream: Readable | undefined;
    try {
      stream = await this.zipFile.openReadStreamPromise(entry);
      await parseTable(stream, tablePath, table, handleRow);
    } catch (error) {
      throw toInputFileError(error, tablePath, 'the file cannot be unzipped');
    } finally {
      stream?.destroy();
    }
  }

  createError(tableName: string, cause: string): InputFileError {
    return new InputFileError(this.getTablePath(tableName), cause);
  }

  /** Warnings with the same `cause` are counted and reported once, with the first `example`. */
  addWarning(cause: string, example: string): void {
    const warning = this.warningsByCause.get(cause) ?? { firstExample: example, count: 0 };
    warning.count += 1;
    this.warningsByCause.set(cause, warning);
  }

  addRowWarning(cause: string, row: Row, column: Column): void {
    const location = `${path.basename(row.fileName)}, line ${row.lineNumber}`;
    this.addWarning(cause, `${location}, ${row.describeValue(column)}`);
  }

  listWarnings(): string[] {
    return [...this.warningsByCause].map(([cause, { firstExample, count }]) => {
      const others = count > 1 ? `, and ${formatCount(count - 1)} more` : '';
      return `${cause} (${firstExample}${others}).`;
    });
  }

  private getTablePath(tableName: string): string {
    return `${this.fileName}/${tableName}`;
  }
}
