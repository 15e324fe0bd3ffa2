import { Alert, Stack } from '@mui/material';

export function CautionAlert({ cautions }: { cautions: string[] }) {
  if (cautions.length === 0) {
    return null;
  }
  return (
    <Alert severity="warning">
      <Stack sx={{ gap: 0.75 }}>
        {cautions.map((caution) => (
          <div key={caution}>{caution}</div>
        ))}
      </Stack>
    </Alert>
  );
}
