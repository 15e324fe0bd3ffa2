import { Alert } from '@mui/material';
import { BooleanInput, RadioButtonGroupInput, required, useRecordContext } from 'react-admin';

import type { NewsStatus } from '../../src/news/fields.ts';
import { useRecipientPhrase } from '../alerts/useRecipientPhrase.ts';
import type { Schemas } from '../api/client.ts';
import { InstantInput } from '../components/InstantInput.tsx';

type Post = Schemas['AdminNewsPost'];

const UNPUBLISHED_CHOICES = [
  { id: 'published', name: 'Publish now' },
  { id: 'scheduled', name: 'Publish at a set time' },
  { id: 'draft', name: 'Keep as a draft' },
];

const PUBLISHED_CHOICES = [
  { id: 'published', name: 'Keep published' },
  { id: 'draft', name: 'Unpublish and keep as a draft' },
];

function AlertInput() {
  const post = useRecordContext<Post>();
  const recipients = useRecipientPhrase('news');
  if (post?.status === 'published' || post?.hasAlerted) {
    return (
      <Alert severity="info" sx={{ mt: 1 }}>
        Saving sends no alert. To send one, use “Send alert” in the list of posts.
      </Alert>
    );
  }
  return (
    <BooleanInput
      source="shouldAlert"
      label="Alert riders when it is published"
      helperText={`Goes once to ${recipients} with news alerts turned on.`}
    />
  );
}

interface PublishingInputsProps {
  status: NewsStatus;
  onStatusChange: (status: NewsStatus) => void;
}

export function PublishingInputs({ status, onStatusChange }: PublishingInputsProps) {
  const isPublished = useRecordContext<Post>()?.status === 'published';
  return (
    <>
      <RadioButtonGroupInput
        source="status"
        label="Publishing"
        choices={isPublished ? PUBLISHED_CHOICES : UNPUBLISHED_CHOICES}
        helperText={false}
        onChange={(event) => onStatusChange(event.target.value)}
      />
      {status === 'scheduled' && (
        <InstantInput source="publishedAt" label="Publish at" validate={required()} />
      )}
      {status !== 'draft' && <AlertInput />}
    </>
  );
}
