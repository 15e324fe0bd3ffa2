import { expect, test, vi } from 'vitest';

import { coalesceRuns } from './coalesceRuns.ts';

test('requests made during a run share one later run', async () => {
  const task = vi.fn(async () => {});
  const requestRun = coalesceRuns(task);
  task.mockImplementationOnce(async () => void [requestRun(), requestRun(), requestRun()]);

  await requestRun();

  await expect.poll(() => task.mock.calls.length).toBe(2);
});

test('a failed run does not fail the next', async () => {
  const requestRun = coalesceRuns(vi.fn(async () => {}).mockRejectedValueOnce(new Error('failed')));

  await expect(requestRun()).rejects.toThrow('failed');

  await expect(requestRun()).resolves.toBeUndefined();
});
