import ReplyIcon from '@mui/icons-material/Reply';
import { Box, Button, Card, Stack, Typography } from '@mui/material';
import { ShowBase, useDataProvider, useRecordContext, useRedirect } from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { ConfirmButton } from '../components/ConfirmButton.tsx';
import { Page } from '../components/Page.tsx';
import { InstantText } from '../components/programTime.tsx';
import { FeedbackStatus, HandledButton } from './FeedbackStatus.tsx';

type FeedbackItem = Schemas['FeedbackItem'];

const TITLES = { Bug: 'Bug report', Suggestion: 'Suggestion', Other: 'Comment' };
const PLATFORM_NAMES: Record<string, string> = { ios: 'iOS', android: 'Android' };

function buildReplyUrl(email: string, message: string): string {
  const subject = encodeURIComponent('Your Lotline feedback');
  const body = encodeURIComponent(`\r\n\r\nYou wrote:\r\n${message}`);
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}?subject=${subject}&body=${body}`;
}

function FeedbackContent() {
  const item = useRecordContext<FeedbackItem>();
  const dataProvider = useDataProvider();
  const redirect = useRedirect();
  if (!item) {
    return null;
  }
  const { id, message, platform, replyEmail } = item;

  async function deleteItem(): Promise<void> {
    await dataProvider.delete('feedback', { id });
    redirect('list', 'feedback');
  }

  return (
    <Page
      title={TITLES[item.category]}
      description={
        <>
          <InstantText instant={item.receivedAt} /> · {PLATFORM_NAMES[platform] ?? platform}, app
          version {item.appVersion}
        </>
      }
      parent={{ label: 'Feedback', path: '/feedback' }}
      maxWidth={760}
    >
      <Card>
        <Stack sx={{ alignItems: 'flex-start', gap: 2, p: 3 }}>
          <FeedbackStatus item={item} />
          <Typography sx={{ fontSize: 17, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
            {message}
          </Typography>
          <Typography color="textSecondary">
            {replyEmail ? `Reply to ${replyEmail}` : 'The rider left no email address.'}
          </Typography>
        </Stack>
        <Stack
          direction="row"
          sx={{ flexWrap: 'wrap', gap: 1, px: 3, py: 2, borderTop: 1, borderColor: 'divider' }}
        >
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
          <Box sx={{ flex: 1 }} />
          <ConfirmButton
            label="Delete"
            color="error"
            title="Delete this message?"
            successMessage="Message deleted"
            onConfirm={deleteItem}
          >
            The message and the rider’s email address are removed for good.
          </ConfirmButton>
        </Stack>
      </Card>
    </Page>
  );
}

export function FeedbackDetail() {
  return (
    <ShowBase>
      <FeedbackContent />
    </ShowBase>
  );
}
