import { Alert, Button, Skeleton } from '@mui/material';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLogoutIfAccessDenied } from 'react-admin';

/** Stands in for the content of a query that has no data yet. */
export function QueryPlaceholder({ query: { error, refetch } }: { query: UseQueryResult }) {
  const signOutIfExpired = useLogoutIfAccessDenied();
  useEffect(() => {
    if (error) {
      void signOutIfExpired(error);
    }
  }, [error, signOutIfExpired]);

  if (!error) {
    return <Skeleton variant="rounded" height={320} />;
  }
  const retryButton = <Button onClick={() => refetch()}>Retry</Button>;
  return (
    <Alert severity="error" action={retryButton} sx={{ alignItems: 'center' }}>
      {error.message}
    </Alert>
  );
}
