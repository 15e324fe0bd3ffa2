import { workerData } from 'piscina';

import { buildTripIndex } from './buildTripIndex.ts';
import { createTaskRunner } from './indexTask.ts';

export default createTaskRunner(() => buildTripIndex(workerData));
