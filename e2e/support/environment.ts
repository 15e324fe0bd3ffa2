import type { Cookie } from '@playwright/test';

/** A Wednesday morning. The server's clock runs from this instant. */
export const START_INSTANT = '2027-01-13T07:30:00-05:00';

/** What the global setup started for one worker. */
export interface TestEnvironment {
  serverUrl: string;
  previewUrl: string;
  previewDirectory: string;
  /** The server's clock minus the system clock. */
  clockOffsetMs: number;
  staffCookies: Cookie[];
}

export function saveTestEnvironments(environments: TestEnvironment[]): void {
  process.env.LOTLINE_TEST_ENVIRONMENTS = JSON.stringify(environments);
}

export function getTestEnvironment(): TestEnvironment {
  const environments: TestEnvironment[] = JSON.parse(process.env.LOTLINE_TEST_ENVIRONMENTS!);
  return environments[Number(process.env.TEST_PARALLEL_INDEX)];
}
