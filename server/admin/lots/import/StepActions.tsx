import { Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface StepActionsProps {
  fileName: string;
  onBack: () => void;
  /** The button that continues. */
  children: ReactNode;
}

export function StepActions({ fileName, onBack, children }: StepActionsProps) {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 2, mt: 3 }}>
      <Button variant="outlined" onClick={onBack}>
        Back
      </Button>
      <Typography color="textSecondary" noWrap sx={{ flex: 1, textAlign: 'right' }}>
        {fileName}
      </Typography>
      {children}
    </Stack>
  );
}
