import { InputFileError } from '../../lib/InputFileError.ts';
import { parseRegionFile } from '../files/parseRegionFile.ts';
import type { RegionFileInput, RegionFileReport } from '../files/regionFile.ts';
import { type SharedValue, shareValue } from './sharedValue.ts';

export interface ParsedFile {
  /** A `Feed`, `StreetData` or `AddressData`, by the file's kind. */
  data: SharedValue<unknown>;
  report: RegionFileReport;
}

/** A fault in the file is a value, because an error loses its class between threads. */
export type ParserResult = ParsedFile | { faultMessage: string };

export default async function runParser(input: RegionFileInput): Promise<ParserResult> {
  const { buffer, byteOffset, length } = input.bytes;
  try {
    const bytes = Buffer.from(buffer, byteOffset, length);
    const { data, report } = await parseRegionFile(input.kind, bytes, input.fileName);
    return { data: shareValue(data), report };
  } catch (error) {
    if (error instanceof InputFileError) {
      return { faultMessage: error.message };
    }
    throw error;
  }
}
