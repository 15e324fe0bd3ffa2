import { extname } from 'node:path';

/** Returns the Piscina options that run a module, given its URL without an extension. */
export function locateWorker(moduleUrl: URL): { filename: string; execArgv: string[] } {
  const extension = extname(import.meta.url);
  return {
    filename: moduleUrl.href + extension,
    // A thread does not inherit the loader that runs the TypeScript source.
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
  };
}
