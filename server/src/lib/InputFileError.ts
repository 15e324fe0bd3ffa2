export type InputFileFault = [fileName: string, cause: string, lineNumber?: number];

/** A fault in a file that staff supplied. `message` names the file, the line and the cause. */
export class InputFileError extends Error {
  override name = 'InputFileError';
  /** The constructor's arguments, from which another thread can create the same error. */
  readonly fault: InputFileFault;

  constructor(...fault: InputFileFault) {
    const [fileName, cause, lineNumber] = fault;
    super(`${fileName}${lineNumber === undefined ? '' : `, line ${lineNumber}`}: ${cause}`);
    this.fault = fault;
  }
}
