import UploadFileIcon from '@mui/icons-material/UploadFileOutlined';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useDropzone } from 'react-dropzone';

interface FileDropZoneProps {
  /** The accessible name of the file input. */
  label: string;
  extensions: string[];
  hint: string;
  /** While set, it replaces the prompt and no file is accepted. */
  progress?: ReactNode;
  onSelect: (file: File) => void;
}

export function FileDropZone({ label, extensions, hint, progress, onSelect }: FileDropZoneProps) {
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    onDropAccepted: ([file]) => onSelect(file),
    multiple: false,
    noClick: true,
    noKeyboard: true,
    disabled: progress !== undefined,
  });

  return (
    <Stack
      {...getRootProps()}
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
        borderColor: isDragActive ? 'secondary.main' : 'action.disabled',
        bgcolor: isDragActive ? 'action.selected' : 'background.default',
      }}
    >
      <input {...getInputProps({ accept: extensions.join(), 'aria-label': label })} />
      <UploadFileIcon color="secondary" sx={{ fontSize: 36 }} />
      {progress ?? (
        <>
          <Box sx={{ flex: '1 1 220px' }}>
            <Typography variant="h3">Drop the file here</Typography>
            <Typography color="textSecondary">{hint}</Typography>
          </Box>
          <Button variant="contained" onClick={open}>
            Choose a file
          </Button>
        </>
      )}
    </Stack>
  );
}
