import { locateWorker } from './locateWorker.ts';

/** V8 also lets less garbage accumulate under a limit below 2 GB. */
export const MAX_HEAP_MEGABYTES = 1500;
/** The default is sized for a whole process, and every thread would keep that much resident. */
const YOUNG_GENERATION_MEGABYTES = 12;

/** Returns Piscina's options for `threadCount` threads of a module, given without an extension. */
export function getThreadOptions(moduleUrl: URL, threadCount: number) {
  return {
    ...locateWorker(moduleUrl),
    minThreads: threadCount,
    maxThreads: threadCount,
    // A thread that blocks in Atomics.wait never runs V8's idle-time garbage collection.
    atomics: 'disabled' as const,
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
    },
  };
}
