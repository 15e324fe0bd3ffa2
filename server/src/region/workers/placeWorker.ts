import { workerData } from 'piscina';

import { buildPlaceIndex } from './buildPlaceIndex.ts';
import { createTaskRunner } from './indexTask.ts';

export default createTaskRunner(() => buildPlaceIndex(workerData));
