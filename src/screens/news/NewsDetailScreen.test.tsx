import { screen } from '@testing-library/react-native';

import { createPost } from '../../../dev/fixtures/news';
import { renderApp } from '../../../dev/testing/renderApp';
import type { NewsPost } from '../../api/generated';

async function listPost(overrides?: Partial<NewsPost>) {
  const post = createPost('n1', { title: 'Bike day', summary: 'Free tune-ups.', ...overrides });
  const app = await renderApp({ data: { posts: [post] } });
  await app.openTab('News');
  const card = await screen.findByRole('button', { name: /^Bike day/ });
  return { ...app, pressPost: () => app.user.press(card) };
}

async function openPost(overrides?: Partial<NewsPost>) {
  const app = await listPost(overrides);
  await app.pressPost();
  await screen.findByRole('heading', { name: 'Bike day' });
  return app;
}

test('shows each paragraph of the body', async () => {
  await openPost({ body: 'Bring your bike.\r\n\r\nWe bring the tools.' });

  expect(screen.getByText('Bring your bike.')).toBeOnTheScreen();
  expect(screen.getByText('We bring the tools.')).toBeOnTheScreen();
});

test('shows the event date as a calendar date', async () => {
  await openPost({ eventDate: '2026-11-02' });

  expect(screen.getByText('Monday, November 2')).toBeOnTheScreen();
});

test('opens the link in the browser', async () => {
  const app = await openPost({ link: 'https://example.org/bike' });

  await app.user.press(screen.getByRole('button', { name: 'Open link' }));

  expect(app.fakes.links.history.get().links).toEqual([
    { type: 'url', url: 'https://example.org/bike' },
  ]);
});

test.each([null, '', 'intent://scan'])('has no link button when the link is %p', async (link) => {
  await openPost({ link });

  expect(screen.queryByRole('button', { name: 'Open link' })).not.toBeOnTheScreen();
});

test('shares the title, summary and link', async () => {
  const app = await openPost({ link: 'https://example.org/bike' });

  await app.user.press(screen.getByRole('button', { name: 'Share' }));

  expect(app.fakes.links.history.get().links).toMatchObject([
    { type: 'share', message: 'Bike day\n\nFree tune-ups.\n\nhttps://example.org/bike' },
  ]);
});

test('a listed post opens while offline', async () => {
  const app = await listPost({ body: 'Bring your bike.' });
  await app.updateScenario({ network: 'offline' });

  await app.pressPost();

  expect(await screen.findByText('Bring your bike.')).toBeOnTheScreen();
});

test('shows an edit made after the list loaded', async () => {
  const app = await listPost();
  app.fixtureApi.data.posts = [createPost('n1', { body: 'Moved to Friday.' })];

  await app.pressPost();

  expect(await screen.findByText('Moved to Friday.')).toBeOnTheScreen();
});

test('says so when the post was removed after the list loaded', async () => {
  const app = await listPost();
  app.fixtureApi.data.posts = [];

  await app.pressPost();

  expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
});
