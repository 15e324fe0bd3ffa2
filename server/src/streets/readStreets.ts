import { InputFileError } from '../lib/InputFileError.ts';
import type { StreetData } from './streetData.ts';

export async function readStreets(_bytes: Buffer, fileName: string): Promise<StreetData> {
  throw new InputFileError(fileName, 'The file has no streets.');
}
