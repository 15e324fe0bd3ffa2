import { screen } from '@testing-library/react-native';

import type { renderApp } from '../../../../dev/testing/renderApp';

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export async function openMoreEntry(app: TestApp, title: string) {
  await app.openTab('More');
  await app.user.press(screen.getByRole('button', { name: new RegExp(`^${title},`) }));
  await screen.findByRole('heading', { name: title });
}
