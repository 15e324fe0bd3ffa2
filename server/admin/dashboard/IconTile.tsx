import type { SvgIconComponent } from '@mui/icons-material';
import { alpha, Box } from '@mui/material';

interface IconTileProps {
  icon: SvgIconComponent;
  color: 'error' | 'warning' | 'info' | 'success';
}

export function IconTile({ icon: Icon, color }: IconTileProps) {
  return (
    <Box
      sx={({ palette }) => ({
        display: 'grid',
        placeItems: 'center',
        flex: 'none',
        width: 48,
        height: 48,
        borderRadius: '12px',
        background: alpha(palette[color].main, 0.1),
      })}
    >
      <Icon color={color} />
    </Box>
  );
}
