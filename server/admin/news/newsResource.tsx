import NewspaperIcon from '@mui/icons-material/NewspaperOutlined';
import { DataTable, type ResourceProps } from 'react-admin';

import type { NewsStatus } from '../../src/news/fields.ts';
import { SendAlertButton } from '../alerts/SendAlertButton.tsx';
import type { Schemas } from '../api/client.ts';
import { CreatePage } from '../components/CreatePage.tsx';
import { EditPage } from '../components/EditPage.tsx';
import { InstantText } from '../components/InstantText.tsx';
import { createSelectFilter, SEARCH_FILTER } from '../components/listFilters.tsx';
import { ListPage } from '../components/ListPage.tsx';
import { RecordLink } from '../components/RecordLink.tsx';
import { StatusChip, type StatusLabel } from '../components/StatusChip.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { useNewRecordId } from '../lib/useNewRecordId.ts';
import { PostForm } from './PostForm.tsx';

type Post = Schemas['AdminNewsPost'];

const PARENT = { label: 'News', path: '/news' };

const STATUS_CHIPS: Record<NewsStatus, StatusLabel> = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  published: { label: 'Published', tone: 'success' },
};

const FILTERS = [SEARCH_FILTER, createSelectFilter('status', STATUS_CHIPS)];

function PostList() {
  return (
    <ListPage
      title="News"
      description="Posts on the app’s News tab. Select one to edit or unpublish it."
      sort={{ field: 'publishedAt', order: 'DESC' }}
      filters={FILTERS}
      createLabel="Write a post"
      empty={{ title: 'No news yet', hint: 'Write a post to tell riders what is new.' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col<Post>
          source="title"
          label="Post"
          render={({ id, title, summary }) => (
            <TwoLineText title={<RecordLink path={id}>{title}</RecordLink>} detail={summary} />
          )}
        />
        <DataTable.Col source="category" />
        <DataTable.Col<Post>
          label="Status"
          render={({ status }) => <StatusChip {...STATUS_CHIPS[status]} />}
        />
        <DataTable.Col<Post>
          source="publishedAt"
          label="Date"
          render={({ publishedAt }) => publishedAt && <InstantText instant={publishedAt} />}
        />
        <DataTable.Col<Post>
          label="Actions"
          align="right"
          render={({ id, status, hasAlerted }) =>
            status === 'published' && (
              <SendAlertButton
                type="news"
                contentId={id}
                label={hasAlerted ? 'Send alert again' : 'Send alert'}
              />
            )
          }
        />
      </DataTable>
    </ListPage>
  );
}

function PostCreate() {
  return (
    <CreatePage title="Write a post" parent={PARENT} transform={useNewRecordId()}>
      <PostForm />
    </CreatePage>
  );
}

function PostEdit() {
  return (
    <EditPage<Post> getTitle={(post) => post.title} parent={PARENT}>
      <PostForm />
    </EditPage>
  );
}

export const newsResource: ResourceProps = {
  name: 'news',
  options: { label: 'News' },
  icon: NewspaperIcon,
  list: PostList,
  create: PostCreate,
  edit: PostEdit,
};
