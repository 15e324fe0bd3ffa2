import { FIXTURE_DEVICE_LOCATION } from '../../../../dev/fixtures/program';
import { listDirectLegs } from '../../../../dev/fixtures/tripLegs';
import { createOption } from '../../../../dev/fixtures/tripOptions';
import { findCountdown, getAdjacentTimes, getDurationMinutes } from './optionTiming';

const legs = listDirectLegs(FIXTURE_DEVICE_LOCATION, { lat: 39, lng: -78 });

function parseTime(time: string): number {
  return Date.parse(`2026-10-26T${time}-04:00`);
}

/** The option lasts 36 minutes. */
function createOptionAt(time: string, optionLegs = legs) {
  return createOption(FIXTURE_DEVICE_LOCATION, new Date(parseTime(time)).toISOString(), optionLegs);
}

test('a duration agrees with the displayed minutes', () => {
  const option = { ...createOptionAt('07:00:50'), arriveAt: '2026-10-26T07:30:10-04:00' };

  expect(getDurationMinutes(option)).toBe(30);
});

describe('findCountdown', () => {
  test.each([
    ['06:00', undefined],
    ['06:56:30', { status: 'upcoming', minutes: 4 }],
    ['07:00:30', { status: 'now' }],
    ['07:01', { status: 'departed' }],
  ])('at %s, an option that leaves at 07:00 gives %j', (now, expected) => {
    expect(findCountdown(createOptionAt('07:00'), parseTime(now))).toEqual(expected);
  });

  test('a walk has no departure to catch', () => {
    expect(findCountdown(createOptionAt('07:00', [legs[0]]), parseTime('06:56'))).toBeUndefined();
  });
});

describe('getAdjacentTimes for an arrival', () => {
  const time = { mode: 'arrive', timeMs: parseTime('09:00') } as const;
  const options = [createOptionAt('08:20'), createOptionAt('07:30')];

  test('earlier options arrive before the earliest listed arrival', () => {
    const { earlier } = getAdjacentTimes(time, options, parseTime('06:45'));

    expect(earlier).toEqual({ mode: 'arrive', timeMs: parseTime('08:05') });
  });

  test('later options move the arrival by the span of the list', () => {
    const { later } = getAdjacentTimes(time, options, parseTime('06:45'));

    expect(later).toEqual({ mode: 'arrive', timeMs: parseTime('09:50') });
  });

  test('nothing is earlier than an option that leaves now', () => {
    expect(getAdjacentTimes(time, options, parseTime('07:30')).earlier).toBeUndefined();
  });
});
