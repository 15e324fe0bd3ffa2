import { screen } from '@testing-library/react-native';
import { http } from 'msw';

import { createErrorResponse } from '../../../dev/fixtures/context';
import { advanceTime } from '../../../dev/testing/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import {
  createPlanHandler,
  listOptionLabels,
  renderOpenOption,
  renderPlannedTrip,
  waitUntilSettled,
} from './testing/tripScreen';

const LATE_NIGHT = '2026-10-26T23:48:00-04:00';

describe('no routes', () => {
  test('after the last trip, the reason names the next departure', async () => {
    await renderPlannedTrip({ now: LATE_NIGHT });

    expect(screen.getByText('No routes found for this time')).toBeOnTheScreen();
    expect(
      screen.getByText('Service has ended for today. The next trip leaves tomorrow at 5:34 AM.'),
    ).toBeOnTheScreen();
  });

  test('the next departure is one tap away', async () => {
    const app = await renderPlannedTrip({ now: LATE_NIGHT });

    await app.press("Show tomorrow's trips");

    expect(listOptionLabels()[0]).toMatch(/^Leave tomorrow at 5:34 AM/);
  });

  test.each([
    ['noService', 'Nothing runs between these places around this time.'],
    ['outsideArea', 'Your start or end is too far from a stop.'],
    ['scheduleExpired', "The schedule has ended, and the new one isn't available yet."],
    ['noSchedule', "We don't have a schedule for this date."],
  ] as const)('the reason %s is explained', async (reason, message) => {
    await renderPlannedTrip({ handlers: [createPlanHandler({ reason })] });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('park and ride is offered when it would find a trip', async () => {
    const handlers = [createPlanHandler({ reason: 'outsideArea', isParkAndRideAvailable: true })];
    const app = await renderPlannedTrip({ handlers });

    await app.press('Show park & ride trips');

    expect(app.getLastRequest()?.access).toBe('drive');
  });

  test('a trip back after the last one says when that one left', async () => {
    const app = await renderOpenOption({ access: 'Park & ride' });
    await app.restartAt(LATE_NIGHT);

    await app.press('Plan trip back to my car');

    expect(screen.getByText('The last trip back left at 11:04 PM')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('an unreachable server shows the offline notice', async () => {
    const app = await renderPlannedTrip();
    await app.updateScenario({ network: 'offline' });

    await app.press('Plan');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('the trip is planned when the connection returns', async () => {
    const app = await renderPlannedTrip();
    await app.updateScenario({ network: 'offline' });
    await app.press('Plan');

    await app.updateScenario({ network: 'online' });
    await waitUntilSettled();

    expect(listOptionLabels()).toHaveLength(4);
  });

  test('a failing server has its own message', async () => {
    await renderPlannedTrip({ scenario: { apiBehavior: 'fail' } });

    expect(screen.getByText("We couldn't plan this trip")).toBeOnTheScreen();
  });

  test('Retry plans again after a failure', async () => {
    const app = await renderPlannedTrip({ scenario: { apiBehavior: 'fail' } });
    await app.updateScenario({ apiBehavior: 'normal' });

    await app.press('Retry');

    expect(listOptionLabels()).toHaveLength(4);
  });

  test.each([
    [REQUEST_TIMEOUT_MS / 2, 'This is taking longer than usual'],
    [REQUEST_TIMEOUT_MS, 'This is taking too long'],
  ])('after %i ms without a response, says "%s"', async (durationMs, expectedText) => {
    await renderPlannedTrip({ scenario: { apiBehavior: 'timeout' } });

    await advanceTime(durationMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a lot that the server refuses can be left out', async () => {
    const app = await renderPlannedTrip();
    await app.openTab('Lots');
    await app.press(/^Willow Lawn, /);
    app.fixtureApi.addHandlers(
      http.get('*/trip', () => createErrorResponse(400, 'invalidRequest'), { once: true }),
    );
    await app.press('Ride from this lot');

    await app.press('Plan without this lot');

    expect(listOptionLabels()).toHaveLength(4);
  });
});
