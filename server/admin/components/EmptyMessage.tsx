import { Box, Typography } from '@mui/material';

export function EmptyMessage({ title, hint }: { title: string; hint: string }) {
  return (
    <Box sx={{ px: 3, py: 7, textAlign: 'center' }}>
      <Typography variant="h2">{title}</Typography>
      <Typography color="textSecondary" sx={{ mt: 0.5 }}>
        {hint}
      </Typography>
    </Box>
  );
}
