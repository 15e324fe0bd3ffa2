import type { RequestHandler } from 'msw';
import { Platform } from 'react-native';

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
