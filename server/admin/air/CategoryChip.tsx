import { Box, Stack, Typography } from '@mui/material';

import { CATEGORY_NAMES, type AirCategory } from '../../src/air/category.ts';

/** EPA's colors, which are the same in both themes. */
const CATEGORY_STYLES: Record<AirCategory, { background: string; color: string }> = {
  Good: { background: '#00E400', color: '#000000' },
  Moderate: { background: '#FFFF00', color: '#000000' },
  USG: { background: '#FF7E00', color: '#000000' },
  Unhealthy: { background: '#FF0000', color: '#000000' },
  VeryUnhealthy: { background: '#8F3F97', color: '#FFFFFF' },
  Hazardous: { background: '#7E0023', color: '#FFFFFF' },
};

export function CategoryChip({ aqi, category }: { aqi: number | null; category: AirCategory }) {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
      <Box
        sx={{
          ...CATEGORY_STYLES[category],
          flex: 'none',
          width: 52,
          lineHeight: '30px',
          borderRadius: '10px',
          fontWeight: 800,
          textAlign: 'center',
        }}
      >
        {aqi ?? '–'}
      </Box>
      <Typography variant="body2" sx={{ fontWeight: 600 }}>
        {CATEGORY_NAMES[category]}
      </Typography>
    </Stack>
  );
}
