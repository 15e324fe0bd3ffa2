import { Box, Button, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';

import { Page } from '../components/Page.tsx';
import { QueryPlaceholder } from '../components/QueryPlaceholder.tsx';
import { useProgramTime } from '../lib/useProgramTime.ts';
import { listAttentionItems } from './attentionItems.ts';
import { AttentionList } from './AttentionList.tsx';
import { fetchOverview } from './fetchOverview.ts';
import { RecentChanges } from './RecentChanges.tsx';
import { RiderSummary } from './RiderSummary.tsx';
import { SubscriberCards } from './SubscriberCards.tsx';

const REFRESH_INTERVAL_MS = 60_000;

const SHORTCUTS = (
  <>
    <Button component={Link} to="/vanpools/create" variant="outlined">
      Add a vanpool opening
    </Button>
    <Button component={Link} to="/news/create" variant="contained">
      Write a post
    </Button>
  </>
);

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Box component="section" aria-label={title} sx={{ minWidth: 0 }}>
      <Typography variant="h2" sx={{ mb: 1.5 }}>
        {title}
      </Typography>
      {children}
    </Box>
  );
}

export function DashboardPage() {
  const { now } = useProgramTime();
  const query = useQuery({
    queryKey: ['dashboard'],
    queryFn: fetchOverview,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  // After a failed refresh, the cached overview could wrongly say that nothing needs attention.
  const overview = query.isSuccess ? query.data : undefined;

  return (
    <Page
      title="Dashboard"
      description={now.toPlainDate().toLocaleString('en-US', { dateStyle: 'full' })}
      actions={SHORTCUTS}
    >
      {overview ? (
        <Stack sx={{ gap: 3.5, pt: 1 }}>
          <Section title="Needs attention">
            <AttentionList items={listAttentionItems(overview)} />
          </Section>
          <Section title="Phones subscribed to alerts">
            <SubscriberCards counts={overview.subscriberCounts} />
          </Section>
          <Box sx={{ display: 'grid', gridTemplateColumns: { md: '1fr 1fr' }, gap: '28px 16px' }}>
            <Section title="What riders see now">
              <RiderSummary overview={overview} />
            </Section>
            <Section title="Recent changes">
              <RecentChanges />
            </Section>
          </Box>
        </Stack>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Page>
  );
}
