import { threadId } from 'node:worker_threads';

import { workerData } from 'piscina';

import { createTaskRunner, type RegionLot } from '../workers/indexTask.ts';

/** Its first element is 0 while `wait` blocks. */
const gate: Int32Array = workerData;
let lots: RegionLot[] = [];

const queries = {
  countLots: () => lots.length,
  getThreadId: () => threadId,
  wait: () => Atomics.wait(gate, 0, 0),
  crash: () => process.exit(1),
};

export type ProbeQueries = typeof queries;

export default createTaskRunner(() => ({ setLots: (newLots) => (lots = newLots), queries }));
