import { useEffect } from 'react';

import { hasHttpStatus, type RequestFailure } from '../../api/errors';
import { type NewsPost, useLazyGetNewsPostQuery } from '../../api/generated';
import { useIsOnline } from '../../hooks/useLifecycle';
import { newsResource } from '../../store/cache/resources';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Returns the list's copy of a post at once, if there is one, and then the server's. */
export function useNewsPost(postId: string, listedPost: NewsPost | undefined) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const firstPage = useAppSelector((state) => newsResource.selectState(state).entry);
  const [fetchPost, { currentData, error, isFetching }] = useLazyGetNewsPostQuery();
  const isRemoved = hasHttpStatus(error, 404);

  useEffect(() => {
    if (isOnline) {
      fetchPost({ id: postId });
    }
  }, [fetchPost, isOnline, postId]);

  useEffect(() => {
    if (isRemoved) {
      dispatch(newsResource.refresh());
    }
  }, [dispatch, isRemoved]);

  function getFailure(): RequestFailure | undefined {
    if (!isOnline) {
      return 'offline';
    }
    return error && !isFetching ? 'server' : undefined;
  }

  const knownPost = currentData ?? listedPost ?? firstPage?.data.find(({ id }) => id === postId);
  return {
    post: isRemoved ? undefined : knownPost,
    isRemoved,
    failure: getFailure(),
    fetchedAt: firstPage?.fetchedAt,
    async refresh() {
      await fetchPost({ id: postId });
    },
  };
}
