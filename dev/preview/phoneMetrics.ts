import { Dimensions } from 'react-native';

import type { PreviewSettings } from './settings';

const maxHeightsByWidth = { 390: 844, 320: 640 };

/** A phone at least this high has a notch, and so larger insets. */
const MIN_NOTCHED_HEIGHT = 780;
const NOTCHED_INSETS = { topInset: 47, bottomInset: 34 };
const PLAIN_INSETS = { topInset: 24, bottomInset: 16 };

/** In a short window the phone shrinks down to this height, to keep its tab bar in view. */
const MIN_PHONE_HEIGHT = 600;
const WINDOW_MARGIN = 12;

/** Makes React Native and the style sheet use the simulated phone's size instead of the page's. */
export function applyPhoneMetrics(settings: PreviewSettings) {
  const width = Number(settings.width);
  const maxHeight = maxHeightsByWidth[settings.width];
  const availableHeight = window.innerHeight - 2 * WINDOW_MARGIN;
  const height = Math.min(maxHeight, Math.max(availableHeight, MIN_PHONE_HEIGHT));
  const { topInset, bottomInset } = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS;
  const fontScale = Number(settings.textScale) / 100;

  const { style } = document.documentElement;
  style.setProperty('--phone-width', `${width}px`);
  style.setProperty('--phone-height', `${height}px`);
  style.setProperty('--top-inset', `${topInset}px`);
  style.setProperty('--bottom-inset', `${bottomInset}px`);
  style.setProperty('--font-scale', `${fontScale}`);

  // react-native-web reports the browser window and does not allow Dimensions.set.
  const size = { width, height, fontScale, scale: window.devicePixelRatio };
  Object.assign(Dimensions, {
    get: () => size,
    addEventListener: () => ({ remove() {} }),
    removeEventListener() {},
  });
}
