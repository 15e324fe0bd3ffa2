import NotificationsIcon from '@mui/icons-material/NotificationsOutlined';
import { Box, LinearProgress, Typography } from '@mui/material';
import { DataTable, type ResourceProps } from 'react-admin';

import { formatCount, formatQuantity } from '../../src/lib/formatNumbers.ts';
import type { Schemas } from '../api/client.ts';
import { InstantText } from '../components/InstantText.tsx';
import { createSelectFilter } from '../components/listFilters.tsx';
import { ListPage } from '../components/ListPage.tsx';
import { StatusChip, type StatusLabel } from '../components/StatusChip.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { SendAlertPage } from './SendAlertPage.tsx';

type AdminAlert = Schemas['AdminAlert'];

const REFRESH_INTERVAL_MS = 5000;

const ALERT_TYPES = {
  air: { label: 'Air quality' },
  news: { label: 'News' },
  vanpool: { label: 'Vanpool' },
};

const STATUS_CHIPS: Record<AdminAlert['status'], StatusLabel> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  sending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  missed: { label: 'Expired unsent', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  replaced: { label: 'Replaced', tone: 'neutral' },
};

const FILTERS = [createSelectFilter('type', ALERT_TYPES)];

function DeliveryProgress({ recipientCount, deliveredCount }: AdminAlert) {
  if (recipientCount === 0) return null;
  const percent = Math.min(100, Math.floor((100 * deliveredCount) / recipientCount));
  return (
    <Box sx={{ minWidth: 110, whiteSpace: 'nowrap' }}>
      {formatCount(deliveredCount)} ({percent}%)
      <LinearProgress
        aria-label="Share delivered"
        variant="determinate"
        color="secondary"
        value={percent}
        sx={{ mt: 0.5, borderRadius: 1 }}
      />
    </Box>
  );
}

function AlertList() {
  return (
    <ListPage
      title="Alerts"
      description="An alert counts as delivered once a phone has shown it. A phone whose app is closed can take 15 minutes or more."
      sort={{ field: 'sendAt', order: 'DESC' }}
      queryOptions={{ refetchInterval: REFRESH_INTERVAL_MS }}
      filters={FILTERS}
      createLabel="Send an alert"
      empty={{
        title: 'No alerts yet',
        hint: 'Publishing a post, a vanpool opening or tomorrow’s forecast sends one.',
      }}
    >
      <DataTable bulkActionButtons={false} rowClick={false}>
        <DataTable.Col<AdminAlert>
          label="Alert"
          render={({ title, body }) => <TwoLineText title={title} detail={body} />}
        />
        <DataTable.Col<AdminAlert>
          label="Type"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ type }) => ALERT_TYPES[type].label}
        />
        <DataTable.Col<AdminAlert>
          source="sendAt"
          label="When"
          render={({ sendAt, sentAt, staffName }) => (
            <>
              <InstantText instant={sentAt ?? sendAt} />
              <Typography variant="body2" color="textSecondary">
                {staffName ? `By ${staffName}` : 'Automatic'}
              </Typography>
            </>
          )}
        />
        <DataTable.Col<AdminAlert>
          label="Status"
          render={({ status }) => <StatusChip {...STATUS_CHIPS[status]} />}
        />
        <DataTable.Col<AdminAlert>
          label="Sent to"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ sentAt, recipientCount }) => sentAt && formatQuantity(recipientCount, 'phone')}
        />
        <DataTable.Col<AdminAlert>
          label="Delivered"
          render={(alert) => <DeliveryProgress {...alert} />}
        />
      </DataTable>
    </ListPage>
  );
}

export const alertResource: ResourceProps = {
  name: 'alerts',
  options: { label: 'Alerts' },
  icon: NotificationsIcon,
  list: AlertList,
  create: SendAlertPage,
};
