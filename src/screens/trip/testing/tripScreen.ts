import { fireEvent, getDefaultNormalizer, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Dimensions } from 'react-native';

import { FIXTURE_DEVICE_LOCATION } from '../../../../dev/fixtures/program';
import { createOption, type Leg } from '../../../../dev/fixtures/tripOptions';
import type { TestDeviceOptions } from '../../../../dev/testing/createTestDevice';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import type { RouteOption, TripPlan } from '../../../api/generated';

const SETTLE_MS = 1000;

type TripTestOptions = TestDeviceOptions & { fontScale?: number };

export const WORK = { label: '900 E Broad St', lat: 38.9992, lng: -77.9958 };

/** Makes every trip request return `plan`. */
export function createPlanHandler(plan: Partial<TripPlan>) {
  return http.get('*/trip', () =>
    HttpResponse.json<TripPlan>({ options: [], reason: null, nextDepartAt: null, ...plan }),
  );
}

/** Returns an option that leaves the device's location at 7:00 on the tests' day. */
export function createMorningOption(legs: Leg[]): RouteOption {
  return createOption(FIXTURE_DEVICE_LOCATION, '2026-10-26T07:00:00-04:00', legs);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getMap() {
  return screen.getByLabelText('Trip map');
}

/** Returns the spoken sentence of each option card, with no-break spaces as plain ones. */
export function listOptionLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Leave .*, arrive /)
    .map(({ props }) => getDefaultNormalizer()(props.accessibilityLabel));
}

export async function waitUntilSettled() {
  await advanceTime(SETTLE_MS);
  await advanceTime(0);
}

/** Renders the app on the Trip tab, and returns it with the rider's actions on that screen. */
export async function renderTrip({ fontScale = 1, ...options }: TripTestOptions = {}) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const app = await renderApp(options);

  async function press(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button') {
    await app.user.press(screen.getAllByRole(role, { name })[0]);
    await waitUntilSettled();
  }

  async function openTripTab() {
    await app.openTab('Trip');
    await waitUntilSettled();
  }

  async function searchPlace(label: string) {
    fireEvent.changeText(screen.getByLabelText('Search for a place'), label);
    await waitUntilSettled();
    await press(new RegExp(`^${label}, `));
  }

  await openTripTab();

  return {
    ...app,
    press,
    searchPlace,

    async choosePlace(field: 'Start' | 'End', label: string) {
      await press(new RegExp(`^${field}, `));
      await searchPlace(label);
    },

    /** `time` is `HH:mm`. */
    async chooseTime(time: string, mode: 'Depart at' | 'Arrive by' = 'Depart at') {
      await press(/^(Depart|Arrive by) /);
      await press(mode, 'radio');
      fireEvent.changeText(screen.getByLabelText('Time'), time);
      await press('Done');
    },

    openFirstOption: () => press(/^Leave .*, arrive /),

    async restartAt(now: string) {
      await app.restartApp(() => app.fakes.clock.setTime(Date.parse(now)));
      await openTripTab();
    },

    getLastRequest(): Record<string, string> | undefined {
      const request = app.fixtureApi.listRequests('/trip').at(-1);
      return request && Object.fromEntries(new URL(request.url).searchParams);
    },
  };
}

/** Plans from My location to `WORK`. */
export async function renderPlannedTrip({
  access,
  ...options
}: TripTestOptions & { access?: string } = {}) {
  const app = await renderTrip(options);
  fireEvent(getMap(), 'longPress', { lat: WORK.lat, lng: WORK.lng });
  await app.press('End here');
  if (access) {
    await app.press(access, 'radio');
  }
  await app.press('Plan');
  return app;
}

/** Plans like `renderPlannedTrip`, and opens the first option. */
export async function renderOpenOption(options?: Parameters<typeof renderPlannedTrip>[0]) {
  const app = await renderPlannedTrip(options);
  await app.openFirstOption();
  return app;
}
