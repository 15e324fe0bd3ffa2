import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { useNavigate } from 'react-router-dom';

import { formatFileSize } from '../lib/formats.ts';
import { getReportPath, type FileKind } from './fileKinds.ts';
import { uploadFile } from './uploadFile.ts';

/** Uploads a file and then opens its report, unless the user has left the page. */
export function useFileUpload(kind: FileKind, maxFileBytes: number) {
  const navigate = useNavigate();
  const notify = useNotify();
  const refresh = useRefresh();
  const [sentFraction, setSentFraction] = useState(0);
  const controller = useRef<AbortController>(undefined);

  const mutation = useMutation({
    mutationFn: async (file: File) => {
      if (file.size > maxFileBytes) {
        const sizes = `${formatFileSize(file.size)}. The limit is ${formatFileSize(maxFileBytes)}`;
        throw new Error(`${file.name} is ${sizes}.`);
      }
      setSentFraction(0);
      controller.current = new AbortController();
      const { signal } = controller.current;
      return uploadFile(kind, file, { onProgress: setSentFraction, signal });
    },
    onSuccess: ({ isNew }) => {
      if (!isNew) {
        notify('This file was already added', { type: 'info' });
      }
      refresh();
    },
  });

  return {
    pendingFile: mutation.isPending ? mutation.variables : undefined,
    sentFraction,
    error: mutation.error,
    start(file: File) {
      mutation.mutate(file, { onSuccess: (result) => navigate(getReportPath(result.file)) });
    },
    cancel() {
      mutation.reset();
      controller.current?.abort();
    },
  };
}
