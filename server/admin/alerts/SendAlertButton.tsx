import { Alert, Stack, Typography, type ButtonProps } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { AlertType } from '../../src/alerts/PushSender.ts';
import { formatQuantity } from '../../src/lib/formatNumbers.ts';
import { api, getData, type Schemas } from '../api/client.ts';
import { ConfirmDialog } from '../components/ConfirmDialog.tsx';
import { QueryPlaceholder } from '../components/QueryPlaceholder.tsx';
import { RowButton } from '../components/RowButton.tsx';
import { NotificationPreview } from './NotificationPreview.tsx';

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
        It goes to <strong>{formatQuantity(preview.recipientCount, 'phone')}</strong> with{' '}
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
  const query = useQuery({
    queryKey: ['alertPreview', subject],
    queryFn: () => getData(api.GET('/admin/api/alert-preview', { params: { query: subject } })),
    staleTime: 'static',
    gcTime: 0,
  });
  const preview = query.data;

  return (
    <ConfirmDialog
      title="Send this alert now?"
      confirmLabel={preview ? `Send to ${formatQuantity(preview.recipientCount, 'phone')}` : 'Send'}
      successMessage="Alert sent"
      onConfirm={
        preview &&
        (() => api.POST('/admin/api/alerts', { body: { ...subject, sequence: preview.sequence } }))
      }
      onClose={onClose}
    >
      {preview ? (
        <AlertSummary type={subject.type} preview={preview} />
      ) : (
        <QueryPlaceholder query={query} height={150} />
      )}
    </ConfirmDialog>
  );
}

interface SendAlertButtonProps extends AlertSubject, Pick<ButtonProps, 'color' | 'variant'> {
  label?: string;
}

export function SendAlertButton(props: SendAlertButtonProps) {
  const { type, contentId, label = 'Send alert', color = 'secondary', variant } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowButton color={color} variant={variant} onClick={() => setIsOpen(true)}>
        {label}
      </RowButton>
      {isOpen && <SendAlertDialog subject={{ type, contentId }} onClose={() => setIsOpen(false)} />}
    </>
  );
}
