import { ApiError } from '../http/errors.ts';
import { formatMegabytes } from '../lib/formatNumbers.ts';
import { MAX_FILE_BYTES } from './files/regionFile.ts';
import { allocateSharedBytes } from './workers/sharedValue.ts';

function assertWithinLimit(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    const message = `The file is larger than the limit of ${formatMegabytes(MAX_FILE_BYTES)}.`;
    throw new ApiError(413, 'bodyTooLarge', message);
  }
}

/** Reads a request's body straight into shared memory, so that the parser thread needs no copy. */
export async function readUpload(request: Request): Promise<Uint8Array> {
  // Memory that is allocated but never written is not resident.
  const capacity = Number(request.headers.get('Content-Length') ?? MAX_FILE_BYTES);
  assertWithinLimit(capacity);
  const bytes = allocateSharedBytes(capacity);
  let byteCount = 0;
  try {
    for await (const chunk of request.body ?? []) {
      assertWithinLimit(byteCount + chunk.length);
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(400, 'uploadInterrupted', 'The upload was interrupted. Try again.');
  }
  return bytes.subarray(0, byteCount);
}
