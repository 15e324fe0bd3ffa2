import { Button, Card } from '@mui/material';
import { Form, PasswordInput, required, useRedirect } from 'react-admin';

import { postToAuth } from '../api/authProvider.ts';
import { Page } from '../components/Page.tsx';
import { useAction } from '../lib/useAction.ts';
import { NEW_PASSWORD_PROPS } from './passwordRules.ts';

export function ChangePasswordPage() {
  const redirect = useRedirect();
  const change = useAction(
    (passwords: object) =>
      postToAuth('change-password', { ...passwords, revokeOtherSessions: true }),
    'Password changed',
  );

  return (
    <Page
      title="Change password"
      description="This signs you out on other computers."
      maxWidth={480}
    >
      <Card sx={{ p: 3 }}>
        <Form
          onSubmit={(values: object) => change.mutate(values, { onSuccess: () => redirect('/') })}
          noValidate
        >
          <PasswordInput
            source="currentPassword"
            autoComplete="current-password"
            validate={required()}
          />
          <PasswordInput source="newPassword" {...NEW_PASSWORD_PROPS} />
          <Button type="submit" variant="contained" loading={change.isPending} sx={{ mt: 1 }}>
            Change password
          </Button>
        </Form>
      </Card>
    </Page>
  );
}
