import { Box, Card, Divider, Stack, Typography } from '@mui/material';
import { useGetList } from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { InstantText } from '../components/InstantText.tsx';
import { QueryPlaceholder } from '../components/QueryPlaceholder.tsx';
import { clampLines } from '../lib/clampLines.ts';

export function RecentChanges() {
  const query = useGetList<Schemas['AuditEntry']>('audit', {
    pagination: { page: 1, perPage: 5 },
    sort: { field: 'occurredAt', order: 'DESC' },
  });
  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <Card>
      <Stack divider={<Divider />}>
        {query.data.map(({ id, summary, staffName, occurredAt }) => (
          <Box key={id} sx={{ px: 2.5, py: '15px' }}>
            <Typography sx={{ fontWeight: 600, lineHeight: '22px', ...clampLines(1) }}>
              {summary}
            </Typography>
            <Typography variant="body2" color="textSecondary">
              {staffName} · <InstantText instant={occurredAt} />
            </Typography>
          </Box>
        ))}
      </Stack>
    </Card>
  );
}
