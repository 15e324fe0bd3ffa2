import { InputFileError, type InputFileFault } from '../../lib/InputFileError.ts';

/** An error loses its class between threads, so a fault in a file travels as a value. */
export type FileOutcome<Result> = { result: Result } | { fault: InputFileFault };

export async function toFileOutcome<Result>(result: Promise<Result>): Promise<FileOutcome<Result>> {
  try {
    return { result: await result };
  } catch (error) {
    if (error instanceof InputFileError) {
      return { fault: error.fault };
    }
    throw error;
  }
}
