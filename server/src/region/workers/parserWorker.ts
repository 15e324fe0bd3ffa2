import { parseRegionFile } from '../files/parseRegionFile.ts';
import type { RegionFileInput, RegionFileReport } from '../files/regionFile.ts';
import { toFileOutcome } from './fileOutcome.ts';
import { type SharedValue, shareValue } from './sharedValue.ts';

export interface ParsedFile {
  /** A `Feed`, `StreetData` or `AddressData`, by the file's kind. */
  data: SharedValue<unknown>;
  report: RegionFileReport;
}

async function parseAndShare({ kind, fileName, bytes }: RegionFileInput): Promise<ParsedFile> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { data, report } = await parseRegionFile(kind, buffer, fileName);
  return { data: shareValue(data), report };
}

export default function runParser(input: RegionFileInput) {
  return toFileOutcome(parseAndShare(input));
}
