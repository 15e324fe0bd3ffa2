import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

/** One labeled preview beside a form. */
export function PreviewSection({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Box component="section" aria-label={label} sx={{ mb: 2.5 }}>
      <Typography
        color="textSecondary"
        sx={{
          mb: 1,
          fontSize: 12,
          fontWeight: 700,
          letterSpacing: 0.5,
          textTransform: 'uppercase',
        }}
      >
        {label}
      </Typography>
      {children}
    </Box>
  );
}
