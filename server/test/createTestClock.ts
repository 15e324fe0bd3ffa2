/** A clock that moves only when the test moves it. */
export function createTestClock(startInstant: string) {
  let nowMs = Date.parse(startInstant);
  return {
    now: () => nowMs,
    set(instant: string) {
      nowMs = Date.parse(instant);
    },
    advance(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
