import { expect, onTestFinished, test } from 'vitest';

import { InputFileError } from '../../lib/InputFileError.ts';
import { createFileThread } from './createFileThread.ts';

function startProbeThread({ moduleName = 'fileProbeWorker', timeoutSeconds = 50 } = {}) {
  const workerUrl = new URL(`../testing/${moduleName}`, import.meta.url);
  const thread = createFileThread(workerUrl, { maxHeapMegabytes: 64, timeoutSeconds });
  onTestFinished(thread.close);
  return thread;
}

test('a fault in the file arrives as the same InputFileError', async () => {
  await expect(startProbeThread().run({ fileName: 'bad.csv' })).rejects.toEqual(
    new InputFileError('bad.csv', 'the value is invalid.', 3),
  );
});

test('a file that exhausts the heap is refused', async () => {
  await expect(startProbeThread().run({ fileName: 'huge.csv' })).rejects.toThrow(
    'huge.csv: reading the file needs more than 64 MB of memory.',
  );
});

test('a file that takes too long is refused', async () => {
  const thread = startProbeThread({ timeoutSeconds: 0.1 });

  await expect(thread.run({ fileName: 'slow.csv' })).rejects.toThrow(
    'slow.csv: reading the file takes more than 0.1 seconds.',
  );
});

test('a thread that cannot start rejects its task', async () => {
  const thread = startProbeThread({ moduleName: 'absentWorker' });

  await expect(thread.run({ fileName: 'any.csv' })).rejects.toMatchObject({ name: 'AbortError' });
});

test('closing rejects the task in progress', async () => {
  const thread = startProbeThread();
  const task = expect(thread.run({ fileName: 'slow.csv' })).rejects.toThrow('Terminating');

  await thread.close();

  await task;
});
