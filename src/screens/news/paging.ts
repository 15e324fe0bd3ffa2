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

export function appendPage(feed: NewsFeed, page: number, pagePosts: NewsPost[]): NewsFeed {
  return { posts: appendNewPosts(feed.posts, pagePosts), nextPage: getNextPage(page, pagePosts) };
}

/**
 * Puts the latest `firstPage` at the top of `loadedFeed`, so that a refresh keeps the rider's
 * scroll position. The older posts are dropped if the two no longer connect.
 */
export function buildFeed(firstPage: NewsPost[], loadedFeed: NewsFeed | undefined): NewsFeed {
  const lastId = firstPage.at(-1)?.id;
  const joinIndex = loadedFeed?.posts.findIndex(({ id }) => id === lastId) ?? -1;
  if (!loadedFeed || joinIndex === -1) {
    return { posts: firstPage, nextPage: getNextPage(1, firstPage) };
  }
  return {
    posts: appendNewPosts(firstPage, loadedFeed.posts.slice(joinIndex + 1)),
    nextPage: loadedFeed.nextPage,
  };
}
