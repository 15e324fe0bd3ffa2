import { fireEvent, screen } from '@testing-library/react-native';

import { createPost } from '../../../dev/fixtures/news';
import { pullToRefresh } from '../../../dev/testing/pullToRefresh';
import type { TestDeviceOptions } from '../../../dev/testing/createTestDevice';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

/** The sizes that FlashList's Jest setup reports. */
const ROW_HEIGHT = 100;
const LIST_SIZE = { width: 400, height: 900 };

function createPosts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createPost(`post-${index + 1}`, { title: `Post ${index + 1}` }),
  );
}

async function openNews(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await app.openTab('News');
  return app;
}

async function scrollToEnd(rowCount: number) {
  const height = rowCount * ROW_HEIGHT;
  fireEvent.scroll(screen.getByTestId('news-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: height - LIST_SIZE.height },
      contentSize: { ...LIST_SIZE, height },
      layoutMeasurement: LIST_SIZE,
    },
  });
  await advanceTime(100);
}

test('a post is one button with its title, category, date and summary', async () => {
  await openNews({ data: { posts: [createPost('n1', { summary: 'Sixty more spaces.' })] } });

  expect(
    await screen.findByRole('button', {
      name: 'Extra parking opens Monday. Program, posted Today. Sixty more spaces.',
    }),
  ).toBeOnTheScreen();
});

test('scrolling to the end loads the next page, until the list ends', async () => {
  await openNews({ data: { posts: createPosts(22) } });
  await screen.findByText('Post 1');

  await scrollToEnd(20);
  await scrollToEnd(22);

  expect(screen.getByText('Post 22')).toBeOnTheScreen();
  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
});

test('a post unpublished between two pages causes no gap', async () => {
  const app = await openNews({ data: { posts: createPosts(22) } });
  await screen.findByText('Post 1');
  app.fixtureApi.data.posts = createPosts(22).slice(1);

  await scrollToEnd(20);
  await scrollToEnd(22);

  expect(screen.getByText('Post 21')).toBeOnTheScreen();
});

test('"Today" becomes "Yesterday" at midnight', async () => {
  await openNews({ now: '2026-10-26T23:59:50-04:00', data: { posts: createPosts(1) } });
  await screen.findByText('Today');

  await advanceTime(15_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('Retry loads a page that failed', async () => {
  const app = await openNews({ data: { posts: createPosts(22) } });
  await screen.findByText('Post 1');
  await app.updateScenario({ apiBehavior: 'fail' });
  await scrollToEnd(20);
  await screen.findByText("Couldn't load older posts.");
  await app.updateScenario({ apiBehavior: 'normal' });

  await app.user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Post 21')).toBeOnTheScreen();
});

test('500 posts keep a bounded number of rows mounted', async () => {
  await openNews({ data: { posts: createPosts(500) } });
  await screen.findByText('Post 1');

  for (let rowCount = 20; rowCount <= 500; rowCount += 20) {
    await scrollToEnd(rowCount);
  }

  expect(screen.getByText('Post 500')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Post \d+$/).length).toBeLessThan(40);
});

test('pull to refresh shows a new post', async () => {
  const app = await openNews({ data: { posts: createPosts(2) } });
  await screen.findByText('Post 1');
  app.fixtureApi.publishPost(createPost('n1', { title: 'Just published' }));

  await pullToRefresh();

  expect(screen.getByText('Just published')).toBeOnTheScreen();
});

test('shows the stored first page with its age when launched offline', async () => {
  const app = await openNews({ data: { posts: createPosts(2) } });
  await screen.findByText('Post 1');

  await app.restartApp(() => app.scenario.update({ network: 'offline' }));
  await app.openTab('News');

  expect(await screen.findByText('Post 1')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Last updated 6:45 AM")).toBeOnTheScreen();
});

test('says so when offline with nothing stored', async () => {
  await openNews({ scenario: { network: 'offline' } });

  expect(await screen.findByText('News unavailable offline')).toBeOnTheScreen();
});

test('says so when the server has no posts', async () => {
  await openNews({ scenario: { apiBehavior: 'empty' } });

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('the header links to the notification settings', async () => {
  const app = await openNews();

  await app.user.press(screen.getByRole('button', { name: 'Alerts' }));

  expect(await screen.findByRole('switch', { name: 'News' })).toBeOnTheScreen();
});
