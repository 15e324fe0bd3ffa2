import { createPost } from '../../../dev/fixtures/news';
import { appendPage, buildFeed } from './paging';

/** Newest first, as the server orders them. */
function createPosts(newestNumber: number, oldestNumber: number) {
  return Array.from({ length: newestNumber - oldestNumber + 1 }, (_, index) =>
    createPost(`${newestNumber - index}`),
  );
}

const firstPageFeed = buildFeed(createPosts(100, 81), undefined);
const twoPageFeed = appendPage(firstPageFeed, 2, createPosts(100, 81), createPosts(80, 61));

test('a short page ends the list', () => {
  expect(
    appendPage(firstPageFeed, 2, createPosts(100, 81), createPosts(80, 75)).nextPage,
  ).toBeUndefined();
});

test('a post published between two pages causes no repeat', () => {
  expect(appendPage(firstPageFeed, 2, createPosts(101, 82), createPosts(81, 62))).toEqual({
    posts: createPosts(100, 62),
    nextPage: 3,
  });
});

test('a refreshed first page keeps the older posts, without a gap', () => {
  expect(buildFeed(createPosts(102, 83), twoPageFeed).posts).toEqual(createPosts(102, 61));
});

test('a refreshed first page drops an unpublished post', () => {
  expect(buildFeed(createPosts(99, 80), twoPageFeed).posts).toEqual(createPosts(99, 61));
});

test('a refreshed first page that is short drops the older posts', () => {
  expect(buildFeed(createPosts(100, 85), twoPageFeed)).toEqual({
    posts: createPosts(100, 85),
    nextPage: undefined,
  });
});

test('paging starts again when a whole page of posts is new', () => {
  expect(buildFeed(createPosts(130, 111), twoPageFeed)).toEqual({
    posts: createPosts(130, 111),
    nextPage: 2,
  });
});
