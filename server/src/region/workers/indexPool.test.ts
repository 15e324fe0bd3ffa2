import { expect, onTestFinished, test } from 'vitest';

import type { ProbeQueries } from '../testing/probeWorker.ts';
import { MAX_WAITING_QUERIES_PER_THREAD, startThreadedPool } from './indexPool.ts';
import type { RegionLot } from './indexTask.ts';
import { shareValue } from './sharedValue.ts';

const LOT: RegionLot = {
  id: 'ash',
  name: 'Ash',
  intersection: '',
  lat: 39,
  lng: -78,
  active: true,
  bikeRacks: null,
  bikeLockers: null,
  closures: [],
};

async function startProbePool(threadCount = 1) {
  const gate = new Int32Array(new SharedArrayBuffer(4));
  let lotSnapshot = { version: 0, lots: shareValue<RegionLot[]>([]) };
  const pool = await startThreadedPool<ProbeQueries>({
    workerUrl: new URL('../testing/probeWorker', import.meta.url),
    sources: gate,
    threadCount,
    slowQueryNames: ['wait'],
    getLotSnapshot: () => lotSnapshot,
    onThreadError: () => {},
    signal: new AbortController().signal,
  });
  function openGate(): void {
    Atomics.store(gate, 0, 1);
    Atomics.notify(gate, 0);
  }
  function setLots(lots: RegionLot[]): void {
    lotSnapshot = { version: lotSnapshot.version + 1, lots: shareValue(lots) };
  }
  onTestFinished(() => {
    openGate();
    return pool.close();
  });
  return { pool, openGate, setLots };
}

test('a change of lots reaches every thread', async () => {
  const { pool, setLots } = await startProbePool(2);

  setLots([LOT]);

  expect(await Promise.all([pool.run('countLots'), pool.run('countLots')])).toEqual([1, 1]);
});

test('a crashed thread is replaced for the queries that wait', async () => {
  const { pool } = await startProbePool();
  const firstThreadId = await pool.run('getThreadId');

  const [crash, nextQuery] = [pool.run('crash'), pool.run('getThreadId')];

  await expect(crash).rejects.toThrow('worker exited');
  expect(await nextQuery).not.toBe(firstThreadId);
});

test('a full queue refuses a query with 503 while the thread is still busy', async () => {
  const { pool } = await startProbePool();
  for (let index = 0; index <= MAX_WAITING_QUERIES_PER_THREAD; index++) {
    void pool.run('wait');
  }

  await expect(pool.run('wait')).rejects.toMatchObject({ status: 503, code: 'busy' });
});

test('a quick query overtakes waiting slow queries', async () => {
  const { pool, openGate } = await startProbePool();
  const finishedNames: string[] = [];
  const queries = (['wait', 'wait', 'countLots'] as const).map((name) =>
    pool.run(name).then(() => finishedNames.push(name)),
  );

  openGate();
  await Promise.all(queries);

  expect(finishedNames).toEqual(['wait', 'countLots', 'wait']);
});

test('closing lets accepted queries finish', async () => {
  const { pool, openGate } = await startProbePool();
  void pool.run('wait');
  const query = pool.run('countLots');

  const closing = pool.close();
  openGate();
  await closing;

  expect(await query).toBe(0);
});
