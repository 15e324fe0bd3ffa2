import { extname } from 'node:path';

/** V8 also lets less garbage accumulate under a limit below 2 GB. */
export const MAX_HEAP_MEGABYTES = 1500;
/** The default is sized for a whole process, and every thread would keep that much resident. */
const YOUNG_GENERATION_MEGABYTES = 12;

/** Returns Piscina's options for a module, given its URL without an extension. */
export function getThreadOptions(moduleUrl: URL, maxHeapMegabytes = MAX_HEAP_MEGABYTES) {
  const extension = extname(import.meta.url);
  const loaderUrl = new URL('registerTsx.js', import.meta.url);
  return {
    filename: moduleUrl.href + extension,
    execArgv: extension === '.ts' ? ['--import', loaderUrl.href] : [],
    // A thread that blocks in Atomics.wait never runs V8's idle-time garbage collection.
    atomics: 'disabled' as const,
    resourceLimits: {
      maxOldGenerationSizeMb: maxHeapMegabytes,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
    },
  };
}
