import { toHttpError } from '../api/client.ts';
import type { FileKind, RegionFile } from './fileKinds.ts';

interface UploadOptions {
  /** Receives the fraction of the file that is sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Uses XMLHttpRequest, because `fetch` does not report the progress of an upload. */
export function uploadFile(kind: FileKind, file: File, { onProgress, signal }: UploadOptions) {
  return new Promise<{ file: RegionFile; isNew: boolean }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', `/admin/api/region?${new URLSearchParams({ kind, fileName: file.name })}`);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => {
      if (request.status === 200 || request.status === 201) {
        resolve({ file: request.response, isNew: request.status === 201 });
      } else {
        reject(toHttpError(request.status, request.response ?? undefined));
      }
    };
    signal.addEventListener('abort', () => request.abort());
    request.send(file);
  });
}
