import { Typography } from '@mui/material';

import type { Schemas } from '../api/client.ts';
import { formatLotValue } from './formatLotValue.ts';

type Lot = Schemas['AdminLot'];

export function LotNameText({ name, intersection }: Pick<Lot, 'name' | 'intersection'>) {
  return (
    <>
      <Typography sx={{ fontWeight: 700, overflowWrap: 'anywhere' }}>{name}</Typography>
      <Typography variant="body2" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
        {intersection}
      </Typography>
    </>
  );
}

export function LotValueText({ value }: { value: number | boolean | null }) {
  return (
    <Typography variant="body2" color={value === null ? 'textSecondary' : 'textPrimary'} noWrap>
      {formatLotValue(value)}
    </Typography>
  );
}
