import { alpha, Chip } from '@mui/material';

export type Tone = 'success' | 'info' | 'warning' | 'error' | 'neutral';

export function StatusChip({ label, tone }: { label: string; tone: Tone }) {
  return (
    <Chip
      label={label}
      size="small"
      sx={({ palette }) => {
        const color = tone === 'neutral' ? palette.text.secondary : palette[tone].main;
        return { color, background: alpha(color, 0.07), border: `1px solid ${alpha(color, 0.2)}` };
      }}
    />
  );
}
