import { Button, type ButtonProps } from '@mui/material';

import { api, type Schemas } from '../api/client.ts';
import { StatusChip } from '../components/StatusChip.tsx';
import { useAction } from '../components/useAction.ts';

interface ItemProps {
  item: Schemas['FeedbackItem'];
}

export function FeedbackStatus({ item }: ItemProps) {
  return item.handledAt ? (
    <StatusChip label="Handled" tone="neutral" />
  ) : (
    <StatusChip label="New" tone="info" />
  );
}

export function HandledButton({ item, variant }: ItemProps & Pick<ButtonProps, 'variant'>) {
  const mark = useAction(
    () =>
      api.PUT('/admin/api/feedback/{id}/handled', {
        params: { path: { id: item.id } },
        body: { isHandled: !item.handledAt },
      }),
    'Saved',
  );

  return (
    <Button
      variant={variant}
      loading={mark.isPending}
      sx={{ whiteSpace: 'nowrap' }}
      onClick={(event) => {
        event.stopPropagation();
        mark.mutate();
      }}
    >
      {item.handledAt ? 'Mark as new' : 'Mark handled'}
    </Button>
  );
}
