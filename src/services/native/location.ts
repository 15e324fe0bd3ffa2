import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import type { LocationResult, LocationService } from '../location';
import type { PermissionStatus } from '../types';
import { createPermissionMethods } from './permission';

const MAXIMUM_POSITION_AGE_MS = 60_000;

/** Android grants only the coarse permission when the rider chooses approximate location. */
function listLocationPermissions() {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

async function checkPermission(): Promise<PermissionStatus> {
  const results = Object.values(await checkMultiple(listLocationPermissions()));
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // In react-native-permissions, DENIED means that the permission can still be requested.
  return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  return Object.values(await requestMultiple(listLocationPermissions())).includes(RESULTS.GRANTED);
}

function toLocationFailure(error: GeolocationError): LocationResult {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return { status: 'denied' };
    case error.TIMEOUT:
      return { status: 'timeout' };
    default:
      return { status: 'unavailable' };
  }
}

async function readPosition(timeoutMs: number): Promise<LocationResult> {
  if ((await checkPermission()) !== 'granted') {
    return { status: 'denied' };
  }
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', coordinate: { lat: coords.latitude, lng: coords.longitude } }),
      (error) => resolve(toLocationFailure(error)),
      // On Android, high accuracy uses GPS alone, which fails indoors and with approximate location.
      { enableHighAccuracy: false, maximumAge: MAXIMUM_POSITION_AGE_MS, timeout: timeoutMs },
    );
  });
}

/** The library's timeout does not cover the permission check, so the deadline is enforced here. */
function getCurrentLocation(timeoutMs: number): Promise<LocationResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
    readPosition(timeoutMs)
      .finally(() => clearTimeout(timer))
      .then(resolve, () => resolve({ status: 'unavailable' }));
  });
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    ...createPermissionMethods({ check: checkPermission, request: requestPermission }),
    getCurrentLocation,
  };
}
