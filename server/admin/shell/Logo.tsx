import { Stack, Typography } from '@mui/material';

import logoUrl from './logo.svg';

export function Logo({ size = 30 }: { size?: number }) {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1.25 }}>
      <img src={logoUrl} alt="" width={size} height={size} style={{ borderRadius: size / 4 }} />
      <Typography component="span" sx={{ fontSize: size * 0.66, fontWeight: 800 }}>
        Lotline
      </Typography>
    </Stack>
  );
}
