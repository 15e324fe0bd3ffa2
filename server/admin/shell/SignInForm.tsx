import { Alert, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form, PasswordInput, required, TextInput } from 'react-admin';

interface SignInFormProps {
  /** Fixes the account, so that the form asks only for its password. */
  email?: string;
  onSignIn: (credentials: object) => Promise<unknown>;
}

export function SignInForm({ email, onSignIn }: SignInFormProps) {
  const signIn = useMutation({ mutationFn: (credentials: object) => onSignIn(credentials) });
  const isAccountFixed = email !== undefined;

  return (
    <Form
      record={{ email }}
      onSubmit={(credentials: object) => signIn.mutate(credentials)}
      disableInvalidFormNotification
      noValidate
    >
      <TextInput
        source="email"
        type="email"
        autoComplete="username"
        validate={required()}
        slotProps={{ htmlInput: { readOnly: isAccountFixed } }}
        autoFocus={!isAccountFixed}
      />
      <PasswordInput
        source="password"
        autoComplete="current-password"
        validate={required()}
        autoFocus={isAccountFixed}
      />
      <Stack sx={{ gap: 2 }}>
        {signIn.error && <Alert severity="error">{signIn.error.message}</Alert>}
        <Button type="submit" variant="contained" loading={signIn.isPending} sx={{ height: 50 }}>
          Sign in
        </Button>
      </Stack>
    </Form>
  );
}
