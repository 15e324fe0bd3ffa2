import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Skeleton,
  Stack,
  Typography,
  type ButtonProps,
} from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { AlertType } from '../../src/alerts/PushSender.ts';
import { api, getData, type Schemas } from '../api/client.ts';
import { useAction } from '../components/useAction.ts';
import { NotificationPreview } from './NotificationPreview.tsx';
import { formatPhoneCount } from './subscribers.ts';

interface AlertSubject {
  type: AlertType;
  contentId: string;
}

const SWITCH_NAMES = { air: 'air quality', news: 'news', vanpool: 'vanpool' };

function AlertSummary({ type, preview }: { type: AlertType; preview: Schemas['AlertPreview'] }) {
  return (
    <Stack sx={{ gap: 2 }}>
      <NotificationPreview title={preview.title} body={preview.body} />
      <Typography>
        It goes to <strong>{formatPhoneCount(preview.recipientCount)}</strong> with{' '}
        {SWITCH_NAMES[type]} alerts turned on. It cannot be taken back from a phone that has it.
      </Typography>
      {preview.sequence > 1 && (
        <Alert severity="info">Riders have already been sent an alert about this.</Alert>
      )}
    </Stack>
  );
}

function SendAlertDialog({ subject, onClose }: { subject: AlertSubject; onClose: () => void }) {
  // One request per opening of the dialog, so that staff send exactly what they confirmed.
  const { data: preview, error } = useQuery({
    queryKey: ['alertPreview', subject],
    queryFn: () => getData(api.GET('/admin/api/alert-preview', { params: { query: subject } })),
    staleTime: 'static',
    gcTime: 0,
  });
  const send = useAction(
    (sequence: number) => api.POST('/admin/api/alerts', { body: { ...subject, sequence } }),
    'Alert sent',
  );

  return (
    <Dialog open onClose={onClose} maxWidth="xs" fullWidth>
      <DialogTitle>Send this alert now?</DialogTitle>
      <DialogContent>
        {preview && <AlertSummary type={subject.type} preview={preview} />}
        {error && <Alert severity="error">{error.message}</Alert>}
        {!preview && !error && <Skeleton variant="rounded" height={150} />}
      </DialogContent>
      <DialogActions sx={{ px: 3, pb: 2.5 }}>
        <Button onClick={onClose}>Cancel</Button>
        {preview && (
          <Button
            variant="contained"
            loading={send.isPending}
            onClick={() => send.mutate(preview.sequence, { onSuccess: onClose })}
          >
            Send to {formatPhoneCount(preview.recipientCount)}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}

interface SendAlertButtonProps extends AlertSubject, Pick<ButtonProps, 'color' | 'variant'> {
  label?: string;
}

export function SendAlertButton(props: SendAlertButtonProps) {
  const { type, contentId, label = 'Send alert', color = 'secondary', variant } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    // Keeps a click from opening the table row that holds the button.
    <span onClick={(event) => event.stopPropagation()}>
      <Button
        color={color}
        variant={variant}
        onClick={() => setIsOpen(true)}
        sx={{ whiteSpace: 'nowrap' }}
      >
        {label}
      </Button>
      {isOpen && <SendAlertDialog subject={{ type, contentId }} onClose={() => setIsOpen(false)} />}
    </span>
  );
}
