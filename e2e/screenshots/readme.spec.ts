import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { WORK } from '../../server/dev/sample-region/landmarks.ts';
import { expect, test } from '../support/fixtures.ts';
import { applyColorScheme, capturePhone } from './capture.ts';
import {
  chooseTripPoint,
  goBack,
  openLot,
  openTab,
  OPTION_NAME,
  press,
  runSteps,
} from './steps.ts';

const STRIP_PATH = fileURLToPath(new URL('../../docs/images/screens.png', import.meta.url));
const STRIP_WIDTH = 1800;
/** Among several lots, so that the first map is full. */
const RIDER_LOCATION = '39.025,-78.07';

const FRAMES = [
  { steps: [], expectedText: /\d+ nearby/ },
  { steps: [openLot('Ashgrove')], expectedText: /^\d+ min$/ },
  {
    steps: [
      goBack,
      openTab('Trip'),
      ...chooseTripPoint('End', WORK.label),
      press('Park & ride', 'radio'),
      press('Plan'),
    ],
    expectedText: /^\d options$/,
  },
  { steps: [press(OPTION_NAME)], expectedText: /^toward /, isDark: true },
  { steps: [openTab('Air')], expectedText: 'What to do' },
];

const STRIP_STYLE = `
  body { width: ${STRIP_WIDTH}px; display: flex; gap: 20px; box-sizing: border-box; margin: 0; padding: 24px; background: #dde3ec }
  img { flex: 1; min-width: 0; border-radius: 37px }`;

test('strip', async ({ openPhone, page }) => {
  const phone = await openPhone({ location: RIDER_LOCATION });
  const images: string[] = [];
  for (const { steps, expectedText, isDark } of FRAMES) {
    await runSteps(phone, steps);
    await expect(phone.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await applyColorScheme(phone.page(), isDark ? 'dark' : 'light');
    const png = await capturePhone(phone);
    images.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
  }

  await page.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${images.join('')}`);
  const strip = await page.locator('body').screenshot();
  await sharp(strip).resize(STRIP_WIDTH).png({ palette: true, dither: 0.5 }).toFile(STRIP_PATH);
});
