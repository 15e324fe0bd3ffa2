import { Button } from '@mui/material';
import { Link } from 'react-router-dom';

import { Page } from '../components/Page.tsx';

function NoticePage({ title, description }: { title: string; description: string }) {
  return (
    <Page title={title} description={description}>
      <Button component={Link} to="/" variant="contained">
        Go to the dashboard
      </Button>
    </Page>
  );
}

export function NotFoundPage() {
  return (
    <NoticePage title="Page not found" description="The link may be mistyped or out of date." />
  );
}

export function AccessDeniedPage() {
  return (
    <NoticePage
      title="Administrators only"
      description="Ask an administrator to make this change, or to change your role."
    />
  );
}
