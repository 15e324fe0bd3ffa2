import { Box, Card, MenuItem, TextField, Typography } from '@mui/material';

import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  REQUIRED_FIELDS,
  type ImportField,
} from '../../../src/lots/import/importFields.ts';
import type { ImportPlan, Mapping } from './importRequests.ts';

const NO_COLUMN = -1;

const UNMATCHED_HINTS: Partial<Record<ImportField, string>> = {
  id: 'Lots are recognized by name and location.',
  crossStreet: 'Only if the intersection is split over two columns.',
  active: 'New lots are active.',
};

interface ColumnMatchCardProps {
  columns: ImportPlan['columns'];
  columnIndexes: Mapping['columnIndexes'];
  onChange: (columnIndexes: Mapping['columnIndexes']) => void;
}

function ColumnSelect(props: ColumnMatchCardProps & { field: ImportField }) {
  const { field, columns, columnIndexes, onChange } = props;
  const columnIndex = columnIndexes[field] ?? null;
  const isRequired = REQUIRED_FIELDS.includes(field);

  function getHelperText(): string {
    if (columnIndex !== null) {
      return columns[columnIndex].samples.join(' · ') || 'This column is empty.';
    }
    const hint = UNMATCHED_HINTS[field] ?? 'What you already entered is kept.';
    return isRequired ? 'Choose the column that holds this.' : hint;
  }

  function selectColumn(index: number) {
    onChange({ ...columnIndexes, [field]: index === NO_COLUMN ? null : index });
  }

  return (
    <TextField
      select
      label={IMPORT_FIELD_LABELS[field]}
      value={columnIndex ?? NO_COLUMN}
      onChange={(event) => selectColumn(Number(event.target.value))}
      required={isRequired}
      error={isRequired && columnIndex === null}
      helperText={getHelperText()}
      slotProps={{
        formHelperText: {
          sx: { whiteSpace: 'nowrap', overflow: 'hidden', textOverflow: 'ellipsis' },
        },
        select: { sx: columnIndex === null ? { color: 'text.secondary' } : { fontWeight: 600 } },
      }}
    >
      <MenuItem value={NO_COLUMN}>Not in this file</MenuItem>
      {columns.map(({ name }, index) => (
        <MenuItem key={index} value={index}>
          {name || `Column ${index + 1}`}
        </MenuItem>
      ))}
    </TextField>
  );
}

export function ColumnMatchCard(props: ColumnMatchCardProps) {
  return (
    <Card sx={{ p: 3 }}>
      <Typography variant="h2">Which column holds what?</Typography>
      <Typography color="textSecondary" sx={{ mb: 2 }}>
        Lotline matched them by name. Check the examples under each one, and change any that is
        wrong.
      </Typography>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fill, minmax(min(280px, 100%), 1fr))',
          gap: '12px 24px',
        }}
      >
        {IMPORT_FIELDS.map((field) => (
          <ColumnSelect key={field} field={field} {...props} />
        ))}
      </Box>
    </Card>
  );
}
