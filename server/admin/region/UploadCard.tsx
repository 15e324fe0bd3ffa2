import UploadFileIcon from '@mui/icons-material/UploadFileOutlined';
import {
  Alert,
  AlertTitle,
  Box,
  Button,
  Card,
  LinearProgress,
  Stack,
  Typography,
} from '@mui/material';
import { useDropzone } from 'react-dropzone';

import { FILE_KINDS, type FileKind } from './fileKinds.ts';
import { formatFileSize } from './formats.ts';
import { useFileUpload } from './useFileUpload.ts';

interface UploadProgressProps {
  file: File;
  sentFraction: number;
  onCancel: () => void;
}

function UploadProgress({ file, sentFraction, onCancel }: UploadProgressProps) {
  const isSent = sentFraction === 1;
  return (
    <Box sx={{ flex: 1, minWidth: 0 }}>
      <Stack direction="row" sx={{ alignItems: 'center', gap: 2, mb: 1.5 }}>
        <Box sx={{ flex: 1, minWidth: 0 }}>
          <Typography variant="h3" noWrap role="status">
            {isSent ? 'Checking' : 'Uploading'} {file.name}
          </Typography>
          <Typography color="textSecondary">
            {isSent
              ? 'A large file can take a minute.'
              : `${formatFileSize(file.size * sentFraction)} of ${formatFileSize(file.size)}`}
          </Typography>
        </Box>
        {!isSent && <Button onClick={onCancel}>Cancel</Button>}
      </Stack>
      <LinearProgress
        aria-label="Upload progress"
        color="secondary"
        variant={isSent ? 'indeterminate' : 'determinate'}
        value={sentFraction * 100}
        sx={{ height: 6, borderRadius: 3 }}
      />
    </Box>
  );
}

export function UploadCard({ kind, maxFileBytes }: { kind: FileKind; maxFileBytes: number }) {
  const { uploadTitle, uploadHint, extensions } = FILE_KINDS[kind];
  const { pendingFile, sentFraction, error, start, cancel } = useFileUpload(kind, maxFileBytes);
  const dropzone = useDropzone({
    onDropAccepted: ([file]) => start(file),
    multiple: false,
    noClick: true,
    noKeyboard: true,
    disabled: pendingFile !== undefined,
  });

  return (
    <Card sx={{ p: 3 }}>
      <Typography variant="h2">{uploadTitle}</Typography>
      <Typography color="textSecondary" sx={{ mt: 0.5, mb: 2 }}>
        {uploadHint}
      </Typography>
      <Stack
        {...dropzone.getRootProps()}
        direction="row"
        sx={{
          alignItems: 'center',
          flexWrap: 'wrap',
          gap: 2,
          minHeight: 108,
          px: 2.5,
          py: 2,
          border: '1.5px dashed',
          borderRadius: 1,
          borderColor: dropzone.isDragActive ? 'secondary.main' : 'action.disabled',
          bgcolor: dropzone.isDragActive ? 'action.selected' : 'background.default',
        }}
      >
        <input
          {...dropzone.getInputProps({ accept: extensions.join(), 'aria-label': uploadTitle })}
        />
        <UploadFileIcon color="secondary" sx={{ fontSize: 36 }} />
        {pendingFile ? (
          <UploadProgress file={pendingFile} sentFraction={sentFraction} onCancel={cancel} />
        ) : (
          <>
            <Box sx={{ flex: '1 1 220px' }}>
              <Typography variant="h3">Drop the file here</Typography>
              <Typography color="textSecondary">
                {extensions.join(', ')}, up to {formatFileSize(maxFileBytes)}. You will see a report
                before anything changes.
              </Typography>
            </Box>
            <Button variant="contained" onClick={dropzone.open}>
              Choose file
            </Button>
          </>
        )}
      </Stack>
      {error && (
        <Alert severity="error" sx={{ mt: 2, overflowWrap: 'anywhere' }}>
          <AlertTitle sx={{ fontWeight: 700 }}>The file was not added</AlertTitle>
          <div>{error.message}</div>
          <Box sx={{ mt: 0.5 }}>Nothing has changed for riders.</Box>
        </Alert>
      )}
    </Card>
  );
}
