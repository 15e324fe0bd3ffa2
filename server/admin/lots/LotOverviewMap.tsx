import { Box, Card, Stack, Typography, useTheme } from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useListContext } from 'react-admin';
import { useNavigate } from 'react-router-dom';

import { api, getData } from '../api/client.ts';
import { getToneColor } from '../components/StatusChip.tsx';
import { LOT_STATUSES } from './lotStatuses.ts';
import { LotDots } from './map/LotDots.tsx';
import { MapView } from './map/MapView.tsx';

/** Shows every lot that matches the list's filters, on any page of the list. */
export function LotOverviewMap() {
  const { filterValues } = useListContext();
  const { palette } = useTheme();
  const navigate = useNavigate();
  const openLot = useCallback((id: string) => navigate(encodeURIComponent(id)), [navigate]);
  const { data: lots } = useQuery({
    // Under the resource's key, so that react-admin reloads it with the list.
    queryKey: ['lots', 'markers', filterValues],
    queryFn: () => getData(api.GET('/admin/api/lot-markers', { params: { query: filterValues } })),
    placeholderData: keepPreviousData,
  });

  if (lots?.length === 0 && Object.keys(filterValues).length === 0) {
    return null;
  }
  return (
    <Card sx={{ mb: 1 }}>
      <MapView label="Map of the lots" height={360}>
        {lots && <LotDots lots={lots} onSelect={openLot} />}
      </MapView>
      <Stack direction="row" sx={{ gap: 2.5, px: 2, py: 1.25, flexWrap: 'wrap' }}>
        {Object.entries(LOT_STATUSES).map(([id, { label, tone }]) => (
          <Stack key={id} direction="row" sx={{ alignItems: 'center', gap: 0.75 }}>
            <Box
              sx={{ width: 10, height: 10, borderRadius: 1, bgcolor: getToneColor(tone, palette) }}
            />
            <Typography variant="body2">
              <strong>{lots?.filter((lot) => lot.status === id).length}</strong>{' '}
              {label.toLowerCase()}
            </Typography>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
