import { Box, Typography } from '@mui/material';

import { LOT_FIELD_LABELS, LOT_FIELDS } from '../../../src/lots/lotFields.ts';
import { formatLotValue } from '../formatLotValue.ts';
import { LotNameText, LotValueText } from '../LotCells.tsx';
import type { ImportPlan } from './importRequests.ts';

type AddedRow = ImportPlan['added'][number];
type ChangedRow = ImportPlan['changed'][number];
type RejectedRow = ImportPlan['rejected'][number];

const VALUE_FIELDS = ['spaces', 'lighted', 'bikeRacks', 'bikeLockers', 'active'] as const;

export const ADDED_COLUMNS = {
  Lot: ({ lot }: AddedRow) => <LotNameText {...lot} />,
  ...Object.fromEntries(
    VALUE_FIELDS.map((field) => [
      LOT_FIELD_LABELS[field],
      ({ lot }: AddedRow) => <LotValueText value={lot[field]} />,
    ]),
  ),
};

export const CHANGED_COLUMNS = {
  Lot: ({ lot }: ChangedRow) => <LotNameText {...lot} />,
  Changes: ({ lot, previousValues }: ChangedRow) =>
    LOT_FIELDS.filter((field) => field in previousValues).map((field) => (
      <Typography key={field} variant="body2" sx={{ maxWidth: 560, overflowWrap: 'anywhere' }}>
        {LOT_FIELD_LABELS[field]}:{' '}
        <Box component="del" sx={{ color: 'text.secondary' }}>
          {formatLotValue(previousValues[field] ?? null)}
        </Box>{' '}
        → <strong>{formatLotValue(lot[field])}</strong>
      </Typography>
    )),
};

export const REJECTED_COLUMNS = {
  Lot: ({ name }: RejectedRow) => <LotNameText name={name || 'No name'} intersection="" />,
  'What to fix': ({ causes }: RejectedRow) =>
    causes.map((cause) => (
      <Typography key={cause} variant="body2" color="error">
        {cause}
      </Typography>
    )),
};
