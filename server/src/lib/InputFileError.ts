/** A fault in a file that staff supplied. `message` names the file, the line and the cause. */
export class InputFileError extends Error {
  override name = 'InputFileError';

  constructor(fileName: string, cause: string, lineNumber?: number) {
    super(`${fileName}${lineNumber === undefined ? '' : `, line ${lineNumber}`}: ${cause}`);
  }
}
