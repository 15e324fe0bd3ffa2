import FeedbackIcon from '@mui/icons-material/ChatOutlined';
import { Box } from '@mui/material';
import { DataTable, useListContext, type ResourceProps } from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { ExportButton } from '../components/ExportButton.tsx';
import { InstantText } from '../components/InstantText.tsx';
import { createSelectFilter, SEARCH_FILTER } from '../components/listFilters.tsx';
import { ListPage } from '../components/ListPage.tsx';
import { RecordLink } from '../components/RecordLink.tsx';
import { clampLines } from '../lib/clampLines.ts';
import { FeedbackDetail } from './FeedbackDetail.tsx';
import { FEEDBACK_STATUSES, FeedbackStatus, HandledButton } from './FeedbackStatus.tsx';

const Column = DataTable.Col<Schemas['FeedbackItem']>;

const CATEGORIES = {
  Bug: { label: 'Bug' },
  Suggestion: { label: 'Suggestion' },
  Other: { label: 'Other' },
};

const FILTERS = [
  SEARCH_FILTER,
  createSelectFilter('status', FEEDBACK_STATUSES),
  createSelectFilter('category', CATEGORIES),
];

function FilteredExportButton() {
  const query = new URLSearchParams({ filter: JSON.stringify(useListContext().filterValues) });
  return <ExportButton url={`/admin/api/feedback.csv?${query}`} />;
}

function FeedbackList() {
  return (
    <ListPage
      title="Feedback"
      description="Messages that riders sent from the app. Select one to read it or reply."
      sort={{ field: 'receivedAt', order: 'DESC' }}
      filters={FILTERS}
      actions={<FilteredExportButton />}
      empty={{ title: 'No feedback yet', hint: 'Riders can write to you from the app’s More tab.' }}
    >
      <DataTable bulkActionButtons={false} rowClick="show">
        <Column
          label="Message"
          render={({ id, message }) => (
            <Box sx={{ ...clampLines(2), minWidth: 200 }}>
              <RecordLink path={`${id}/show`}>{message}</RecordLink>
            </Box>
          )}
        />
        <Column source="category" />
        <Column label="Status" render={(item) => <FeedbackStatus item={item} />} />
        <Column
          source="receivedAt"
          label="Received"
          render={({ receivedAt }) => <InstantText instant={receivedAt} />}
        />
        <Column label="Actions" align="right" render={(item) => <HandledButton item={item} />} />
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
