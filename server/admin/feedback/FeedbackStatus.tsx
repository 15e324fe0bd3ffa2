import type { ButtonProps } from '@mui/material';

import { api, type Schemas } from '../api/client.ts';
import { RowButton } from '../components/RowButton.tsx';
import { StatusChip } from '../components/StatusChip.tsx';
import { useAction } from '../lib/useAction.ts';

interface ItemProps {
  item: Schemas['FeedbackItem'];
}

export const FEEDBACK_STATUSES = {
  new: { label: 'New', tone: 'info' },
  handled: { label: 'Handled', tone: 'neutral' },
} as const;

export function FeedbackStatus({ item }: ItemProps) {
  return <StatusChip {...FEEDBACK_STATUSES[item.handledAt ? 'handled' : 'new']} />;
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
    <RowButton
      color="secondary"
      variant={variant}
      loading={mark.isPending}
      onClick={() => mark.mutate()}
    >
      {item.handledAt ? 'Mark as new' : 'Mark handled'}
    </RowButton>
  );
}
