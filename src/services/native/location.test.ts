import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import { createLocationService } from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const TIMEOUT_MS = 10_000;
const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

/** Answers the requested permissions in order: fine then coarse, or iOS's single one. */
function setResults(method: typeof checkMultiple, ...results: PermissionStatus[]) {
  jest.mocked(method).mockImplementation(async (permissions) => {
    const entries = permissions.map((name, index) => [name, results[index] ?? results[0]]);
    return Object.fromEntries(entries);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  setResults(checkMultiple, 'granted');
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('location permission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ] as const)('reports the library result %s as %s', async (result, expected) => {
    setResults(checkMultiple, result);

    expect(await createLocationService().getPermission()).toBe(expected);
  });

  test.each([
    ['ios', [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]],
    ['android', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
  ] as const)('requests foreground access only on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setResults(requestMultiple, 'granted');

    await createLocationService().requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });

  test('accepts approximate location on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setResults(requestMultiple, 'denied', 'granted');

    expect(await createLocationService().requestPermission()).toBe('granted');
  });

  test('reports denied after a refused request', async () => {
    setResults(checkMultiple, 'denied');
    setResults(requestMultiple, 'denied');
    const location = createLocationService();

    await location.requestPermission();

    expect(await location.getPermission()).toBe('denied');
  });

  test('reports a grant made in Settings after a refused request', async () => {
    setResults(requestMultiple, 'blocked');
    const location = createLocationService();
    await location.requestPermission();

    setResults(checkMultiple, 'granted');

    expect(await location.getPermission()).toBe('granted');
  });
});

describe('getCurrentLocation', () => {
  test('returns the coordinate of the position', async () => {
    const position = { coords: { latitude: 37.5, longitude: -77.4 } } as GeolocationResponse;
    jest.mocked(Geolocation.getCurrentPosition).mockImplementation((resolve) => resolve(position));

    expect(await createLocationService().getCurrentLocation(TIMEOUT_MS)).toEqual({
      status: 'found',
      coordinate: { lat: 37.5, lng: -77.4 },
    });
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
  ])('reports error code %i as %s', async (code, status) => {
    const error = { code, message: '', PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
    jest.mocked(Geolocation.getCurrentPosition).mockImplementation((_, reject) => reject?.(error));

    expect(await createLocationService().getCurrentLocation(TIMEOUT_MS)).toEqual({ status });
  });

  test('reports denied without permission', async () => {
    setResults(checkMultiple, 'blocked');

    expect(await createLocationService().getCurrentLocation(TIMEOUT_MS)).toEqual({
      status: 'denied',
    });
  });

  test('times out when the library never answers', async () => {
    const result = createLocationService().getCurrentLocation(TIMEOUT_MS);

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await result).toEqual({ status: 'timeout' });
  });

  test('reports unavailable when the permission check rejects', async () => {
    jest.mocked(checkMultiple).mockRejectedValue(new Error('No activity'));

    expect(await createLocationService().getCurrentLocation(TIMEOUT_MS)).toEqual({
      status: 'unavailable',
    });
  });
});
