import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { RequestHandler } from 'msw';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeClock } from '../fakes/device';
import { createObservable } from '../fakes/observable';
import { defaultScenario, type Scenario } from '../fakes/scenario';
import { createFixtureApi } from '../fixtures/createFixtureApi';
import type { FixtureData } from '../fixtures/data';

/** A Monday morning in the program's time zone. */
export const TEST_NOW = '2026-10-26T06:45:00-04:00';

export interface TestDeviceOptions {
  now?: string;
  scenario?: Partial<Scenario>;
  data?: Partial<FixtureData>;
  /** Take precedence over the fixture API's own handlers. */
  handlers?: RequestHandler[];
  /** The user's answer to every permission prompt. */
  promptAnswer?: 'granted' | 'denied';
  services?: Partial<Services>;
}

/** Switches Jest to fake timers and creates the fakes, without rendering anything. */
export function createTestDevice(options: TestDeviceOptions = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

  const scenario = createObservable({ ...defaultScenario, ...options.scenario });
  const clock = createFakeClock(Date.parse(options.now ?? TEST_NOW));
  const fixtureApi = createFixtureApi(scenario, clock);
  Object.assign(fixtureApi.data, options.data);
  fixtureApi.addHandlers(...(options.handlers ?? []));

  const showPermissionPrompt = jest.fn(async () => options.promptAnswer ?? 'granted');
  const fakes = createFakeServices({
    scenario,
    clock,
    sendRequest: fixtureApi.sendRequest,
    showPermissionPrompt,
  });
  const services: Services = {
    ...fakes,
    configuration: { ...fakes.configuration, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
    ...options.services,
  };

  return { scenario, fixtureApi, showPermissionPrompt, fakes, services };
}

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
