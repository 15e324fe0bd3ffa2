import type { BrowserContext, Locator } from '@playwright/test';

export type Step = (phone: Locator) => Promise<unknown>;

export interface Scene {
  name: string;
  /** Lead here from the tour's previous scene. */
  steps?: Step[];
  /** A visible text or accessible label that shows that the scene is ready. */
  expectedText: string | RegExp;
}

/** A sequence of scenes that share one launch of the app. */
export interface Tour {
  name: string;
  /** The preview's URL parameters. */
  settings?: Record<string, string>;
  /** Replaces server responses before the app starts. */
  stubResponses?: (context: BrowserContext) => Promise<unknown>;
  /** Also captures the tour at 200% text. */
  includesLargeText?: boolean;
  scenes: Scene[];
}
