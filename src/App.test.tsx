import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeMap } from '../dev/fakes/map';
import { advanceTime, renderApp } from '../dev/testing/renderApp';
import { openMoreEntry } from './screens/more/testing/openMoreEntry';
import type { MapViewProps } from './services/map';

test('opens on the first of the five tabs', async () => {
  await renderApp();

  const tabNames = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(tabNames).toEqual(['Lots', 'Trip', 'Air', 'News', 'More']);
  expect(screen.getByRole('tab', { name: 'Lots' })).toBeSelected();
});

test('hides the splash screen once it is ready', async () => {
  const splash = { hide: jest.fn(async () => {}) };

  await renderApp({ services: { splash } });

  expect(splash.hide).toHaveBeenCalledTimes(1);
});

test('recovers from a render error', async () => {
  const { MapView: WorkingMapView } = createFakeMap();
  let isBroken = false;
  function MapView(props: MapViewProps) {
    if (isBroken) {
      throw new Error('The map failed to render');
    }
    return <WorkingMapView {...props} />;
  }
  const app = await renderApp({ services: { map: { MapView } } });
  await advanceTime(100);
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  isBroken = true;
  await app.user.press(screen.getByRole('checkbox', { name: 'Lit' }));
  isBroken = false;
  consoleError.mockRestore();
  await app.user.press(screen.getByRole('button', { name: 'Restart Lotline' }));

  expect(await screen.findByText('Willow Lawn')).toBeOnTheScreen();
});

test('stops sending when it is unmounted in a process that stays alive', async () => {
  const app = await renderApp({ scenario: { apiBehavior: 'fail' } });
  await openMoreEntry(app, 'Feedback');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Map is slow to load');
  await app.user.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(/Trying again at/);

  screen.unmount();
  await advanceTime(60_000);

  expect(app.fixtureApi.listRequests('/feedback')).toHaveLength(1);
});
