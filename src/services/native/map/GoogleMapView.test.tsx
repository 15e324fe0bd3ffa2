import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import type { MapHandle, MapMarker, MapViewProps } from '../../map';
import { GoogleMapView } from './GoogleMapView';

const mockNativeMethods = {
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  getCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
  redraw: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const React = jest.requireActual<typeof import('react')>('react');
  const createHostComponent =
    (testID: string) =>
    ({ ref, ...props }: { ref?: React.Ref<unknown> }) => {
      React.useImperativeHandle(ref, () => mockNativeMethods);
      return React.createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    default: createHostComponent('map'),
    Marker: createHostComponent('marker'),
    Polyline: createHostComponent('polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

const WEST = { lat: 37.5, lng: -77.5 };
const EAST = { lat: 37.6, lng: -77.4 };
const NATIVE_WEST = { latitude: 37.5, longitude: -77.5 };
const NATIVE_EAST = { latitude: 37.6, longitude: -77.4 };
const handle = createRef<MapHandle>();

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <GoogleMapView
      ref={handle}
      accessibilityLabel="Map"
      initialCamera={{ center: WEST, zoom: 11 }}
      colorScheme="light"
      padding={{ top: 0, right: 0, bottom: 300, left: 0 }}
      markers={[]}
      {...props}
    />
  );
}

function createMarker(text: string, contentKey: string): MapMarker {
  const content = <Text>{text}</Text>;
  return { id: 'lot-1', coordinate: WEST, accessibilityLabel: 'Lot', content, contentKey };
}

function emitMapEvent(name: string, nativeEvent?: object) {
  fireEvent(screen.getByTestId('map'), name, { nativeEvent });
}

function advanceFrame() {
  act(() => jest.advanceTimersByTime(20));
}

function completeMapLoad() {
  emitMapEvent('layout', { layout: { width: 390, height: 800 } });
  emitMapEvent('mapReady');
  advanceFrame();
}

async function emitCameraIdle(zoom: number) {
  mockNativeMethods.getCamera.mockResolvedValue({ center: NATIVE_WEST, zoom });
  mockNativeMethods.getMapBoundaries.mockResolvedValue({
    southWest: NATIVE_WEST,
    northEast: NATIVE_EAST,
  });
  await act(async () => emitMapEvent('regionChangeComplete'));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('camera', () => {
  test('does not move before the map has a size', () => {
    render(createMap());
    emitMapEvent('mapReady');

    act(() => handle.current?.fitCoordinates([WEST, EAST]));
    advanceFrame();

    expect(mockNativeMethods.fitToCoordinates).not.toHaveBeenCalled();
  });

  test('applies only the latest request once the map is ready', () => {
    render(createMap());
    act(() => handle.current?.moveCamera({ center: EAST, zoom: 12 }));
    act(() => handle.current?.fitCoordinates([WEST, EAST]));

    completeMapLoad();

    expect(mockNativeMethods.animateCamera).not.toHaveBeenCalled();
    expect(mockNativeMethods.fitToCoordinates.mock.lastCall[0]).toEqual([NATIVE_WEST, NATIVE_EAST]);
  });

  test('centers a single coordinate at street level', () => {
    render(createMap());
    act(() => handle.current?.fitCoordinates([EAST, EAST]));

    completeMapLoad();

    expect(mockNativeMethods.animateCamera).toHaveBeenCalledWith(
      expect.objectContaining({ center: NATIVE_EAST, zoom: 15 }),
    );
  });

  test('ignores an empty list of coordinates', () => {
    render(createMap());
    act(() => handle.current?.fitCoordinates([]));

    completeMapLoad();

    expect(mockNativeMethods.animateCamera).not.toHaveBeenCalled();
    expect(mockNativeMethods.fitToCoordinates).not.toHaveBeenCalled();
  });

  test('reports the camera and bounds when it stops', async () => {
    const onCameraIdle = jest.fn();
    render(createMap({ onCameraIdle }));

    await emitCameraIdle(13);

    expect(onCameraIdle).toHaveBeenCalledWith(
      { center: WEST, zoom: 13 },
      { southWest: WEST, northEast: EAST },
    );
  });
});

describe('markers', () => {
  test('retakes the snapshot after the content is laid out', () => {
    render(createMap({ markers: [createMarker('P', 'normal')] }));

    fireEvent(screen.getByText('P'), 'layout');

    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
    expect(mockNativeMethods.redraw).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['keeps the content while contentKey is unchanged', 'normal', 'First'],
    ['replaces the content when contentKey changes', 'selected', 'Second'],
  ])('%s', (_title, nextContentKey, expectedText) => {
    render(createMap({ markers: [createMarker('First', 'normal')] }));

    screen.rerender(createMap({ markers: [createMarker('Second', nextContentKey)] }));

    expect(screen.getByTestId('marker')).toHaveTextContent(expectedText);
  });

  test('reports the id of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    render(createMap({ onMarkerPress }));

    emitMapEvent('markerPress', { id: 'lot-1' });

    expect(onMarkerPress).toHaveBeenCalledWith('lot-1');
  });
});

test('reports the coordinate of a long press', () => {
  const onLongPress = jest.fn();
  render(createMap({ onLongPress }));

  emitMapEvent('longPress', { coordinate: NATIVE_EAST });

  expect(onLongPress).toHaveBeenCalledWith(EAST);
});

test('halves the dot length in meters for each zoom level on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const walk = { id: 'walk', coordinates: [WEST, EAST], color: 'gray', width: 4, isDotted: true };
  const getDotLength = (): number => screen.getByTestId('polyline').props.lineDashPattern[0];
  render(createMap({ polylines: [walk] }));
  const initialLength = getDotLength();

  await emitCameraIdle(12);

  expect(getDotLength()).toBeCloseTo(initialLength / 2);
});

test('redraws a marker when the color scheme changes', () => {
  render(createMap({ markers: [createMarker('Light pin', 'open')] }));

  screen.rerender(createMap({ colorScheme: 'dark', markers: [createMarker('Dark pin', 'open')] }));

  expect(screen.getByText('Dark pin')).toBeOnTheScreen();
});
