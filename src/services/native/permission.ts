import type { PermissionStatus } from '../types';

interface SystemPermission {
  check(): Promise<PermissionStatus>;
  /** Resolves to whether the permission was granted. */
  request(): Promise<boolean>;
}

/**
 * Android reports a refusal only as the result of a request: a later check is the same as before
 * the first request. The refusal is kept for the life of the process so that it reads as `denied`.
 */
export function createPermissionMethods(permission: SystemPermission) {
  let wasRefused = false;

  return {
    async getPermission(): Promise<PermissionStatus> {
      const status = await permission.check();
      return status === 'undetermined' && wasRefused ? 'denied' : status;
    },

    async requestPermission(): Promise<PermissionStatus> {
      wasRefused = !(await permission.request());
      return wasRefused ? 'denied' : 'granted';
    },
  };
}
