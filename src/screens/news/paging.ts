import type { NewsPost } from '../../api/generated';
import { NEWS_PAGE_SIZE } from '../../store/cache/resources';

export interface NewsFeed {
  posts: NewsPost[];
  /** Undefined at the end of the list. */
  nextPage: number | undefined;
}

/** A post published between two requests shifts the pages, so that they overlap. */
function appendNewPosts(posts: NewsPost[], olderPosts: NewsPost[]): NewsPost[] {
  const listedIds = new Set(posts.map(({ id }) => id));
  return [...posts, ...olderPosts.filter(({ id }) => !listedIds.has(id))];
}

function getNextPage(page: number, pagePosts: NewsPost[]): number | undefined {
  return pagePosts.length < NEWS_PAGE_SIZE ? undefined : page + 1;
}

/**
 * Adds the posts that follow the last one of `feed`. `previousPosts` is page `page - 1`, requested
 * again: each post unpublished since its first request moves an older post into it.
 */
export function appendPage(
  feed: NewsFeed,
  page: number,
  previousPosts: NewsPost[],
  pagePosts: NewsPost[],
): NewsFeed {
  const listedIds = new Set(feed.posts.map(({ id }) => id));
  const fetchedPosts = appendNewPosts(previousPosts, pagePosts);
  const joinIndex = fetchedPosts.map(({ id }) => listedIds.has(id)).lastIndexOf(true);
  return {
    posts: [...feed.posts, ...fetchedPosts.slice(joinIndex + 1)],
    nextPage: getNextPage(page, pagePosts),
  };
}

/**
 * Puts the latest `firstPage` at the top of `loadedFeed`, so that a refresh keeps the rider's
 * scroll position. The older posts are dropped if the two no longer connect.
 */
export function buildFeed(firstPage: NewsPost[], loadedFeed: NewsFeed | undefined): NewsFeed {
  const lastId = firstPage.at(-1)?.id;
  const joinIndex = loadedFeed?.posts.findIndex(({ id }) => id === lastId) ?? -1;
  if (!loadedFeed || joinIndex === -1 || firstPage.length < NEWS_PAGE_SIZE) {
    return { posts: firstPage, nextPage: getNextPage(1, firstPage) };
  }
  return {
    posts: appendNewPosts(firstPage, loadedFeed.posts.slice(joinIndex + 1)),
    nextPage: loadedFeed.nextPage,
  };
}
