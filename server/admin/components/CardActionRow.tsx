import { Box, Stack } from '@mui/material';
import type { ReactNode } from 'react';

interface CardActionRowProps {
  children: ReactNode;
  /** Shown at the far end of the row. */
  secondaryActions?: ReactNode;
}

/** The buttons at the bottom of a card. */
export function CardActionRow({ children, secondaryActions }: CardActionRowProps) {
  return (
    <Stack
      direction="row"
      sx={{ flexWrap: 'wrap', gap: 1, px: 3, py: 2, borderTop: 1, borderColor: 'divider' }}
    >
      {children}
      <Box sx={{ ml: 'auto' }}>{secondaryActions}</Box>
    </Stack>
  );
}
