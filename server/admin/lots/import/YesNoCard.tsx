import { Box, Card, Stack, Typography } from '@mui/material';

import { YES_NO_FIELDS } from '../../../src/lots/import/importFields.ts';
import { LOT_FIELD_LABELS } from '../../../src/lots/lotFields.ts';
import { formatQuantity } from '../../../src/lib/formatNumbers.ts';
import { StatusChip } from '../../components/StatusChip.tsx';
import { YesNoToggle } from '../YesNoToggle.tsx';
import type { Mapping, YesNoValue } from './importRequests.ts';

interface YesNoCardProps {
  values: YesNoValue[];
  meanings: Mapping['yesNoMeanings'];
  onChange: (meanings: Mapping['yesNoMeanings']) => void;
}

function ValueRow({
  value,
  meanings,
  onChange,
}: Omit<YesNoCardProps, 'values'> & { value: YesNoValue }) {
  const { field, text, rowCount, isKnown } = value;
  const correction = meanings.find((item) => item.field === field && item.text === text);
  const otherMeanings = meanings.filter((item) => item !== correction);
  const name = text === '' ? 'Empty cell' : `“${text}”`;

  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5, py: 0.75 }}>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Typography noWrap sx={{ fontWeight: 600 }}>
          {name}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {formatQuantity(rowCount, 'lot')}
        </Typography>
      </Box>
      {!isKnown && <StatusChip label="Check this" tone="warning" />}
      <YesNoToggle
        label={`${LOT_FIELD_LABELS[field]}: ${name}`}
        value={(correction ?? value).meaning}
        onChange={(meaning) => onChange([...otherMeanings, { field, text, meaning }])}
      />
    </Stack>
  );
}

export function YesNoCard({ values, ...rowProps }: YesNoCardProps) {
  const fields = YES_NO_FIELDS.filter((field) => values.some((value) => value.field === field));
  if (fields.length === 0) {
    return null;
  }
  return (
    <Card sx={{ p: 3, mt: 3 }}>
      <Typography variant="h2">What means yes, and what means no?</Typography>
      <Typography color="textSecondary">
        These are the values in your file. If one doesn’t say either way, choose Not listed.
      </Typography>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fill, minmax(min(400px, 100%), 1fr))',
          columnGap: 6,
        }}
      >
        {fields.map((field) => (
          <Box key={field} sx={{ mt: 2.5 }}>
            <Typography
              variant="h3"
              sx={{ pb: 1, mb: 0.5, borderBottom: 1, borderColor: 'divider' }}
            >
              {LOT_FIELD_LABELS[field]}
            </Typography>
            {values
              .filter((value) => value.field === field)
              .map((value) => (
                <ValueRow key={value.text} value={value} {...rowProps} />
              ))}
          </Box>
        ))}
      </Box>
    </Card>
  );
}
