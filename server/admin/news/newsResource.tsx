import NewspaperIcon from '@mui/icons-material/NewspaperOutlined';
import { DataTable, SearchInput, SelectInput, type ResourceProps } from 'react-admin';

import { NEWS_STATUSES, type NewsStatus } from '../../src/news/fields.ts';
import { SendAlertButton } from '../alerts/SendAlertButton.tsx';
import type { Schemas } from '../api/client.ts';
import { ListPage } from '../components/ListPage.tsx';
import { InstantText } from '../components/programTime.tsx';
import { CreatePage, EditPage } from '../components/RecordForm.tsx';
import { StatusChip, type Tone } from '../components/StatusChip.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { useNewRecordId } from '../components/useNewRecordId.ts';
import { PostForm } from './PostForm.tsx';

type Post = Schemas['AdminNewsPost'];

const PARENT = { label: 'News', path: '/news' };

const STATUS_CHIPS: Record<NewsStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  published: { label: 'Published', tone: 'success' },
};

const FILTERS = [
  <SearchInput key="q" source="q" alwaysOn />,
  <SelectInput
    key="status"
    source="status"
    choices={NEWS_STATUSES.map((id) => ({ id, name: STATUS_CHIPS[id].label }))}
    emptyText="All posts"
    alwaysOn
  />,
];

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
          render={({ title, summary }) => <TwoLineText title={title} detail={summary} />}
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
