import { fireEvent, screen } from '@testing-library/react-native';

import { createLot, getOffsetCoordinate } from '../../../dev/fixtures/lots';
import { FIXTURE_DEVICE_LOCATION } from '../../../dev/fixtures/program';
import { getLotRow, listLotNames, LOTS_MAP_LABEL, renderLotList } from './testing/lotList';

const GRID_COLUMN_COUNT = 50;
const PIN_NAME = /^Lot \d+ lot$/;
const CLUSTER_NAME = /^\d+ lots\. Zoom in$/;

/** 2,000 lots, 500 m apart. Only the last one is unlit. */
const lots = Array.from({ length: 2000 }, (_, index) =>
  createLot({
    name: `Lot ${index}`,
    ...getOffsetCoordinate(
      Math.floor(index / GRID_COLUMN_COUNT) / 2,
      (index % GRID_COLUMN_COUNT) / 2,
    ),
    lighted: index < 1999,
  }),
);

function showWholeGrid() {
  fireEvent(
    screen.getByLabelText(LOTS_MAP_LABEL),
    'cameraIdle',
    { center: FIXTURE_DEVICE_LOCATION, zoom: 11 },
    { southWest: getOffsetCoordinate(-1, -1), northEast: getOffsetCoordinate(26, 26) },
  );
}

function countMarkers() {
  return [PIN_NAME, CLUSTER_NAME].flatMap((name) => screen.queryAllByLabelText(name)).length;
}

describe('with 2,000 lots', () => {
  test('mounts only the rows near the screen', async () => {
    await renderLotList({ data: { lots } });

    expect(listLotNames().length).toBeLessThan(30);
  });

  test('mounts a bounded number of markers before the camera settles', async () => {
    await renderLotList({ data: { lots } });

    expect(countMarkers()).toBeLessThanOrEqual(60);
  });

  test('accounts for every lot in view with a bounded number of markers', async () => {
    await renderLotList({ data: { lots } });

    showWholeGrid();

    const clusteredCount = screen
      .getAllByLabelText(CLUSTER_NAME)
      .reduce((sum, cluster) => sum + parseInt(cluster.props.accessibilityLabel, 10), 0);
    expect(clusteredCount + screen.queryAllByLabelText(PIN_NAME).length).toBe(2000);
    expect(countMarkers()).toBeLessThanOrEqual(60);
  });

  test('zooms in on a pressed cluster', async () => {
    const app = await renderLotList({ data: { lots } });
    showWholeGrid();

    await app.user.press(screen.getAllByLabelText(CLUSTER_NAME)[0]);

    expect(app.fakes.map.cameraMoves.at(-1)).toMatchObject({ zoom: 12 });
  });

  // A row that renders again gives its host view a new props object.
  test('does not render a remaining row again after a filter tap', async () => {
    const app = await renderLotList({ data: { lots } });
    const { props } = getLotRow('Lot 1');

    await app.user.press(screen.getByRole('checkbox', { name: 'Lit' }));

    expect(screen.getByText('1,999 nearby')).toBeOnTheScreen();
    expect(getLotRow('Lot 1').props).toBe(props);
  });

  test('does not render the sheet again when the map moves', async () => {
    await renderLotList({ data: { lots } });
    const { props } = screen.getByText('2,000 nearby');

    showWholeGrid();

    expect(screen.getByText('2,000 nearby').props).toBe(props);
  });
});
