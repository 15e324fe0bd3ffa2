import { Box, Stack, Typography } from '@mui/material';

import { clampLines } from '../lib/clampLines.ts';
import logoUrl from '../shell/logo.svg';

/** An alert as a phone shows it, with long text cut off at about the same place. */
export function NotificationPreview({ title, body }: { title: string; body: string }) {
  return (
    <Stack
      component="figure"
      aria-label="Alert preview"
      direction="row"
      sx={{ m: 0, p: 1.75, gap: 1.5, borderRadius: '20px', bgcolor: 'action.selected' }}
    >
      <img src={logoUrl} alt="" width={38} height={38} style={{ borderRadius: 10 }} />
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Stack direction="row" sx={{ justifyContent: 'space-between', gap: 1 }}>
          <Typography sx={{ fontWeight: 700, lineHeight: 1.3, ...clampLines(2) }}>
            {title}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            now
          </Typography>
        </Stack>
        <Typography variant="body2" sx={clampLines(3)}>
          {body}
        </Typography>
      </Box>
    </Stack>
  );
}
