import { Button, Card, Typography } from '@mui/material';
import { Form, PasswordInput, useGetRecordId } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

import { api } from '../api/client.ts';
import { useAction } from '../lib/useAction.ts';
import { NEW_PASSWORD_PROPS } from './passwordRules.ts';

export function PasswordResetCard() {
  const id = String(useGetRecordId());
  const reset = useAction(
    (password: string) =>
      api.POST('/admin/api/staff/{id}/password', { params: { path: { id } }, body: { password } }),
    'Password reset',
  );

  return (
    <Card sx={{ mt: 3, p: 3 }}>
      <Typography variant="h2">Reset password</Typography>
      <Typography color="textSecondary" sx={{ mb: 1 }}>
        This signs them out everywhere. Give them the new password yourself.
      </Typography>
      <Form record={{}} onSubmit={({ password }: FieldValues) => reset.mutate(password)} noValidate>
        <PasswordInput source="password" label="New password" {...NEW_PASSWORD_PROPS} />
        <Button type="submit" variant="outlined" loading={reset.isPending} sx={{ mt: 1 }}>
          Reset password
        </Button>
      </Form>
    </Card>
  );
}
