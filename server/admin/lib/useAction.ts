import { useMutation } from '@tanstack/react-query';
import { useNotify, useRefresh } from 'react-admin';

/** Runs a change on the server, reports its result, and reloads the page's data. */
export function useAction<Input = void>(
  run: (input: Input) => Promise<unknown>,
  successMessage: string,
) {
  const notify = useNotify();
  const refresh = useRefresh();

  return useMutation({
    mutationFn: run,
    onSuccess: () => {
      notify(successMessage, { type: 'info' });
      refresh();
    },
    onError: (error) => notify(error.message, { type: 'error' }),
  });
}
