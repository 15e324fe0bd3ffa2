import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../../src/App';
import type { Scenario } from '../fakes/scenario';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';

/** Advances the timers and the clock, and applies the resulting updates. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fakes and the fixture API, and resolves once the tabs are shown. */
export async function renderApp(options: TestDeviceOptions = {}) {
  const device = createTestDevice(options);
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  async function launchApp() {
    render(<App services={device.services} />);
    // A notification tap can open a screen that covers the tabs.
    await screen.findAllByRole('tab', { includeHiddenElements: true });
  }

  await launchApp();

  return {
    ...device,
    user,

    openTab: (name: string) => user.press(screen.getByRole('tab', { name })),

    async updateScenario(changes: Partial<Scenario>) {
      await act(async () => device.scenario.update(changes));
    },

    async setAppState(state: AppStateStatus) {
      await act(async () => appStateListeners.forEach((listener) => listener(state)));
    },

    /** Quits the app, calls `whileClosed`, and launches it again with the same storage. */
    async restartApp(whileClosed?: () => unknown) {
      // redux-persist writes one field per timer tick.
      await advanceTime(100);
      screen.unmount();
      jest.clearAllTimers();
      await whileClosed?.();
      await launchApp();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
