import { Box, Button, LinearProgress, Stack, Typography } from '@mui/material';

import { formatFileSize } from '../lib/formats.ts';

interface FileProgressProps {
  file: File;
  /** From 0 to 1. At 1, the server is checking the file. */
  sentFraction?: number;
  onCancel?: () => void;
}

export function FileProgress({ file, sentFraction = 1, onCancel }: FileProgressProps) {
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
