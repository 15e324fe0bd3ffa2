import { Button, Card, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface StepActionsProps {
  fileName: string;
  onBack: () => void;
  /** The button that continues. */
  children: ReactNode;
}

/** Stays in view below a long step. */
export function StepActions({ fileName, onBack, children }: StepActionsProps) {
  return (
    <Card
      sx={{
        position: 'sticky',
        bottom: 16,
        zIndex: 2,
        display: 'flex',
        alignItems: 'center',
        gap: 2,
        mt: 3,
        px: 2,
        py: 1.5,
        boxShadow: 3,
      }}
    >
      <Button onClick={onBack}>Back</Button>
      <Typography color="textSecondary" noWrap sx={{ flex: 1, textAlign: 'right' }}>
        {fileName}
      </Typography>
      {children}
    </Card>
  );
}
