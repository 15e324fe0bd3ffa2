const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the pause before the next poll, which doubles with each consecutive failure. The jitter
 * keeps phones from all returning at once after an outage or a broadcast.
 */
export function getPollDelayMs(failureCount: number, random: () => number = Math.random): number {
  const maxDelayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (maxDelayMs * (1 + random())) / 2;
}
