import { screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns';
import { AccessibilityInfo } from 'react-native';

import { FIXTURE_DELAY_MS } from '../../../dev/fixtures/createFixtureApi';
import { advanceTime } from '../../../dev/testing/renderApp';
import {
  getButton,
  listOptionLabels,
  renderPlannedTrip,
  renderTrip,
  WORK,
} from './testing/tripScreen';

function listArrivalTimes(): (string | undefined)[] {
  return listOptionLabels().map((label) => label.match(/arrive .*?(\d+:\d+ [AP]M)/)?.[1]);
}

test('acceptance check 5: Plan at 7:30 am shows cards by arrival, and 11 pm shows others', async () => {
  const app = await renderTrip();
  await app.choosePlace('End', WORK.label);
  await app.chooseTime('07:30');

  await app.press('Plan');
  expect(listArrivalTimes()).toEqual(['8:18 AM', '8:25 AM', '8:48 AM', '8:55 AM']);

  await app.chooseTime('23:00');
  expect(listArrivalTimes()).toEqual(['11:48 PM']);
});

test('a card is one sentence with its times, modes and transfers', async () => {
  await renderPlannedTrip();

  expect(listOptionLabels()[0]).toBe(
    'Leave at 6:49 AM, arrive at 7:25 AM, 36 minutes, ' +
      'Walk 6 minutes, then Bus Pulse, then Walk 3 minutes, No transfers, Leave in 4 minutes',
  );
});

test('the number of options is announced', async () => {
  await renderPlannedTrip();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('4 options');
});

test('the time until leaving counts down', async () => {
  await renderPlannedTrip();

  await advanceTime(minutesToMilliseconds(2.5));

  expect(screen.getByText('Leave in 2 min')).toBeOnTheScreen();
});

test('"Later" continues after the last option', async () => {
  const app = await renderPlannedTrip();

  await app.press('Show later options');

  expect(listOptionLabels()[0]).toMatch(/^Leave at 7:49 AM/);
});

test('"Earlier" shows the options before the chosen time', async () => {
  const app = await renderPlannedTrip();
  await app.chooseTime('09:00');

  await app.press('Show earlier options');

  expect(listOptionLabels()[0]).toMatch(/^Leave at 8:19 AM/);
});

test('"Earlier" is disabled when departing now', async () => {
  await renderPlannedTrip();

  expect(getButton('Show earlier options')).toBeDisabled();
});

test('with large text, the form gives way to the options until it is asked for', async () => {
  const app = await renderPlannedTrip({ fontScale: 2 });
  expect(screen.queryByRole('button', { name: 'Plan' })).toBeNull();

  await app.press('Edit trip');

  expect(getButton('Plan')).toBeOnTheScreen();
});

test('a stale response never replaces a newer one', async () => {
  const app = await renderPlannedTrip();
  await app.updateScenario({ apiBehavior: 'delay' });
  await app.press('Bike & ride', 'radio');
  await app.updateScenario({ apiBehavior: 'normal' });
  await app.press('Park & ride', 'radio');

  await advanceTime(FIXTURE_DELAY_MS);

  expect(listOptionLabels()[0]).toContain('Drive 9 minutes');
});

test("the morning's options are gone when the app returns in the afternoon", async () => {
  const app = await renderPlannedTrip();
  await app.setAppState('background');
  app.fakes.clock.setTime(Date.parse('2026-10-26T16:00:00-04:00'));

  await app.setAppState('active');

  expect(listOptionLabels()).toEqual([]);
});
