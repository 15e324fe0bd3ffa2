import AirIcon from '@mui/icons-material/Air';
import VanIcon from '@mui/icons-material/AirportShuttleOutlined';
import NewsIcon from '@mui/icons-material/Newspaper';
import { Alert, Box, Button, Card, Skeleton, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router-dom';

import { api, getData, type Schemas } from '../api/client.ts';
import { Page } from '../components/Page.tsx';
import { useProgramTime } from '../components/programTime.tsx';
import { listAttentionItems } from './attentionItems.ts';
import { AttentionList } from './AttentionList.tsx';
import { IconTile } from './IconTile.tsx';

const REFRESH_INTERVAL_MS = 60_000;

const ALERT_TYPES = [
  { type: 'air', label: 'Air quality', icon: AirIcon },
  { type: 'news', label: 'News', icon: NewsIcon },
  { type: 'vanpool', label: 'Vanpool availability', icon: VanIcon },
] as const;

function SubscriberCards({ counts }: { counts: Schemas['Dashboard']['subscriberCounts'] }) {
  return (
    <Box
      sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(220px, 1fr))', gap: 2 }}
    >
      {ALERT_TYPES.map(({ type, label, icon }) => (
        <Card key={type} sx={{ display: 'flex', alignItems: 'center', gap: 2, p: 2.5 }}>
          <IconTile icon={icon} color="info" />
          <div>
            <Typography variant="h1" component="p">
              {counts[type].toLocaleString('en-US')}
            </Typography>
            <Typography color="textSecondary">{label}</Typography>
          </div>
        </Card>
      ))}
    </Box>
  );
}

export function DashboardPage() {
  const today = useProgramTime().getNow().toPlainDate();
  const { data: dashboard, error } = useQuery({
    queryKey: ['dashboard'],
    queryFn: () => getData(api.GET('/admin/api/dashboard')),
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return (
    <Page
      title="Dashboard"
      description={today.toLocaleString('en-US', { dateStyle: 'full' })}
      actions={
        <>
          <Button component={Link} to="/vanpools/create" variant="outlined">
            Post a vanpool opening
          </Button>
          <Button component={Link} to="/news/create" variant="contained">
            Write a news post
          </Button>
        </>
      }
    >
      <Stack sx={{ gap: 1.5, pt: 1 }}>
        {error && <Alert severity="error">{error.message}</Alert>}
        {!dashboard && !error && <Skeleton variant="rounded" height={280} />}
        {dashboard && (
          <>
            <Typography variant="h2">Needs attention</Typography>
            <AttentionList items={listAttentionItems(dashboard)} />
            <Typography variant="h2" sx={{ mt: 2.5 }}>
              Phones subscribed to alerts
            </Typography>
            <SubscriberCards counts={dashboard.subscriberCounts} />
          </>
        )}
      </Stack>
    </Page>
  );
}
