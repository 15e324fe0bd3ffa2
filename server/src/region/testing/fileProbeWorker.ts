import { InputFileError } from '../../lib/InputFileError.ts';
import { toFileOutcome } from '../workers/fileOutcome.ts';

async function readProbeFile(fileName: string): Promise<never> {
  const arrays: number[][] = [];
  while (fileName === 'huge.csv') {
    arrays.push(new Array(10_000).fill(0));
  }
  if (fileName === 'slow.csv') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  throw new InputFileError(fileName, 'the value is invalid.', 3);
}

export default function runProbe({ fileName }: { fileName: string }) {
  return toFileOutcome(readProbeFile(fileName));
}
