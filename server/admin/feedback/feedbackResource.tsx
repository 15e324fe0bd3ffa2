import FeedbackIcon from '@mui/icons-material/ChatOutlined';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Box, Button } from '@mui/material';
import {
  DataTable,
  SearchInput,
  SelectInput,
  useListContext,
  type ResourceProps,
} from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { ListPage } from '../components/ListPage.tsx';
import { InstantText } from '../components/programTime.tsx';
import { FeedbackDetail } from './FeedbackDetail.tsx';
import { FeedbackStatus, HandledButton } from './FeedbackStatus.tsx';

const Column = DataTable.Col<Schemas['FeedbackItem']>;

const STATUS_CHOICES = [
  { id: 'new', name: 'New' },
  { id: 'handled', name: 'Handled' },
];

const FILTERS = [
  <SearchInput key="q" source="q" alwaysOn />,
  <SelectInput key="status" source="status" choices={STATUS_CHOICES} emptyText="All" alwaysOn />,
  <SelectInput
    key="category"
    source="category"
    choices={['Bug', 'Suggestion', 'Other']}
    emptyText="All"
    alwaysOn
  />,
];

const TWO_LINE_CLAMP = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
  overflow: 'hidden',
  overflowWrap: 'anywhere',
};

function ExportButton() {
  const query = new URLSearchParams({ filter: JSON.stringify(useListContext().filterValues) });
  return (
    <Button
      href={`/admin/api/feedback.csv?${query}`}
      download
      variant="outlined"
      startIcon={<DownloadIcon />}
    >
      Export CSV
    </Button>
  );
}

function FeedbackList() {
  return (
    <ListPage
      title="Feedback"
      description="Messages that riders sent from the app."
      sort={{ field: 'receivedAt', order: 'DESC' }}
      filters={FILTERS}
      actions={<ExportButton />}
      empty={{ title: 'No feedback yet', hint: 'Riders can write to you from the app’s More tab.' }}
    >
      <DataTable bulkActionButtons={false} rowClick="show">
        <Column label="Status" render={(item) => <FeedbackStatus item={item} />} />
        <Column
          label="Message"
          render={({ message }) => <Box sx={TWO_LINE_CLAMP}>{message}</Box>}
        />
        <Column source="category" />
        <Column
          source="receivedAt"
          label="Received"
          render={({ receivedAt }) => <InstantText instant={receivedAt} />}
        />
        <Column label="Action" align="right" render={(item) => <HandledButton item={item} />} />
      </DataTable>
    </ListPage>
  );
}

export const feedbackResource: ResourceProps = {
  name: 'feedback',
  options: { label: 'Feedback' },
  icon: FeedbackIcon,
  list: FeedbackList,
  show: FeedbackDetail,
};
