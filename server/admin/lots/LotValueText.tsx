import { Typography } from '@mui/material';

import { formatLotValue } from './formatLotValue.ts';

export function LotValueText({ value }: { value: number | boolean | null }) {
  return (
    <Typography variant="body2" color={value === null ? 'textSecondary' : 'textPrimary'} noWrap>
      {formatLotValue(value)}
    </Typography>
  );
}
