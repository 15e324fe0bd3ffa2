import { screen } from '@testing-library/react-native';

import { fixtureLots } from '../../../dev/fixtures/lots';
import { listParkLegs } from '../../../dev/fixtures/tripLegs';
import {
  createMorningOption,
  createPlanHandler,
  getButton,
  renderOpenOption,
  WORK,
} from './testing/tripScreen';

const PLAN_RETURN = 'Plan trip back to my car';
const NOON = '2026-10-26T12:00:00-04:00';
const AFTERNOON = '2026-10-26T16:00:00-04:00';

/** Opens the 6:49 option, which parks at Willow Lawn. */
function renderCommute() {
  return renderOpenOption({ access: 'Park & ride' });
}

describe('from an option', () => {
  test('the trip back goes through its lot at the end of the working day', async () => {
    const app = await renderCommute();

    await app.press(PLAN_RETURN);

    expect(app.getLastRequest()).toEqual({
      from: '38.999200,-77.995800',
      to: '39.030000,-78.050000',
      mode: 'depart',
      time: '2026-10-26T21:00:00.000Z',
      access: 'drive',
      returnLotId: 'willow-lawn',
    });
  });

  test('the trip back says when the last one leaves', async () => {
    const app = await renderCommute();

    await app.press(PLAN_RETURN);

    expect(screen.getByText('Last trip back leaves at 11:04 PM')).toBeOnTheScreen();
  });

  test('the steps of the trip back include getting the car', async () => {
    const app = await renderCommute();
    await app.press(PLAN_RETURN);

    await app.openFirstOption();

    expect(screen.getByText('Get your car at Willow Lawn')).toBeOnTheScreen();
  });

  test('a cyclist returns by bike', async () => {
    const app = await renderOpenOption({ access: 'Bike & ride' });

    await app.press('Plan trip back to my bike');

    expect(app.getLastRequest()).toMatchObject({ access: 'bike', returnLotId: 'willow-lawn' });
  });

  test('an option that does not park has no trip back', async () => {
    await renderOpenOption();

    expect(screen.queryByText(PLAN_RETURN)).toBeNull();
  });

  test('an option without afternoon service back carries a warning', async () => {
    const option = createMorningOption(listParkLegs('drive', fixtureLots[0], WORK));
    const handlers = [createPlanHandler({ options: [{ ...option, hasAfternoonReturn: false }] })];
    const app = await renderOpenOption({ access: 'Park & ride', handlers });
    expect(screen.getByText(/^No afternoon service goes back to Willow Lawn/)).toBeOnTheScreen();

    await app.press('Back to options');

    expect(screen.getByText('No afternoon service back to this lot')).toBeOnTheScreen();
  });
});

describe('later that day', () => {
  test('the Trip screen plans the trip back from now, after a restart', async () => {
    const app = await renderCommute();
    await app.restartAt(AFTERNOON);

    await app.press(PLAN_RETURN);

    expect(app.getLastRequest()).toMatchObject({
      time: expect.stringMatching(/^2026-10-26T20:00/),
      returnLotId: 'willow-lawn',
    });
  });

  test('a lunchtime search does not use the car that is at the lot', async () => {
    const app = await renderCommute();
    await app.restartAt(NOON);

    await app.press('Plan');

    expect(app.getLastRequest()?.access).toBe('walk');
  });

  test('a lunchtime search, even through another lot, does not erase the trip back', async () => {
    const app = await renderCommute();
    await app.restartAt(NOON);
    await app.choosePlace('End', '42 Orchard Ln');
    await app.press('Park & ride', 'radio');
    await app.press('Plan');
    await app.press(/^Leave .*Gaskins lot/);
    await app.press('Back to options');

    await app.press(PLAN_RETURN);

    expect(app.getLastRequest()).toMatchObject({
      from: '38.999200,-77.995800',
      returnLotId: 'willow-lawn',
    });
  });

  test('another destination ends the trip back', async () => {
    const app = await renderCommute();
    await app.press(PLAN_RETURN);

    await app.choosePlace('End', '42 Orchard Ln');

    expect(app.getLastRequest()).not.toHaveProperty('returnLotId');
  });

  test('the lot can be dismissed for good', async () => {
    const app = await renderCommute();
    await app.restartAt(NOON);

    await app.press('Forget where I parked');
    await app.restartAt(AFTERNOON);

    expect(screen.queryByText(PLAN_RETURN)).toBeNull();
  });
});

describe('the next morning', () => {
  const NEXT_MORNING = '2026-10-27T06:50:00-04:00';

  test('the lot is no longer stored', async () => {
    const app = await renderCommute();

    await app.restartAt(NEXT_MORNING);

    expect(await app.services.storage.getItem('persist:trip')).not.toContain('willow-lawn');
  });

  test('the form holds the outbound trip and not the trip back', async () => {
    const app = await renderCommute();
    await app.press(PLAN_RETURN);

    await app.restartAt(NEXT_MORNING);

    expect(getButton('End, 900 E Broad St')).toBeOnTheScreen();
  });
});
