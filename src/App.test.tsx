import { screen } from '@testing-library/react-native';

import { renderApp } from '../dev/testing/renderApp';

test('opens on the Lots tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Lots' })).toBeSelected();
});
