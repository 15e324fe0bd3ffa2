import { Box, Card, Typography } from '@mui/material';
import { useLogin } from 'react-admin';

import { Logo } from './Logo.tsx';
import { SignInForm } from './SignInForm.tsx';

export function SignInPage() {
  const login = useLogin();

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
        <SignInForm onSignIn={login} />
        <Typography variant="body2" color="textSecondary" align="center" sx={{ mt: 2 }}>
          Forgot your password? An administrator can reset it.
        </Typography>
      </Card>
    </Box>
  );
}
