/**
 * Returns a function that requests a run of `task` and resolves when a run that began after the
 * request ends. Runs never overlap, and all requests made during one run share the next.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let hasWaitingRun = false;

  function startRun(): Promise<void> {
    hasWaitingRun = false;
    return task();
  }

  return function requestRun() {
    if (!hasWaitingRun) {
      hasWaitingRun = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
