import { Alert, AlertTitle, Box, Card, Typography } from '@mui/material';

import { FileDropZone } from '../components/FileDropZone.tsx';
import { FileProgress } from '../components/FileProgress.tsx';
import { formatFileSize } from '../lib/formats.ts';
import { FILE_KINDS, type FileKind } from './fileKinds.ts';
import { useFileUpload } from './useFileUpload.ts';

export function UploadCard({ kind, maxFileBytes }: { kind: FileKind; maxFileBytes: number }) {
  const { uploadTitle, uploadHint, extensions } = FILE_KINDS[kind];
  const { pendingFile, sentFraction, error, start, cancel } = useFileUpload(kind, maxFileBytes);

  return (
    <Card sx={{ p: 3 }}>
      <Typography variant="h2">{uploadTitle}</Typography>
      <Typography color="textSecondary" sx={{ mt: 0.5, mb: 2 }}>
        {uploadHint}
      </Typography>
      <FileDropZone
        label={uploadTitle}
        extensions={extensions}
        hint={`${extensions.join(', ')}, up to ${formatFileSize(maxFileBytes)}. You will see a report before anything changes.`}
        progress={
          pendingFile && (
            <FileProgress file={pendingFile} sentFraction={sentFraction} onCancel={cancel} />
          )
        }
        onSelect={start}
      />
      {error && (
        <Alert severity="error" sx={{ mt: 2 }}>
          <AlertTitle sx={{ fontWeight: 700 }}>The file was not added</AlertTitle>
          <div>{error.message}</div>
          <Box sx={{ mt: 0.5 }}>Nothing has changed for riders.</Box>
        </Alert>
      )}
    </Card>
  );
}
