import { screen } from '@testing-library/react-native';

import type { TestApp } from '../../../../dev/testing/renderApp';

export async function openMoreEntry(app: TestApp, title: string) {
  await app.openTab('More');
  await app.user.press(screen.getByRole('button', { name: new RegExp(`^${title},`) }));
  await screen.findByRole('heading', { name: title });
}
