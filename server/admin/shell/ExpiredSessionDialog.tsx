import { Button, Dialog, DialogContent, DialogTitle, Typography } from '@mui/material';
import {
  useQueryClient,
  type MutationCacheNotifyEvent,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { HttpError, useRefresh } from 'react-admin';

import { authProvider } from '../api/authProvider.ts';
import { useSession } from './session.tsx';
import { SignInForm } from './SignInForm.tsx';

function isSignedOutEvent(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent): boolean {
  if (event.type !== 'updated' || event.action.type !== 'error') {
    return false;
  }
  const { error } = event.action;
  return error instanceof HttpError && error.body.code === 'signedOut';
}

/** Asks for the password above the current page, so that an open form keeps its text. */
export function ExpiredSessionDialog() {
  const { email } = useSession();
  const queryClient = useQueryClient();
  const refresh = useRefresh();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const unsubscribers = [queryClient.getQueryCache(), queryClient.getMutationCache()].map(
      (cache) => cache.subscribe((event) => isSignedOutEvent(event) && setIsOpen(true)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [queryClient]);

  async function signIn(credentials: object): Promise<void> {
    await authProvider.login(credentials);
    setIsOpen(false);
    refresh();
  }

  return (
    <Dialog open={isOpen} onClose={() => setIsOpen(false)} maxWidth="xs" fullWidth>
      <DialogTitle>Sign in again</DialogTitle>
      <DialogContent>
        <Typography color="textSecondary" sx={{ mb: 2 }}>
          Your session has ended. Anything that you typed is still on the page.
        </Typography>
        <SignInForm email={email} onSignIn={signIn} />
        <Button onClick={() => window.location.reload()} fullWidth sx={{ mt: 1 }}>
          Use another account
        </Button>
      </DialogContent>
    </Dialog>
  );
}
