import { Box, Typography } from '@mui/material';

import { LOT_FIELD_LABELS, LOT_FIELDS } from '../../../src/lots/lotFields.ts';
import { TwoLineText } from '../../components/TwoLineText.tsx';
import { formatLotValue } from '../formatLotValue.ts';
import { LotValueText } from '../LotValueText.tsx';
import type { ImportPlan } from './importRequests.ts';

type AddedRow = ImportPlan['added'][number];
type ChangedRow = ImportPlan['changed'][number];
type RejectedRow = ImportPlan['rejected'][number];

const VALUE_FIELDS = ['spaces', 'lighted', 'bikeRacks', 'bikeLockers', 'active'] as const;

export const ADDED_COLUMNS = {
  Lot: ({ lot }: AddedRow) => <TwoLineText title={lot.name} detail={lot.intersection} />,
  ...Object.fromEntries(
    VALUE_FIELDS.map((field) => [
      LOT_FIELD_LABELS[field],
      ({ lot }: AddedRow) => <LotValueText value={lot[field]} />,
    ]),
  ),
};

export const CHANGED_COLUMNS = {
  Lot: ({ lot }: ChangedRow) => <TwoLineText title={lot.name} detail={lot.intersection} />,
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
  Lot: ({ name }: RejectedRow) => <strong>{name || 'No name'}</strong>,
  'What to fix': ({ causes }: RejectedRow) =>
    causes.map((cause) => (
      <Typography key={cause} variant="body2" color="error">
        {cause}
      </Typography>
    )),
};
