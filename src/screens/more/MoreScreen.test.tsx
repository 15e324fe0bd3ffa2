import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { darkColors } from '../../theme/colors';

test('the theme follows the system by default', async () => {
  const app = await renderApp();

  await app.openTab('More');

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('the dark theme still applies after a restart', async () => {
  const app = await renderApp();
  await app.openTab('More');
  await app.user.press(screen.getByRole('radio', { name: 'Dark' }));

  await app.restartApp();
  await app.openTab('More');

  expect(screen.getByRole('heading', { name: 'More' })).toHaveStyle({ color: darkColors.text });
});

test('the menu counts the vanpools that have room', async () => {
  const app = await renderApp();

  await app.openTab('More');

  expect(await screen.findByText('2 vanpools have room')).toBeOnTheScreen();
});
