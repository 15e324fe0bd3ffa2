import { Divider, Stack } from '@mui/material';
import { useState } from 'react';
import { DateInput, required, SelectInput, TextInput, useRecordContext } from 'react-admin';

import {
  isWebAddress,
  LINK_ERROR,
  NEWS_CATEGORIES,
  NEWS_MAX_LENGTHS,
  type NewsStatus,
} from '../../src/news/fields.ts';
import type { Schemas } from '../api/client.ts';
import { CountedTextInput } from '../components/CountedTextInput.tsx';
import { DeleteRecordButton } from '../components/DeleteRecordButton.tsx';
import { EnterKeyGuard } from '../components/EnterKeyGuard.tsx';
import { RecordForm } from '../components/RecordForm.tsx';
import { PostPreview } from './PostPreview.tsx';
import { PublishingInputs } from './PublishingInputs.tsx';

type Post = Schemas['AdminNewsPost'];

const DEFAULT_VALUES = { category: 'General', status: 'published', shouldAlert: true } as const;
const CATEGORY_CHOICES = NEWS_CATEGORIES.map((category) => ({ id: category, name: category }));

const SAVE_LABELS: Record<NewsStatus, string> = {
  draft: 'Save draft',
  scheduled: 'Schedule',
  published: 'Publish',
};

function validateLink(link: string | null | undefined): string | undefined {
  return link?.trim() && !isWebAddress(link.trim()) ? LINK_ERROR : undefined;
}

function getSaveLabel(status: NewsStatus, isPublished: boolean): string {
  if (isPublished) return status === 'published' ? 'Save changes' : 'Unpublish';
  return SAVE_LABELS[status];
}

export function PostForm() {
  const post = useRecordContext<Post>();
  // The Save button's label is set outside the form, where its values cannot be watched.
  const [status, setStatus] = useState(post?.status ?? DEFAULT_VALUES.status);
  const deleteButton = (
    <DeleteRecordButton recordName="post">
      It disappears from the app and cannot be restored. To hide it for now, unpublish it instead.
    </DeleteRecordButton>
  );

  return (
    <EnterKeyGuard>
      <RecordForm
        defaultValues={DEFAULT_VALUES}
        aside={<PostPreview />}
        saveLabel={getSaveLabel(status, post?.status === 'published')}
        secondaryActions={post && deleteButton}
      >
        <CountedTextInput source="title" limit={NEWS_MAX_LENGTHS.title} />
        <CountedTextInput
          source="summary"
          limit={NEWS_MAX_LENGTHS.summary}
          hint="Shown in the list and in the alert"
          multiline
          minRows={2}
        />
        <CountedTextInput
          source="body"
          label="Full text"
          limit={NEWS_MAX_LENGTHS.body}
          hint="Leave a blank line between paragraphs"
          multiline
          minRows={7}
        />
        <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2 }}>
          <SelectInput source="category" choices={CATEGORY_CHOICES} validate={required()} />
          <DateInput source="eventDate" label="Event date" helperText="Optional" />
        </Stack>
        <TextInput
          source="link"
          type="url"
          validate={validateLink}
          helperText="Optional. Adds a button that opens this page in the rider’s browser."
        />
        <Divider sx={{ my: 2 }} />
        <PublishingInputs status={status} onStatusChange={setStatus} />
      </RecordForm>
    </EnterKeyGuard>
  );
}
