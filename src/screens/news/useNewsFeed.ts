import { useMemo, useState } from 'react';

import { getRequestFailure } from '../../api/errors';
import { type NewsPost, useLazyListNewsPostsQuery } from '../../api/generated';
import { NEWS_PAGE_SIZE } from '../../store/cache/resources';
import { appendPage, buildFeed, type NewsFeed } from './paging';

/** Extends the cached `firstPage` with older pages, which are kept in memory only. */
export function useNewsFeed(firstPage: NewsPost[]) {
  const [loadedFeed, setLoadedFeed] = useState<NewsFeed>();
  const [fetchPage, { isFetching, error }] = useLazyListNewsPostsQuery();
  const feed = useMemo(() => buildFeed(firstPage, loadedFeed), [firstPage, loadedFeed]);

  async function loadNextPage() {
    const page = feed.nextPage;
    if (page === undefined || isFetching) {
      return;
    }
    const previous = await fetchPage({ page: page - 1, size: NEWS_PAGE_SIZE });
    if (!previous.isSuccess) {
      return;
    }
    const next = await fetchPage({ page, size: NEWS_PAGE_SIZE });
    if (next.isSuccess) {
      setLoadedFeed(appendPage(feed, page, previous.data, next.data));
    }
  }

  return {
    posts: feed.posts,
    hasNextPage: feed.nextPage !== undefined,
    pageFailure: error && !isFetching ? getRequestFailure(error) : undefined,
    loadNextPage,
    discardOlderPages: () => setLoadedFeed(undefined),
  };
}
