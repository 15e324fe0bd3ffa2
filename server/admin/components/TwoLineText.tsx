import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

import { clampLines } from '../lib/clampLines.ts';

/** A row's title above a muted line of detail. */
export function TwoLineText({ title, detail }: { title: ReactNode; detail: ReactNode }) {
  return (
    <Box sx={{ minWidth: 160, overflowWrap: 'anywhere' }}>
      <Typography sx={{ fontWeight: 700, lineHeight: 1.35 }}>{title}</Typography>
      <Typography variant="body2" color="textSecondary" sx={clampLines(2)}>
        {detail}
      </Typography>
    </Box>
  );
}
