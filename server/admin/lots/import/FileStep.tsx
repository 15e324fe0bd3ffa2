import { Alert, Box, Card } from '@mui/material';

import { LOT_FILE_LIMITS } from '../../../src/lots/import/importFields.ts';
import { formatCount } from '../../../src/lib/formatNumbers.ts';
import { FileDropZone } from '../../components/FileDropZone.tsx';
import { FileProgress } from '../../components/FileProgress.tsx';
import { formatFileSize } from '../../lib/formats.ts';

const FILE_EXTENSIONS = ['.xlsx', '.csv', '.tsv', '.txt', '.geojson', '.json'];

interface FileStepProps {
  /** The file that the server is reading. */
  pendingFile?: File;
  error: Error | null;
  onSelect: (file: File) => void;
}

export function FileStep({ pendingFile, error, onSelect }: FileStepProps) {
  const { maxRowCount, maxBytes } = LOT_FILE_LIMITS;
  return (
    <Card sx={{ p: 3 }}>
      <FileDropZone
        label="Lot file"
        extensions={FILE_EXTENSIONS}
        hint={`Excel (.xlsx), CSV or GeoJSON, up to ${formatCount(maxRowCount)} lots and ${formatFileSize(maxBytes)}.`}
        progress={pendingFile && <FileProgress file={pendingFile} />}
        onSelect={onSelect}
      />
      {error && (
        <Alert severity="error" sx={{ mt: 2 }}>
          {error.message}
        </Alert>
      )}
      <Box component="ul" sx={{ typography: 'body1', color: 'text.secondary', mb: 0, pl: 2.5 }}>
        <li>Each lot needs a name, a nearest intersection, a latitude and a longitude.</li>
        <li>Lots that you already have are updated. Lots that aren’t in the file are kept.</li>
        <li>
          To start from a spreadsheet with the right columns, use Export CSV on the Lots page.
        </li>
      </Box>
    </Card>
  );
}
