import { screen } from '@testing-library/react-native';

import type { TestDeviceOptions } from '../../../../dev/testing/createTestDevice';
import { renderApp } from '../../../../dev/testing/renderApp';

export const LOTS_MAP_LABEL = 'Map of Park and Ride lots';

/** Returns the names of the listed lots, from top to bottom. */
export function listLotNames(): string[] {
  // FlashList recycles rows out of order, so the order comes from their containers.
  return screen
    .queryAllByTestId('lot-row')
    .map((row) => {
      let container = row.parent;
      while (container && container.props.index === undefined) {
        container = container.parent;
      }
      return { index: Number(container?.props.index), label: String(row.props.accessibilityLabel) };
    })
    .sort((a, b) => a.index - b.index)
    .map(({ label }) => label.split(',')[0]);
}

export function getLotRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

/** Renders the app and waits for the first lot row. */
export async function renderLotList(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await screen.findAllByTestId('lot-row');
  return app;
}
