import { alpha, Chip, type Theme } from '@mui/material';

export interface StatusLabel {
  label: string;
  tone: 'success' | 'info' | 'warning' | 'error' | 'neutral';
}

export function getToneColor(tone: StatusLabel['tone'], palette: Theme['palette']): string {
  return tone === 'neutral' ? palette.text.secondary : palette[tone].main;
}

export function StatusChip({ label, tone }: StatusLabel) {
  return (
    <Chip
      label={label}
      size="small"
      sx={({ palette }) => {
        const color = getToneColor(tone, palette);
        return {
          color,
          // Opaque, so that the contrast is the same on a hovered row.
          background: `color-mix(in srgb, ${color} 7%, ${palette.background.paper})`,
          border: `1px solid ${alpha(color, 0.2)}`,
        };
      }}
    />
  );
}
