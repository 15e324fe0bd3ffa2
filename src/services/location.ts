import type { Coordinate } from '../lib/coordinate';
import type { PermissionStatus } from './types';

export type LocationResult =
  { status: 'found'; coordinate: Coordinate } | { status: 'denied' | 'timeout' | 'unavailable' };

/** Foreground location only. */
export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves within `timeoutMs` and never rejects. */
  getCurrentLocation(timeoutMs: number): Promise<LocationResult>;
}
