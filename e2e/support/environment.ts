import type { Cookie } from '@playwright/test';

/** A Wednesday morning. The server's clock runs from this instant. */
export const START_INSTANT = '2027-01-13T07:30:00-05:00';

/** What the global setup started. */
export interface TestEnvironment {
  serverUrl: string;
  previewUrl: string;
  previewDirectory: string;
  /** The server's clock minus the system clock. */
  clockOffsetMs: number;
  staffCookies: Cookie[];
}

export function saveTestEnvironment(environment: TestEnvironment): void {
  process.env.LOTLINE_TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  return JSON.parse(process.env.LOTLINE_TEST_ENVIRONMENT!);
}
