import { expect, test } from 'vitest';

import { chooseRouteColor } from './chooseRouteColor.ts';

test("keeps the feed's color if it is visible", () => {
  expect(chooseRouteColor('ffd700', 'Gold')).toBe('#FFD700');
});

test.each(['ffffff', 'CAE4F1', '000000', 'red'])('treats %s as a missing color', (feedColor) => {
  expect(chooseRouteColor(feedColor, '7A')).toBe(chooseRouteColor('', '7A'));
});

test('spreads routes without a color over the palette', () => {
  const colors = Array.from({ length: 30 }, (_, index) => chooseRouteColor('', String(index)));

  expect(new Set(colors).size).toBeGreaterThanOrEqual(9);
});
