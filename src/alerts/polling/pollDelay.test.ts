import { getPollDelayMs } from './pollDelay';

test('the delay doubles with each failure, up to a minute', () => {
  const delaysMs = [0, 1, 2, 5, 6, 2000].map((count) => getPollDelayMs(count, () => 1));

  expect(delaysMs).toEqual([1000, 2000, 4000, 32_000, 60_000, 60_000]);
});

test('jitter shortens the delay by up to half', () => {
  expect(getPollDelayMs(2, () => 0)).toBe(2000);
});
