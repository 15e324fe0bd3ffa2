import AddIcon from '@mui/icons-material/Add';
import { Alert, Box, Button, Card, List, ListItem, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useGetRecordId } from 'react-admin';

import { api, getData, type Schemas } from '../../api/client.ts';
import { ConfirmButton } from '../../components/ConfirmButton.tsx';
import { StatusChip } from '../../components/StatusChip.tsx';
import { formatDateRange } from '../../lib/formats.ts';
import { useProgramTime } from '../../lib/useProgramTime.ts';
import { ClosureDialog, type ClosureDraft } from './ClosureDialog.tsx';

interface ClosureItemProps {
  closure: Schemas['AdminLotClosure'];
  today: string;
  onEdit: () => void;
}

function ClosureChip({ closure, today }: Omit<ClosureItemProps, 'onEdit'>) {
  if (closure.endDate < today) {
    return <StatusChip label="Ended" tone="neutral" />;
  }
  return closure.startDate <= today ? (
    <StatusChip label="Closed now" tone="error" />
  ) : (
    <StatusChip label="Upcoming" tone="warning" />
  );
}

function ClosureItem({ closure, today, onEdit }: ClosureItemProps) {
  const { id } = closure;
  const dates = formatDateRange(closure.startDate, closure.endDate);
  return (
    <ListItem sx={{ px: 3, py: 1.5, gap: 1, borderTop: 1, borderColor: 'divider' }}>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1.5 }}>
          <Typography sx={{ fontWeight: 700 }}>{dates}</Typography>
          <ClosureChip closure={closure} today={today} />
        </Stack>
        <Typography color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
          {closure.reason}
        </Typography>
      </Box>
      <Button color="secondary" onClick={onEdit}>
        Edit
      </Button>
      <ConfirmButton
        label="Remove"
        title="Remove this closure?"
        color="error"
        successMessage="Closure removed"
        onConfirm={() => api.DELETE('/admin/api/lot-closures/{id}', { params: { path: { id } } })}
      >
        Riders will see the lot as open for {dates}.
      </ConfirmButton>
    </ListItem>
  );
}

export function ClosuresCard() {
  const lotId = String(useGetRecordId());
  const { today } = useProgramTime();
  const [draft, setDraft] = useState<ClosureDraft>();
  const { data: closures, error } = useQuery({
    queryKey: ['lotClosures', lotId],
    queryFn: () =>
      getData(api.GET('/admin/api/lots/{id}/closures', { params: { path: { id: lotId } } })),
  });

  return (
    <Card sx={{ mt: 3 }}>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2, p: 3 }}>
        <Box sx={{ flex: '1 1 280px' }}>
          <Typography variant="h2">Closures</Typography>
          <Typography color="textSecondary">
            {closures?.length === 0 && 'None planned. '}
            During a closure, riders see the lot as closed and trips don’t park there.
          </Typography>
        </Box>
        <Button
          variant="outlined"
          startIcon={<AddIcon />}
          onClick={() => setDraft({ lotId, startDate: today })}
        >
          Add a closure
        </Button>
      </Stack>
      {error && <Alert severity="error">{error.message}</Alert>}
      <List disablePadding aria-label="Closures">
        {closures?.map((closure) => (
          <ClosureItem
            key={closure.id}
            closure={closure}
            today={today}
            onEdit={() => setDraft(closure)}
          />
        ))}
      </List>
      {draft && <ClosureDialog draft={draft} onClose={() => setDraft(undefined)} />}
    </Card>
  );
}
