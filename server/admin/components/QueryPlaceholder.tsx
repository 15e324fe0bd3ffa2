import { Alert, Button, Skeleton } from '@mui/material';

interface QueryPlaceholderProps {
  query: { error?: Error | null; refetch: () => unknown };
  height?: number;
}

/** Stands in for the content of a query that is loading or has failed. */
export function QueryPlaceholder({
  query: { error, refetch },
  height = 320,
}: QueryPlaceholderProps) {
  if (!error) {
    return <Skeleton variant="rounded" height={height} />;
  }
  const retryButton = (
    <Button color="inherit" onClick={() => refetch()}>
      Retry
    </Button>
  );
  return (
    <Alert severity="error" action={retryButton}>
      {error.message}
    </Alert>
  );
}
