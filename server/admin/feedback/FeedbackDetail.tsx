import ReplyIcon from '@mui/icons-material/Reply';
import { Button, Card, Stack, Typography } from '@mui/material';
import { ShowBase, useShowContext } from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { CardActionRow } from '../components/CardActionRow.tsx';
import { DeleteRecordButton } from '../components/DeleteRecordButton.tsx';
import { RECORD_QUERY_OPTIONS } from '../components/EditPage.tsx';
import { InstantText } from '../components/InstantText.tsx';
import { Page } from '../components/Page.tsx';
import { QueryPlaceholder } from '../components/QueryPlaceholder.tsx';
import { FeedbackStatus, HandledButton } from './FeedbackStatus.tsx';

type FeedbackItem = Schemas['FeedbackItem'];

const PARENT = { label: 'Feedback', path: '/feedback' };
const TITLES = { Bug: 'Bug report', Suggestion: 'Suggestion', Other: 'Comment' };
const PLATFORM_NAMES: Record<string, string> = { ios: 'iOS', android: 'Android' };

function buildReplyUrl(email: string, message: string): string {
  const subject = encodeURIComponent('Your Lotline feedback');
  const body = encodeURIComponent(`\r\n\r\nYou wrote:\r\n${message}`);
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}?subject=${subject}&body=${body}`;
}

function FeedbackContent() {
  const query = useShowContext<FeedbackItem>();
  const item = query.record;
  if (!item) {
    return (
      <Page title="Message" parent={PARENT} maxWidth={760}>
        <QueryPlaceholder query={query} />
      </Page>
    );
  }
  const { message, platform, replyEmail } = item;
  const deleteButton = (
    <DeleteRecordButton recordName="message">
      The message and the rider’s email address are removed for good.
    </DeleteRecordButton>
  );

  return (
    <Page
      title={TITLES[item.category]}
      description={
        <>
          <InstantText instant={item.receivedAt} /> · {PLATFORM_NAMES[platform] ?? platform}, app
          version {item.appVersion}
        </>
      }
      parent={PARENT}
      maxWidth={760}
    >
      <Card>
        <Stack sx={{ alignItems: 'flex-start', gap: 2, p: 3 }}>
          <FeedbackStatus item={item} />
          <Typography sx={{ fontSize: 17, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
            {message}
          </Typography>
          <Typography color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
            {replyEmail ? `Reply to ${replyEmail}` : 'The rider left no email address.'}
          </Typography>
        </Stack>
        <CardActionRow secondaryActions={deleteButton}>
          {replyEmail && (
            <Button
              href={buildReplyUrl(replyEmail, message)}
              variant="contained"
              startIcon={<ReplyIcon />}
            >
              Reply by email
            </Button>
          )}
          <HandledButton item={item} variant="outlined" />
        </CardActionRow>
      </Card>
    </Page>
  );
}

export function FeedbackDetail() {
  return (
    <ShowBase queryOptions={RECORD_QUERY_OPTIONS}>
      <FeedbackContent />
    </ShowBase>
  );
}
