import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Alert, Box, Button, Card, Typography } from '@mui/material';
import { useDropzone } from 'react-dropzone';

import { LOT_FILE_LIMITS } from '../../../src/lots/import/importFields.ts';
import { formatCount, formatMegabytes } from '../../../src/tabular/limits.ts';

const FILE_EXTENSIONS = '.xlsx,.csv,.tsv,.txt,.geojson,.json';

interface FileStepProps {
  isReading: boolean;
  error: Error | null;
  onSelect: (file: File) => void;
}

export function FileStep({ isReading, error, onSelect }: FileStepProps) {
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    onDropAccepted: ([file]) => onSelect(file),
    multiple: false,
    noClick: true,
    noKeyboard: true,
    disabled: isReading,
  });

  return (
    <Card sx={{ p: 3 }}>
      {error && (
        <Alert severity="error" sx={{ mb: 2, overflowWrap: 'anywhere' }}>
          {error.message}
        </Alert>
      )}
      <Box
        {...getRootProps()}
        sx={{
          px: 3,
          py: 6,
          textAlign: 'center',
          border: '2px dashed',
          borderRadius: 1,
          borderColor: isDragActive ? 'secondary.main' : 'divider',
          bgcolor: isDragActive ? 'action.selected' : 'background.default',
        }}
      >
        <UploadIcon color="secondary" sx={{ fontSize: 44 }} />
        <Typography variant="h2">Drop your lot inventory here</Typography>
        <Typography color="textSecondary" sx={{ mt: 0.5, mb: 2.5 }}>
          Excel (.xlsx), CSV or GeoJSON, up to {formatCount(LOT_FILE_LIMITS.maxRowCount)} lots and{' '}
          {formatMegabytes(LOT_FILE_LIMITS.maxBytes)}
        </Typography>
        <Button variant="contained" loading={isReading} onClick={open}>
          Choose a file
        </Button>
        <input {...getInputProps({ accept: FILE_EXTENSIONS, 'aria-label': 'Lot file' })} />
      </Box>
      <Box component="ul" sx={{ typography: 'body1', color: 'text.secondary', mb: 0, pl: 2.5 }}>
        <li>Each lot needs a name, a nearest intersection, a latitude and a longitude.</li>
        <li>Lots that you already have are updated. Lots that aren’t in the file are kept.</li>
        <li>To start from a spreadsheet with the right columns, use Export on the Lots page.</li>
      </Box>
    </Card>
  );
}
