import { randomUUID } from 'node:crypto';

export const DEVICE_ID = '5f0c9a3e-7b1d-4c2a-9e6f-0a1b2c3d4e5f';

export function createSubmission(overrides = {}) {
  return {
    id: randomUUID(),
    deviceId: DEVICE_ID,
    category: 'Bug',
    message: 'Map is slow to load',
    appVersion: '1.0.0',
    platform: 'ios',
    createdAt: '2027-01-13T06:55:00-05:00',
    ...overrides,
  };
}
