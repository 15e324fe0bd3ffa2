import { Alert, Box, Button, Card, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form, PasswordInput, required, TextInput, useLogin } from 'react-admin';

import { Logo } from './Logo.tsx';

export function SignInPage() {
  const login = useLogin();
  const signIn = useMutation({ mutationFn: (credentials: object) => login(credentials) });

  return (
    <Box
      component="main"
      sx={{
        minHeight: '100vh',
        display: 'grid',
        placeItems: 'center',
        p: 2,
        background: 'linear-gradient(135deg, #152D5E, #2563EB)',
      }}
    >
      <Card sx={{ width: 400, maxWidth: '100%', p: 4, borderRadius: '28px' }}>
        <Logo size={40} />
        <Typography variant="h1" sx={{ mt: 3 }}>
          Staff sign-in
        </Typography>
        <Typography color="textSecondary" sx={{ mt: 0.5, mb: 2 }}>
          Keep lots, news and alerts up to date for riders.
        </Typography>
        <Form onSubmit={(credentials: object) => signIn.mutate(credentials)} noValidate>
          <TextInput
            source="email"
            type="email"
            autoComplete="username"
            validate={required()}
            autoFocus
          />
          <PasswordInput source="password" autoComplete="current-password" validate={required()} />
          <Stack sx={{ gap: 2 }}>
            {signIn.error && <Alert severity="error">{signIn.error.message}</Alert>}
            <Button
              type="submit"
              variant="contained"
              loading={signIn.isPending}
              sx={{ height: 50 }}
            >
              Sign in
            </Button>
            <Typography variant="body2" color="textSecondary" align="center">
              Forgot your password? An administrator can reset it.
            </Typography>
          </Stack>
        </Form>
      </Card>
    </Box>
  );
}
