import AirIcon from '@mui/icons-material/Air';
import VanIcon from '@mui/icons-material/AirportShuttleOutlined';
import NewsIcon from '@mui/icons-material/NewspaperOutlined';
import { Box, Card, Typography } from '@mui/material';

import { formatCount } from '../../src/lib/formatNumbers.ts';
import type { Schemas } from '../api/client.ts';
import { IconTile } from './IconTile.tsx';

const ALERT_TYPES = [
  { type: 'air', label: 'Air quality', icon: AirIcon },
  { type: 'news', label: 'News', icon: NewsIcon },
  { type: 'vanpool', label: 'Vanpool availability', icon: VanIcon },
] as const;

export function SubscriberCards({ counts }: { counts: Schemas['Dashboard']['subscriberCounts'] }) {
  return (
    <Box
      sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(220px, 1fr))', gap: 2 }}
    >
      {ALERT_TYPES.map(({ type, label, icon }) => (
        <Card key={type} sx={{ display: 'flex', alignItems: 'center', gap: 2, p: 2.5 }}>
          <IconTile icon={icon} color="info" />
          <div>
            <Typography variant="h1" component="p">
              {formatCount(counts[type])}
            </Typography>
            <Typography color="textSecondary">{label}</Typography>
          </div>
        </Card>
      ))}
    </Box>
  );
}
