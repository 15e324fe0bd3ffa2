import { QueryClient } from '@tanstack/react-query';
import { HttpError } from 'react-admin';

function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof HttpError && (error.status === 0 || error.status >= 500);
  return isTransient && failureCount < 2;
}

// In the default network mode, a save made offline waits silently and is sent on reconnection.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: shouldRetry },
    mutations: { networkMode: 'always' },
  },
});
